import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from '../src/shell/AppProviders';
import type { Session } from '../src/features/session';
import { createQueryClient } from '../src/features/session/queryClient';
import { createSessionStore } from '../src/features/session/sessionStore';
import { saveSession } from '../src/features/session/storedSession';
import { screenPaths } from '../src/navigation/linking';
import type { PlatformAdapters } from '../src/platform/adapters';
import { UiProvider } from '../src/ui';
import { createFakeAdapters } from './fakeAdapters';
import { createPage, fakeApi } from './fakeApi';
import { buildHome } from './homeFactories';
import { buildMembership, buildSession } from './sessionFactories';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

export interface RenderOptions {
  /** The role and organization fields of the default session. */
  membership?: Parameters<typeof buildMembership>[0];
  /** Replaces the default session; null is signed out. */
  session?: Session | null;
  adapters?: Partial<PlatformAdapters>;
}

/** Creates the props of `AppProviders`, with the session saved in fake storage. */
export async function createProviderProps({
  membership,
  session = buildSession({ memberships: [buildMembership(membership)] }),
  adapters: overrides,
}: RenderOptions) {
  const adapters = createFakeAdapters(overrides);
  await saveSession(adapters, session);
  if (session) {
    fakeApi.setDefault('get', '/api/v1/home', buildHome());
    fakeApi.setDefault('get', '/api/v1/home/tracking', { tracking: null });
    fakeApi.setDefault('get', '/api/v1/me', session.account.user);
    fakeApi.setDefault('get', '/api/v1/me/memberships', createPage(session.account.memberships));
    fakeApi.setDefault('get', '/api/v1/me/invitations', createPage([]));
    fakeApi.setDefault('get', '/api/v1/notifications/unread-counts', { countsByOrgId: {} });
    // Every record screen shows its document count.
    fakeApi.setDefault('get', '/api/v1/documents/summary', { documentCount: 0, tags: [] });
  }
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  // An infinite gcTime starts no timer that would outlive the test.
  queryClient.setDefaultOptions({
    queries: { ...queries, retryDelay: 0, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return { adapters, queryClient, sessionStore: createSessionStore(adapters) };
}

/** Places `Screen` above the tabs in a real stack, where every other route is an empty screen. */
export async function createScreenTree<Props>(
  Screen: ComponentType<Props>,
  { params, ...options }: RenderOptions & { params?: object } = {},
) {
  const providerProps = await createProviderProps(options);
  await providerProps.sessionStore.getState().actions.restoreSession();
  const navigation = createNavigationContainerRef();

  const tree = (
    <AppProviders {...providerProps}>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Tabs' }, { name: 'ScreenUnderTest', params }] }}
      >
        <UiProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ScreenUnderTest" component={Screen as ComponentType} />
            {['Tabs', ...Object.keys(screenPaths)].map((name) => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </UiProvider>
      </NavigationContainer>
    </AppProviders>
  );
  return { tree, ...providerProps, getCurrentRoute: () => navigation.getCurrentRoute() };
}

export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  options?: RenderOptions & { params?: object },
) {
  const { tree, ...context } = await createScreenTree(Screen, options);
  render(tree);
  await act(async () => {});
  return context;
}

/** Renders a component that is not a screen, with the same providers. */
export function renderElement(element: ReactElement, options?: RenderOptions) {
  return renderScreen(() => element, options);
}
