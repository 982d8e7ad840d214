import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const biometricUnlockSchema = z.object({
  /** The account whose token requires a biometric check, or null when biometric unlock is off. */
  email: z.string().nullable().default(null),
});

export const biometricUnlock = createSlice({
  name: 'biometricUnlock',
  initialState: biometricUnlockSchema.parse({}),
  reducers: {
    biometricUnlockEnabled: (_state, { payload }: PayloadAction<string>) => ({ email: payload }),
    biometricUnlockDisabled: () => ({ email: null }),
  },
});

export const { biometricUnlockEnabled, biometricUnlockDisabled } = biometricUnlock.actions;
