import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { DrawerContent } from './DrawerContent';

interface StaticDrawerProps {
  width: number;
  onClose: () => void;
}

/** The open drawer under reduced motion, which react-native-drawer-layout ignores. */
export function StaticDrawer({ width, onClose }: StaticDrawerProps): ReactNode {
  const { t } = useTranslation('app');
  return (
    <View style={styles.container}>
      <View style={{ width }}>
        <DrawerContent onClose={onClose} />
      </View>
      <Pressable
        role="button"
        aria-label={t('drawer.close')}
        onPress={onClose}
        style={styles.overlay}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  overlay: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
});
