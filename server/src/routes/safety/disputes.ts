import { listUserIds } from '@rondo/football-rules/lineup';
import { isDisputePeriodOpen } from '@rondo/football-rules/social';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ForbiddenError } from '../../http/errors';
import { anonymizeParticipant } from '../matches/actionService';
import type { MatchRecord } from '../matches/matchRecord';
import { findMatch, lockMatch } from '../matches/repository';

/** Returns the stranger who listed the user, or undefined when the user cannot dispute the listing. */
async function findDisputableRecorderId(
  database: Database,
  match: MatchRecord,
  userId: string,
  now: Date,
): Promise<string | undefined> {
  const isListed = match.status !== 'scheduled' && listUserIds(match.lineups).includes(userId);
  if (!isListed || !isDisputePeriodOpen(match.endedAt?.getTime() ?? null, now.getTime())) {
    return undefined;
  }
  const listing = await database
    .selectFrom('strangerListings')
    .select('recorderId')
    .where(eb => eb.and({ matchId: match.id, userId }))
    .executeTakeFirst();
  return listing?.recorderId;
}

export async function canDisputeListing(
  { database, clock }: AppContext,
  matchId: string,
  userId: string,
): Promise<boolean> {
  const match = await findMatch(database, matchId);
  return match !== undefined && (await findDisputableRecorderId(database, match, userId, clock.now())) !== undefined;
}

/** "I didn't play": the entry becomes an anonymous guest, and its recorder cannot list the user until they connect. */
export function disputeListing({ database, clock }: AppContext, matchId: string, userId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    const now = clock.now();
    const recorderId = await findDisputableRecorderId(transaction, await lockMatch(transaction, matchId), userId, now);
    if (recorderId === undefined) {
      throw new ForbiddenError('DISPUTE_UNAVAILABLE', `User ${userId} cannot dispute a listing in match ${matchId}`);
    }
    await anonymizeParticipant(transaction, matchId, userId, now);
    await transaction
      .insertInto('listingBans')
      .values({ recorderId, userId })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
}
