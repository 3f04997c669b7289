import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/database';
import type { GuestClaimLinks, GuestClaims } from '../../database/tables.generated';
import { hasBlockWith } from '../safety/blocks';
import type { GuestClaim } from './schemas';

const MAX_LISTED_CLAIM_COUNT = 50;

export type ClaimRow = Selectable<GuestClaims>;
export type LinkRow = Pick<ClaimRow, 'recorderId' | 'guestKey' | 'guestName'> & { recorderName: string };

export async function insertLink(database: Database, link: Insertable<GuestClaimLinks>, now: Date): Promise<void> {
  await database
    .deleteFrom('guestClaimLinks')
    .where('recorderId', '=', link.recorderId)
    .where('expiresAt', '<=', now)
    .execute();
  await database.insertInto('guestClaimLinks').values(link).execute();
}

/** A link is not valid for someone who has a block with its recorder. */
export function findValidLink(
  database: Database,
  tokenHash: Buffer,
  userId: string,
  now: Date,
): Promise<LinkRow | undefined> {
  return database
    .selectFrom('guestClaimLinks')
    .innerJoin('users', 'users.id', 'guestClaimLinks.recorderId')
    .select(['recorderId', 'guestKey', 'guestName', 'displayName as recorderName'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .where(eb => eb.not(hasBlockWith(userId, 'users.id')))
    .executeTakeFirst();
}

/** Returns false when the user has already made this claim. */
export async function insertClaim(transaction: Database, claim: Insertable<GuestClaims>): Promise<boolean> {
  const row = await transaction
    .insertInto('guestClaims')
    .values(claim)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export function findClaim(
  database: Database,
  filter: Pick<ClaimRow, 'recorderId' | 'id'> | Pick<ClaimRow, 'recorderId' | 'guestKey' | 'userId'>,
): Promise<ClaimRow | undefined> {
  return database
    .selectFrom('guestClaims')
    .selectAll()
    .where(eb => eb.and(filter))
    .executeTakeFirst();
}

export function listClaims(database: Database, recorderId: string): Promise<GuestClaim[]> {
  return database
    .selectFrom('guestClaims')
    .innerJoin('users', 'users.id', 'guestClaims.userId')
    .select(['guestClaims.id', 'guestName', 'userId', 'displayName', 'photoUrl'])
    .where('recorderId', '=', recorderId)
    .orderBy('guestClaims.createdAt')
    .limit(MAX_LISTED_CLAIM_COUNT)
    .execute();
}

/** Deletes the claims that have all the values of `filter`, and returns them. */
export function deleteClaims(
  transaction: Database,
  filter: Pick<ClaimRow, 'recorderId'> & Partial<Pick<ClaimRow, 'id' | 'guestKey' | 'userId'>>,
): Promise<ClaimRow[]> {
  return transaction
    .deleteFrom('guestClaims')
    .where(eb => eb.and(filter))
    .returningAll()
    .execute();
}

export async function deleteLinks(
  transaction: Database,
  filter: { recorderId: string; guestKey?: string },
): Promise<void> {
  await transaction
    .deleteFrom('guestClaimLinks')
    .where(eb => eb.and(filter))
    .execute();
}

export async function removeUserFromGuestClaims(transaction: Database, userId: string): Promise<void> {
  await deleteLinks(transaction, { recorderId: userId });
  await transaction
    .deleteFrom('guestClaims')
    .where(eb => eb.or({ recorderId: userId, userId }))
    .execute();
}
