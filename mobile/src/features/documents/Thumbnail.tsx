import FileLock from 'lucide-react-native/icons/file-lock';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { Icon, useTheme } from '../../ui';
import type { StoredDocument } from './queries';

/** The icon stays visible while the image loads, and if it cannot load. */
export function Thumbnail({ document }: { document: StoredDocument }): ReactNode {
  const { apiUrl } = usePlatform();
  const { colors } = useTheme();
  const { previewPath, previewError } = document;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { backgroundColor: colors.mutedSurface, borderColor: colors.cardBorder },
      ]}
    >
      <Icon icon={previewError === 'password_protected' ? FileLock : FileText} tone="secondary" />
      {previewPath !== null && (
        // The key stops a recycled list row from showing the previous document's image.
        <Image
          key={document.id}
          source={{ uri: `${apiUrl}${previewPath}/thumbnail` }}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 48,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 8,
  },
});
