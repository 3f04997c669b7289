import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Screen, Sheet } from '../../../shared/components';
import { ClockControls, SyncBanner, type Recorder } from '../../../shared/recording';
import { ConsoleHeader } from './ConsoleHeader';
import { EditableTimeline } from './EditableTimeline';
import { EventButtons } from './EventButtons';
import { LastEventCard } from './LastEventCard';
import { RecorderClock } from './RecorderClock';
import { ConsoleScoreboard } from './ConsoleScoreboard';

export function LiveView({ recorder }: { recorder: Recorder }): ReactElement {
  const { t } = useTranslation('liveConsole');
  const [isTimelineOpen, setIsTimelineOpen] = useState(false);
  const { match, eventEditor } = recorder;
  const editEvent = (eventId: string): void => {
    setIsTimelineOpen(false);
    eventEditor.openExisting(eventId);
  };
  return (
    <Screen scroll header={<ConsoleHeader recorder={recorder} />}>
      <Column gap="sm" style={{ flexGrow: 1 }}>
        <SyncBanner match={match} />
        <ConsoleScoreboard grow match={match} status={<RecorderClock match={match} />}>
          <ClockControls recorder={recorder} />
        </ConsoleScoreboard>
        <LastEventCard recorder={recorder} onPress={() => setIsTimelineOpen(true)} />
        <EventButtons match={match} onPress={eventEditor.openNew} />
      </Column>
      <Sheet visible={isTimelineOpen} title={t('timeline')} onClose={() => setIsTimelineOpen(false)}>
        <EditableTimeline match={match} onEventPress={editEvent} />
      </Sheet>
    </Screen>
  );
}
