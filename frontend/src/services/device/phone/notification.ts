import notifee, { AndroidImportance, AndroidVisibility, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PushMessage } from '../types';

/** On Android notifee reads a title and a body as HTML. */
const asText = (text: string) =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

/** Reminders and messages have an Android channel each, so that one can be silenced without the other. */
export async function prepareNotification(
  channelId: 'messages' | 'reminders',
  { id, title, body, channelName, data }: PushMessage,
): Promise<Notification> {
  // For a channel that exists this only changes the name, which so follows the app's language.
  await notifee.createChannel({
    id: channelId,
    name: channelName,
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
    sound: 'default',
  });
  return {
    id,
    title: asText(title),
    body: asText(body),
    data,
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  };
}
