import { Platform } from 'react-native';
import Config from 'react-native-config';

// The Android emulator reaches the development machine at 10.0.2.2.
const DEVELOPMENT_API_URL = Platform.OS === 'android' ? 'http://10.0.2.2:3000' : 'http://localhost:3000';

export function readApiBaseUrl(): string {
  const apiUrl = Config.API_URL || (__DEV__ ? DEVELOPMENT_API_URL : '');
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, but is "${apiUrl}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}
