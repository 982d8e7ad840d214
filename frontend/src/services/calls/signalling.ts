import type { CallEventInput, CallSignal, FinalCallStatus, ServerCallEvents } from '@dagsro/contract';
import type { IceServer } from '../device/callTypes';

export interface SignallingListener {
  onRing: ServerCallEvents['call:ring'];
  onAccept(callId: string): void;
  onEnd(callId: string, status: FinalCallStatus): void;
  onSignal(callId: string, signal: CallSignal): void;
  onDisconnect(): void;
}

/** Carries call events between this device and the server. Its promises reject with an ApiError. */
export interface Signalling {
  addListener(listener: SignallingListener): void;
  getIceServers(): Promise<IceServer[]>;
  sendRing(input: CallEventInput<'call:ring'>): Promise<void>;
  sendAccept(callId: string): Promise<void>;
  sendDecline(callId: string): void;
  /** While disconnected, it is sent on reconnect. */
  sendEnd(callId: string): void;
  sendSignal(callId: string, signal: CallSignal): void;
}
