import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { ListGroup, QueryScreen, Screen, ScreenHeader } from '../../ui';
import { BookingsSection } from '../bookings';
import { DocumentsRow } from '../documents';
import { ItineraryCard, useRefreshScreen } from '../itinerary';
import { LaytimeTermsCard } from '../laytime';
import { MatchesCard } from '../matches';
import { SectionChips, useIsUnderway } from '../operations';
import { OrganizationRow } from '../profiles';
import { ReportingCard, TrackingCard } from '../tracking';
import { useVoyage, type Voyage } from './queries';
import { hasVoyageActions, VoyageActions } from './VoyageActions';
import { VoyageHistory } from './VoyageHistory';
import { VoyageNotice } from './VoyageNotice';
import { VoyageStatusPill } from './VoyageStatusPill';
import { VoyageTermsCard } from './VoyageTermsCard';
import { VoyageVesselCard } from './VoyageVesselCard';

function VoyageCards({ voyage }: { voyage: Voyage }): ReactNode {
  const { id, isOwn, isFollowing, isOnMarket, status } = voyage;
  const isUnderway = useIsUnderway(voyage);
  const isTracked = isFollowing && (isUnderway || status === 'completed');
  const canReport = status === 'in_progress' && voyage.allowedActions.includes('operate');
  return (
    <>
      <VoyageNotice voyage={voyage} />
      {isTracked ? <TrackingCard voyage={voyage} /> : <ItineraryCard itinerary={voyage} />}
      {status !== 'draft' && status !== 'cancelled' && <SectionChips voyage={voyage} />}
      {canReport && <ReportingCard voyage={voyage} />}
      {isTracked && <ItineraryCard itinerary={voyage} />}
      {(isOwn || isOnMarket) && <VoyageTermsCard voyage={voyage} />}
      {(isOwn || isOnMarket) && (
        <LaytimeTermsCard terms={voyage.laytimeTerms} currency={voyage.currency} />
      )}
      {!isOwn && <OrganizationRow organization={voyage.organization} />}
      <VoyageVesselCard voyage={voyage} />
      {isOwn && isOnMarket && <MatchesCard subject={{ voyageId: id }} />}
      {isFollowing && status !== 'draft' && <BookingsSection voyageId={id} />}
      {isFollowing && (
        <ListGroup>
          <DocumentsRow scope={{ entityType: 'voyage', entityId: id }} />
        </ListGroup>
      )}
      <VoyageHistory voyage={voyage} />
    </>
  );
}

export function VoyageScreen({ route }: ScreenProps<'Voyage'>): ReactNode {
  const { t } = useTranslation('voyages');
  const query = useVoyage(route.params.voyageId);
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
