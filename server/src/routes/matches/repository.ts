import { listUserIds } from '@rondo/football-rules/lineup';
import type { MatchStatus } from '@rondo/football-rules/match';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database } from '../../database/database';
import type { MatchCommands, Matches } from '../../database/tables.generated';
import { publishMessage, type Topic } from '../../realtime/topics';
import { lockMatchTournament } from '../tournaments/repository';
import { createMatchNotFoundError } from './errors';
import { listTeamIds, toMatchRecord, type MatchRecord } from './matchRecord';
import type { MatchPhase } from './schemas';

/** Published by every write to a match, and by its deletion. */
export const MATCH_CHANGED_TOPIC: Topic<{ matchId: string }> = { name: 'matchChanged' };

export type MatchChanges = Updateable<Matches>;

const PHASES: Record<MatchStatus, MatchPhase> = {
  scheduled: 'upcoming',
  live: 'live',
  halftime: 'live',
  finished: 'ended',
  abandoned: 'ended',
};

export async function findMatch(database: Database, matchId: string): Promise<MatchRecord | undefined> {
  const row = await database.selectFrom('matches').selectAll().where('id', '=', matchId).executeTakeFirst();
  return row && toMatchRecord(row);
}

/**
 * Every change to a match starts here. Throws 404 when the match does not exist. A fixture's tournament is locked
 * before its match, in the same order as the organiser's changes, so that the two cannot deadlock.
 */
export async function lockMatch(transaction: Database, matchId: string): Promise<MatchRecord> {
  const query = transaction.selectFrom('matches').selectAll().where('id', '=', matchId).forNoKeyUpdate();
  let row = await query.where('tournamentFixtureId', 'is', null).executeTakeFirst();
  if (!row) {
    await lockMatchTournament(transaction, matchId);
    row = await query.executeTakeFirst();
  }
  if (!row) {
    throw createMatchNotFoundError(matchId);
  }
  return toMatchRecord(row);
}

function getListing(match: MatchRecord): { subjectIds: string[]; phase: MatchPhase; startsAt: Date } {
  const subjectIds = new Set([match.creatorId, match.recorderId, ...listTeamIds(match), ...listUserIds(match.lineups)]);
  return { subjectIds: [...subjectIds], phase: PHASES[match.status], startsAt: match.startsAt };
}

async function replaceListings(transaction: Database, match: MatchRecord): Promise<void> {
  const { subjectIds, phase, startsAt } = getListing(match);
  await transaction.deleteFrom('matchListings').where('matchId', '=', match.id).execute();
  await transaction
    .insertInto('matchListings')
    .values(subjectIds.map(subjectId => ({ matchId: match.id, subjectId, phase, startsAt })))
    .execute();
}

/** Returns undefined when a match with this id exists. */
export async function insertMatch(
  transaction: Database,
  values: Insertable<Matches>,
): Promise<MatchRecord | undefined> {
  const row = await transaction
    .insertInto('matches')
    .values(values)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  const match = row && toMatchRecord(row);
  if (match) {
    await replaceListings(transaction, match);
  }
  return match;
}

/** Writes `changes` to a locked match, increments its version, and notifies the viewers, who apply them in place. */
export async function updatePlayState(
  transaction: Database,
  previousMatch: MatchRecord,
  changes: MatchChanges,
): Promise<MatchRecord> {
  const matchId = previousMatch.id;
  const row = await transaction
    .updateTable('matches')
    .set({ ...changes, matchVersion: sql`match_version + 1` })
    .where('id', '=', matchId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const match = toMatchRecord(row);

  if (JSON.stringify(getListing(match)) !== JSON.stringify(getListing(previousMatch))) {
    await replaceListings(transaction, match);
  }
  await publishMessage(transaction, MATCH_CHANGED_TOPIC, { matchId });
  return match;
}

/**
 * Writes any other `changes` to a locked match; viewers refetch it. Pass no changes when data that the match payload
 * joins, such as its stream, has changed.
 */
export function updateMatch(
  transaction: Database,
  match: MatchRecord,
  changes: MatchChanges = {},
): Promise<MatchRecord> {
  return updatePlayState(transaction, match, { ...changes, detailsVersion: match.matchVersion + 1 });
}

/** Deletes a match that has no results. */
export async function deleteMatch(transaction: Database, matchId: string): Promise<void> {
  await transaction.deleteFrom('matches').where('id', '=', matchId).execute();
  await publishMessage(transaction, MATCH_CHANGED_TOPIC, { matchId });
}

/** Records contact with the recorder. It leaves `matchVersion` alone, because the match state is unchanged. */
export async function updateHeartbeat(transaction: Database, matchId: string, lastHeartbeatAt: Date): Promise<void> {
  await transaction.updateTable('matches').set({ lastHeartbeatAt }).where('id', '=', matchId).execute();
}

export async function findStoredCommandIds(database: Database, matchId: string, ids: string[]): Promise<Set<string>> {
  const rows = await database
    .selectFrom('matchCommands')
    .select('id')
    .where('matchId', '=', matchId)
    .where(eb => eb('id', '=', eb.fn.any(eb.val(ids))))
    .execute();
  return new Set(rows.map(row => row.id));
}

export async function insertCommands(transaction: Database, commands: Insertable<MatchCommands>[]): Promise<void> {
  await transaction.insertInto('matchCommands').values(commands).execute();
}
