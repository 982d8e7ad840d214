import type { TapRelay } from '../../../frontend/src/services/device/tapRelay';
import type { Reminder, Reminders } from '../../../frontend/src/services/device/types';
import { showNotification } from './push';

const KEY = 'dagsro.reminders';
/** A timer that is set for longer than this fires at once. */
const LONGEST_DELAY = 2 ** 31 - 1;

export function createReminders(taps: TapRelay): Reminders {
  let timers: number[] = [];

  function schedule(reminders: Reminder[]) {
    const now = Date.now();
    timers.forEach((timer) => window.clearTimeout(timer));
    timers = reminders
      .filter(({ at }) => at > now && at - now <= LONGEST_DELAY)
      .map((reminder) => window.setTimeout(() => showNotification(reminder, taps), reminder.at - now));
  }

  schedule(JSON.parse(localStorage.getItem(KEY) ?? '[]'));

  return {
    async replaceAll(reminders) {
      localStorage.setItem(KEY, JSON.stringify(reminders));
      schedule(reminders);
    },
  };
}
