import { useDeviceServices } from '../../device/useDeviceServices';
import {
  useOpenFixtureMutation,
  type Account,
  type Match,
  type OpenFixture,
  type OpenFixtureApiArg,
} from '../api/endpoints.generated';
import { isNetworkError } from '../api/isNetworkError';
import { useCurrentUser } from '../auth/useCurrentUser';
import { createStorageFailureHandler, SUCCESS, type ActionResult } from '../matches/actionResult';
import { selectFixtureMatch } from '../matches/matchCacheSlice';
import { createMatchDraft } from '../matches/matchDraft';
import { useOutbox } from '../outbox/hooks';
import { useAppStore, useIsOnline, useServerClock } from '../store/hooks';

type MatchDetails = OpenFixtureApiArg['body'];
type OpenResult = ActionResult<{ matchId: string }>;

function createFixtureDraft(
  id: string,
  openFixture: OpenFixture,
  details: MatchDetails,
  recorder: Account,
  now: number,
): Match {
  const { matchFormat: format, halfMinutes, home, away, ...fixture } = openFixture;
  const scheduledAt = details.scheduledAt ?? fixture.scheduledAt ?? new Date(now).toISOString();
  const draft = createMatchDraft(
    id,
    { format, halfMinutes, home, away, scheduledAt, venue: details.venue ?? null },
    recorder,
  );
  const requiresWinner = fixture.stage === 'knockout';
  return { ...draft, fixture, requiresWinner, permissions: { ...draft.permissions, canEdit: false } };
}

/** Returns a function that resolves to a fixture's match. Without a connection, the match starts in the outbox. */
export function useOpenFixture(): (fixture: OpenFixture, details?: MatchDetails) => Promise<OpenResult> {
  const { randomSource, errorReporter } = useDeviceServices();
  const store = useAppStore();
  const outbox = useOutbox();
  const account = useCurrentUser();
  const clock = useServerClock();
  const isOnline = useIsOnline();
  const [openOnServer] = useOpenFixtureMutation();

  function openOffline(fixture: OpenFixture, details: MatchDetails): OpenResult | Promise<OpenResult> {
    // A cached list can predate the fixture's match, and the server would refuse a second one.
    const openedMatchId = fixture.matchId ?? selectFixtureMatch(store.getState(), fixture.id)?.id;
    if (openedMatchId !== undefined) {
      return { ...SUCCESS, matchId: openedMatchId };
    }
    const matchId = randomSource.createUuid();
    const body = { ...details, homeEntrantId: fixture.home.id, awayEntrantId: fixture.away.id };
    return outbox
      .createMatch(
        createFixtureDraft(matchId, fixture, details, account, clock.now()),
        body,
        `/fixtures/${fixture.id}/offline-match`,
      )
      .then(() => ({ ...SUCCESS, matchId }), createStorageFailureHandler(errorReporter));
  }

  return async (fixture, details = {}) => {
    const unsentQueue = Object.values(outbox.getQueues()).find(
      queue => queue.match.fixture?.id === fixture.id && queue.entries.length > 0,
    );
    if (unsentQueue) {
      return { ...SUCCESS, matchId: unsentQueue.match.id };
    }
    if (!isOnline) {
      return openOffline(fixture, details);
    }
    const { data, error } = await openOnServer({ id: fixture.id, body: details });
    if (data) {
      return { ...SUCCESS, ...data };
    }
    return isNetworkError(error) ? openOffline(fixture, details) : { ok: false, error };
  };
}
