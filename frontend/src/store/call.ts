import type { FinalCallStatus, Person } from '@dagsro/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `preparing` covers the permission requests, opening the media and the server's acknowledgement. */
export type CallPhase =
  | 'incoming'
  | 'preparing'
  | 'microphoneDenied'
  | 'cameraDenied'
  | 'ringing'
  | 'connecting'
  | 'connected'
  | 'reconnecting'
  | 'ended';

export type CallEndReason = FinalCallStatus | 'busy' | 'alreadyInCall' | 'connectionLost' | 'failed';

export interface Call {
  id: string;
  serviceId: string;
  peer: Person;
  direction: 'incoming' | 'outgoing';
  phase: CallPhase;
  /** Applies only in the phase `ended`. */
  endReason: CallEndReason;
  isAudioOnly: boolean;
  isCameraOn: boolean;
  isMuted: boolean;
  isLoudspeakerOn: boolean;
  isPeerCameraOn: boolean;
  isPeerMuted: boolean;
}

export type NewCall = Pick<Call, 'id' | 'serviceId' | 'peer' | 'direction'>;

export const call = createSlice({
  name: 'call',
  initialState: null as Call | null,
  reducers: {
    callOpened: (_state, { payload }: PayloadAction<NewCall>): Call => ({
      ...payload,
      phase: payload.direction === 'incoming' ? 'incoming' : 'preparing',
      endReason: 'ended',
      isAudioOnly: false,
      isCameraOn: true,
      isMuted: false,
      isLoudspeakerOn: true,
      isPeerCameraOn: true,
      isPeerMuted: false,
    }),
    callUpdated: (state, { payload }: PayloadAction<Partial<Call>>) => state && { ...state, ...payload },
    callClosed: () => null,
  },
});

export const { callOpened, callUpdated, callClosed } = call.actions;
