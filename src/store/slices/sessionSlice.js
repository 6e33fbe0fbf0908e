import { createSlice } from '@reduxjs/toolkit';

// The token stays out of the store; see features/session.
const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, isRestoring: true },
  reducers: {
    userChanged: (state, { payload }) => ({
      user: payload,
      isRestoring: false,
    }),
  },
});

export const { userChanged } = sessionSlice.actions;
export default sessionSlice.reducer;
