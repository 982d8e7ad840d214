import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FieldFrame } from '../../src/components/inputs/FieldFrame';
import { Notice } from '../../src/components/Notice';
import { DeviceContext } from '../../src/contexts/device';
import { MeContext } from '../../src/contexts/me';
import { SessionContext } from '../../src/contexts/session';
import { useTaskTicks } from '../../src/hooks/useTaskTicks';
import '../../src/i18n';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
const queryClient = new QueryClient();

function Providers({ children }) {
  return (
    <DeviceContext value={{ haptics: { tick: jest.fn() } }}>
      <SessionContext value={{ client: { callEndpoint: jest.fn() }, invalidateQueries: jest.fn() }}>
        <MeContext value={{ user: { displayName: 'Mette Holm' } }}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </MeContext>
      </SessionContext>
    </DeviceContext>
  );
}

// With a cold cache, the first render compiles much of React Native.
jest.setTimeout(120_000);
jest.useFakeTimers();
beforeEach(() => void announce.mockClear());

test("a field's error is announced with its label", () => {
  render(<FieldFrame label="Title" error="Fill this in" />);
  expect(announce.mock.calls).toEqual([['Title: Fill this in']]);
});

test('an error notice is announced', () => {
  render(<Notice tone="error" text="Something went wrong" />);
  expect(announce.mock.calls).toEqual([['Something went wrong']]);
});

test('a tick is announced', async () => {
  const task = { id: '7f3c1a52-9d0e-4b6a-8c21-5e4f6a7b8c9d', title: 'Pack lunch', status: 'open' };
  const { result } = renderHook(useTaskTicks, { wrapper: Providers });
  await act(async () => result.current.setStatus(task, { status: 'done' }));
  expect(announce.mock.calls).toEqual([['Pack lunch is done']]);
});
