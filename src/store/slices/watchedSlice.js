import { createSlice } from '@reduxjs/toolkit';
import { hasChangedHands } from '../../../domain/ownershipWording';
import { deviceStateRestored } from '../deviceState';

const RECENT_LIMIT = 30;

const without = (places, { id }) => places.filter(place => place.id !== id);

// Whole records, as last seen: they open offline and show what has changed.
const watchedSlice = createSlice({
  name: 'watched',
  initialState: { saved: [], recent: [], news: [] },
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
      for (const place of payload) {
        for (const list of [state.saved, state.recent]) {
          const index = list.findIndex(({ id }) => id === place.id);
          if (index < 0) continue;
          if (hasChangedHands(list[index], place)) {
            state.news = [...without(state.news, place), place];
          }
          list[index] = place;
        }
      }
    },
    newsRead(state, { payload }) {
      state.news = without(state.news, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(deviceStateRestored, (state, { payload }) => ({
      ...state,
      ...payload.watched,
    })),
});

export const {
  placeSaved,
  placeUnsaved,
  placeOpened,
  placesRefreshed,
  newsRead,
} = watchedSlice.actions;
export default watchedSlice.reducer;
