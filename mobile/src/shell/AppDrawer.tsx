import { StatusBar } from 'expo-status-bar';
import { createContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useReducedMotion } from 'react-native-reanimated';

import { useSession } from '../features/session';
import { useAndroidBack, useTheme } from '../ui';
import { DrawerContent } from './DrawerContent';
import { StaticDrawer } from './StaticDrawer';

const DOCKED_MIN_WINDOW_WIDTH = 900;
/** A large phone in landscape is as wide as a tablet, but not as tall. */
const DOCKED_MIN_WINDOW_HEIGHT = 500;
const DRAWER_MAX_WIDTH = 320;
const MIN_OVERLAY_WIDTH = 48;

/** Opens the drawer. Null while the drawer is docked. */
export const OpenDrawerContext = createContext<(() => void) | null>(null);

export function AppDrawer({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('app');
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const hasOrganization = Boolean(useSession()?.organizationId);
  const [status, setStatus] = useState<'open' | 'closing' | 'closed'>('closed');
  const isDocked =
    hasOrganization && width >= DOCKED_MIN_WINDOW_WIDTH && height >= DOCKED_MIN_WINDOW_HEIGHT;
  const isAvailable = hasOrganization && !isDocked;
  if (!isAvailable && status !== 'closed') setStatus('closed');
  const isOpen = status === 'open';
  const isAnimated = !useReducedMotion();
  const isStaticOpen = isOpen && !isAnimated;
  const drawerWidth = Math.min(DRAWER_MAX_WIDTH, width - MIN_OVERLAY_WIDTH);

  const openDrawer = (): void => setStatus('open');
  const closeDrawer = (): void =>
    setStatus((current) => (current === 'open' ? 'closing' : current));
  useAndroidBack(closeDrawer, isOpen);

  return (
    <Drawer
      open={isOpen && isAnimated}
      onOpen={openDrawer}
      onClose={closeDrawer}
      onTransitionEnd={() => setStatus((current) => (current === 'closing' ? 'closed' : current))}
      drawerType={isDocked ? 'permanent' : 'front'}
      // An opening swipe would compete with the system's back gesture.
      swipeEnabled={isOpen && isAnimated}
      overlayAccessibilityLabel={t('drawer.close')}
      drawerStyle={{ width: drawerWidth, backgroundColor: colors.inverseSurface }}
      renderDrawerContent={() =>
        (isDocked || (isAnimated && status !== 'closed')) && <DrawerContent onClose={closeDrawer} />
      }
    >
      <StatusBar style={isOpen ? 'light' : 'auto'} />
      <View aria-hidden={isStaticOpen} collapsable={false} style={{ flex: 1 }}>
        <OpenDrawerContext value={isDocked ? null : openDrawer}>{children}</OpenDrawerContext>
      </View>
      {isStaticOpen && <StaticDrawer width={drawerWidth} onClose={closeDrawer} />}
    </Drawer>
  );
}
