// notifee's own JavaScript, with its validation, runs here over a stand-in for its Android half.
const MINUTE = 60_000;
const PRESS = 1;
const DELIVERED = 3;

function startAndroid({ exactAlarms = true, openedBy = null } = {}) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules, Platform } = jest.requireActual('react-native');
  const scheduled = [];
  const showing = [];
  const settings = async () => ({ authorizationStatus: 1, android: { alarm: Number(exactAlarms) } });
  Platform.OS = 'android';
  NativeModules.NotifeeApiModule = {
    addListener() {},
    removeListeners() {},
    createChannel: async () => {},
    requestPermission: settings,
    getNotificationSettings: settings,
    getInitialNotification: async () => openedBy && { notification: openedBy },
    displayNotification: async (notification) => showing.push(notification),
    cancelDisplayedNotifications: async () => showing.splice(0),
    createTriggerNotification: async ({ id }, trigger) => scheduled.push({ id, ...trigger }),
    cancelTriggerNotifications: async () => scheduled.splice(0),
  };
  return {
    scheduled,
    showing,
    AlarmType: jest.requireActual('@notifee/react-native').AlarmType,
    push: jest.requireActual('../../src/services/device/phone/push').createPush(),
    reminders: jest.requireActual('../../src/services/device/phone/reminders').reminders,
    emit: (type, notification) =>
      DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } }),
  };
}

const message = (id) => ({ id, title: 'Shower', body: 'At 08:00', channelName: 'Dagsro', data: { id } });
const inMinutes = (minutes) => ({ ...message(String(minutes)), at: Date.now() + minutes * MINUTE });

beforeEach(() => jest.useFakeTimers());

test('only the 50 soonest reminders that lie ahead are scheduled', async () => {
  const { reminders, scheduled } = startAndroid();
  await reminders.replaceAll(Array.from({ length: 70 }, (_, index) => inMinutes(60 - index)));
  expect(scheduled.map(({ id }) => Number(id))).toEqual(Array.from({ length: 50 }, (_, index) => index + 1));
});

test('emptying the list while it is being scheduled leaves nothing', async () => {
  const { reminders, scheduled } = startAndroid();
  await Promise.all([reminders.replaceAll([5, 10, 15].map(inMinutes)), reminders.replaceAll([])]);
  expect(scheduled).toEqual([]);
});

test.each([
  [true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  [false, 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms allowed: %s, a reminder is %s', async (exactAlarms, type) => {
  const { reminders, scheduled, AlarmType } = startAndroid({ exactAlarms });
  await reminders.replaceAll([inMinutes(5)]);
  expect(scheduled).toMatchObject([{ alarmManager: { type: AlarmType[type] } }]);
});

test('messages show as plain text, and only while registered', async () => {
  const { push, showing } = startAndroid();
  await push.register('token');
  await push.show({ ...message('a'), title: 'Tea & <b>cake' });
  expect(showing).toMatchObject([{ title: 'Tea &amp; &lt;b>cake' }]);
  await Promise.all([push.show(message('b')), push.unregister()]);
  expect(showing).toEqual([]);
});

test('the tap that started the app waits for a listener and is heard once', async () => {
  const { push, emit } = startAndroid({ openedBy: message('first') });
  await jest.advanceTimersByTimeAsync(0);
  const heard = [];
  push.onMessage(({ id }) => heard.push(id));
  expect(heard).toEqual(['first']);
  emit(PRESS, message('first'));
  emit(DELIVERED, message('untouched'));
  emit(PRESS, message('second'));
  expect(heard).toEqual(['first', 'second']);
});
