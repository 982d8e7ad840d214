import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const pushSchema = z.object({
  /** The unread notifications that this device has already displayed. */
  displayedIds: z.array(z.string()).default([]),
});

export const push = createSlice({
  name: 'push',
  initialState: pushSchema.parse({}),
  reducers: {
    notificationsDisplayed(state, { payload }: PayloadAction<string[]>) {
      state.displayedIds = payload;
    },
  },
});

export const { notificationsDisplayed } = push.actions;
