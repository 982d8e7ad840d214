// The whole app on React Native's own components, which the browser tests replace with react-native-web's.
import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setMaxListeners } from 'node:events';
import { io } from 'socket.io-client';
import { App } from '../../App';
import { startSampleServer } from './sampleServer';
import { createTestDevice } from './testDevice';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
// Jest has no XMLHttpRequest, which axios' React Native build needs.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
jest.mock('socket.io-client', () => ({ io: jest.fn(jest.requireActual('socket.io-client').io) }));

// With a cold cache, the first render compiles much of React Native.
jest.setTimeout(120_000);
const WAIT_OPTIONS = { timeout: 30_000 };

const TOOL_NAMES = [
  'Meal plan',
  'Activities',
  'Duty roster',
  'Groups',
  'News',
  'Booking',
  'Video call',
  'Relatives groups',
  'Gallery',
  'My archive',
  'Profiles',
];

// The query cache's garbage collection timers last for days, and must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// Each pending request listens to the session's AbortSignal, and Node warns above 10 listeners.
setMaxListeners(100);

let server;

beforeAll(async () => {
  server = await startSampleServer();
  const getRealTime = Date.now;
  const clockOffset = Date.parse(server.now) - getRealTime();
  Date.now = () => getRealTime() + clockOffset;
});
afterAll(() => server.stop());
beforeEach(() => AsyncStorage.clear());

const findByRole = (role, name) => screen.findByRole(role, { name }, WAIT_OPTIONS);
const press = async (role, name) => fireEvent.press(await findByRole(role, name));

/** Lists the strings outside a Text. The browser displays them, and React Native does not. */
function listRawText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(listRawText);
}

async function expectScreenToLoad(heading) {
  await findByRole('heading', heading);
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen(), WAIT_OPTIONS);
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
  expect(listRawText(screen.root)).toEqual([]);
}

async function findConnectedSocket() {
  const socket = io.mock.results.at(-1).value;
  await waitFor(() => expect(socket.connected).toBe(true), WAIT_OPTIONS);
  return socket;
}

/** Signs in on a new device and opens Home. */
async function signIn(firstName) {
  render(<App device={createTestDevice(server.url)} />);
  const submitButton = await findByRole('button', 'Sign in');
  fireEvent.changeText(screen.getByLabelText('Email'), `${firstName}@dagsro.example`);
  fireEvent.changeText(screen.getByLabelText('Password'), server.password);
  fireEvent.press(submitButton);
  await press('button', /^Birch House/);
  await expectScreenToLoad(new RegExp(firstName));
}

test('a citizen sees Now and Next on My day', async () => {
  await signIn('Jonas');
  await press('tab', 'My day');
  await expectScreenToLoad('My day');
  expect(await findByRole('button', /^Now: Shower/)).toBeOnTheScreen();
});

test("a staff member's tick is stored on the server", async () => {
  await signIn('Mette');
  await press('tab', 'My day');
  await expectScreenToLoad('My day');
  const handleServerEvent = jest.fn();
  (await findConnectedSocket()).on('changed', handleServerEvent);

  const [checkbox] = await screen.findAllByRole('checkbox', { checked: false }, WAIT_OPTIONS);
  fireEvent.press(checkbox);

  await waitFor(
    () => expect(handleServerEvent).toHaveBeenCalledWith(expect.objectContaining({ topic: 'tasks' })),
    WAIT_OPTIONS,
  );
  expect(checkbox).toBeChecked();
});

test('each tool opens from Home', async () => {
  await signIn('Mette');
  for (const toolName of TOOL_NAMES) {
    await press('button', new RegExp(`^${toolName}`));
    await expectScreenToLoad(toolName);
    await press('button', 'Back');
  }
});

test('unmounting the app, as Android does with its activity, closes the socket', async () => {
  await signIn('Jonas');
  const socket = await findConnectedSocket();
  screen.unmount();
  expect(socket.connected).toBe(false);
});
