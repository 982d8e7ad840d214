import type { Person } from '@dagsro/contract';
import { callClosed, callOpened, type CallPhase, type NewCall } from '../../store/call';
import { createId } from '../../utils/createId';
import { CallController, type CallControls, type CallDependencies, type CallStreams } from './CallController';

const JOINABLE_PHASES: CallPhase[] = ['incoming', 'microphoneDenied', 'cameraDenied'];

/** Routes signalling events and user actions to the current call, until `abortSignal` aborts. */
export function createCallManager(dependencies: CallDependencies, abortSignal: AbortSignal) {
  const { signalling, store } = dependencies;
  // Streams are not serialisable, so they stay outside the store.
  const streamListeners = new Set<() => void>();
  let streams: CallStreams = {};
  let controller: CallController | undefined;

  function setStreams(nextStreams: CallStreams): void {
    streams = nextStreams;
    streamListeners.forEach((listener) => listener());
  }

  const getController = () => (controller?.isReleased ? undefined : controller);
  const findController = (callId: string) => (controller?.call.id === callId ? getController() : undefined);

  function openCall(call: NewCall): void {
    store.dispatch(callOpened(call));
    controller = new CallController(call, dependencies, setStreams);
    controller.start();
  }

  signalling.addListener({
    onRing({ id, serviceId, caller }) {
      if (findController(id)) return;
      // The server rings only a user who is in no call, so any call on this device has not reached it.
      getController()?.hangUp();
      openCall({ id, serviceId, peer: caller, direction: 'incoming' });
    },
    onAccept: (callId) => findController(callId)?.handleAccept(),
    onEnd: (callId, status) => findController(callId)?.finish(status),
    onSignal: (callId, signal) => findController(callId)?.handleSignal(signal),
    onDisconnect: () => getController()?.abort('connectionLost'),
  });

  abortSignal.addEventListener('abort', () => {
    getController()?.release();
    store.dispatch(callClosed());
  });

  return {
    getStreams: () => streams,
    subscribeToStreams(listener: () => void) {
      streamListeners.add(listener);
      return () => void streamListeners.delete(listener);
    },

    startCall(serviceId: string, peer: Person): void {
      if (!getController()) openCall({ id: createId(), serviceId, peer, direction: 'outgoing' });
    },

    /** Accepts the incoming call, or continues after a denied permission. */
    joinCall(options: { video: boolean }): void {
      const phase = store.getState().call?.phase;
      if (phase && JOINABLE_PHASES.includes(phase)) void getController()?.join(options);
    },

    setControls: (controls: CallControls) => getController()?.setControls(controls),

    /** Declines or hangs up the call if it is still open, and closes its screen. */
    closeCall(): void {
      getController()?.hangUp();
      store.dispatch(callClosed());
    },
  };
}
