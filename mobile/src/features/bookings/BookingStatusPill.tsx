import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { StatusPill, type Tone } from '../../ui';

const STATUS_TONES: Record<Schema<'BookingStatus'>, Tone> = {
  requested: 'warning',
  confirmed: 'success',
  deposit_paid: 'success',
  active: 'info',
  completed: 'neutral',
  rejected: 'error',
  cancelled: 'neutral',
};

export function BookingStatusPill({ status }: { status: Schema<'BookingStatus'> }): ReactNode {
  const { t } = useTranslation('bookings');
  return <StatusPill label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
