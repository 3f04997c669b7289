import type { Database } from '../../database/database';
import { ConflictError } from '../../http/errors';
import type { MatchRecord } from './matchRecord';
import { updateMatch } from './repository';

// A recorder without a connection can record a fixture whose entrants a correction has replaced meanwhile.

export interface FixtureSides {
  homeEntrantId: string | null;
  awayEntrantId: string | null;
}

/** Starts a new `recorderEpoch` for a locked match, and stores that the earlier ones belong to `formerSides`. */
export async function startEpochForNewSides(
  transaction: Database,
  match: MatchRecord,
  { homeEntrantId, awayEntrantId }: FixtureSides,
): Promise<MatchRecord> {
  await transaction
    .insertInto('formerMatchSides')
    .values({ matchId: match.id, lastRecorderEpoch: match.recorderEpoch, homeEntrantId, awayEntrantId })
    .execute();
  return updateMatch(transaction, match, {
    recorderEpoch: match.recorderEpoch + 1,
    lastClientSeq: 0,
    previousRecorderId: null,
    previousDeviceId: null,
  });
}

/** Whether the match had other entrants in `recorderEpoch` than its fixture has now. */
export async function haveSidesChanged(
  database: Database,
  { id, tournamentFixtureId }: MatchRecord,
  recorderEpoch: number,
): Promise<boolean> {
  if (tournamentFixtureId === null) {
    return false;
  }
  const row = await database
    .selectFrom(['formerMatchSides as former', 'fixtures'])
    .select([
      'former.homeEntrantId as formerHomeId',
      'former.awayEntrantId as formerAwayId',
      'fixtures.homeEntrantId',
      'fixtures.awayEntrantId',
    ])
    .where('fixtures.id', '=', tournamentFixtureId)
    .where('former.matchId', '=', id)
    .where('former.lastRecorderEpoch', '>=', recorderEpoch)
    .orderBy('former.lastRecorderEpoch')
    .limit(1)
    .executeTakeFirst();
  return row !== undefined && (row.formerHomeId !== row.homeEntrantId || row.formerAwayId !== row.awayEntrantId);
}

export function createSidesChangedError(
  matchId: string,
  recorderEpoch: number,
  details?: Record<string, unknown>,
): ConflictError {
  const message = `Match ${matchId} had other entrants in recorderEpoch ${recorderEpoch}`;
  return new ConflictError('FIXTURE_SIDES_CHANGED', message, details);
}
