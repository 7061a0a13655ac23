import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { StatusHistory } from '../itinerary';
import type { Voyage } from './queries';

export function VoyageHistory({ voyage }: { voyage: Voyage }): ReactNode {
  const { t } = useTranslation('voyages', { keyPrefix: 'history' });
  // A sailing can be recorded long after it happened.
  const events = voyage.statusEvents.map((event) =>
    event.toStatus === 'in_progress' ? { ...event, at: voyage.sailedAt ?? event.at } : event,
  );

  function getTitle({ fromStatus, toStatus }: Schema<'StatusEventResponse'>): string {
    if (fromStatus === null) return t('draft');
    if (fromStatus === 'closed' && toStatus === 'published') return t('reopened');
    return t(toStatus as Voyage['status'], { port: voyage.loadPortDetails.name });
  }

  return <StatusHistory events={events} getTitle={getTitle} />;
}
