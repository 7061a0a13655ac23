import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, PagedList, PageTitle, Screen, SegmentedControl } from '../../ui';
import { useShareDownload } from '../files';
import { isCarrier, useOrganization, usePermission } from '../session';
import { BookingCard } from './BookingCard';
import { useBookings, type BookingGroup } from './queries';

const GROUPS: readonly BookingGroup[] = ['open', 'active', 'past'];

function NoBookings({ group }: { group: BookingGroup }): ReactNode {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const canTrade = usePermission('trade');
  const organization = useOrganization();
  const createAction = isCarrier(organization)
    ? { label: t('empty.offerVoyage'), onPress: () => navigation.navigate('VoyageForm') }
    : {
        label: t('empty.bookVessel'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Market', params: { tab: 'vessels' } }),
      };
  return (
    <EmptyState
      icon={ClipboardList}
      title={t(`empty.${group}.title`)}
      message={t(`empty.${group}.message`)}
      createAction={canTrade ? createAction : undefined}
    />
  );
}

function ExportButton(): ReactNode {
  const { t } = useTranslation('bookings');
  const download = useShareDownload(
    { name: t('exportFileName'), mimeType: 'text/csv' },
    '/api/v1/exports/bookings',
  );
  return (
    <IconButton
      icon={Download}
      label={t('export')}
      loading={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}

export function BookingsScreen(): ReactNode {
  const { t } = useTranslation('bookings');
  const [group, setGroup] = useState<BookingGroup>('open');
  const query = useBookings({ group });
  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        header={
          <>
            <PageTitle title={t('title')} trailing={<ExportButton />} />
            <SegmentedControl
              options={GROUPS.map((value) => ({ value, label: t(`groups.${value}`) }))}
              value={group}
              onChange={setGroup}
            />
          </>
        }
        keyExtractor={(booking) => booking.id}
        renderItem={(booking) => <BookingCard booking={booking} />}
        empty={<NoBookings group={group} />}
      />
    </Screen>
  );
}
