import type { ReactNode } from 'react';

import { ErrorState, QueryScreen, Screen, ScreenHeader } from '../../../ui';
import { useVessel } from '../../fleet';
import { useVoyage } from '../../voyages';
import type { BookingTarget } from './bookingTarget';

interface ListingLoaderProps {
  title: string;
  voyageId?: string | null;
  vesselId?: string;
  children: (target: BookingTarget) => ReactNode;
}

/** Loads the voyage `voyageId`, or else the vessel `vesselId`. */
export function ListingLoader({
  title,
  voyageId,
  vesselId,
  children,
}: ListingLoaderProps): ReactNode {
  const voyageQuery = useVoyage(voyageId ?? '');
  const vesselQuery = useVessel(voyageId ? '' : (vesselId ?? ''));
  if (voyageId) {
    return (
      <QueryScreen query={voyageQuery} title={title}>
        {(voyage) => children({ vessel: voyage.vessel, carrier: voyage.organization, voyage })}
      </QueryScreen>
    );
  }
  if (vesselId) {
    return (
      <QueryScreen query={vesselQuery} title={title}>
        {(vessel) =>
          children({ vessel, carrier: vessel.organization, availability: vessel.availability })
        }
      </QueryScreen>
    );
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ErrorState kind="notFound" />
    </Screen>
  );
}
