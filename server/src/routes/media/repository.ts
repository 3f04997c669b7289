import type { Insertable } from 'kysely';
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
