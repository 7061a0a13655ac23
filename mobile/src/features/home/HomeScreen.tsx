import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle, QueryView, Screen, Skeleton, SkeletonList, Stack } from '../../ui';
import { BookingsSection } from '../bookings';
import { useRefreshScreen } from '../itinerary';
import { useMembership, useUser } from '../session';
import { TRACKING_URL } from '../tracking';
import { ActionsSection } from './ActionsSection';
import { FirstSteps } from './FirstSteps';
import { listFirstSteps } from './listFirstSteps';
import { HERO_HEIGHT, HomeHero } from './HomeHero';
import { HomeSummary } from './HomeSummary';
import { OperatorShortcuts } from './OperatorShortcuts';
import { OtherOrganizations } from './OtherOrganizations';
import { useHome, type Home } from './queries';
import { useInitialTracking } from './useInitialTracking';

const REFRESHED_URLS = [TRACKING_URL, '/api/v1/notifications', '/api/v1/bookings'];
const VIEWER_BOOKING_COUNT = 3;

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

interface HomeContentProps {
  home: Home;
  isTrackingLoading: boolean;
}

function HomeContent({ home, isTrackingLoading }: HomeContentProps): ReactNode {
  const membership = useMembership();
  const steps = listFirstSteps(home, membership);
  const hasSteps = steps.length > 0;
  return (
    <Stack gap="lg">
      {/* Below the first steps, a payment that is due would be off the screen. */}
      {hasSteps && home.actions.length > 0 && <ActionsSection actions={home.actions} />}
      {hasSteps && <FirstSteps steps={steps} />}
      {isTrackingLoading && home.activeVoyageCount > 0 ? (
        <Skeleton height={HERO_HEIGHT} />
      ) : (
        <HomeHero voyages={home.voyages} />
      )}
      {membership.role === 'operator' && <OperatorShortcuts voyages={home.voyages} />}
      <HomeSummary home={home} />
      {!hasSteps && <ActionsSection actions={home.actions} />}
      <OtherOrganizations />
    </Stack>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const [name] = useUser().displayName.split(' ');
  const isViewer = useMembership().role === 'viewer';
  const query = useHome();
  const isTrackingLoading = useInitialTracking(query.data !== undefined);
  const refreshScreen = useRefreshScreen(query, REFRESHED_URLS);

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
        {(home) => <HomeContent home={home} isTrackingLoading={isTrackingLoading} />}
      </QueryView>
      {/* Nothing is asked of a viewer, who follows the bookings instead. */}
      {isViewer && <BookingsSection group="open" limit={VIEWER_BOOKING_COUNT} />}
    </Screen>
  );
}
