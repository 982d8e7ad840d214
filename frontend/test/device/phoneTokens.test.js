// react-native-keychain's own JavaScript runs here, over a stand-in for its native half.
const PROMPT = { title: 'Unlock', cancel: 'Use password' };
let keychain, checkPasses, checks;

function install() {
  jest.resetModules();
  const { NativeModules, Settings } = jest.requireActual('react-native');
  const defaults = {};
  Settings.get = (key) => defaults[key];
  Settings.set = (values) => Object.assign(defaults, values);

  function checkBiometrics(accessControl) {
    if (!accessControl) return;
    checks += 1;
    if (!checkPasses) throw new Error('Cancelled');
  }
  NativeModules.RNKeychainManager = {
    async setGenericPasswordForOptions(options, _username, password) {
      checkBiometrics(options.accessControl);
      keychain.set(options.service, { ...options, password });
    },
    async getGenericPasswordForOptions({ service }) {
      checkBiometrics(keychain.get(service)?.accessControl);
      return keychain.get(service) ?? false;
    },
    resetGenericPasswordForOptions: async ({ service }) => keychain.delete(service),
  };
  return jest.requireActual('../../src/services/device/phone/tokens').tokens;
}

jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: {} }));

beforeEach(() => {
  keychain = new Map();
  checkPasses = true;
  checks = 0;
});

test('a token stays on this device, and is read without a check unless it is locked', async () => {
  const tokens = install();
  await tokens.save('secret');
  expect(await tokens.read(PROMPT)).toBe('secret');
  expect(checks).toBe(0);
  expect([...keychain.values()]).toMatchObject([{ accessible: 'AccessibleWhenUnlockedThisDeviceOnly' }]);
});

test('locking leaves no open copy, and a cancelled check can be tried again', async () => {
  const tokens = install();
  await tokens.save('secret');
  await tokens.save('secret', PROMPT);
  expect([...keychain.values()]).toMatchObject([{ accessControl: 'BiometryCurrentSet' }]);
  checkPasses = false;
  expect(await tokens.read(PROMPT)).toBeNull();
  checkPasses = true;
  expect(await tokens.read(PROMPT)).toBe('secret');
});

test('cancelling while turning the lock on keeps the sign-in', async () => {
  const tokens = install();
  await tokens.save('secret');
  checkPasses = false;
  await expect(tokens.save('secret', PROMPT)).rejects.toThrow('Cancelled');
  expect(await tokens.read(PROMPT)).toBe('secret');
});

test('a new install does not inherit the last one’s sign-in', async () => {
  await install().save('secret');
  expect(await install().read(PROMPT)).toBeNull();
  expect(keychain.size).toBe(0);
});
