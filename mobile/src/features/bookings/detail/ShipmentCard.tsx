import type { ReactNode } from 'react';

import { useFormat } from '../../../i18n/useFormat';
import { Card, RouteLine, Stack, Text, VerifiedName } from '../../../ui';
import { getCounterparty } from '../counterparty';
import type { Booking } from '../queries';

export function ShipmentCard({ booking }: { booking: Booking }): ReactNode {
  const format = useFormat();
  const counterparty = getCounterparty(booking);
  return (
    <Card gap="md">
      <Stack gap="none">
        <Text variant="price">{`${booking.commodity} · ${format.tonnes(booking.quantityT)}`}</Text>
        <VerifiedName
          name={`${booking.vesselName} · ${counterparty.name}`}
          verified={counterparty.isVerified}
        />
      </Stack>
      <RouteLine
        origin={booking.loadPortDetails.name}
        destination={booking.dischargePortDetails.name}
        middle={format.distance(booking.distanceNm)}
        originCaption={format.dateRange(booking.laycanStart, booking.laycanEnd)}
        destinationCaption={booking.dischargePort}
      />
    </Card>
  );
}
