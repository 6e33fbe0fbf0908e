import { createSlice } from '@reduxjs/toolkit';

// status: searching, precise, approximate, denied, blocked or unavailable.
const locationSlice = createSlice({
  name: 'location',
  initialState: { status: 'searching', position: null },
  reducers: {
    locationChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { locationChanged } = locationSlice.actions;
export default locationSlice.reducer;
