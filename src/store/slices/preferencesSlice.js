import { createSlice } from '@reduxjs/toolkit';
import { deviceStateRestored } from '../deviceState';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { theme: 'system', showsFlagged: false, lastLocation: null },
  reducers: {
    themeChosen(state, { payload }) {
      state.theme = payload;
    },
    flaggedShown(state, { payload }) {
      state.showsFlagged = payload;
    },
    locationRemembered(state, { payload }) {
      state.lastLocation = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(deviceStateRestored, (state, { payload }) => ({
      ...state,
      ...payload.preferences,
    })),
});

export const { themeChosen, flaggedShown, locationRemembered } =
  preferencesSlice.actions;
export default preferencesSlice.reducer;
