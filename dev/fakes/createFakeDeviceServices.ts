import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';
import type { DeviceServices } from '../../src/device/deviceServices';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { FakeGradientView } from './FakeGradientView';
import { createFakeNetworkStatus, type FakeNetworkStatus } from './fakeNetworkStatus';
import { createFakeNotifications, type FakeNotifications } from './fakeNotifications';
import { createFakeStreamGateway, type FakeStreamGateway } from './fakeStreamGateway';

export interface FakeDeviceServices extends DeviceServices {
  device: FakeDevice;
  networkStatus: FakeNetworkStatus;
  notifications: FakeNotifications;
  streamGateway: FakeStreamGateway;
}

export function createFakeDeviceServices(apiBaseUrl: string): FakeDeviceServices {
  const device = createFakeDevice();
  return {
    apiBaseUrl,
    clipboard: { setText: text => void (device.clipboardText = text) },
    clock: { now: () => Date.now() + device.clockOffsetMs },
    device,
    errorReporter: { captureError: error => void device.reportedErrors.push(error) },
    GradientView: FakeGradientView,
    haptics: { trigger: effect => void device.hapticEffects.push(effect) },
    imagePicker: {
      pickImage: () => Promise.resolve(device.pickedImage),
      appendImage: async (form, fieldName, image) => form.append(fieldName, await (await fetch(image.uri)).blob()),
    },
    keepAwake: {
      acquire() {
        device.keepAwakeHolderCount += 1;
        return () => void (device.keepAwakeHolderCount -= 1);
      },
    },
    locale: { getLanguageTag: () => 'en-GB', getCountryCode: () => 'GB' },
    location: {
      getCoarsePosition: () =>
        device.coordinates ? Promise.resolve(device.coordinates) : Promise.reject(new Error('coordinates is null')),
    },
    networkStatus: createFakeNetworkStatus(),
    notifications: createFakeNotifications(),
    permissions: {
      check: name => Promise.resolve(device.permissions[name]),
      request(name) {
        if (device.permissions[name] === 'requestable') {
          device.permissions[name] = device.permissionAnswer;
        }
        return Promise.resolve(device.permissions[name]);
      },
      openSettings: () => Promise.resolve(void (device.settingsOpenCount += 1)),
    },
    randomSource: { createUuid: () => createUuid() },
    secureStorage: {
      getItem: key => AsyncStorage.getItem(`secure:${key}`),
      setItem: (key, value) => AsyncStorage.setItem(`secure:${key}`, value),
      removeItem: key => AsyncStorage.removeItem(`secure:${key}`),
    },
    // In a browser this instance is localStorage, which tests can read and fill.
    storage: AsyncStorage,
    share: { open: content => Promise.resolve(void device.sharedContent.push(content)) },
    streamGateway: createFakeStreamGateway(),
  };
}
