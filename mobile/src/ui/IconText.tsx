import type { ReactNode } from 'react';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Text, type TextVariant } from './Text';
import type { TextTone } from './theme';

interface IconTextProps {
  icon: IconComponent;
  text: string;
  tone?: TextTone;
  variant?: TextVariant;
}

export function IconText({
  icon,
  text,
  tone = 'secondary',
  variant = 'caption',
}: IconTextProps): ReactNode {
  return (
    <Row style={{ flexShrink: 1, gap: 6 }}>
      <Icon icon={icon} tone={tone} size={14} />
      <Text variant={variant} tone={tone}>
        {text}
      </Text>
    </Row>
  );
}
