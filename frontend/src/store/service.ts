import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const ALL_SERVICES = 'all';

export const serviceSelectionSchema = z.object({
  /** A service's id, or ALL_SERVICES. */
  selected: z.string().nullable().default(null),
});

export const service = createSlice({
  name: 'service',
  initialState: serviceSelectionSchema.parse({}),
  reducers: {
    serviceSelected(state, { payload }: PayloadAction<string>) {
      state.selected = payload;
    },
  },
});

export const { serviceSelected } = service.actions;
