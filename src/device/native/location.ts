import Geolocation from 'react-native-geolocation-service';
import type { Location } from '../location';

const POSITION_TIMEOUT_MS = 15_000;
const POSITION_MAX_AGE_MS = 10 * 60_000;

export const location: Location = {
  getCoarsePosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
        ({ code, message }) => reject(new Error(`getCurrentPosition failed with code ${code}: ${message}`)),
        {
          accuracy: { android: 'balanced', ios: 'threeKilometers' },
          timeout: POSITION_TIMEOUT_MS,
          maximumAge: POSITION_MAX_AGE_MS,
        },
      );
    }),
};
