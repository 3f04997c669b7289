import { hasEnded } from '@rondo/football-rules/match';
import type { Match } from '../api/endpoints.generated';
import { refetchActiveQueries } from '../api/refetchActiveQueries';
import { sendApiRequest } from '../api/sendApiRequest';
import { selectDeviceId, selectToken } from '../auth/sessionSlice';
import { matchReceived, matchRemoved } from '../matches/matchCacheSlice';
import { selectClockOffsetMs } from '../store/serverClockSlice';
import type { AppDispatch, AppThunk, RootState } from '../store/types';
import { Outbox, type MatchQueue, type SendRequest } from './core';

/** A sync can outlast its session, so the returned function refuses to send with a later session's token. */
function createRequestSender(dispatch: AppDispatch, getState: () => RootState): SendRequest {
  const token = selectToken(getState());
  return async request => {
    if (selectToken(getState()) !== token) {
      throw new Error(`${request.method} ${request.url} belongs to a session that has ended`);
    }
    const { data, error, meta } = await dispatch(sendApiRequest(request));
    if (error === undefined) {
      return { status: meta?.response?.status ?? 200, body: data };
    }
    if (typeof error.status !== 'number') {
      throw new Error(`${request.method} ${request.url} failed with ${error.status}`);
    }
    return { status: error.status, body: error.data };
  };
}

/** Changes when other screens are affected. An event of a match in progress changes only the match itself. */
function getRefetchKey({ match, isCancelled }: MatchQueue<Match>): string {
  return [match.status, isCancelled, hasEnded(match.status) ? match.matchVersion : match.detailsVersion].join();
}

/** Opens an account's outbox on the phone's storage and the API. */
export function openOutbox(accountId: string): AppThunk<Promise<Outbox<Match>>> {
  return async (dispatch, getState, { clock, randomSource, storage }) => {
    const refetchKeys = new Map<string, string>();

    function handleSynced(matchId: string): void {
      const queue = outbox.getQueues()[matchId];
      if (!queue || queue.match.matchVersion === 0) {
        return;
      }
      dispatch(queue.isCancelled ? matchRemoved(matchId) : matchReceived(queue.match));
      if (refetchKeys.get(matchId) !== getRefetchKey(queue)) {
        refetchKeys.set(matchId, getRefetchKey(queue));
        void dispatch(refetchActiveQueries());
      }
    }

    const outbox: Outbox<Match> = await Outbox.open({
      storage,
      accountId,
      deviceId: selectDeviceId(getState()),
      sendRequest: createRequestSender(dispatch, getState),
      createUuid: () => randomSource.createUuid(),
      now: () => clock.now(),
      getClockOffsetMs: () => selectClockOffsetMs(getState()),
      onSynced: handleSynced,
    });
    return outbox;
  };
}
