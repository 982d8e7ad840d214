import { io } from 'socket.io-client';
import { createSessionManager } from '../src/services/session/sessionManager';
import { createStore } from '../src/store';
import { createTestDevice } from './app/testDevice';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('axios', () => ({ create: () => ({ request: async () => ({ data: {} }) }) }));
jest.mock('socket.io-client', () => ({
  io: jest.fn(() => ({ on: jest.fn(), connect: jest.fn(), close: jest.fn() })),
}));
jest.useFakeTimers();

let device;
let sessionManager;
beforeEach(async () => {
  device = createTestDevice('https://dagsro.invalid');
  await device.tokens.save('token');
  sessionManager = createSessionManager(device, createStore());
});

test("signing out removes the pickers' copies of the user's files", async () => {
  device.pickers.removeCopies = jest.fn();
  await sessionManager.restoreSession();
  await sessionManager.signOut();
  expect(device.pickers.removeCopies).toHaveBeenCalledTimes(1);
});

test('a session that is closed while its cache is being restored does not connect its socket', async () => {
  sessionManager.subscribe(() => sessionManager.getSession().close());
  await sessionManager.restoreSession();
  expect(io.mock.results.at(-1).value.connect).not.toHaveBeenCalled();
});
