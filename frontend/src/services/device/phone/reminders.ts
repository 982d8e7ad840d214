import notifee, { AlarmType, AndroidNotificationSetting, TriggerType } from '@notifee/react-native';
import type { Reminder, Reminders } from '../types';
import { prepareNotification } from './notification';

/** Android holds 50 triggers and iOS 64. Later reminders get their turn when the list is next replaced. */
const MOST_TRIGGERS = 50;
/** notifee throws on a time that has passed, and scheduling takes a moment. */
const MARGIN_MILLISECONDS = 100;

const isAhead = ({ at }: Reminder) => at > Date.now() + MARGIN_MILLISECONDS;

/** Without leave to set exact alarms, Android drops one silently. A late reminder is better than none. */
async function bestAlarmType() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

async function schedule(wanted: Reminder[]) {
  const alarmManager = { type: await bestAlarmType() };
  const soonestFirst = wanted.filter(isAhead).sort((a, b) => a.at - b.at);
  await notifee.cancelTriggerNotifications();
  for (const reminder of soonestFirst.slice(0, MOST_TRIGGERS)) {
    const notification = await prepareNotification('reminders', reminder);
    if (!isAhead(reminder)) continue;
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.at,
      alarmManager,
    });
  }
}

let previous = Promise.resolve();

export const reminders: Reminders = {
  // One at a time, or a list that is still being scheduled would outlive the sign-out that empties it.
  replaceAll(wanted) {
    const run = () => schedule(wanted);
    previous = previous.then(run, run);
    return previous;
  },
};
