import { useNavigation } from '@react-navigation/native';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { ListGroup, ListRow } from '../../ui';
import { isLive, useBookings } from '../bookings';
import { getPagedItems } from '../session';
import { ShipmentTracker } from '../tracking';

/** Links to the voyages that carry an order. `BookingsSection` shows the same query's states. */
export function ShipmentLinks({ cargoOrderId }: { cargoOrderId: string }): ReactNode {
  const { t } = useTranslation('cargo');
  const format = useFormat();
  const navigation = useNavigation();
  const bookings = getPagedItems(useBookings({ cargoOrderId })).filter(isLive);
  const activeVoyageIds = new Set(
    bookings.filter(({ status }) => status === 'active').map(({ voyageId }) => voyageId),
  );
  return (
    <>
      {[...activeVoyageIds].map((voyageId) => (
        <ShipmentTracker key={voyageId} voyageId={voyageId} />
      ))}
      <ListGroup>
        {bookings
          .filter(({ status }) => status !== 'active')
          .map(({ id, voyageId, vesselName, quantityT }) => (
            <ListRow
              key={id}
              icon={Ship}
              title={t('detail.follow', { vessel: vesselName })}
              subtitle={t('booked', { tonnes: format.tonnes(quantityT) })}
              onPress={() => navigation.navigate('Voyage', { voyageId })}
            />
          ))}
      </ListGroup>
    </>
  );
}
