export const ICE_SERVERS = [{ urls: 'stun:stun.example' }];
export const INCOMING_RING = {
  id: 'incoming-call',
  serviceId: 'service',
  caller: { id: 'mette', displayName: 'Mette Holm', photoPath: null },
};
export const OFFER = { type: 'offer', sdp: 'canned offer' };

const CANNED_EVENTS = {
  ring: (listener) => listener.onRing(INCOMING_RING),
  accept: (listener, callId) => listener.onAccept(callId),
  offer: (listener, callId) => listener.onSignal(callId, OFFER),
  declined: (listener, callId) => listener.onEnd(callId, 'declined'),
  missed: (listener, callId) => listener.onEnd(callId, 'missed'),
  ended: (listener, callId) => listener.onEnd(callId, 'ended'),
  disconnect: (listener) => listener.onDisconnect(),
};

/** A `Signalling` that records what the app sends. `emitEvent(name)` delivers a canned server event. */
export function createCannedSignalling() {
  const listeners = [];
  const sendRing = jest.fn().mockResolvedValue();
  return {
    addListener: (listener) => listeners.push(listener),
    getIceServers: async () => ICE_SERVERS,
    sendRing,
    sendAccept: jest.fn().mockResolvedValue(),
    sendDecline: jest.fn(),
    sendEnd: jest.fn(),
    sendSignal: jest.fn(),
    emitEvent(name, callId = sendRing.mock.lastCall?.[0].id ?? INCOMING_RING.id) {
      listeners.forEach((listener) => CANNED_EVENTS[name](listener, callId));
    },
  };
}
