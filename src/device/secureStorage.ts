import type { KeyValueStorage } from './keyValueStorage';

/** Encrypted storage that is readable while the phone is locked, after its first unlock. */
export type SecureStorage = KeyValueStorage;
