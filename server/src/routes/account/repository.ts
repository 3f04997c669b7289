import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/database';
import type { Users } from '../../database/tables.generated';

export type UserRow = Selectable<Users>;

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function getUser(database: Database, userId: string): Promise<UserRow> {
  return database.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

/** Returns undefined when the address already has a profile. */
export function insertUser(database: Database, user: Insertable<Users>): Promise<UserRow | undefined> {
  return database
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function updateUser(database: Database, userId: string, changes: Updateable<Users>): Promise<void> {
  await database.updateTable('users').set(changes).where('id', '=', userId).where('deletedAt', 'is', null).execute();
}
