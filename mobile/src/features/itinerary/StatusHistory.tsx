import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import { useFormat } from '../../i18n/useFormat';
import { Section, Timeline } from '../../ui';

type StatusEvent = Schema<'StatusEventResponse'>;

interface StatusHistoryProps {
  /** Oldest first, as the API returns them. */
  events: readonly StatusEvent[];
  getTitle: (event: StatusEvent) => string;
}

export function StatusHistory({ events, getTitle }: StatusHistoryProps): ReactNode {
  const { t } = useTranslation('voyages');
  const format = useFormat();
  if (events.length === 0) return null;
  const items = events.map((event, index) => ({
    key: String(index),
    time: format.day(event.at),
    title: getTitle(event),
  }));
  return (
    <Section title={t('itinerary.timeline')}>
      <Timeline items={items.reverse()} />
    </Section>
  );
}
