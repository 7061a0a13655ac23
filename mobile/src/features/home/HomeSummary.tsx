import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { ListGroup, ListRow, Stack, StatGrid } from '../../ui';
import type { Home } from './queries';

/** The counts and the wallet balance. Each opens its screen. */
export function HomeSummary({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const navigation = useNavigation();
  const stats = [
    {
      label: t('counts.openBookings', { count: home.openBookingCount }),
      value: format.number(home.openBookingCount),
      onPress: () => navigation.navigate('Tabs', { screen: 'Bookings' }),
    },
    {
      label: t('counts.activeVoyages', { count: home.activeVoyageCount }),
      value: format.number(home.activeVoyageCount),
      onPress: () => navigation.navigate('Tabs', { screen: 'Voyages' }),
    },
    {
      label: t('counts.unread'),
      value: format.number(home.unreadCount),
      onPress: () => navigation.navigate('Notifications'),
    },
  ];

  return (
    <Stack>
      <StatGrid variant="count" stats={stats} />
      <ListGroup>
        <ListRow
          icon={Wallet}
          tone="brand"
          overline={t('balance')}
          title={format.money(home.balance, home.currency)}
          onPress={() => navigation.navigate('Wallet')}
        />
      </ListGroup>
    </Stack>
  );
}
