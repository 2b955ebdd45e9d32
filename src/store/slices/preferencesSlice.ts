import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ThemePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  theme: ThemePreference;
}

const initialState: PreferencesState = { theme: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChosen(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
  },
});

export const { themeChosen } = preferencesSlice.actions;
