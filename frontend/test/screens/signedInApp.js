import { DEFAULT_PREFERENCES } from '@dagsro/contract';
import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ConfirmProvider } from '../../src/components/ConfirmProvider';
import { DeviceContext } from '../../src/contexts/device';
import { MeContext } from '../../src/contexts/me';
import { SessionContext } from '../../src/contexts/session';
import '../../src/i18n';
import { createStore } from '../../src/store';
import { ThemeProvider } from '../../src/theme/ThemeProvider';
import { createTestDevice } from '../app/testDevice';

// With a cold cache, the first render compiles much of React Native.
jest.setTimeout(120_000);

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;
const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export const buildMembership = (serviceId, timeZone = 'Europe/Copenhagen') => ({
  serviceId,
  timeZone,
  role: 'staff',
  enabledTools: ['myDay'],
  departments: [],
});

/** A client whose requests stay pending until the test calls `resolve` or `reject` on an entry of `requests`. */
function createManualClient(requests) {
  const callEndpoint = (endpoint, input) =>
    new Promise((resolve, reject) => requests.push({ endpoint, input, resolve, reject }));
  return { callEndpoint, request: (config) => callEndpoint(null, config) };
}

/** The providers of a signed-in user, without a server. */
export function createSignedInApp(memberships = [buildMembership('home')]) {
  const me = {
    user: { id: 'mette', displayName: 'Mette Holm' },
    preferences: DEFAULT_PREFERENCES,
    memberships,
  };
  const device = createTestDevice('http://localhost');
  const store = createStore();
  const requests = [];
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  const session = { client: createManualClient(requests), queryClient, invalidateQueries() {} };

  const wrapper = ({ children }) => (
    <SafeAreaProvider initialMetrics={SAFE_AREA}>
      <DeviceContext value={device}>
        <StoreProvider store={store}>
          <SessionContext value={session}>
            <QueryClientProvider client={queryClient}>
              <MeContext value={me}>
                <ThemeProvider dark={false} textScale={1}>
                  <ConfirmProvider>{children}</ConfirmProvider>
                </ThemeProvider>
              </MeContext>
            </QueryClientProvider>
          </SessionContext>
        </StoreProvider>
      </DeviceContext>
    </SafeAreaProvider>
  );

  /** Renders `element` as the route Subject, above Home and List. Resolves to the navigation ref. */
  async function renderScreen(element) {
    const navigation = createNavigationContainerRef();
    const routes = [{ name: 'Home' }, { name: 'List' }, { name: 'Subject' }];
    render(
      <NavigationContainer ref={navigation} initialState={{ routes }}>
        <Stack.Navigator>
          <Stack.Screen name="Home" component={EmptyScreen} />
          <Stack.Screen name="List" component={EmptyScreen} />
          <Stack.Screen name="Subject">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
      { wrapper },
    );
    await act(async () => {});
    return navigation;
  }

  return { me, device, store, requests, queryClient, wrapper, renderScreen };
}
