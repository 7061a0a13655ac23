import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency } from '../../core/money';
import { useFormat } from '../../i18n/useFormat';
import { ListRow, PagedRows, Text } from '../../ui';
import { useHeldDeposits } from './queries';

interface HeldDepositListProps {
  currency: Currency;
  onOpenBooking: (bookingId: string) => void;
}

export function HeldDepositList({ currency, onOpenBooking }: HeldDepositListProps): ReactNode {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  return (
    <PagedRows
      query={useHeldDeposits(currency)}
      emptyMessage={t('balance.noneHeld')}
      renderItem={(deposit) => (
        <ListRow
          key={deposit.bookingId}
          title={deposit.bookingReference}
          subtitle={`${deposit.carrierName} · ${format.day(deposit.heldAt)}`}
          value={
            <Text variant="bodyStrong" tabular>
              {format.money(deposit.heldAmount, currency)}
            </Text>
          }
          chevron
          onPress={() => onOpenBooking(deposit.bookingId)}
        />
      )}
    />
  );
}
