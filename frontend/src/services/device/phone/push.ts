import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createTapRelay, type TapRelay } from '../tapRelay';
import type { PushService } from '../types';
import { prepareNotification } from './notification';

/** Android can tell of the tap that started the app twice: as an event, and when asked. */
const SAME_TAP_MILLISECONDS = 5_000;

function listenForTaps(taps: TapRelay) {
  let last: { id?: string; at: number } = { at: 0 };

  function report({ id, data = {} }: Notification) {
    if (id === last.id && Date.now() - last.at < SAME_TAP_MILLISECONDS) return;
    last = { id, at: Date.now() };
    taps.report(Object.fromEntries(Object.entries(data).map(([key, value]) => [key, String(value)])));
  }

  async function hear({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) report(detail.notification);
  }

  notifee.onForegroundEvent(hear);
  notifee.onBackgroundEvent(hear);
  // On iOS the tap that started the app arrives as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => initial && report(initial.notification));
  }
}

/** Call it as the bundle loads: Android delivers background events without rendering the app. */
export function createPush(): PushService {
  const taps = createTapRelay();
  let registered = false;
  listenForTaps(taps);

  return {
    async register() {
      registered = true;
      await notifee.requestPermission();
    },
    async show(message) {
      const notification = await prepareNotification('messages', message);
      if (registered) await notifee.displayNotification(notification);
    },
    onMessage: taps.subscribe,
    async unregister() {
      registered = false;
      await notifee.cancelDisplayedNotifications();
    },
  };
}
