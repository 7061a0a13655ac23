import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { StatusPill, type Tone } from '../../ui';

const STATUS_TONES: Record<Schema<'CargoOrderStatus'>, Tone> = {
  draft: 'neutral',
  open: 'warning',
  booked: 'success',
  in_transit: 'info',
  delivered: 'neutral',
  cancelled: 'error',
};

export function CargoStatusPill({ status }: { status: Schema<'CargoOrderStatus'> }): ReactNode {
  const { t } = useTranslation('cargo');
  return <StatusPill label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
