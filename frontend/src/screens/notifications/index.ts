import type { ToolScreens } from '../../navigation/routes';
import { NotificationsScreen } from './NotificationsScreen';

export const notifications: ToolScreens = { pages: { Notifications: NotificationsScreen } };
