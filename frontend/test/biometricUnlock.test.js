import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSessionManager } from '../src/services/session/sessionManager';
import { createStore } from '../src/store';
import { persistSlices } from '../src/store/persistence';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('socket.io-client', () => ({
  io: () => ({ on: jest.fn(), connect: jest.fn(), close: jest.fn() }),
}));

const EMAIL = 'mette@people.example';
const buildSignInReply = (token) => ({ token, mustChangePassword: false });

/** A token store that refuses to read or write a locked token while `isRefusing` is true. */
function createTokenStore() {
  return {
    entry: null,
    isRefusing: false,
    async read() {
      return this.entry && !(this.entry.isLocked && this.isRefusing) ? this.entry.token : null;
    },
    async save(token, prompt) {
      if (prompt && this.isRefusing) throw new Error('The biometric check was cancelled');
      this.entry = { token, isLocked: prompt !== undefined };
    },
    async clear() {
      this.entry = null;
    },
  };
}

let tokens;

async function coldStartApp() {
  const store = createStore();
  const device = {
    serverUrl: 'https://dagsro.invalid',
    tokens,
    reminders: { replaceAll: jest.fn() },
    push: { unregister: jest.fn() },
    pickers: { removeCopies: jest.fn() },
  };
  const sessionManager = createSessionManager(device, store);
  await persistSlices(store);
  await sessionManager.restoreSession();
  const getState = () => ({ phase: store.getState().auth.phase, token: sessionManager.getSession().token });
  return { ...sessionManager, store, getState };
}

async function startSignedInApp() {
  const app = await coldStartApp();
  await app.startSession(buildSignInReply('first token'));
  return app;
}

async function startLockedApp() {
  const app = await startSignedInApp();
  await app.enableBiometricUnlock(EMAIL);
  tokens.isRefusing = true;
  return coldStartApp();
}

beforeEach(async () => {
  jest.useFakeTimers();
  tokens = createTokenStore();
  await AsyncStorage.clear();
});

test('a refused check at start-up leaves the app locked, without a token', async () => {
  const app = await startLockedApp();
  expect(app.getState()).toEqual({ phase: 'locked', token: null });
});

test('a second check that passes resumes the session', async () => {
  const app = await startLockedApp();
  tokens.isRefusing = false;
  await app.restoreSession();
  expect(app.getState()).toEqual({ phase: 'signedIn', token: 'first token' });
});

test('the password unlocks while the token store keeps refusing', async () => {
  const app = await startLockedApp();
  await app.unlockSession(buildSignInReply('second token'));
  expect(app.getState()).toEqual({ phase: 'signedIn', token: 'second token' });
});

test('the next start is still locked after an unlock by password', async () => {
  const app = await startLockedApp();
  await app.unlockSession(buildSignInReply('second token'));
  expect((await coldStartApp()).getState().phase).toBe('locked');
});

test('a refusal while enabling leaves biometric unlock off and the token readable', async () => {
  const app = await startSignedInApp();
  tokens.isRefusing = true;
  await expect(app.enableBiometricUnlock(EMAIL)).rejects.toThrow('cancelled');
  expect(app.store.getState().biometricUnlock.email).toBeNull();
  expect((await coldStartApp()).getState().phase).toBe('signedIn');
});

test('after disabling, the app starts without a check', async () => {
  const app = await startSignedInApp();
  await app.enableBiometricUnlock(EMAIL);
  await app.disableBiometricUnlock();
  tokens.isRefusing = true;
  expect((await coldStartApp()).getState().phase).toBe('signedIn');
});

test('the next user of the device does not inherit biometric unlock', async () => {
  const app = await startLockedApp();
  await app.startSession(buildSignInReply('token of the next user'));
  expect(app.store.getState().biometricUnlock.email).toBeNull();
  expect(tokens.entry.isLocked).toBe(false);
});
