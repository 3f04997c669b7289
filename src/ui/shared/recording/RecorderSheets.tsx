import type { Side } from '@rondo/football-rules/lineup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../components';
import { EventSheet } from './eventSheet/EventSheet';
import { GolazoCelebration } from './GolazoCelebration';
import { AddedTimeForm } from './period/AddedTimeForm';
import { FinalWhistleForm } from './period/FinalWhistleForm';
import type { Recorder } from './useRecorder';

interface RecorderSheetsProps {
  recorder: Recorder;
  /** Called once the final whistle is stored. */
  onFinished?: () => void;
  /** Set where the screen can give way to the line-up editor. */
  onOpenLineup?: (side: Side) => void;
}

export function RecorderSheets({ recorder, onFinished, onOpenLineup }: RecorderSheetsProps): ReactElement {
  const { t } = useTranslation('recording');
  const { match, issue, eventEditor, periodSheet, setPeriodSheet } = recorder;
  const closeSheet = (): void => setPeriodSheet(null);
  const handleFinished = (): void => {
    closeSheet();
    onFinished?.();
  };
  return (
    <>
      <EventSheet match={match} editor={eventEditor} onOpenLineup={onOpenLineup} />
      <Sheet visible={periodSheet === 'addedTime'} title={t('clock.addedTimeTitle')} onClose={closeSheet}>
        <AddedTimeForm match={match} issue={issue} onSaved={closeSheet} />
      </Sheet>
      <Sheet visible={periodSheet === 'finalWhistle'} title={t('finalWhistle.title')} onClose={closeSheet}>
        <FinalWhistleForm match={match} issue={issue} onSaved={handleFinished} />
      </Sheet>
      {eventEditor.golazoCount > 0 && <GolazoCelebration key={eventEditor.golazoCount} />}
    </>
  );
}
