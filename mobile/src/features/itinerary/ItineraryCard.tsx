import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { Card, Divider, KeyValueRow, Stack } from '../../ui';
import { PortRoute } from '../ports';
import type { Itinerary } from './itineraryForm';

interface ItineraryCardProps {
  itinerary: Itinerary;
  /** Fills the top of the card from edge to edge. */
  map?: ReactNode;
}

export function ItineraryCard({ itinerary, map }: ItineraryCardProps): ReactNode {
  const { t } = useTranslation('voyages', { keyPrefix: 'itinerary' });
  const format = useFormat();
  const { laycanStart, laycanEnd, loadTerminal, dischargeTerminal } = itinerary;
  return (
    <Card padding="none" gap="none">
      {map}
      <Stack padding="lg" gap="sm">
        <PortRoute
          from={itinerary.loadPortDetails}
          to={itinerary.dischargePortDetails}
          distanceNm={itinerary.distanceNm}
          showCountries
        />
        <Divider />
        <KeyValueRow label={t('laycan')} value={format.dateRange(laycanStart, laycanEnd)} />
        {loadTerminal && <KeyValueRow label={t('loadTerminal')} value={loadTerminal} />}
        {dischargeTerminal && (
          <KeyValueRow label={t('dischargeTerminal')} value={dischargeTerminal} />
        )}
      </Stack>
    </Card>
  );
}
