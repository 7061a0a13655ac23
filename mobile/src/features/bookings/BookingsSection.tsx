import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedRows, Section } from '../../ui';
import { BookingCard } from './BookingCard';
import { useBookings, type BookingFilters } from './queries';

/** The organization's bookings that match `filters`, for a scrolling screen. */
export function BookingsSection(filters: BookingFilters): ReactNode {
  const { t } = useTranslation('bookings');
  return (
    <Section title={t('title')}>
      <PagedRows
        variant="card"
        query={useBookings(filters)}
        renderItem={(booking) => <BookingCard key={booking.id} booking={booking} />}
        emptyMessage={t(filters.group ? `empty.${filters.group}.title` : 'section.empty')}
      />
    </Section>
  );
}
