import { canReopenMatch, findEndEvent } from '@rondo/football-rules/match';
import type { Match } from '../../../data/api/endpoints.generated';
import { useClockValue } from '../match';
import { useIssueCommand } from './useIssueCommand';

/** Returns the function that undoes the final whistle or the abandonment, or null when this phone cannot. */
export function useReopenMatch(match: Match): (() => Promise<boolean>) | null {
  const issue = useIssueCommand(match);
  const endEvent = match.permissions.isRecordingDevice ? findEndEvent(match.events) : undefined;
  const canReopen = useClockValue(now => canReopenMatch(match, now), endEvent !== undefined);
  return endEvent && canReopen ? () => issue({ kind: 'undoEvent', targetEventId: endEvent.id }) : null;
}
