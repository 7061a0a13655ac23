import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, QueryView, Section, SkeletonList, Stack, Text } from '../../ui';
import { getPagedItems } from '../session';
import { BookingCard } from './BookingCard';
import { useBookings } from './queries';

type BookingsSectionProps = { voyageId: string } | { cargoOrderId: string };

/** The organization's bookings of one voyage or cargo order, for a scrolling detail screen. */
export function BookingsSection(filter: BookingsSectionProps): ReactNode {
  const { t } = useTranslation('bookings');
  const query = useBookings(filter);
  const bookings = getPagedItems(query);
  return (
    <Section title={t('title')}>
      <QueryView query={query} skeleton={<SkeletonList count={1} />}>
        {() => (
          <Stack>
            {bookings.length === 0 && <Text tone="secondary">{t('section.empty')}</Text>}
            {bookings.map((booking) => (
              <BookingCard key={booking.id} booking={booking} />
            ))}
            {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
            {query.hasNextPage && (
              <Button
                variant="muted"
                label={t('section.showMore')}
                loading={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </Stack>
        )}
      </QueryView>
    </Section>
  );
}
