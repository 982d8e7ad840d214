import type { TapRelay } from '../../../frontend/src/services/device/tapRelay';
import type { PushMessage, PushService } from '../../../frontend/src/services/device/types';

export function showNotification({ id, title, body, data }: PushMessage, taps: TapRelay) {
  if (Notification.permission !== 'granted') return null;
  const notification = new Notification(title, { body, data, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    taps.report(data);
  };
  return notification;
}

export function createPush(taps: TapRelay): PushService {
  const showing = new Map<string, Notification | null>();
  let registered = false;

  return {
    async register() {
      registered = true;
      // A browser's question can stay unanswered for good, and the app must not wait for it.
      if (Notification.permission === 'default') void Notification.requestPermission();
    },
    async show(message) {
      if (registered) showing.set(message.id, showNotification(message, taps));
    },
    onMessage: taps.subscribe,
    async unregister() {
      registered = false;
      showing.forEach((notification) => notification?.close());
      showing.clear();
    },
  };
}
