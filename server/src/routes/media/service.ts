import { DAY_MS } from '@rondo/football-rules/time';
import type { AppContext } from '../../context';
import { updateUser } from '../account/repository';
import type { Account } from '../account/schemas';
import { getAccount } from '../account/service';
import { encodeImage } from './imageEncoding';
import { assertMediaOwner, deleteUnusedMediaBefore, insertMedia } from './repository';

export async function storeImage(context: AppContext, ownerId: string, input: Buffer): Promise<string> {
  return insertMedia(context.database, { ownerId, content: await encodeImage(input), createdAt: context.clock.now() });
}

export async function setProfilePhoto(context: AppContext, userId: string, photoUrl: string | null): Promise<Account> {
  if (photoUrl !== null) {
    await assertMediaOwner(context.database, photoUrl, userId);
  }
  await updateUser(context.database, userId, { photoUrl });
  return getAccount(context, userId);
}

/** Deletes replaced and abandoned images. A new upload has a day in which to be assigned. */
export function deleteUnusedMedia({ database, clock }: AppContext): Promise<void> {
  return deleteUnusedMediaBefore(database, new Date(clock.now().getTime() - DAY_MS));
}
