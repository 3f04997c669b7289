import { getStoredState } from 'redux-persist';
import type { KeyValueStorage } from '../../device/keyValueStorage';
import type { UnsentMessagesState } from '../chat/unsentMessagesSlice';
import type { ImageQueueState } from '../media/imageQueueSlice';
import { EMPTY_UNSENT_DATA } from './unsentData';
import { hasUnsentData, saveUnsentData } from './unsentDataStorage';

/** As in 0.1.0, a value that cannot be read counts as empty. Android can never read one of over 2 MB. */
async function readSlice<State>(storage: KeyValueStorage, key: string): Promise<Partial<State> | undefined> {
  return await getStoredState({ storage, key }).catch(() => undefined);
}

/**
 * Moves the messages and images that 0.1.0 stored without an owner to `accountId`, the stored profile's. That version
 * emptied them whenever the account changed, so they can be no one else's. Without a profile, it was about to empty them.
 */
export async function migrateUnsentData(storage: KeyValueStorage, accountId: string | undefined): Promise<void> {
  const [chatState, imageState] = await Promise.all([
    readSlice<UnsentMessagesState>(storage, 'unsentMessages'),
    readSlice<ImageQueueState>(storage, 'imageQueue'),
  ]);
  if (!chatState && !imageState) {
    return;
  }
  // An earlier launch may have been killed between the two removals below.
  if (accountId !== undefined && !(await hasUnsentData(storage, accountId))) {
    const unsentMessages = { messages: chatState?.messages ?? [], drafts: chatState?.drafts ?? {} };
    const imageQueue = { entries: imageState?.entries ?? [] };
    await saveUnsentData(storage, accountId, { unsentMessages, imageQueue }, EMPTY_UNSENT_DATA);
  }
  await Promise.all([storage.removeItem('persist:unsentMessages'), storage.removeItem('persist:imageQueue')]);
}
