import type { ReactNode } from 'react';

import { Row } from './Row';
import { Text, type TextVariant } from './Text';
import { VerifiedBadge } from './VerifiedBadge';

interface VerifiedNameProps {
  name: string;
  verified: boolean;
  variant?: TextVariant;
  /** Text after the badge, separated by a middle dot. */
  suffix?: string;
}

export function VerifiedName({
  name,
  verified,
  variant = 'caption',
  suffix,
}: VerifiedNameProps): ReactNode {
  return (
    <Row gap="none" wrap style={{ flexShrink: 1, columnGap: 4 }}>
      <Row gap="xs" style={{ maxWidth: '100%' }}>
        <Text variant={variant}>{name}</Text>
        {verified && <VerifiedBadge />}
      </Row>
      {suffix ? <Text variant={variant}>{`· ${suffix}`}</Text> : null}
    </Row>
  );
}
