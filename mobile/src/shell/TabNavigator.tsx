import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMembership } from '../features/session';
import type { TabParamList } from '../navigation/routes';
import { fonts, useTheme } from '../ui';
import { getTabs } from './destinations';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabHeader } from './TabHeader';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation('app');
  const { colors } = useTheme();
  const membership = useMembership();
  const insets = useSafeAreaInsets();
  // TabHeader covers the top safe area.
  const screenInsets = useMemo(() => ({ ...insets, top: 0 }), [insets]);

  return (
    <>
      <TabHeader />
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.secondaryText,
          // Five labels cannot grow in one bar. iOS enlarges a tab on a long press instead.
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: {
            fontFamily: fonts.semibold,
            fontWeight: 'normal',
            fontSize: 11,
            lineHeight: 14,
          },
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
        }}
        // The key discards each screen's state when the organization changes.
        screenLayout={({ children }) => (
          <SafeAreaInsetsContext key={membership.organization.id} value={screenInsets}>
            <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
          </SafeAreaInsetsContext>
        )}
      >
        {getTabs(membership).map(({ name, icon: TabIcon, component }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={{
              title: t(`tabs.${name}`),
              // The default label on iOS appends "tab, 1 of 5" in English.
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarIcon: ({ color }) => <TabIcon color={color} size={22} />,
            }}
          />
        ))}
      </Tab.Navigator>
    </>
  );
}
