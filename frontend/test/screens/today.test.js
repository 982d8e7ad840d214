import { DAY_MS } from '@dagsro/contract';
import { act, renderHook, screen } from '@testing-library/react-native';
import { useOwnWeekQuery } from '../../src/hooks/useOwnWeekQuery';
import { OfflineBanner } from '../../src/layouts/OfflineBanner';
import { useDateSelection } from '../../src/screens/dayTools/useDateSelection';
import { useTaskActions } from '../../src/screens/myDay/hooks/useTaskActions';
import { DatePicker } from '../../src/screens/overview/header/DatePicker';
import { serviceSelected } from '../../src/store/service';
import { buildMembership, createSignedInApp } from './signedInApp';

// It is 00:30 on 9 January in Copenhagen, and 21:30 on 8 January in Nuuk.
beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T23:30:00Z') }));
afterEach(() => jest.useRealTimers());

const advanceOneDay = () => act(() => jest.advanceTimersByTime(DAY_MS));

describe('with services in two time zones', () => {
  function createApp(selectedServiceId) {
    const app = createSignedInApp([buildMembership('copenhagen'), buildMembership('nuuk', 'America/Nuuk')]);
    app.store.dispatch(serviceSelected(selectedServiceId));
    return app;
  }

  test('the week that reminders are built from starts on the earliest current date', () => {
    const app = createApp('copenhagen');
    renderHook(useOwnWeekQuery, { wrapper: app.wrapper });
    expect(app.requests[0].input.from).toBe('2027-01-08');
  });

  test("a task can be ticked once its date has begun in its own service's zone", () => {
    const task = { serviceId: 'copenhagen', date: '2027-01-09', steps: [] };
    const { result } = renderHook(() => useTaskActions(task), { wrapper: createApp('nuuk').wrapper });
    expect(result.current.canTick).toBe(true);
  });

  test("the offline banner shows the time in the selected service's zone", async () => {
    await createApp('nuuk').renderScreen(<OfflineBanner savedAt={Date.now()} />);
    expect(screen.getByText(/21:30/)).toBeOnTheScreen();
  });
});

describe('a selected date that has become today advances at the next midnight', () => {
  test('in the date tabs', () => {
    const { result } = renderHook(() => useDateSelection('Europe/Copenhagen', '2027-01-10'));
    advanceOneDay();
    advanceOneDay();
    expect(result.current.date).toBe('2027-01-11');
  });

  test('in the staff overview', async () => {
    const navigation = await createSignedInApp().renderScreen(<DatePicker date="2027-01-10" />);
    act(() => navigation.setParams({ date: '2027-01-10' }));
    advanceOneDay();
    expect(navigation.getCurrentRoute().params.date).toBeUndefined();
  });
});
