import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { QueryScreen, Screen, ScreenHeader } from '../../../ui';
import { useApiCache } from '../../session';
import { BookingStatusPill } from '../BookingStatusPill';
import { ShipmentTracker } from '../../tracking';
import { useBooking } from '../queries';
import { BookingActionBar } from './BookingActionBar';
import { BookingLinks } from './BookingLinks';
import { BookingNotice } from './BookingNotice';
import { BookingSteps } from './BookingSteps';
import { PaymentCard } from './PaymentCard';
import { ShipmentCard } from './ShipmentCard';

export function BookingScreen({ route }: ScreenProps<'Booking'>): ReactNode {
  const { t } = useTranslation('bookings');
  const query = useBooking(route.params.bookingId);
  const cache = useApiCache();

  function refreshScreen(): Promise<unknown> {
    cache.invalidate(['/api/v1/wallets']);
    return query.refetch();
  }

  return (
    <QueryScreen query={query} title={t('detail.title')}>
      {(booking) => (
        <Screen
          header={
            <ScreenHeader
              title={t('detail.title')}
              subtitle={booking.reference}
              trailing={<BookingStatusPill status={booking.status} />}
            />
          }
          footer={booking.allowedActions.length > 0 && <BookingActionBar booking={booking} />}
          onRefresh={refreshScreen}
        >
          <BookingSteps status={booking.status} />
          <BookingNotice booking={booking} />
          {booking.status === 'active' && <ShipmentTracker voyageId={booking.voyageId} />}
          <ShipmentCard booking={booking} />
          <PaymentCard booking={booking} />
          <BookingLinks booking={booking} />
        </Screen>
      )}
    </QueryScreen>
  );
}
