import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, waitFor } from '@testing-library/react-native';

import { clearPersistedCache } from '../../src/api/cachePersistence';
import { AppProviders } from '../../src/app/AppProviders';
import { SessionProviders } from '../../src/app/SessionProviders';
import { OfflineBanner } from '../../src/components/OfflineBanner';
import { ROUTES } from '../../src/navigation/routes';
import { startSession, useUser } from '../../src/stores/session';
import { setIsOnline } from './appEnvironment';
import { buildUser, buildWorkspace, USER_ID } from './builders';
import { createFakeServices } from './fakeServices';

jest.mock('socket.io-client', () => require('./fakeSocket'));

export const SESSION_TOKEN = 'session-token';

const SCREEN_UNDER_TEST = 'ScreenUnderTest';
const Stack = createNativeStackNavigator();

const EmptyScreen = () => null;

function SignedInStack({ navigationRef, component, params }) {
  const user = useUser();
  const routes = [{ name: ROUTES.TABS }, { name: SCREEN_UNDER_TEST, params }];

  return (
    user && (
      <SessionProviders userId={user.id}>
        <OfflineBanner />
        <NavigationContainer ref={navigationRef} initialState={{ index: 1, routes }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name={SCREEN_UNDER_TEST} component={component} />
            {Object.values(ROUTES).map((name) => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </SessionProviders>
    )
  );
}

/**
 * Renders one screen for a signed-in user, inside the app's providers. Every other route is empty;
 * `getCurrentRoute()` returns the `{name, params}` that the screen navigated to. `user`,
 * `workspace` and `services` override fields of the defaults.
 */
export async function renderScreen(
  component,
  { params, user, workspace, services: serviceOverrides, isOnline = true } = {},
) {
  const services = { ...createFakeServices(), ...serviceOverrides };
  const navigationRef = createNavigationContainerRef();
  await setIsOnline(isOnline);
  // The previous test's throttled cache write can land after its storage was cleared.
  await clearPersistedCache(USER_ID);
  startSession({
    token: SESSION_TOKEN,
    user: buildUser(user),
    workspace: buildWorkspace(workspace),
  });

  render(
    <AppProviders services={services}>
      <SignedInStack navigationRef={navigationRef} component={component} params={params} />
    </AppProviders>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  return { services, navigationRef, getCurrentRoute: () => navigationRef.getCurrentRoute() };
}

/** Calls `useHook()` in a signed-in screen. `result.current` is its latest return value. */
export async function renderAppHook(useHook, options) {
  const result = { current: undefined, renderCount: 0 };

  function HookScreen() {
    result.current = useHook();
    result.renderCount += 1;
    return null;
  }

  return { result, ...(await renderScreen(HookScreen, options)) };
}
