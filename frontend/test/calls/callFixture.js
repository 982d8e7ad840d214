import { createCallManager } from '../../src/services/calls/callManager';
import { createStore } from '../../src/store';
import { createCannedSignalling, INCOMING_RING } from './cannedSignalling';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** A call manager with canned signalling and a device that records its media calls and ringtones. */
export function createCallFixture({ deniedPermission } = {}) {
  const methodNames = ['offer', 'receive', 'setMuted', 'setCameraOn', 'setLoudspeaker', 'close'];
  const media = { localStream: {}, ...Object.fromEntries(methodNames.map((name) => [name, jest.fn()])) };
  const openMedia = jest.fn().mockResolvedValue(media);
  const activeTones = new Set();
  const device = {
    permissions: { request: async (permission) => permission !== deniedPermission },
    calls: {
      open: openMedia,
      ring(direction) {
        activeTones.add(direction);
        return () => activeTones.delete(direction);
      },
    },
  };
  const store = createStore();
  const signalling = createCannedSignalling();
  const abortController = new AbortController();
  const manager = createCallManager({ device, signalling, store }, abortController.signal);
  const setPeerState = (state) => openMedia.mock.lastCall[0].onState(state);

  async function startCall() {
    manager.startCall('service', INCOMING_RING.caller);
    await flushPromises();
  }

  return {
    manager,
    signalling,
    media,
    openMedia,
    abortController,
    setPeerState,
    startCall,
    getCall: () => store.getState().call,
    getTones: () => [...activeTones],
    async connectCall() {
      await startCall();
      signalling.emitEvent('accept');
      setPeerState('connected');
    },
  };
}
