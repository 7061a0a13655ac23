import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency } from '../../core/money';
import { useFormat } from '../../i18n/useFormat';
import { Button, ListGroup, ListRow, QueryView, SkeletonList, Text } from '../../ui';
import { getPagedItems } from '../session';
import { useHeldDeposits } from './queries';

interface HeldDepositListProps {
  currency: Currency;
  onOpenBooking: (bookingId: string) => void;
}

export function HeldDepositList({ currency, onOpenBooking }: HeldDepositListProps): ReactNode {
  const { t } = useTranslation('wallet');
  const format = useFormat();
  const query = useHeldDeposits(currency);
  return (
    <QueryView query={query} skeleton={<SkeletonList variant="row" count={2} />}>
      {() => (
        <>
          <ListGroup plain>
            {getPagedItems(query).map((deposit) => (
              <ListRow
                key={deposit.bookingId}
                icon={Lock}
                title={deposit.bookingReference}
                subtitle={`${deposit.carrierName} · ${format.day(deposit.heldAt)}`}
                trailing={
                  <Text variant="bodyStrong" tabular>
                    {format.money(deposit.heldAmount, currency)}
                  </Text>
                }
                chevron
                onPress={() => onOpenBooking(deposit.bookingId)}
              />
            ))}
          </ListGroup>
          {query.hasNextPage && (
            <Button
              variant="muted"
              label={t('deposits.showMore')}
              loading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
