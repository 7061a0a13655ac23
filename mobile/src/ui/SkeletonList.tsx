import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { Divider } from './Divider';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

interface SkeletonListProps {
  variant?: 'card' | 'row';
  count?: number;
}

export function SkeletonList({
  variant = 'card',
  count = variant === 'card' ? 3 : 6,
}: SkeletonListProps): ReactNode {
  const { t } = useTranslation();
  const Item = variant === 'card' ? SkeletonCard : SkeletonRow;
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      gap={variant === 'card' ? 'md' : 'xl'}
    >
      {Array.from({ length: count }, (_, index) => (
        <Item key={index} />
      ))}
    </Stack>
  );
}

function SkeletonCard(): ReactNode {
  return (
    <Card gap="md">
      <Row justify="space-between">
        <Skeleton width="46%" height={16} />
        <Skeleton width="26%" height={22} />
      </Row>
      <Skeleton width="68%" />
      <Skeleton width="37%" />
      <Divider />
      <Skeleton width="31%" height={18} />
    </Card>
  );
}

function SkeletonRow(): ReactNode {
  return (
    <Row gap="md">
      <Skeleton width={40} height={40} />
      <Stack gap="sm" fill>
        <Skeleton width="55%" height={14} />
        <Skeleton width="35%" />
      </Stack>
    </Row>
  );
}
