import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useDayRole } from '../hooks/useServices';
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
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} badges={{}} />}
    >
      <Tabs.Screen name="HomeTab" component={TabStack} />
      {hasMyDay && <Tabs.Screen name="MyDayTab" component={TabStack} />}
      <Tabs.Screen name="SettingsTab" component={TabStack} />
    </Tabs.Navigator>
  );
}
