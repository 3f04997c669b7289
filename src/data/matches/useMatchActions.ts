import type { Lineup, Side } from '@rondo/football-rules/lineup';
import type { MatchAction } from '@rondo/football-rules/match';
import { useMemo } from 'react';
import { useDeviceServices } from '../../device/useDeviceServices';
import { api, type Match, type MatchPlayer } from '../api/endpoints.generated';
import { selectDeviceId } from '../auth/sessionSlice';
import { useCurrentUser } from '../auth/useCurrentUser';
import type { CommandOptions } from '../outbox/core';
import { useOutbox } from '../outbox/hooks';
import { useAppDispatch, useAppStore } from '../store/hooks';
import { createStorageFailureHandler, SUCCESS, type ActionResult } from './actionResult';
import { getDisplayedMatch, getServerMatch } from './displayedMatch';
import { selectCachedMatch } from './matchCacheSlice';
import { createMatchDraft, getEditedFields, toRequestBody, type MatchDetails } from './matchDraft';

/** Each action resolves once the change is stored on the phone, without waiting for the network. */
export interface MatchActions {
  createMatch: (details: MatchDetails) => Promise<ActionResult<{ matchId: string }>>;
  updateMatch: (matchId: string, details: MatchDetails) => Promise<ActionResult>;
  cancelMatch: (matchId: string) => Promise<ActionResult>;
  /** `players` names the line-up's registered players. Only the recording device can save without a connection. */
  saveLineup: (matchId: string, side: Side, lineup: Lineup, players: readonly MatchPlayer[]) => Promise<ActionResult>;
  issueCommand: (
    matchId: string,
    action: MatchAction,
    options?: CommandOptions<Match>,
  ) => Promise<ActionResult<{ commandId: string }>>;
}

function mergePlayers(knownPlayers: MatchPlayer[], players: readonly MatchPlayer[]): MatchPlayer[] {
  const newPlayers = players.filter(player => !knownPlayers.some(known => known.userId === player.userId));
  return [
    ...knownPlayers,
    ...newPlayers.map(({ userId, displayName, photoUrl }) => ({ userId, displayName, photoUrl })),
  ];
}

export function useMatchActions(): MatchActions {
  const { randomSource, errorReporter } = useDeviceServices();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const outbox = useOutbox();
  const account = useCurrentUser();

  return useMemo(() => {
    const reportStorageFailure = createStorageFailureHandler(errorReporter);

    async function changeMatch<Success>(
      matchId: string,
      change: (serverMatch: Match, displayedMatch: Match) => Promise<ActionResult<Success>>,
    ): Promise<ActionResult<Success>> {
      const queue = outbox.getQueues()[matchId];
      const serverMatch = getServerMatch(selectCachedMatch(store.getState(), matchId), queue);
      return serverMatch
        ? change(serverMatch, getDisplayedMatch(serverMatch, queue)).catch(reportStorageFailure)
        : { ok: false, error: { code: 'MATCH_NOT_FOUND' } };
    }

    return {
      createMatch(details) {
        const matchId = randomSource.createUuid();
        return outbox
          .createMatch(createMatchDraft(matchId, details, account), toRequestBody(details))
          .then(() => ({ ...SUCCESS, matchId }), reportStorageFailure);
      },
      updateMatch: (matchId, details) =>
        changeMatch(matchId, (serverMatch, match) =>
          outbox.updateMatch(serverMatch, toRequestBody(details), getEditedFields(match, details)).then(() => SUCCESS),
        ),
      cancelMatch: matchId => changeMatch(matchId, serverMatch => outbox.cancelMatch(serverMatch).then(() => SUCCESS)),
      saveLineup: (matchId, side, lineup, players) =>
        changeMatch<object>(matchId, async (serverMatch, match) => {
          if (match.permissions.isRecordingDevice) {
            const changes = { players: mergePlayers(match.players, players) };
            return outbox.issueCommand(serverMatch, { kind: 'changeLineup', side, lineup }, { changes });
          }
          const args = { id: matchId, side, lineupInput: lineup, deviceId: selectDeviceId(store.getState()) };
          const { error } = await dispatch(api.endpoints.saveLineup.initiate(args));
          return error ? { ok: false, error } : SUCCESS;
        }),
      issueCommand: (matchId, action, options) =>
        changeMatch<{ commandId: string }>(matchId, serverMatch => outbox.issueCommand(serverMatch, action, options)),
    };
  }, [account, dispatch, errorReporter, outbox, randomSource, store]);
}
