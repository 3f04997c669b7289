import { sql, type Insertable } from 'kysely';
import type { Database } from '../../database/database';
import type { Media } from '../../database/tables.generated';
import { BadRequestError } from '../../http/errors';
import { idSchema } from '../../http/schemas';

const MEDIA_URL_PREFIX = '/media/';

/** Returns the image's URL, which is relative to the API's origin. */
export async function insertMedia(database: Database, media: Insertable<Media>): Promise<string> {
  const { id } = await database.insertInto('media').values(media).returning('id').executeTakeFirstOrThrow();
  return MEDIA_URL_PREFIX + id;
}

export async function findMediaContent(database: Database, mediaId: string): Promise<Buffer | undefined> {
  const media = await database.selectFrom('media').select('content').where('id', '=', mediaId).executeTakeFirst();
  return media?.content;
}

/** Throws unless `url` is the URL of an image that `userId` uploaded. */
export async function assertMediaOwner(database: Database, url: string, userId: string): Promise<void> {
  const mediaId = idSchema.safeParse(url.slice(MEDIA_URL_PREFIX.length)).data;
  const media =
    mediaId && url === MEDIA_URL_PREFIX + mediaId
      ? await database.selectFrom('media').select('ownerId').where('id', '=', mediaId).executeTakeFirst()
      : undefined;
  if (media?.ownerId !== userId) {
    throw new BadRequestError('MEDIA_NOT_FOUND', 'url is not the URL of an image that this user uploaded');
  }
}

// A team keeps its badge when the uploader leaves.
const IS_UNUSED = sql<boolean>`(
  NOT EXISTS (SELECT FROM users WHERE users.id = media.owner_id AND photo_url = ${MEDIA_URL_PREFIX} || media.id)
  AND NOT EXISTS (SELECT FROM teams WHERE badge_url = ${MEDIA_URL_PREFIX} || media.id)
)`;

/** Deletes the uploads of `ownerId` that are neither their profile photo nor a team's badge. */
export async function deleteUnusedMediaOfUser(database: Database, ownerId: string): Promise<void> {
  await database.deleteFrom('media').where('ownerId', '=', ownerId).where(IS_UNUSED).execute();
}

export async function deleteUnusedMediaBefore(database: Database, createdBefore: Date): Promise<void> {
  await database.deleteFrom('media').where('createdAt', '<', createdBefore).where(IS_UNUSED).execute();
}
