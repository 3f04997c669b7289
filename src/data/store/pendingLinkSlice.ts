import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { url: string | null } = { url: null };

/** The deep link to open next. It is persisted because the app can be killed while the user fetches a sign-in code. */
export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState,
  reducers: {
    linkReceived: (_state, action: PayloadAction<string>) => ({ url: action.payload }),
    linkOpened: () => initialState,
  },
  selectors: { selectPendingLink: state => state.url },
});

export const { linkReceived, linkOpened } = pendingLinkSlice.actions;
export const { selectPendingLink } = pendingLinkSlice.selectors;
