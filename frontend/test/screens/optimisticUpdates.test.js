import { api } from '@dagsro/contract';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useOptimisticMeMutation } from '../../src/hooks/useOptimisticQueryMutation';
import { useTaskTicks } from '../../src/hooks/useTaskTicks';
import { useOptimisticPreferences } from '../../src/screens/myDay/hooks/useOptimisticPreferences';
import { ApiError } from '../../src/services/api/ApiError';
import { buildQueryKey } from '../../src/services/api/queryKeys';
import { createSignedInApp } from './signedInApp';

jest.useFakeTimers();

const TASK_ID = crypto.randomUUID();
const TASK_KEY = buildQueryKey(api.tasks.get, { id: TASK_ID });
const ME_KEY = buildQueryKey(api.auth.me, {});
const OPEN_TASK = {
  id: TASK_ID,
  title: 'Morning routine',
  status: 'open',
  skipReason: null,
  doneAt: null,
  doneByName: null,
  stepsDone: 0,
  steps: ['wash', 'dress', 'pack'].map((title) => ({ id: crypto.randomUUID(), title, done: false })),
};

let app;
beforeEach(() => {
  app = createSignedInApp();
  app.queryClient.setQueryData(TASK_KEY, OPEN_TASK);
  app.queryClient.setQueryData(ME_KEY, app.me);
});

const getCachedTask = () => app.queryClient.getQueryData(TASK_KEY);

async function settleRequest(index, settle) {
  await waitFor(() => expect(app.requests[index]).toBeDefined());
  await act(async () => settle(app.requests[index]));
}
const failRequest = (index) => settleRequest(index, ({ reject }) => reject(new ApiError('NO_CONNECTION')));
const completeRequest = (index) => settleRequest(index, ({ resolve }) => resolve({}));

test('a task is open after its tick and the queued undo both fail', async () => {
  const { result } = renderHook(useTaskTicks, { wrapper: app.wrapper });
  act(() => result.current.setStatus(getCachedTask(), { status: 'done' }));
  act(() => result.current.setStatus(getCachedTask(), { status: 'open' }));

  await failRequest(0);
  await failRequest(1);

  expect(getCachedTask()).toEqual(OPEN_TASK);
});

test('no step is done after two queued step ticks fail', async () => {
  const { result } = renderHook(useTaskTicks, { wrapper: app.wrapper });
  act(() => result.current.setStep(getCachedTask(), OPEN_TASK.steps[0], true));
  act(() => result.current.setStep(getCachedTask(), OPEN_TASK.steps[1], true));

  await failRequest(0);
  await failRequest(1);

  expect(getCachedTask()).toEqual(OPEN_TASK);
});

test('a task stays done when its tick succeeds and the queued undo fails', async () => {
  const { result } = renderHook(useTaskTicks, { wrapper: app.wrapper });
  act(() => result.current.setStatus(getCachedTask(), { status: 'done' }));
  act(() => result.current.setStatus(getCachedTask(), { status: 'open' }));

  await completeRequest(0);
  await failRequest(1);

  expect(getCachedTask().status).toBe('done');
});

test("a failed undo restores a colleague's tick that arrived after an earlier failure", async () => {
  const { result } = renderHook(useTaskTicks, { wrapper: app.wrapper });
  act(() => result.current.setStatus(getCachedTask(), { status: 'done' }));
  await failRequest(0);
  const tickedTask = { ...OPEN_TASK, status: 'done', doneByName: 'Ali Karim' };
  app.queryClient.setQueryData(TASK_KEY, tickedTask);

  act(() => result.current.setStatus(getCachedTask(), { status: 'open' }));
  await failRequest(1);

  expect(getCachedTask()).toEqual(tickedTask);
});

test('the settings are unchanged after two queued changes fail', async () => {
  const { result } = renderHook(() => useOptimisticMeMutation(api.preferences.update), {
    wrapper: app.wrapper,
  });
  const userId = crypto.randomUUID();
  for (const textSize of ['large', 'largest'])
    act(() => result.current({ userId, textSize }, { ...app.me, preferences: { textSize } }));

  await failRequest(0);
  await failRequest(1);

  expect(app.queryClient.getQueryData(ME_KEY)).toEqual(app.me);
});

test('a day preference is not sent while the previous one is pending', async () => {
  const userId = crypto.randomUUID();
  app.queryClient.setQueryData(buildQueryKey(api.preferences.get, { userId }), app.me.preferences);
  const { result } = renderHook(() => useOptimisticPreferences(userId), { wrapper: app.wrapper });

  await act(async () => result.current.updatePreferences({ textSize: 'large' }));
  await act(async () => result.current.updatePreferences({ textSize: 'largest' }));

  expect(app.requests.map(({ input }) => input.textSize)).toEqual(['large']);
});
