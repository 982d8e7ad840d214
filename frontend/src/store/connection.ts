import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connection = createSlice({
  name: 'connection',
  initialState: { offline: false },
  reducers: {
    reachabilityChanged(state, { payload: reachable }: PayloadAction<boolean>) {
      state.offline = !reachable;
    },
  },
});

export const { reachabilityChanged } = connection.actions;
