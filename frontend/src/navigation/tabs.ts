import type { IconName } from '../components/Icon';
import type { Routes, TabRoutes } from './routes';

export const TABS = {
  HomeTab: { initialRoute: 'Home', labelKey: 'home', icon: 'home' },
  MyDayTab: { initialRoute: 'MyDay', labelKey: 'myDay', icon: 'calendar-check' },
  NotificationsTab: { initialRoute: 'Notifications', labelKey: 'notifications', icon: 'bell' },
  SettingsTab: { initialRoute: 'Settings', labelKey: 'settings', icon: 'cog' },
} as const satisfies Record<
  keyof TabRoutes,
  { initialRoute: keyof Routes; labelKey: string; icon: IconName }
>;
