import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Row, Screen, Section, Sheet, StackHeader } from '../../../shared/components';
import { RatedNotice, Timeline } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import { SyncBanner, useReopenMatch, type Recorder } from '../../../shared/recording';
import { ConsoleScoreboard } from './ConsoleScoreboard';
import { EditableTimeline } from './EditableTimeline';
import { EventButtons } from './EventButtons';

/** The console of a finished or abandoned match. */
export function CorrectionView({ recorder: { match, eventEditor } }: { recorder: Recorder }): ReactElement {
  const { t } = useTranslation(['liveConsole', 'match']);
  const navigation = useAppNavigation();
  const reopenMatch = useReopenMatch(match);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const isFinished = match.status === 'finished';
  const addEvent: typeof eventEditor.openNew = (type, side) => {
    setIsAddSheetOpen(false);
    eventEditor.openNew(type, side);
  };

  return (
    <Screen scroll header={<StackHeader title={t(isFinished ? 'correct.title' : 'match:status.abandoned')} />}>
      <SyncBanner match={match} />
      <ConsoleScoreboard match={match}>
        <Row gap="sm" align="stretch">
          {reopenMatch && (
            <Button
              flex
              compact
              variant={isFinished ? 'secondary' : 'primary'}
              label={t(isFinished ? 'correct.reopen' : 'correct.resume')}
              onPress={() => void reopenMatch()}
            />
          )}
          <Button
            flex
            compact
            variant="secondary"
            label={t(isFinished ? 'result.correctionTitle' : 'result.title')}
            onPress={() => navigation.navigate('EnterResult', { matchId: match.id })}
          />
        </Row>
      </ConsoleScoreboard>
      {match.rated ? <Banner message={t('correct.notice')} /> : <RatedNotice match={match} />}
      <Section
        title={t('timeline')}
        action={isFinished ? { label: t('correct.addEvent'), onPress: () => setIsAddSheetOpen(true) } : undefined}
      >
        {isFinished ? (
          <EditableTimeline match={match} onEventPress={eventEditor.openExisting} />
        ) : (
          <Timeline match={match} />
        )}
      </Section>
      <Sheet visible={isAddSheetOpen} title={t('correct.addEvent')} onClose={() => setIsAddSheetOpen(false)}>
        <EventButtons match={match} onPress={addEvent} />
      </Sheet>
    </Screen>
  );
}
