import type { PushMessage, PushService } from './types';

type Data = PushMessage['data'];

export interface TapRelay {
  report(data: Data): void;
  subscribe: PushService['onMessage'];
}

/** Passes on taps on notifications. A tap can start the app, so the last one waits for a listener. */
export function createTapRelay(): TapRelay {
  const handlers = new Set<(data: Data) => void>();
  let unheard: Data | null = null;

  function report(data: Data) {
    unheard = handlers.size === 0 ? data : null;
    handlers.forEach((handler) => handler(data));
  }

  return {
    report,
    subscribe(handler) {
      handlers.add(handler);
      if (unheard) report(unheard);
      return () => void handlers.delete(handler);
    },
  };
}
