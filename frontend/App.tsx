import { useLayoutEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DeviceContext } from './src/contexts/device';
import { SessionProviders } from './src/contexts/SessionProviders';
import { i18n } from './src/i18n';
import { CrashScreen } from './src/layouts/CrashScreen';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Device } from './src/services/device/types';
import { startApp } from './src/services/session/startApp';

export function App({ device }: { device: Device }) {
  const [app, setApp] = useState<ReturnType<typeof startApp>>();

  // Android remounts App in the same runtime when it recreates the activity, as after a font size change.
  useLayoutEffect(() => {
    const startedApp = startApp(device);
    setApp(startedApp);
    return startedApp.stopApp;
  }, [device]);

  if (!app) return null;
  const { store, sessionManager } = app;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <StoreProvider store={store}>
            <I18nextProvider i18n={i18n}>
              <SessionProviders sessionManager={sessionManager}>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <RootNavigator />
                </ErrorBoundary>
              </SessionProviders>
            </I18nextProvider>
          </StoreProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
