import { z } from 'zod';
import { byId, id } from './fields';
import type { RefusalCode } from './refusals';

export const RING_TIMEOUT_MS = 45_000;

const MAX_SDP_LENGTH = 100_000;
const MAX_CANDIDATE_LENGTH = 2_000;

export type FinalCallStatus = 'ended' | 'missed' | 'declined';
export type CallStatus = 'ringing' | 'active' | FinalCallStatus;

const callSignal = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['offer', 'answer']), sdp: z.string().max(MAX_SDP_LENGTH) }),
  z.object({
    type: z.literal('candidate'),
    candidate: z.string().max(MAX_CANDIDATE_LENGTH),
    sdpMid: z.string().max(MAX_CANDIDATE_LENGTH).nullish(),
    sdpMLineIndex: z.int().min(0).nullish(),
  }),
  // A disabled track still sends black frames or silence, so the peer cannot detect this by itself.
  z.object({ type: z.literal('mediaState'), isCameraOn: z.boolean(), isMuted: z.boolean() }),
]);
export type CallSignal = z.infer<typeof callSignal>;

/** The payload schema of each event that the app sends. */
export const CALL_EVENT_INPUTS = {
  'call:ring': z.object({ id, serviceId: id, calleeId: id }),
  'call:accept': byId,
  'call:decline': byId,
  'call:end': byId,
  'call:signal': z.object({ id, signal: callSignal }),
};
export type CallEventName = keyof typeof CALL_EVENT_INPUTS;
export type CallEventInput<Name extends CallEventName> = z.infer<(typeof CALL_EVENT_INPUTS)[Name]>;

/** The acknowledgement of a client event. It is empty on success. */
export interface CallEventReply {
  code?: RefusalCode;
  message?: string;
}

export type ClientCallEvents = {
  [Name in CallEventName]: (
    input: CallEventInput<Name>,
    acknowledge: (reply: CallEventReply) => void,
  ) => void;
};

export interface ServerCallEvents {
  'call:ring': (event: {
    id: string;
    serviceId: string;
    caller: { id: string; displayName: string; photoPath: string | null };
  }) => void;
  /** Sent to the caller, and to the callee's other devices so that they stop ringing. */
  'call:accept': (event: { id: string }) => void;
  'call:decline': (event: { id: string }) => void;
  'call:end': (event: { id: string; status: Exclude<FinalCallStatus, 'declined'> }) => void;
  'call:signal': (event: CallEventInput<'call:signal'>) => void;
}
