import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepBar } from '../../../ui';
import type { Booking } from '../queries';

const STEPS = ['requested', 'confirmed', 'deposit_paid', 'active', 'completed'] as const;

/** Renders nothing for a rejected or cancelled booking. */
export function BookingSteps({ status }: Pick<Booking, 'status'>): ReactNode {
  const { t } = useTranslation('bookings');
  if (status === 'rejected' || status === 'cancelled') return null;
  // An active booking is still in its step; every other status completes one.
  const currentIndex = STEPS.indexOf(status) + (status === 'active' ? 0 : 1);
  return <StepBar steps={STEPS.map((step) => t(`steps.${step}`))} currentIndex={currentIndex} />;
}
