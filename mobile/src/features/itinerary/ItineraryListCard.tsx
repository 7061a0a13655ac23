import Calendar from 'lucide-react-native/icons/calendar';
import type { ComponentProps, ReactNode } from 'react';

import { useFormat } from '../../i18n/useFormat';
import { CapacityBar, Card, CardHeader, Divider, IconText, Row, Text } from '../../ui';
import { PortRoute } from '../ports';
import type { Itinerary } from './itineraryForm';

const BAR_WIDTH = 56;

interface ItineraryListCardProps extends ComponentProps<typeof CardHeader> {
  itinerary: Itinerary;
  /** The figure at the bottom right. It also names the bar. */
  summary: string;
  /** From 0 to 1. Without it, there is no bar. */
  bookedFraction?: number;
  onPress: () => void;
}

export function ItineraryListCard({
  itinerary,
  summary,
  bookedFraction,
  onPress,
  ...headerProps
}: ItineraryListCardProps): ReactNode {
  const format = useFormat();
  const laycan = format.dateRange(itinerary.laycanStart, itinerary.laycanEnd);
  return (
    <Card onPress={onPress}>
      <CardHeader {...headerProps} />
      <PortRoute
        from={itinerary.loadPortDetails}
        to={itinerary.dischargePortDetails}
        distanceNm={itinerary.distanceNm}
      />
      <Divider />
      <Row justify="space-between" wrap>
        <IconText icon={Calendar} text={laycan} />
        <Row style={{ flexShrink: 1 }}>
          {bookedFraction !== undefined && (
            <CapacityBar
              label={summary}
              segments={[{ fraction: bookedFraction }]}
              width={BAR_WIDTH}
            />
          )}
          <Text variant="caption" tone="neutral" weight="semibold" tabular>
            {summary}
          </Text>
        </Row>
      </Row>
    </Card>
  );
}
