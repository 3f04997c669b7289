import type { KeyValueStorage } from '../../device/keyValueStorage';
import type { UnsentMessagesState } from '../chat/unsentMessagesSlice';
import type { QueuedImage } from '../media/imageQueueSlice';
import { EMPTY_UNSENT_DATA, type UnsentData } from './unsentData';

const STORAGE_VERSION = 1;

interface StoredUnsentData extends UnsentMessagesState {
  version: number;
  /** Each image has a key of its own, because Android cannot read a value of over 2 MB. */
  imageIds: string[];
}

function getDataKey(accountId: string): string {
  return `unsent:${accountId}`;
}

function getImageKey(imageId: string): string {
  return `unsentImage:${imageId}`;
}

export async function hasUnsentData(storage: KeyValueStorage, accountId: string): Promise<boolean> {
  return (await storage.getItem(getDataKey(accountId))) !== null;
}

/** Rejects when storage fails or has an unknown version, because starting empty would overwrite the stored data. */
export async function loadUnsentData(storage: KeyValueStorage, accountId: string): Promise<UnsentData> {
  const json = await storage.getItem(getDataKey(accountId));
  if (json === null) {
    return EMPTY_UNSENT_DATA;
  }
  const { version, imageIds, ...unsentMessages } = JSON.parse(json) as StoredUnsentData;
  if (version !== STORAGE_VERSION) {
    throw new Error(`${getDataKey(accountId)} has version ${version}, expected ${STORAGE_VERSION}`);
  }
  const imageJsons = await Promise.all(imageIds.map(id => storage.getItem(getImageKey(id))));
  const entries = imageJsons.flatMap(imageJson => (imageJson === null ? [] : (JSON.parse(imageJson) as QueuedImage)));
  return { unsentMessages, imageQueue: { entries } };
}

/** Replaces `storedData` with `data`. The order of the writes leaves one of the two readable if the app is killed. */
export async function saveUnsentData(
  storage: KeyValueStorage,
  accountId: string,
  data: UnsentData,
  storedData: UnsentData,
): Promise<void> {
  const { entries } = data.imageQueue;
  const storedEntries = storedData.imageQueue.entries;
  const imageIds = entries.map(entry => entry.id);
  for (const changedEntry of entries.filter(entry => !storedEntries.includes(entry))) {
    await storage.setItem(getImageKey(changedEntry.id), JSON.stringify(changedEntry));
  }
  const value: StoredUnsentData = { version: STORAGE_VERSION, ...data.unsentMessages, imageIds };
  await storage.setItem(getDataKey(accountId), JSON.stringify(value));
  for (const removedEntry of storedEntries.filter(entry => !imageIds.includes(entry.id))) {
    await storage.removeItem(getImageKey(removedEntry.id));
  }
}

export async function removeUnsentData(storage: KeyValueStorage, accountId: string): Promise<void> {
  const { entries } = (await loadUnsentData(storage, accountId)).imageQueue;
  await Promise.all(entries.map(entry => storage.removeItem(getImageKey(entry.id))));
  await storage.removeItem(getDataKey(accountId));
}
