import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMe } from '../contexts/me';
import { useDayRole } from '../hooks/useServices';
import { NotificationSync } from '../screens/notifications/NotificationSync';
import type { TabRoutes } from './routes';
import { PAGES, Stack } from './stacks';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator<TabRoutes>();

function TabStack({ route }: { route: { name: keyof TabRoutes } }) {
  return <Stack screens={PAGES} initialRoute={TABS[route.name].initialRoute} />;
}

export function MainTabs() {
  const hasMyDay = useDayRole() !== null;
  const { openOnMyDay } = useMe().preferences;
  return (
    <>
      <NotificationSync />
      <Tabs.Navigator
        initialRouteName={hasMyDay && openOnMyDay ? 'MyDayTab' : 'HomeTab'}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="HomeTab" component={TabStack} />
        {hasMyDay && <Tabs.Screen name="MyDayTab" component={TabStack} />}
        <Tabs.Screen name="NotificationsTab" component={TabStack} />
        <Tabs.Screen name="SettingsTab" component={TabStack} />
      </Tabs.Navigator>
    </>
  );
}
