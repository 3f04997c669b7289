import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../database/database';
import type { YoutubeAccounts, YoutubeAuthorizations } from '../../database/tables.generated';

export type AccountRow = Selectable<YoutubeAccounts>;

export function findAccount(database: Database, userId: string): Promise<AccountRow | undefined> {
  return database.selectFrom('youtubeAccounts').selectAll().where('userId', '=', userId).executeTakeFirst();
}

export async function saveAccount(database: Database, account: AccountRow): Promise<void> {
  await database
    .insertInto('youtubeAccounts')
    .values(account)
    .onConflict(conflict => conflict.column('userId').doUpdateSet(account))
    .execute();
}

export async function updateEligibility(database: Database, userId: string, isEligible: boolean): Promise<void> {
  await database.updateTable('youtubeAccounts').set({ isEligible }).where('userId', '=', userId).execute();
}

export async function deleteAccount(database: Database, userId: string): Promise<AccountRow | undefined> {
  await database.deleteFrom('youtubeAuthorizations').where('userId', '=', userId).execute();
  return database.deleteFrom('youtubeAccounts').where('userId', '=', userId).returningAll().executeTakeFirst();
}

export async function saveAuthorization(database: Database, values: Insertable<YoutubeAuthorizations>): Promise<void> {
  await database
    .insertInto('youtubeAuthorizations')
    .values(values)
    .onConflict(conflict => conflict.column('userId').doUpdateSet(values))
    .execute();
}

/** Deletes the user's unexpired authorization with this state, and returns its PKCE verifier. */
export async function consumeAuthorization(
  database: Database,
  { userId, stateHash, now }: { userId: string; stateHash: Buffer; now: Date },
): Promise<string | undefined> {
  const row = await database
    .deleteFrom('youtubeAuthorizations')
    .where('userId', '=', userId)
    .where('stateHash', '=', stateHash)
    .where('expiresAt', '>', now)
    .returning('codeVerifier')
    .executeTakeFirst();
  return row?.codeVerifier;
}
