import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** False until secure storage has been read. */
  isRestored: boolean;
  token: string | null;
}

const initialState: SessionState = { isRestored: false, token: null };

/** Not persisted with the other slices: the token is kept in secure storage only. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (_state, action: PayloadAction<string | null>) => ({ isRestored: true, token: action.payload }),
    sessionStarted: (_state, action: PayloadAction<string>) => ({ isRestored: true, token: action.payload }),
    sessionEnded: () => ({ isRestored: true, token: null }),
  },
  selectors: {
    selectToken: state => state.token,
    selectIsSessionRestored: state => state.isRestored,
  },
});

export const { sessionRestored, sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectToken, selectIsSessionRestored } = sessionSlice.selectors;
