import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativePermissionStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../permissions';

const NATIVE_PERMISSIONS: Record<Exclude<PermissionName, 'notifications'>, Permission> = Platform.OS === 'ios'
  ? {
      camera: PERMISSIONS.IOS.CAMERA,
      microphone: PERMISSIONS.IOS.MICROPHONE,
      location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
    }
  : {
      camera: PERMISSIONS.ANDROID.CAMERA,
      microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
      location: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    };

const STATUSES: Record<NativePermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const permissions: Permissions = {
  async check(name) {
    const status =
      name === 'notifications' ? (await checkNotifications()).status : await check(NATIVE_PERMISSIONS[name]);
    return STATUSES[status];
  },
  async request(name) {
    const status =
      name === 'notifications'
        ? (await requestNotifications(['alert', 'badge', 'sound'])).status
        : await request(NATIVE_PERMISSIONS[name]);
    return STATUSES[status];
  },
  openSettings: () => openSettings('application'),
};
