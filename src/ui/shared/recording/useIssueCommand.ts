import type { MatchAction } from '@rondo/football-rules/match';
import type { Match } from '../../../data/api/endpoints.generated';
import { useMatchActions } from '../../../data/matches';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { useToast } from '../components';
import { getMatchErrorMessage } from './eventText';

/** Resolves to whether every action was stored. */
export type IssueCommand = (...actions: MatchAction[]) => Promise<boolean>;

/** Returns a function that issues actions in order, with haptic feedback, and stops with a toast at the first refusal. */
export function useIssueCommand(match: Match): IssueCommand {
  const { haptics } = useDeviceServices();
  const { issueCommand } = useMatchActions();
  const showToast = useToast();

  return async (...actions) => {
    for (const action of actions) {
      const result = await issueCommand(match.id, action);
      if (!result.ok) {
        haptics.trigger('error');
        showToast(getMatchErrorMessage(match, result.error), 'error');
        return false;
      }
    }
    haptics.trigger('impact');
    return true;
  };
}
