import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ConflictError, ForbiddenError } from '../../http/errors';
import type { FixtureSides } from '../matches/formerSides';
import { changeTournament, type Target } from './access';
import { getFixture, type FixtureWithMatch } from './fixtureRepository';
import type { TournamentRow } from './repository';

export interface FixtureChange {
  transaction: Database;
  tournament: TournamentRow;
  fixture: FixtureWithMatch;
  userId: string;
  now: Date;
}

/** Runs `apply` under the lock of the fixture's tournament. */
export async function changeFixture<Result>(
  context: AppContext,
  { id, userId }: Target,
  apply: (change: FixtureChange) => Promise<Result>,
): Promise<Result> {
  const { tournamentId } = await getFixture(context.database, id);
  return changeTournament(context, tournamentId, async (transaction, tournament) => {
    // Read again, because the fixture may have changed before the lock was granted.
    const fixture = await getFixture(transaction, id);
    return apply({ transaction, tournament, fixture, userId, now: context.clock.now() });
  });
}

export function requireRecorder({ tournament, fixture, userId }: FixtureChange): void {
  if (userId !== tournament.organiserId && userId !== fixture.recorderId) {
    throw new ForbiddenError('NOT_FIXTURE_RECORDER', `userId ${userId} does not record fixture ${fixture.id}`);
  }
}

/** Throws 409 when a correction has replaced an entrant since the client read `sides`. */
export function requireSides(fixture: FixtureWithMatch, { homeEntrantId, awayEntrantId }: FixtureSides): void {
  if (fixture.homeEntrantId !== homeEntrantId || fixture.awayEntrantId !== awayEntrantId) {
    const message = `homeEntrantId ${homeEntrantId} or awayEntrantId ${awayEntrantId} is not in fixture ${fixture.id}`;
    throw new ConflictError('FIXTURE_SIDES_CHANGED', message);
  }
}

export function createNotPlayableError({ id, outcome }: FixtureWithMatch): ConflictError {
  return new ConflictError('FIXTURE_NOT_PLAYABLE', `Fixture ${id} has the outcome ${outcome} or an unknown side`);
}
