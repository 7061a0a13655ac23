import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import { ListRow, Sheet, Timeline } from '../../../ui';
import type { Booking } from '../queries';

export function BookingTimelineRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const lastEvent = booking.timeline.at(-1);
  return (
    <>
      <ListRow
        icon={History}
        title={t('links.timeline')}
        subtitle={lastEvent && `${t(`statuses.${lastEvent.status}`)} · ${format.age(lastEvent.at)}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('links.timeline')}
        subtitle={booking.reference}
      >
        <Timeline
          items={booking.timeline.map(({ status, at }) => ({
            key: status,
            time: format.day(at),
            title: t(`statuses.${status}`),
            subtitle: format.time(at),
          }))}
        />
      </Sheet>
    </>
  );
}
