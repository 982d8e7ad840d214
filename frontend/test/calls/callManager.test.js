import { ApiError } from '../../src/services/api/ApiError';
import { createCallFixture, flushPromises } from './callFixture';
import { ICE_SERVERS, INCOMING_RING, OFFER } from './cannedSignalling';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('an outgoing call', () => {
  test("opens the media with the server's ICE servers", async () => {
    const { startCall, openMedia } = createCallFixture();
    await startCall();
    expect(openMedia.mock.lastCall[0]).toMatchObject({ video: true, iceServers: ICE_SERVERS });
  });

  test('makes the offer only after the callee accepts', async () => {
    const { startCall, signalling, media } = createCallFixture();
    await startCall();
    expect(media.offer).not.toHaveBeenCalled();
    signalling.emitEvent('accept');
    expect(media.offer).toHaveBeenCalledTimes(1);
  });

  test('rings once on a double tap', async () => {
    const { startCall, signalling } = createCallFixture();
    await Promise.all([startCall(), startCall()]);
    expect(signalling.sendRing).toHaveBeenCalledTimes(1);
  });

  test.each(['declined', 'missed'])('releases the tone and the media when it is %s', async (status) => {
    const { startCall, signalling, media, getCall, getTones } = createCallFixture();
    await startCall();
    expect(getTones()).toEqual(['outgoing']);
    signalling.emitEvent(status);
    expect(getCall()).toMatchObject({ phase: 'ended', endReason: status });
    expect(getTones()).toEqual([]);
    expect(media.close).toHaveBeenCalled();
  });

  test('reports a busy callee', async () => {
    const { startCall, signalling, getCall } = createCallFixture();
    signalling.sendRing.mockRejectedValue(new ApiError('BUSY'));
    await startCall();
    expect(getCall()).toMatchObject({ phase: 'ended', endReason: 'busy' });
  });

  test('closes media that opens after the hang-up, without ringing', async () => {
    const { startCall, manager, signalling, openMedia, media } = createCallFixture();
    let resolveOpen;
    openMedia.mockReturnValue(new Promise((resolve) => (resolveOpen = resolve)));
    await startCall();
    manager.closeCall();
    resolveOpen(media);
    await flushPromises();
    expect(media.close).toHaveBeenCalled();
    expect(signalling.sendRing).not.toHaveBeenCalled();
  });

  test('is replaced by an incoming call that reached the server first', async () => {
    const { startCall, signalling, getCall } = createCallFixture();
    signalling.sendRing.mockImplementation(async () => {
      signalling.emitEvent('ring');
      throw new ApiError('ALREADY_IN_CALL');
    });
    await startCall();
    expect(getCall()).toMatchObject({ id: INCOMING_RING.id, phase: 'incoming' });
  });
});

describe('an incoming call', () => {
  function receiveCall() {
    const fixture = createCallFixture();
    fixture.signalling.emitEvent('ring');
    return fixture;
  }

  test('rings without opening the camera', async () => {
    const { openMedia, getTones } = receiveCall();
    await flushPromises();
    expect(getTones()).toEqual(['incoming']);
    expect(openMedia).not.toHaveBeenCalled();
  });

  test("passes the caller's offer to the media once accepted", async () => {
    const { manager, signalling, media } = receiveCall();
    manager.joinCall({ video: true });
    await flushPromises();
    signalling.emitEvent('offer');
    expect(signalling.sendAccept).toHaveBeenCalledWith(INCOMING_RING.id);
    expect(media.receive).toHaveBeenCalledWith(OFFER);
  });

  test('is declined when it is closed', () => {
    const { manager, signalling } = receiveCall();
    manager.closeCall();
    expect(signalling.sendDecline).toHaveBeenCalledWith(INCOMING_RING.id);
  });

  test.each(['accept', 'missed', 'disconnect'])('stops ringing without a decline on the event %s', (name) => {
    const { signalling, getCall, getTones } = receiveCall();
    signalling.emitEvent(name);
    expect(getCall()).toBeNull();
    expect(getTones()).toEqual([]);
    expect(signalling.sendDecline).not.toHaveBeenCalled();
  });

  test("stops ringing if the server's end event is lost", () => {
    const { getTones } = receiveCall();
    jest.advanceTimersByTime(50_000);
    expect(getTones()).toEqual([]);
  });
});

describe('a denied permission', () => {
  test.each(['microphone', 'camera'])('%s stops the call before it rings', async (deniedPermission) => {
    const { startCall, signalling, getCall } = createCallFixture({ deniedPermission });
    await startCall();
    expect(getCall().phase).toBe(`${deniedPermission}Denied`);
    expect(signalling.sendRing).not.toHaveBeenCalled();
  });

  test('camera still allows an audio-only call', async () => {
    const { startCall, manager, openMedia, getCall } = createCallFixture({ deniedPermission: 'camera' });
    await startCall();
    manager.joinCall({ video: false });
    await flushPromises();
    expect(openMedia.mock.lastCall[0].video).toBe(false);
    expect(getCall().phase).toBe('ringing');
  });
});

describe('a connected call', () => {
  test.each([
    ['isMuted', true, 'setMuted'],
    ['isCameraOn', false, 'setCameraOn'],
    ['isLoudspeakerOn', false, 'setLoudspeaker'],
  ])('applies %s = %s to the media', async (control, value, methodName) => {
    const { connectCall, manager, media } = createCallFixture();
    await connectCall();
    manager.setControls({ [control]: value });
    expect(media[methodName]).toHaveBeenCalledWith(value);
  });

  test("ignores another call's events", async () => {
    const { connectCall, signalling, getCall } = createCallFixture();
    await connectCall();
    signalling.emitEvent('ended', 'earlier-call');
    expect(getCall().phase).toBe('connected');
  });

  test('ends on the server too when the socket disconnects', async () => {
    const { connectCall, signalling, getCall } = createCallFixture();
    await connectCall();
    signalling.emitEvent('disconnect');
    expect(getCall()).toMatchObject({ phase: 'ended', endReason: 'connectionLost' });
    expect(signalling.sendEnd).toHaveBeenCalledWith(getCall().id);
  });

  test('continues after a short media interruption', async () => {
    const { connectCall, setPeerState, getCall } = createCallFixture();
    await connectCall();
    setPeerState('disconnected');
    setPeerState('connected');
    jest.advanceTimersByTime(60_000);
    expect(getCall().phase).toBe('connected');
  });

  test('ends after 20 s without media', async () => {
    const { connectCall, setPeerState, getCall } = createCallFixture();
    await connectCall();
    setPeerState('disconnected');
    jest.advanceTimersByTime(20_000);
    expect(getCall()).toMatchObject({ phase: 'ended', endReason: 'connectionLost' });
  });

  test('releases the media when the session closes', async () => {
    const { connectCall, abortController, media } = createCallFixture();
    await connectCall();
    abortController.abort();
    expect(media.close).toHaveBeenCalled();
  });
});
