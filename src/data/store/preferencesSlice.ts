import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const initialState: { theme: ThemePreference } = { theme: 'system' };

/** Settings of this phone, which outlast a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themePreferenceChanged(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
  },
  selectors: { selectThemePreference: state => state.theme },
});

export const { themePreferenceChanged } = preferencesSlice.actions;
export const { selectThemePreference } = preferencesSlice.selectors;
