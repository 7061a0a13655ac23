import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { ConnectionBanner } from '../features/offline/ConnectionBanner';
import { useReadCache } from '../features/offline/useReadCache';
import { useSession } from '../features/session';
import { useQueryErrorToast } from '../features/session/useQueryErrorToast';
import { useSessionLifecycle } from '../features/session/useSessionLifecycle';
import { useAppLockLifecycle } from '../features/settings/appLock';
import { useLanguageLifecycle } from '../features/settings/language';
import { LockScreen } from '../features/settings/LockScreen';
import { linking } from '../navigation/linking';
import { usePlatform } from '../platform/PlatformContext';
import { ScreenBannerContext, UiProvider, useTheme } from '../ui';
import { AppDrawer } from './AppDrawer';
import { features } from './features';
import { RootNavigator } from './RootNavigator';

const SCREEN_BANNER = <ConnectionBanner />;

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primaryText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.cardBorder,
        notification: colors.primary,
      },
    }),
    [isDark, colors],
  );
}

function FeatureServices(): ReactNode {
  return features.map(({ Service }, index) => Service && <Service key={index} />);
}

export function AppContent({ onReady }: { onReady?: () => void }): ReactNode {
  const isSessionRestored = useSessionLifecycle();
  const isCacheLoaded = useReadCache(isSessionRestored);
  const isLanguageLoaded = useLanguageLifecycle();
  const lockStatus = useAppLockLifecycle(isSessionRestored);
  const organizationId = useSession()?.organizationId;
  const theme = useNavigationTheme();
  const { linkPrefixes } = usePlatform();
  const linkingOptions = useMemo(() => ({ ...linking, prefixes: linkPrefixes }), [linkPrefixes]);
  useQueryErrorToast();

  if (!isSessionRestored || !isCacheLoaded || !isLanguageLoaded || lockStatus === 'loading')
    return null;
  const isHidden = lockStatus === 'locked' || lockStatus === 'covered';
  return (
    <NavigationContainer
      theme={theme}
      linking={linkingOptions}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <UiProvider overlay={isHidden && <LockScreen isLocked={lockStatus === 'locked'} />}>
        <AppDrawer>
          <ScreenBannerContext value={SCREEN_BANNER}>
            <RootNavigator />
          </ScreenBannerContext>
        </AppDrawer>
        {organizationId && <FeatureServices key={organizationId} />}
      </UiProvider>
    </NavigationContainer>
  );
}
