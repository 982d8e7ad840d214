import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useContext, useEffect, useMemo } from 'react';
import { MeContext } from '../contexts/me';
import { useSelectedServices } from '../hooks/useServices';
import { signedOutScreens } from '../screens/auth';
import { RequiredPasswordScreen } from '../screens/auth/RequiredPasswordScreen';
import { StartupScreen } from '../screens/auth/StartupScreen';
import { UnlockScreen } from '../screens/auth/UnlockScreen';
import { CallOverlay } from '../screens/calls/CallOverlay';
import { ServicePickerScreen } from '../screens/home/ServicePickerScreen';
import { useAppDispatch, useAppSelector } from '../store';
import { serviceSelected } from '../store/service';
import { useTheme } from '../theme/ThemeProvider';
import { MainTabs } from './MainTabs';
import { FORMS, Stack } from './stacks';

function SignedInNavigator() {
  const dispatch = useAppDispatch();
  const { selected, isAllSelected } = useSelectedServices();
  // Persists an implicit single-service selection, so that a second membership does not reopen the picker.
  const serviceId = isAllSelected ? undefined : selected[0]?.serviceId;
  useEffect(() => {
    if (serviceId) dispatch(serviceSelected(serviceId));
  }, [serviceId, dispatch]);

  if (selected.length === 0) return <Stack screens={{ FirstService: ServicePickerScreen }} />;
  return <Stack screens={{ Tabs: MainTabs }} forms={FORMS} />;
}

function PhaseNavigator() {
  const phase = useAppSelector((state) => state.auth.phase);
  const me = useContext(MeContext);
  if (phase === 'signedOut') return <Stack screens={signedOutScreens} />;
  if (phase === 'locked') return <Stack screens={{ Unlock: UnlockScreen }} />;
  if (phase === 'mustChangePassword') return <Stack screens={{ RequiredPassword: RequiredPasswordScreen }} />;
  if (phase === 'starting' || !me?.memberships.length) return <Stack screens={{ Startup: StartupScreen }} />;
  return <SignedInNavigator />;
}

export function RootNavigator() {
  const { dark, colors } = useTheme();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [dark, colors]);
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <PhaseNavigator />
      <CallOverlay />
    </NavigationContainer>
  );
}
