import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { QueryScreen, Screen, ScreenHeader } from '../../ui';
import { BookingsSection } from '../bookings';

import { ItineraryCard, useRefreshScreen } from '../itinerary';
import { LaytimeTermsCard } from '../laytime';
import { MatchesCard } from '../matches';
import { SectionChips, SectionPrefetch, useIsUnderway } from '../operations';
import { OrganizationRow } from '../profiles';
import { ReportingCard, TrackingCard, VoyageMap } from '../tracking';
import { useVoyage, type Voyage } from './queries';
import { usePrefetchCards } from './usePrefetchCards';
import { hasVoyageActions, VoyageActions } from './VoyageActions';
import { VoyageHistory } from './VoyageHistory';
import { VoyageNotice } from './VoyageNotice';
import { VoyageStatusPill } from './VoyageStatusPill';
import { VoyageTermsCard } from './VoyageTermsCard';
import { VoyageVesselCard } from './VoyageVesselCard';

function RouteCards({ voyage }: { voyage: Voyage }): ReactNode {
  const isUnderway = useIsUnderway(voyage);
  if (!voyage.isFollowing) return <ItineraryCard itinerary={voyage} />;
  const canReport = voyage.status === 'in_progress' && voyage.allowedActions.includes('operate');
  return (
    <>
      {isUnderway ? (
        <TrackingCard voyage={voyage} />
      ) : (
        <ItineraryCard itinerary={voyage} map={<VoyageMap voyage={voyage} />} />
      )}
      <SectionChips voyage={voyage} />
      <SectionPrefetch voyage={voyage} />
      {canReport && <ReportingCard voyage={voyage} />}
      {isUnderway && <ItineraryCard itinerary={voyage} />}
    </>
  );
}

function VoyageCards({ voyage }: { voyage: Voyage }): ReactNode {
  const { id, isOwn, isFollowing, isOnMarket, status } = voyage;
  const hasCargo = isFollowing && voyage.bookedT > 0;
  const bookings = isFollowing && status !== 'draft' && <BookingsSection voyageId={id} />;
  const terms = (isOwn || isOnMarket) && (
    <>
      <VoyageTermsCard voyage={voyage} />
      <LaytimeTermsCard terms={voyage.laytimeTerms} currency={voyage.currency} />
    </>
  );
  return (
    <>
      <VoyageNotice voyage={voyage} />
      <RouteCards voyage={voyage} />
      {/* Booked cargo matters more than the offer. */}
      {hasCargo ? bookings : terms}
      {!isOwn && <OrganizationRow organization={voyage.organization} />}
      <VoyageVesselCard voyage={voyage} />
      {isOwn && isOnMarket && <MatchesCard subject={{ voyageId: id }} />}
      {hasCargo ? terms : bookings}
      <VoyageHistory voyage={voyage} />
    </>
  );
}

export function VoyageScreen({ route }: ScreenProps<'Voyage'>): ReactNode {
  const { t } = useTranslation('voyages');
  const { voyageId, isListing } = route.params;
  const query = useVoyage(voyageId);
  usePrefetchCards(voyageId, query.isPending && !isListing);
  const refreshScreen = useRefreshScreen(query);
  return (
    <QueryScreen query={query} title={t('voyage')}>
      {(voyage) => (
        <Screen
          onRefresh={refreshScreen}
          header={
            <ScreenHeader
              title={voyage.vessel.name}
              subtitle={t('itinerary.route', {
                from: voyage.loadPortDetails.name,
                to: voyage.dischargePortDetails.name,
              })}
              trailing={<VoyageStatusPill status={voyage.status} />}
            />
          }
          footer={hasVoyageActions(voyage) ? <VoyageActions voyage={voyage} /> : undefined}
        >
          <VoyageCards voyage={voyage} />
        </Screen>
      )}
    </QueryScreen>
  );
}
