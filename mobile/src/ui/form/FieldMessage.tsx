import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** Shows `error` if there is one, otherwise `hint`. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
  useAnnouncement(error);
  if (!error) return hint ? <Text variant="caption">{hint}</Text> : null;
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} size={15} tone="error" />
      </View>
      <Text variant="caption" tone="error">
        {error}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1.5 },
});
