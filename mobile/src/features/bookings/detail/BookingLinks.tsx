import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Package from 'lucide-react-native/icons/package';
import Ship from 'lucide-react-native/icons/ship';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../ui';
import { DocumentsRow } from '../../documents';
import { ReportRow } from '../../reports';
import { getCounterparty } from '../counterparty';
import { isLive } from '../isLive';
import type { Booking } from '../queries';
import { BookingTimelineRow } from './BookingTimelineRow';

export function BookingLinks({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation(['bookings', 'organizations']);
  const navigation = useNavigation();
  const { voyageId, cargoOrderId } = booking;
  const counterparty = getCounterparty(booking);
  return (
    <ListGroup>
      {isLive(booking) && (
        <ReportRow kind="confirmation" recordId={booking.id} subject={booking.reference} />
      )}
      <ListRow
        icon={Ship}
        title={t(booking.status === 'active' ? 'links.trackVoyage' : 'links.voyage')}
        subtitle={booking.vesselName}
        onPress={() => navigation.navigate('Voyage', { voyageId })}
      />
      {booking.laytimeTerms && isLive(booking) && (
        <ListRow
          icon={Timer}
          title={t('links.laytime')}
          subtitle={t('links.laytimeHint')}
          onPress={() => navigation.navigate('Laytime', { bookingId: booking.id })}
        />
      )}
      <ListRow
        icon={Package}
        title={t('links.cargoOrder')}
        subtitle={booking.commodity}
        onPress={() => navigation.navigate('CargoOrder', { cargoOrderId })}
      />
      <ListRow
        icon={Building}
        title={counterparty.name}
        subtitle={t(`types.${counterparty.type}`, { ns: 'organizations' })}
        onPress={() =>
          navigation.navigate('OrganizationProfile', { organizationId: counterparty.id })
        }
      />
      <DocumentsRow scope={{ entityType: 'booking', entityId: booking.id }} />
      <BookingTimelineRow booking={booking} />
    </ListGroup>
  );
}
