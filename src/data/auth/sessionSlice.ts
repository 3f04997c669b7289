import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Credentials {
  token: string | null;
  /** Identifies this phone as a match's recording device. */
  deviceId: string;
}

const initialState: Credentials = { token: null, deviceId: '' };

/** Not persisted with the other slices: the credentials are kept in secure storage only. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    credentialsLoaded: (_state, action: PayloadAction<Credentials>) => action.payload,
    sessionStarted: (state, action: PayloadAction<string>) => ({ ...state, token: action.payload }),
    sessionEnded: state => ({ ...state, token: null }),
  },
  selectors: {
    selectToken: state => state.token,
    selectDeviceId: state => state.deviceId,
  },
});

export const { credentialsLoaded, sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectToken, selectDeviceId } = sessionSlice.selectors;

/** For code that `RootState` itself depends on. */
export type StateWithSession = Parameters<typeof selectToken>[0];
