import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import { Card, KeyValueRow, TotalRow } from '../../../ui';
import type { Booking } from '../queries';
import { useDepositFunds } from './useDepositFunds';

function getDepositState({
  status,
  depositPaidAt,
}: Booking): 'planned' | 'due' | 'paid' | 'refunded' | 'notCharged' {
  if (status === 'requested') return 'planned';
  if (status === 'confirmed') return 'due';
  if (!depositPaidAt) return 'notCharged';
  return status === 'cancelled' ? 'refunded' : 'paid';
}

export function PaymentCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const format = useFormat();
  const funds = useDepositFunds(booking);
  const { currency } = booking;
  const percent = format.percent(booking.depositPct);
  return (
    <Card label={t('payment.title')}>
      <KeyValueRow
        label={t('payment.freight', { rate: format.rate(booking.rate, currency) })}
        value={format.money(booking.freightAmount, currency)}
      />
      {funds && (
        <KeyValueRow
          label={t('payment.walletBalance')}
          value={format.money(funds.balance, currency)}
          tone={funds.shortfall ? 'error' : undefined}
        />
      )}
      <TotalRow
        label={t(`payment.deposit.${getDepositState(booking)}`, { percent })}
        value={format.money(booking.depositAmount, currency)}
      />
    </Card>
  );
}
