import { createSlice } from '@reduxjs/toolkit';

const mapSlice = createSlice({
  name: 'map',
  initialState: {
    view: null,
    categoryId: null,
    selected: null,
    destination: null,
  },
  reducers: {
    viewSettled(state, { payload }) {
      state.view = payload;
    },
    categoryFiltered(state, { payload }) {
      state.categoryId = payload;
    },
    placeSelected(state, { payload }) {
      state.selected = payload;
    },
    destinationChosen(state, { payload }) {
      state.destination = { ...payload };
    },
  },
});

export const {
  viewSettled,
  categoryFiltered,
  placeSelected,
  destinationChosen,
} = mapSlice.actions;
export default mapSlice.reducer;
