import { dateIn, earliest, MINUTE_MS } from '@dagsro/contract';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Timers are suspended in the background, so an AppState change also calls `listener`. */
function subscribeToMinuteChange(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleNextMinute(): void {
    timer = setTimeout(
      () => {
        scheduleNextMinute();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleNextMinute();
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
}

/** The start of the current minute, in epoch milliseconds. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToMinuteChange, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}

/** The current date in `timeZone`. It updates at midnight, also offline. */
export function useToday(timeZone: string): string {
  return useSyncExternalStore(subscribeToMinuteChange, () => dateIn(Date.now(), timeZone));
}

/** The earliest of the current dates in the given time zones. */
export function useEarliestToday([firstZone = 'UTC', ...otherZones]: string[]): string {
  const getToday = (timeZone: string) => dateIn(Date.now(), timeZone);
  return useSyncExternalStore(subscribeToMinuteChange, () =>
    earliest(getToday(firstZone), ...otherZones.map(getToday)),
  );
}
