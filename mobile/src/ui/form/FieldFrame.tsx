import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { FieldMessage } from './FieldMessage';

interface FieldFrameProps {
  label: string;
  children: ReactNode;
  error?: string;
  hint?: string;
  /** Rendered below the error or hint. */
  footer?: ReactNode;
  ref?: Ref<View>;
}

/** Lays out a field: label, control, then error or hint. */
export function FieldFrame({
  label,
  children,
  error,
  hint,
  footer,
  ref,
}: FieldFrameProps): ReactNode {
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <Text variant="caption" tone="neutral" weight="semibold">
        {label}
      </Text>
      {children}
      <FieldMessage error={error} hint={hint} />
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
