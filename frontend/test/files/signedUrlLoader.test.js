import { createSignedUrlLoader } from '../../src/services/api/signedUrlLoader';

function createLoader() {
  const callEndpoint = jest.fn(async (_endpoint, { paths }) => ({
    items: paths.filter((path) => path !== 'image/hidden').map((path) => ({ path })),
  }));
  const getBatchSizes = () => callEndpoint.mock.calls.map(([, { paths }]) => paths.length);
  return { loadSignedUrls: createSignedUrlLoader({ callEndpoint }), getBatchSizes };
}

test('concurrent calls are batched up to the page size limit', async () => {
  const { loadSignedUrls, getBatchSizes } = createLoader();
  await Promise.all(Array.from({ length: 450 }, (_, index) => loadSignedUrls(`image/${index}`)));
  expect(getBatchSizes()).toEqual([200, 200, 50]);
});

test('a call after a batch was sent starts a new batch', async () => {
  const { loadSignedUrls, getBatchSizes } = createLoader();
  await loadSignedUrls('image/first');
  await loadSignedUrls('image/second');
  expect(getBatchSizes()).toEqual([1, 1]);
});

test('an unreadable path rejects without failing its batch', async () => {
  const { loadSignedUrls } = createLoader();
  const results = await Promise.allSettled(['image/hidden', 'image/visible'].map(loadSignedUrls));
  expect(results).toMatchObject([{ reason: { code: 'NOT_FOUND' } }, { value: { path: 'image/visible' } }]);
});
