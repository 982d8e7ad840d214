/** The sound and picture of video calls. Carrying the signals to the other side is the app's job. */
export interface Calls {
  /**
   * Turns on the microphone, and the front camera if asked, with the sound on the loudspeaker.
   * Rejects when they cannot be opened. Both sides must be open before the caller makes the offer.
   */
  open(options: CallOptions): Promise<CallMedia>;
  /** Rings until the returned function is called. Start the outgoing tone after `open`. */
  ring(direction: 'incoming' | 'outgoing'): () => void;
}

export interface CallOptions {
  /** Without it nothing is filmed, but the other side's picture still arrives. */
  video: boolean;
  iceServers: IceServer[];
  /** Each signal must reach the other side's `receive`. */
  onSignal(signal: PeerSignal): void;
  onRemoteStream(stream: CallStream): void;
  onState(state: PeerState): void;
}

export interface CallMedia {
  localStream: CallStream;
  /** The caller's first step. The other side answers by itself when it receives the offer. */
  offer(): void;
  /** Candidates may arrive before the offer or answer that they belong to. */
  receive(signal: PeerSignal): void;
  setMuted(muted: boolean): void;
  setCameraOn(on: boolean): void;
  setLoudspeaker(on: boolean): void;
  /** Frees the camera and microphone. Nothing is reported after it. */
  close(): void;
}

export interface IceServer {
  urls: string | string[];
  username?: string;
  credential?: string;
}

export interface PeerDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface PeerCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export type PeerSignal = PeerDescription | ({ type: 'candidate' } & PeerCandidate);

/** `disconnected` often mends itself. `failed` is final, and also stands for an unusable offer or answer. */
export type PeerState = 'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

export interface CallTrack {
  enabled: boolean;
}

export interface CallStream {
  getTracks(): CallTrack[];
  getAudioTracks(): CallTrack[];
  getVideoTracks(): CallTrack[];
}
