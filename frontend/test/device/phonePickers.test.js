import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pickers } from '../../src/services/device/phone/pickers';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/data/dagsro/files' }, unlink: jest.fn() },
}));
jest.mock('../../src/services/device/phone/permissions', () => ({
  permissions: { request: async () => true },
}));

beforeEach(async () => {
  BlobUtil.fs.unlink.mockClear();
  await AsyncStorage.clear();
});

test.each([
  ['library', launchImageLibrary, () => pickers.fromLibrary({})],
  ['camera', launchCamera, pickers.fromCamera],
  ['document picker', getDocumentAsync, pickers.document],
])('removeCopies deletes a copy from the %s', async (_source, nativePicker, pickFile) => {
  nativePicker.mockResolvedValue({ assets: [{ uri: 'file:///data/dagsro/cache/my%20copy' }] });
  await pickFile();
  await pickers.removeCopies();
  expect(BlobUtil.fs.unlink.mock.calls).toEqual([['/data/dagsro/cache/my copy']]);
});

test.each(['file:///storage/DCIM/photo.jpg', 'content://media/video/1'])(
  'removeCopies keeps the original at %s',
  async (uri) => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri }] });
    await pickers.fromLibrary({});
    await pickers.removeCopies();
    expect(BlobUtil.fs.unlink).not.toHaveBeenCalled();
  },
);
