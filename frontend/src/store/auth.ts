import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type Phase = 'starting' | 'signedOut' | 'locked' | 'mustChangePassword' | 'signedIn';

export const auth = createSlice({
  name: 'auth',
  initialState: { phase: 'starting' as Phase, endedByServer: false, persistedDataWasCorrupt: false },
  reducers: {
    phaseChanged(state, { payload }: PayloadAction<Phase>) {
      state.phase = payload;
    },
    /** Also resets every slice except `appearance` and `connection`. */
    signedOut(state, { payload }: PayloadAction<{ byServer: boolean }>) {
      state.phase = 'signedOut';
      state.endedByServer = payload.byServer;
    },
    corruptionFlagChanged(state, { payload }: PayloadAction<boolean>) {
      state.persistedDataWasCorrupt = payload;
    },
  },
});

export const { phaseChanged, signedOut, corruptionFlagChanged } = auth.actions;
