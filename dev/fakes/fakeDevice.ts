import type { HapticEffect } from '../../src/device/haptics';
import type { PickedImage } from '../../src/device/imagePicker';
import type { Coordinates } from '../../src/device/location';
import type { PermissionName, PermissionStatus } from '../../src/device/permissions';
import type { ShareContent } from '../../src/device/share';

/** The state behind the fake services. Tests assign its inputs and read its outputs. */
export interface FakeDevice {
  /** Input: added to the real time. */
  clockOffsetMs: number;
  /** Input: the phone's position, or null when none is available. */
  coordinates: Coordinates | null;
  /** Input: what the image picker returns. */
  pickedImage: PickedImage | null;
  /** Input and output: the status of each permission. */
  permissions: Record<PermissionName, PermissionStatus>;
  /** Input: the status that a `requestable` permission takes when it is requested. */
  permissionAnswer: PermissionStatus;
  clipboardText: string | null;
  hapticEffects: HapticEffect[];
  keepAwakeHolderCount: number;
  reportedErrors: unknown[];
  settingsOpenCount: number;
  sharedContent: ShareContent[];
}

export function createFakeDevice(): FakeDevice {
  return {
    clockOffsetMs: 0,
    coordinates: { latitude: 51.545, longitude: -0.055 },
    pickedImage: null,
    permissions: {
      camera: 'requestable',
      microphone: 'requestable',
      location: 'requestable',
      notifications: 'requestable',
    },
    permissionAnswer: 'granted',
    clipboardText: null,
    hapticEffects: [],
    keepAwakeHolderCount: 0,
    reportedErrors: [],
    settingsOpenCount: 0,
    sharedContent: [],
  };
}
