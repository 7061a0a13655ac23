import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Icon } from './Icon';
import { InverseSurface } from './InverseSurface';
import { Text } from './Text';
import { CONTROL_HEIGHT, radius, spacing } from './theme';
import { hideToast, useToastStore } from './toastStore';

const MAX_WIDTH = 480;
const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10000;
/** Clears the tab bar or a one-line screen footer. */
const MIN_BOTTOM_OFFSET = 84;

export function ToastHost(): ReactNode {
  const { toast, openSheetCount, footers } = useToastStore();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, icon, action } = toast;
  const isAtTop = openSheetCount > 0;
  const footerOffsets = footers.map(({ height }) => height + spacing.sm);
  const position = isAtTop
    ? { top: insets.top + spacing.sm }
    : { bottom: insets.bottom + Math.max(MIN_BOTTOM_OFFSET, ...footerOffsets) };
  return (
    <KeyboardStickyView testID="toast" enabled={!isAtTop} style={[styles.host, position]}>
      <InverseSurface style={[styles.toast, { pointerEvents: action ? 'auto' : 'none' }]}>
        {icon && <Icon icon={icon} size={18} />}
        <View style={styles.message}>
          <Text variant="bodySmall" role="alert">
            {message}
          </Text>
        </View>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </InverseSurface>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    // On a tablet, this keeps the toast off the docked drawer, which has the same colour.
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
