import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type Action } from './Button';
import { Row } from './Row';
import { Text } from './Text';
import { spacing } from './theme';

export interface SectionTitleProps {
  title: string;
  variant?: 'pageTitle' | 'section' | 'label';
  /** A link at the end of the line. */
  action?: Action;
  trailing?: ReactNode;
}

export function SectionTitle({
  title,
  variant = 'section',
  action,
  trailing,
}: SectionTitleProps): ReactNode {
  return (
    <Row justify="space-between" wrap>
      <Text variant={variant} role="heading">
        {title}
      </Text>
      {action && <Button variant="link" {...action} style={styles.action} />}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the surrounding gaps, so the action does not add to the line's height.
  action: { marginVertical: -spacing.sm },
});
