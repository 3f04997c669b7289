import { findNewestActiveEvent, isInProgress, type MatchEvent } from '@rondo/football-rules/match';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../data/api/endpoints.generated';
import { useHeartbeat } from '../../../data/matches';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { useToast } from '../components';
import { useEventEditor, type EventEditor } from './eventSheet/useEventEditor';
import { summarizeEvent } from './eventText';
import { useIssueCommand, type IssueCommand } from './useIssueCommand';

type PeriodSheetName = 'addedTime' | 'finalWhistle';

export interface Recorder {
  match: Match;
  issue: IssueCommand;
  eventEditor: EventEditor;
  /** The event that `undo` removes. */
  lastEvent: MatchEvent | undefined;
  undo: () => Promise<void>;
  periodSheet: PeriodSheetName | null;
  setPeriodSheet: (name: PeriodSheetName | null) => void;
}

/**
 * The state behind a screen that records `match`. While the match is in progress it keeps the screen on and sends the
 * heartbeat. Render `RecorderSheets` with the result.
 */
export function useRecorder(match: Match): Recorder {
  const { t } = useTranslation('recording');
  const { keepAwake } = useDeviceServices();
  const showToast = useToast();
  const issue = useIssueCommand(match);
  const eventEditor = useEventEditor(match);
  const [periodSheet, setPeriodSheet] = useState<PeriodSheetName | null>(null);

  const isRecording = isInProgress(match.status) && match.permissions.isRecordingDevice;
  useHeartbeat(isRecording ? match.id : null);
  useEffect(() => (isRecording ? keepAwake.acquire() : undefined), [isRecording, keepAwake]);

  const lastEvent = findNewestActiveEvent(match.events);
  async function undo(): Promise<void> {
    if (lastEvent && (await issue({ kind: 'undoEvent', targetEventId: lastEvent.id }))) {
      showToast(t('undone', { event: summarizeEvent(match, lastEvent).title }), 'info');
    }
  }

  return { match, issue, eventEditor, lastEvent, undo, periodSheet, setPeriodSheet };
}
