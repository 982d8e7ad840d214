import { View } from 'react-native';

const resolveNothing = async () => {};
const leavePromptUnanswered = () => new Promise(() => {});
const LabelledView = ({ label }) => <View accessible aria-label={label} />;

/** A Device that keeps its token in memory and has no other effects. */
export function createTestDevice(serverUrl) {
  let storedToken = null;
  return {
    serverUrl,
    info: { platform: 'iOS', model: 'iPhone', locale: 'en-GB' },
    tokens: {
      read: async () => storedToken,
      save: async (token) => void (storedToken = token),
      clear: async () => void (storedToken = null),
      canUseBiometrics: async () => true,
    },
    push: {
      register: leavePromptUnanswered,
      show: resolveNothing,
      unregister: resolveNothing,
      onMessage: () => () => {},
    },
    reminders: { replaceAll: resolveNothing },
    pickers: { removeCopies: resolveNothing },
    permissions: { request: async () => false },
    speech: { speak: resolveNothing, stop() {} },
    haptics: { tick() {} },
    accessibility: { moveFocus() {} },
    calls: {},
    views: { Video: LabelledView, Pdf: LabelledView, Html: LabelledView, Stream: LabelledView },
  };
}
