import type { ReactNode } from 'react';

import { useFormat } from '../../../i18n/useFormat';
import { Card, RouteLine, Row, Text, VerifiedName } from '../../../ui';
import type { BookingTarget, CargoOrder } from './bookingTarget';

/** Without a voyage, the vessel takes the ports and dates of `order`. */
export function TargetCard({
  target: { vessel, carrier, voyage },
  order,
}: {
  target: BookingTarget;
  order: CargoOrder;
}): ReactNode {
  const format = useFormat();
  const itinerary = voyage ?? order;
  return (
    <Card gap="md">
      <Row justify="space-between" wrap>
        <VerifiedName variant="bodyStrong" name={vessel.name} verified={carrier.isVerified} />
        <Text variant="caption">
          {format.dateRange(itinerary.laycanStart, itinerary.laycanEnd)}
        </Text>
      </Row>
      <RouteLine
        origin={itinerary.loadPortDetails.name}
        destination={itinerary.dischargePortDetails.name}
        middle={voyage && format.distance(voyage.distanceNm)}
        originCaption={itinerary.loadPort}
        destinationCaption={itinerary.dischargePort}
      />
    </Card>
  );
}
