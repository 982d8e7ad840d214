/** An init script that gives the app a PushService which records its calls in `window.recordedPush`. */
export function installRecordingPushService() {
  const recorded = { tokens: [], messages: [], tapHandlers: new Set() };
  window.recordedPush = recorded;
  window.deviceOverrides = {
    ...window.deviceOverrides,
    push: {
      register: async (token) => void recorded.tokens.push(token),
      show: async (message) => void recorded.messages.push(message),
      onMessage(handler) {
        recorded.tapHandlers.add(handler);
        return () => recorded.tapHandlers.delete(handler);
      },
      unregister: async () => void recorded.messages.splice(0),
    },
  };
}

export const getPushMessages = (page) => page.evaluate(() => window.recordedPush.messages);

export const tapPushMessage = (page, { data }) =>
  page.evaluate(
    (tappedData) => window.recordedPush.tapHandlers.forEach((handler) => handler(tappedData)),
    data,
  );
