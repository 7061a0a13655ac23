import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { QueryScreen, Screen, ScreenHeader } from '../../../ui';
import { useRefreshScreen } from '../../itinerary';
import { LaytimeTermsCard } from '../../laytime';
import { StatementButton, StatementCard } from '../../settlement';
import { ShipmentTracker } from '../../tracking';
import { BookingStatusPill } from '../BookingStatusPill';
import { OtherTermsCard } from '../OtherTermsCard';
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
  const refreshScreen = useRefreshScreen(query);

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
          footer={
            booking.status === 'completed' ? (
              <StatementButton bookingId={booking.id} />
            ) : (
              booking.allowedActions.length > 0 && <BookingActionBar booking={booking} />
            )
          }
          onRefresh={refreshScreen}
        >
          <BookingSteps status={booking.status} />
          <BookingNotice booking={booking} />
          {booking.status === 'active' && <ShipmentTracker voyageId={booking.voyageId} />}
          <ShipmentCard booking={booking} />
          {booking.status === 'completed' ? (
            <StatementCard bookingId={booking.id} />
          ) : (
            <PaymentCard booking={booking} />
          )}
          <BookingLinks booking={booking} />
          <LaytimeTermsCard terms={booking.laytimeTerms} currency={booking.currency} />
          <OtherTermsCard text={booking.otherTerms} />
        </Screen>
      )}
    </QueryScreen>
  );
}
