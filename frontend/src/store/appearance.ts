import { LANGUAGES } from '@dagsro/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const THEMES = ['system', 'light', 'dark'] as const;

export const appearanceSchema = z.object({
  /** Null means the device's locale. */
  language: z.enum(LANGUAGES).nullable().default(null),
  theme: z.enum(THEMES).default('system'),
});

export const appearance = createSlice({
  name: 'appearance',
  initialState: appearanceSchema.parse({}),
  reducers: {
    appearanceChanged: (state, { payload }: PayloadAction<z.input<typeof appearanceSchema>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { appearanceChanged } = appearance.actions;
