import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import {
  ListGroup,
  ListRow,
  PageTitle,
  QueryView,
  Screen,
  Skeleton,
  SkeletonList,
  Stack,
  StatGrid,
} from '../../ui';
import { usePrefetchVoyages } from '../operations';
import { useApiCache, useMembership, useUser } from '../session';
import { TRACKING_URL } from '../tracking';
import { ActionsSection } from './ActionsSection';
import { FirstSteps } from './FirstSteps';
import { HERO_HEIGHT, HomeHero } from './HomeHero';
import { useHome, type Home } from './queries';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

function HomeContent({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const navigation = useNavigation();
  // An operator is aboard, and can lose the signal before opening the voyage.
  const isOperator = useMembership().role === 'operator';
  usePrefetchVoyages(home.voyages.filter(({ isOwn }) => isOperator && isOwn).map(({ id }) => id));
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
    <Stack gap="lg">
      <HomeHero voyages={home.voyages} />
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
      <FirstSteps home={home} />
      <ActionsSection actions={home.actions} />
    </Stack>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const [name] = useUser().displayName.split(' ');
  const query = useHome();
  const cache = useApiCache();

  function refreshScreen(): Promise<unknown> {
    cache.invalidate([TRACKING_URL]);
    return query.refetch();
  }

  const skeleton = (
    <Stack gap="lg">
      <Skeleton height={HERO_HEIGHT} />
      <SkeletonList variant="row" count={4} />
    </Stack>
  );
  return (
    <Screen gap="md" onRefresh={refreshScreen}>
      <PageTitle title={t(`greeting.${getDayPeriod(new Date().getHours())}`, { name })} />
      <QueryView query={query} skeleton={skeleton}>
        {(home) => <HomeContent home={home} />}
      </QueryView>
    </Screen>
  );
}
