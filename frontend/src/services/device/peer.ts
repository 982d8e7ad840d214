import type {
  CallMedia,
  CallOptions,
  CallStream,
  CallTrack,
  IceServer,
  PeerCandidate,
  PeerDescription,
  PeerSignal,
  PeerState,
} from './callTypes';

/** The part of the standard RTCPeerConnection that calls use. */
interface Connection {
  connectionState: PeerState;
  addTrack(track: CallTrack, stream: CallStream): unknown;
  createOffer(options: { offerToReceiveVideo: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: PeerDescription): Promise<void>;
  setRemoteDescription(description: PeerDescription): Promise<void>;
  addIceCandidate(candidate: PeerCandidate): Promise<void>;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: PeerCandidate | null }) => void,
  ): void;
  addEventListener(type: 'track', listener: (event: { streams: readonly CallStream[] }) => void): void;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  close(): void;
}

export interface WebRtc<Stream extends CallStream> {
  Connection: new (configuration: { iceServers: IceServer[] }) => Connection;
  capture(constraints: { audio: true; video: typeof FRONT_CAMERA | false }): Promise<Stream>;
  release(stream: Stream): void;
  setLoudspeaker(on: boolean): void;
}

/** Enough for a face, and light on a home's shared Wi-Fi. */
const FRONT_CAMERA = { facingMode: 'user', width: 640, height: 480, frameRate: 30 };

export async function openCallMedia<Stream extends CallStream>(
  webRtc: WebRtc<Stream>,
  { video, iceServers, ...handlers }: CallOptions,
): Promise<CallMedia> {
  // The connection comes first, so that a refused ICE server address leaves no camera on.
  const connection = new webRtc.Connection({ iceServers });
  const stream = await webRtc.capture({ audio: true, video: video && FRONT_CAMERA }).catch((error) => {
    connection.close();
    throw error;
  });
  let listener: typeof handlers | null = handlers;
  const negotiation = negotiate(connection, (signal) => listener?.onSignal(signal));
  const fail = () => listener?.onState('failed');

  connection.addEventListener('connectionstatechange', () => listener?.onState(connection.connectionState));
  connection.addEventListener('track', ({ streams: [remote] }) => remote && listener?.onRemoteStream(remote));
  stream.getTracks().forEach((track) => connection.addTrack(track, stream));

  return {
    localStream: stream,
    offer: () => void negotiation.offer().catch(fail),
    receive: (signal) => void negotiation.receive(signal).catch(fail),
    setMuted: (muted) => enable(stream.getAudioTracks(), !muted),
    setCameraOn: (on) => enable(stream.getVideoTracks(), on),
    setLoudspeaker: webRtc.setLoudspeaker,
    close() {
      if (!listener) return;
      listener = null;
      connection.close();
      webRtc.release(stream);
    },
  };
}

function enable(tracks: CallTrack[], enabled: boolean) {
  for (const track of tracks) track.enabled = enabled;
}

function negotiate(connection: Connection, send: (signal: PeerSignal) => void) {
  // A connection refuses candidates until it has the other side's description.
  const waiting: PeerCandidate[] = [];
  let described = false;

  function addWaitingCandidates() {
    // One unusable candidate is no failure while others may connect.
    for (const candidate of waiting.splice(0)) connection.addIceCandidate(candidate).catch(() => {});
  }

  async function describe(type: PeerDescription['type'], { sdp = '' }) {
    await connection.setLocalDescription({ type, sdp });
    send({ type, sdp });
  }

  connection.addEventListener('icecandidate', (event) => {
    if (!event.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
    send({ type: 'candidate', candidate, sdpMid, sdpMLineIndex });
  });

  return {
    offer: async () => describe('offer', await connection.createOffer({ offerToReceiveVideo: true })),
    async receive(signal: PeerSignal) {
      if (signal.type === 'candidate') {
        waiting.push(signal);
      } else {
        await connection.setRemoteDescription(signal);
        if (signal.type === 'offer') await describe('answer', await connection.createAnswer());
        described = true;
      }
      if (described) addWaitingCandidates();
    },
  };
}
