import { createSlice } from '@reduxjs/toolkit';
import { deviceStateRestored } from '../deviceState';

const RECENT_LIMIT = 30;

const without = (places, { id }) => places.filter(place => place.id !== id);

// Whole records, as last seen: they open offline and show what has changed.
const watchedSlice = createSlice({
  name: 'watched',
  initialState: { saved: [], recent: [] },
  reducers: {
    placeSaved(state, { payload }) {
      state.saved = [payload, ...without(state.saved, payload)];
    },
    placeUnsaved(state, { payload }) {
      state.saved = without(state.saved, payload);
    },
    placeOpened(state, { payload }) {
      state.recent = [payload, ...without(state.recent, payload)].slice(
        0,
        RECENT_LIMIT,
      );
    },
    placesRefreshed(state, { payload }) {
      const latest = place =>
        payload.find(({ id }) => id === place.id) ?? place;
      state.saved = state.saved.map(latest);
      state.recent = state.recent.map(latest);
    },
  },
  extraReducers: builder =>
    builder.addCase(deviceStateRestored, (state, { payload }) => ({
      ...state,
      ...payload.watched,
    })),
});

export const { placeSaved, placeUnsaved, placeOpened, placesRefreshed } =
  watchedSlice.actions;
export default watchedSlice.reducer;
