import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { configureStore } from '@reduxjs/toolkit';
import { Provider as StoreProvider } from 'react-redux';
import { ConfirmProvider } from '../../src/components/ConfirmProvider';
import { PhotoField } from '../../src/components/form/PhotoField';
import { DeviceContext } from '../../src/contexts/device';
import { SessionContext } from '../../src/contexts/session';
import { useApiForm } from '../../src/hooks/useApiForm';
import '../../src/i18n';
import { ApiError } from '../../src/services/api/ApiError';
import { ThemeProvider } from '../../src/theme/ThemeProvider';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'upload-id' }));

const PATH = 'image/1';
const PICKED_FILE = { name: 'tur.jpg', kind: 'image', size: 1000, part: { uri: 'file:///tur.jpg' } };

function PhotoForm({ photoPath }) {
  const form = useApiForm({ defaults: { photoPath } });
  return <PhotoField form={form} name="photoPath" label="Portrait" />;
}

function renderPhotoField({
  photoPath = null,
  pickResult = [PICKED_FILE],
  request = jest.fn(),
  loadSignedUrls = async () => ({ thumbnailUrl: '/signed' }),
}) {
  const pickFile = async () => pickResult;
  const permissions = { openSettings: jest.fn() };
  const device = {
    accessibility: { moveFocus: jest.fn() },
    serverUrl: 'https://server.example',
    permissions,
    pickers: { fromLibrary: pickFile, fromCamera: pickFile },
  };
  render(
    <StoreProvider store={configureStore({ reducer: () => ({ connection: { offline: false } }) })}>
      <QueryClientProvider
        client={new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } })}
      >
        <DeviceContext value={device}>
          <SessionContext value={{ client: { request }, loadSignedUrls }}>
            <ThemeProvider dark={false} textScale={1}>
              <ConfirmProvider>
                <PhotoForm photoPath={photoPath} />
              </ConfirmProvider>
            </ThemeProvider>
          </SessionContext>
        </DeviceContext>
      </QueryClientProvider>
    </StoreProvider>,
  );
  return { permissions, request };
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const findImageSource = async () => (await screen.findByLabelText('Portrait')).props.source[0];

test('a denied camera permission offers the settings', async () => {
  const { permissions } = renderPhotoField({ pickResult: 'denied' });
  await pressButton('Take photo');
  await pressButton('Open settings');
  await waitFor(() => expect(permissions.openSettings).toHaveBeenCalled());
});

test('a photo over the size limit is refused without a request', async () => {
  const { request } = renderPhotoField({ pickResult: [{ ...PICKED_FILE, size: 21 * 2 ** 20 }] });
  await pressButton('Choose photo');
  await screen.findByText('It can be at most 20 MB');
  expect(request).not.toHaveBeenCalled();
});

test('cancelling an upload aborts its request', async () => {
  const rejectOnAbort = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const { request } = renderPhotoField({ request: jest.fn(rejectOnAbort) });
  await pressButton('Choose photo');
  await pressButton('Cancel upload of tur.jpg');
  await waitFor(() => expect(request.mock.calls[0][0].signal.aborted).toBe(true));
});

test('a photo is cached by its path instead of its signed URL', async () => {
  renderPhotoField({ photoPath: PATH });
  expect(await findImageSource()).toMatchObject({
    uri: 'https://server.example/signed',
    cacheKey: `${PATH}/thumbnail`,
  });
});

test('a photo is requested from the cache when no URL can be signed', async () => {
  renderPhotoField({ photoPath: PATH, loadSignedUrls: () => Promise.reject(new ApiError('NO_CONNECTION')) });
  expect(await findImageSource()).toMatchObject({ cacheKey: `${PATH}/thumbnail` });
});
