// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { getCountry, getLocales } from 'react-native-localize';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';
import type { DeviceServices } from '../deviceServices';
import { readApiBaseUrl } from './apiBaseUrl';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { NativeGradientView } from './NativeGradientView';
import { permissions } from './permissions';
import { secureStorage } from './secureStorage';

export function createNativeDeviceServices(): DeviceServices {
  return {
    apiBaseUrl: readApiBaseUrl(),
    clipboard: { setText: text => Clipboard.setString(text) },
    clock: { now: () => Date.now() },
    GradientView: NativeGradientView,
    haptics,
    imagePicker,
    keepAwake,
    locale: { getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en-GB', getCountryCode: getCountry },
    location,
    networkStatus: {
      subscribe: listener =>
        NetInfo.addEventListener(state => listener(state.isConnected !== false && state.isInternetReachable !== false)),
    },
    permissions,
    randomSource: { createUuid: () => createUuid() },
    secureStorage,
    share: {
      async open(content) {
        await Share.open({ ...content, failOnCancel: false });
      },
    },
  };
}
