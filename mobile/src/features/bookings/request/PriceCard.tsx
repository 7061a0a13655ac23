import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { computeDeposit, computeFreight, roundMoney } from '../../../core/money';
import { useFormat } from '../../../i18n/useFormat';
import { Card, KeyValueRow, TotalRow } from '../../../ui';
import type { BookingTerms } from './bookingTarget';

export function PriceCard({
  quantityT,
  terms: { rate, currency, depositPct },
}: {
  quantityT: number;
  terms: BookingTerms;
}): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'payment' });
  const format = useFormat();
  const freight = computeFreight(quantityT, rate);
  const deposit = computeDeposit(quantityT, rate, depositPct);
  return (
    <Card label={t('title')}>
      <KeyValueRow
        label={t('freightFormula', {
          quantity: format.tonnes(quantityT),
          rate: format.money(rate, currency),
        })}
        value={format.money(freight, currency)}
      />
      <KeyValueRow
        label={t('balanceOnDelivery')}
        value={format.money(roundMoney(new Big(freight).minus(deposit)), currency)}
      />
      <TotalRow
        label={t('deposit.due', { percent: format.percent(depositPct) })}
        value={format.money(deposit, currency)}
      />
    </Card>
  );
}
