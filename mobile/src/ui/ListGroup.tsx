import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { spacing } from './theme';

/** Rows with dividers between them, inside a card unless `plain` is set. */
export function ListGroup({
  children,
  plain,
}: {
  children: ReactNode;
  plain?: boolean;
}): ReactNode {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
  if (rows.length === 0) return null;
  if (plain) return <View>{rows}</View>;
  return (
    <Card gap="none" padding="none" style={{ paddingHorizontal: spacing.lg }}>
      {rows}
    </Card>
  );
}
