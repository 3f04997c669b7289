import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { SecureStorage } from '../secureStorage';

function getServiceName(key: string): string {
  return `app.rondo.mobile.${key}`;
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: getServiceName(key) });
    return credentials === false ? null : credentials.password;
  },
  async setItem(key, value) {
    // The outbox and the pinned score call the API while the phone is locked.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword(key, value, { service: getServiceName(key), accessible });
  },
  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
