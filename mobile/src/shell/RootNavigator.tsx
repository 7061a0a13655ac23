import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement } from 'react';

import { ProfileScreen } from '../features/accounts/ProfileScreen';
import { SignInCodeScreen } from '../features/accounts/SignInCodeScreen';
import { SignInScreen } from '../features/accounts/SignInScreen';
import { OrganizationSetupScreen } from '../features/organizations/OrganizationSetupScreen';
import { useSession } from '../features/session';
import type { StackScreens } from '../navigation/featureModule';
import type { RootStackParamList } from '../navigation/routes';
import { features } from './features';
import { keepTabsAtBottom } from './keepTabsAtBottom';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Gives each record its own screen instance, so state never carries over to another record. */
function getScreenId({ params = {} }: { params?: object }): string {
  return Object.entries(params)
    .filter(([name, value]) => name.endsWith('Id') && value !== undefined)
    .map(([name, value]) => `${name}=${String(value)}`)
    .sort()
    .join('&');
}

function renderScreens(screens: StackScreens = {}): ReactElement[] {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name as keyof RootStackParamList}
      component={component as ComponentType}
      getId={getScreenId}
    />
  ));
}

export function RootNavigator(): ReactElement {
  const session = useSession();

  function renderAvailableScreens(): ReactElement {
    if (!session) {
      return (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      );
    }
    if (!session.account.user.displayName) {
      return <Stack.Screen name="Profile" component={ProfileScreen} navigationKey="onboarding" />;
    }

    const { organizationId } = session;
    return (
      <>
        {organizationId && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {/* A change of `navigationKey` closes the screen once the new organization is active. */}
        <Stack.Screen
          name="OrganizationSetup"
          component={OrganizationSetupScreen}
          navigationKey={organizationId ?? 'onboarding'}
        />
        {features.flatMap(({ accountScreens }) => renderScreens(accountScreens))}
        {organizationId && (
          <Stack.Group
            // The key discards each screen's state when the organization changes.
            screenLayout={({ children }) => (
              <ScreenErrorBoundary key={organizationId}>{children}</ScreenErrorBoundary>
            )}
          >
            {features.flatMap(({ screens }) => renderScreens(screens))}
          </Stack.Group>
        )}
      </>
    );
  }

  return (
    <Stack.Navigator
      // iOS 26 would treat a stroke on the signature pad or a drag on a map as a swipe back.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      // Opens a deep link that arrived while signed out, once the user has signed in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      UNSTABLE_router={keepTabsAtBottom}
    >
      {renderAvailableScreens()}
    </Stack.Navigator>
  );
}
