import type { ReactNode } from 'react';
import { Divider as PaperDivider } from 'react-native-paper';

import { Row } from './Row';
import { Text } from './Text';
import { useTheme } from './theme';

export function Divider({ label }: { label?: string }): ReactNode {
  const lineStyle = { height: 1, backgroundColor: useTheme().colors.cardBorder };
  if (label === undefined) return <PaperDivider style={lineStyle} />;
  return (
    <Row gap="md">
      <PaperDivider style={[lineStyle, { flex: 1 }]} />
      <Text variant="caption">{label}</Text>
      <PaperDivider style={[lineStyle, { flex: 1 }]} />
    </Row>
  );
}
