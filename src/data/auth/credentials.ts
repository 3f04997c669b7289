import type { Middleware } from '@reduxjs/toolkit';
import type { DeviceServices } from '../../device/deviceServices';
import { selectToken, sessionEnded, type Credentials, type StateWithSession } from './sessionSlice';

export const TOKEN_KEY = 'sessionToken';
const DEVICE_ID_KEY = 'deviceId';

/** Creates the device id on first launch. */
export async function loadCredentials({ secureStorage, randomSource }: DeviceServices): Promise<Credentials> {
  const [token, storedDeviceId] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY),
    secureStorage.getItem(DEVICE_ID_KEY),
  ]);
  const deviceId = storedDeviceId ?? randomSource.createUuid();
  if (storedDeviceId === null) {
    await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  }
  return { token, deviceId };
}

/** Removes the stored token however the session ends: by sign-out, expiry, suspension or deletion. */
export function createTokenRemover({ secureStorage, errorReporter }: DeviceServices): Middleware {
  return storeApi => next => action => {
    if (sessionEnded.match(action) && selectToken(storeApi.getState() as StateWithSession) !== null) {
      secureStorage.removeItem(TOKEN_KEY).catch((error: unknown) => errorReporter.captureError(error));
    }
    return next(action);
  };
}
