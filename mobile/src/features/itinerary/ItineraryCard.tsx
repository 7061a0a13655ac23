import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { Card, Divider, KeyValueRow } from '../../ui';
import { PortRoute } from '../ports';
import type { Itinerary } from './itineraryForm';

export function ItineraryCard({ itinerary }: { itinerary: Itinerary }): ReactNode {
  const { t } = useTranslation('voyages', { keyPrefix: 'itinerary' });
  const format = useFormat();
  const { laycanStart, laycanEnd, loadTerminal, dischargeTerminal } = itinerary;
  return (
    <Card>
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
    </Card>
  );
}
