import type { Selectable } from 'kysely';
import type { Database } from '../../database/database';
import type { Previews } from '../../database/tables.generated';
import type { PreviewContent } from './schemas';

export type PreviewRow = Selectable<Previews>;

export interface SpotlightUser {
  id: string;
  displayName: string;
  photoUrl: string | null;
  rating: number;
}

export function findPreview(database: Database, matchId: string): Promise<PreviewRow | undefined> {
  return database.selectFrom('previews').selectAll().where('matchId', '=', matchId).executeTakeFirst();
}

/** Stores the preview, unless the match has one that was generated after `replaceableUntil`. Returns the stored one. */
export async function savePreview(
  database: Database,
  { content, ...preview }: Omit<PreviewRow, 'content'> & { content: PreviewContent },
  replaceableUntil: Date,
): Promise<PreviewRow> {
  const row = { ...preview, content: JSON.stringify(content) };
  await database
    .insertInto('previews')
    .values(row)
    .onConflict(conflict =>
      conflict.column('matchId').doUpdateSet(row).where('previews.generatedAt', '<=', replaceableUntil),
    )
    .execute();
  return database.selectFrom('previews').selectAll().where('matchId', '=', row.matchId).executeTakeFirstOrThrow();
}

/** Deleted accounts are left out. */
export function listSpotlightUsers(database: Database, userIds: string[]): Promise<SpotlightUser[]> {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'photoUrl', 'rating'])
    .where(eb => eb('id', '=', eb.fn.any(eb.val(userIds))))
    .where('deletedAt', 'is', null)
    .execute();
}
