export type PermissionName = 'camera' | 'microphone' | 'location' | 'notifications';

/** `requestable` can still show the system prompt; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
