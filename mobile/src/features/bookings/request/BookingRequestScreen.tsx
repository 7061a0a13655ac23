import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { ErrorState, QueryScreen, Screen, ScreenHeader } from '../../../ui';
import { useVessel } from '../../fleet';
import { usePermission } from '../../session';
import { useVoyage } from '../../voyages';
import { ListingRequest } from './ListingRequest';

interface RequestProps {
  id: string;
  cargoOrderId?: string;
}

function VoyageRequest({ id, cargoOrderId }: RequestProps): ReactNode {
  const { t } = useTranslation('bookings');
  const query = useVoyage(id);
  return (
    <QueryScreen query={query} title={t('request.title')}>
      {(voyage) => (
        <ListingRequest
          target={{ vessel: voyage.vessel, carrier: voyage.organization, voyage }}
          cargoOrderId={cargoOrderId}
        />
      )}
    </QueryScreen>
  );
}

function VesselRequest({ id, cargoOrderId }: RequestProps): ReactNode {
  const { t } = useTranslation('bookings');
  const query = useVessel(id);
  return (
    <QueryScreen query={query} title={t('request.title')}>
      {(vessel) => (
        <ListingRequest
          target={{ vessel, carrier: vessel.organization, availability: vessel.availability }}
          cargoOrderId={cargoOrderId}
        />
      )}
    </QueryScreen>
  );
}

export function BookingRequestScreen({ route }: ScreenProps<'BookingRequest'>): ReactNode {
  const { t } = useTranslation('bookings');
  const canTrade = usePermission('trade');
  // A link without a query string gives no params.
  const { voyageId, vesselId, cargoOrderId } = { ...route.params };
  if (canTrade && voyageId) return <VoyageRequest id={voyageId} cargoOrderId={cargoOrderId} />;
  if (canTrade && vesselId) return <VesselRequest id={vesselId} cargoOrderId={cargoOrderId} />;
  return (
    <Screen header={<ScreenHeader title={t('request.title')} />}>
      <ErrorState kind={canTrade ? 'notFound' : 'forbidden'} />
    </Screen>
  );
}
