// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import Config from 'react-native-config';
import { getCountry, getLocales } from 'react-native-localize';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import type { DeviceServices } from '../deviceServices';
import { readApiBaseUrl } from './apiBaseUrl';
import { createSentryErrorReporter } from './errorReporting';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { NativeGradientView } from './NativeGradientView';
import { createNetworkStatus } from './networkStatus';
import { createNotifeeNotifications } from './notifications';
import { permissions } from './permissions';
import { secureStorage } from './secureStorage';
import { streamGateway } from './streaming/streamGateway';

export function createNativeDeviceServices(): DeviceServices {
  const apiBaseUrl = readApiBaseUrl();
  return {
    apiBaseUrl,
    clipboard: { setText: text => Clipboard.setString(text) },
    clock: { now: () => Date.now() },
    errorReporter: createSentryErrorReporter(Config.SENTRY_DSN),
    GradientView: NativeGradientView,
    haptics,
    imagePicker,
    keepAwake,
    locale: { getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en-GB', getCountryCode: getCountry },
    location,
    networkStatus: createNetworkStatus(apiBaseUrl),
    notifications: createNotifeeNotifications(),
    permissions,
    randomSource: { createUuid: () => createUuid() },
    secureStorage,
    share: {
      async open(content) {
        // On Android the library's file provider covers the internal cache, but not the external one.
        await Share.open({ ...content, failOnCancel: false, useInternalStorage: true });
      },
    },
    storage: createAsyncStorage('rondo'),
    streamGateway,
  };
}
