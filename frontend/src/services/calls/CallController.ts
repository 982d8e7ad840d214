import { RING_TIMEOUT_MS, type CallSignal } from '@dagsro/contract';
import type { AppStore } from '../../store';
import {
  callClosed,
  callUpdated,
  type Call,
  type CallEndReason,
  type CallPhase,
  type NewCall,
} from '../../store/call';
import { ApiError, isRefusal } from '../api/ApiError';
import type { CallMedia, CallStream, PeerState } from '../device/callTypes';
import type { Device } from '../device/types';
import type { Signalling } from './signalling';

export interface CallDependencies {
  device: Pick<Device, 'calls' | 'permissions'>;
  signalling: Signalling;
  store: AppStore;
}

export interface CallStreams {
  local?: CallStream;
  remote?: CallStream;
}

export type CallControls = Partial<Pick<Call, 'isMuted' | 'isCameraOn' | 'isLoudspeakerOn'>>;

/** The server ends an unanswered call. This timeout applies only if that event is lost. */
const RING_FALLBACK = { timeoutMs: RING_TIMEOUT_MS + 5_000, reason: 'missed' } as const;

const PHASE_TIMEOUTS: Partial<Record<CallPhase, { timeoutMs: number; reason: CallEndReason }>> = {
  incoming: RING_FALLBACK,
  ringing: RING_FALLBACK,
  connecting: { timeoutMs: 30_000, reason: 'failed' },
  reconnecting: { timeoutMs: 20_000, reason: 'connectionLost' },
};

const END_REASONS: Partial<Record<ApiError['code'], CallEndReason>> = {
  BUSY: 'busy',
  ALREADY_IN_CALL: 'alreadyInCall',
  NO_CONNECTION: 'connectionLost',
  NOT_FOUND: 'ended',
};

/** Moves one call through its phases, and owns its media, ringtone and timeout until `release`. */
export class CallController {
  isReleased = false;
  /** Whether the server may count this device as being in the call. */
  private hasJoined = false;
  private media?: CallMedia;
  private stopTone?: () => void;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly call: NewCall,
    private readonly dependencies: CallDependencies,
    private readonly onStreams: (streams: CallStreams) => void,
  ) {}

  start(): void {
    if (this.call.direction === 'incoming') this.setPhase('incoming');
    else void this.join({ video: true });
  }

  /** Requests the permissions, opens the media, and then rings or accepts. */
  async join({ video }: { video: boolean }): Promise<void> {
    this.setPhase('preparing');
    try {
      if (!(await this.requirePermission('microphone'))) return;
      if (video && !(await this.requirePermission('camera'))) return;
      await this.openMedia(video);
      if (!this.isReleased) await this.sendJoin();
    } catch (error) {
      if (isRefusal(error)) this.hasJoined = false;
      this.abort((error instanceof ApiError && END_REASONS[error.code]) || 'failed');
    }
  }

  setControls(controls: CallControls): void {
    if (controls.isMuted !== undefined) this.media?.setMuted(controls.isMuted);
    if (controls.isCameraOn !== undefined) this.media?.setCameraOn(controls.isCameraOn);
    if (controls.isLoudspeakerOn !== undefined) this.media?.setLoudspeaker(controls.isLoudspeakerOn);
    this.updateState(controls);
    this.sendMediaState();
  }

  /** Hangs up, or declines an incoming call that has not been accepted. */
  hangUp(): void {
    const { signalling } = this.dependencies;
    if (this.hasJoined) signalling.sendEnd(this.call.id);
    else if (this.call.direction === 'incoming') signalling.sendDecline(this.call.id);
    this.release();
  }

  handleAccept(): void {
    if (this.call.direction === 'incoming') {
      // Another of the user's devices accepted the call.
      this.finish('ended');
      return;
    }
    this.setPhase('connecting');
    this.media?.offer();
  }

  handleSignal(signal: CallSignal): void {
    if (signal.type !== 'mediaState') this.media?.receive(signal);
    else this.updateState({ isPeerCameraOn: signal.isCameraOn, isPeerMuted: signal.isMuted });
  }

  /** Ends the call for a local `reason` that the server may not know of. */
  abort(reason: CallEndReason): void {
    if (this.isReleased) return;
    if (this.hasJoined) this.dependencies.signalling.sendEnd(this.call.id);
    this.finish(reason);
  }

  /** Shows `endReason` until the user closes it. An unanswered incoming call closes by itself. */
  finish(endReason: CallEndReason): void {
    if (this.getState()?.phase === 'incoming') this.dependencies.store.dispatch(callClosed());
    else this.updateState({ phase: 'ended', endReason });
    this.release();
  }

  release(): void {
    this.isReleased = true;
    this.clearPhaseEffects();
    this.onStreams({});
    this.media?.close();
  }

  private async requirePermission(permission: 'camera' | 'microphone'): Promise<boolean> {
    const isGranted = await this.dependencies.device.permissions.request(permission);
    if (this.isReleased) return false;
    if (!isGranted) this.setPhase(`${permission}Denied`);
    return isGranted;
  }

  private async openMedia(video: boolean): Promise<void> {
    const { device, signalling } = this.dependencies;
    const iceServers = await signalling.getIceServers();
    if (this.isReleased) return;
    const media = await device.calls.open({
      video,
      iceServers,
      onSignal: (signal) => signalling.sendSignal(this.call.id, signal),
      onRemoteStream: (remote) => this.onStreams({ local: media.localStream, remote }),
      onState: (state) => this.handlePeerState(state),
    });
    if (this.isReleased) return media.close();
    this.media = media;
    this.updateState({ isAudioOnly: !video, isCameraOn: video });
    this.onStreams({ local: media.localStream });
  }

  private async sendJoin(): Promise<void> {
    const { id, serviceId, peer, direction } = this.call;
    const { signalling } = this.dependencies;
    this.hasJoined = true;
    if (direction === 'outgoing') await signalling.sendRing({ id, serviceId, calleeId: peer.id });
    else await signalling.sendAccept(id);
    // The peer's next event can arrive before the acknowledgement.
    if (this.isReleased || this.getState()?.phase !== 'preparing') return;
    this.setPhase(direction === 'outgoing' ? 'ringing' : 'connecting');
  }

  private handlePeerState(state: PeerState): void {
    if (state === 'connected') {
      this.setPhase('connected');
      this.sendMediaState();
    } else if (state === 'disconnected') {
      this.setPhase('reconnecting');
    } else if (state === 'failed') {
      this.abort(this.getState()?.phase === 'connecting' ? 'failed' : 'connectionLost');
    }
  }

  private sendMediaState(): void {
    const state = this.getState();
    if (state?.phase !== 'connected') return;
    const { id, isCameraOn, isMuted } = state;
    this.dependencies.signalling.sendSignal(id, { type: 'mediaState', isCameraOn, isMuted });
  }

  private setPhase(phase: CallPhase): void {
    this.clearPhaseEffects();
    this.updateState({ phase });
    if (phase === 'incoming' || phase === 'ringing') {
      this.stopTone = this.dependencies.device.calls.ring(this.call.direction);
    }
    const timeout = PHASE_TIMEOUTS[phase];
    if (timeout) this.timer = setTimeout(() => this.abort(timeout.reason), timeout.timeoutMs);
  }

  private clearPhaseEffects(): void {
    clearTimeout(this.timer);
    this.stopTone?.();
    this.stopTone = undefined;
  }

  private getState(): Call | null {
    return this.dependencies.store.getState().call;
  }

  private updateState(changes: Partial<Call>): void {
    this.dependencies.store.dispatch(callUpdated(changes));
  }
}
