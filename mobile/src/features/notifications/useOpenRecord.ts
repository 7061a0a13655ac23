import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';

import type { Schema } from '../../core/api/types';
import type { RecordRoute } from './recordRoute';

type OpenRecord = Schema<'RecordReadRequest'>;

function getRouteRecord(route: RecordRoute | undefined): OpenRecord | null {
  switch (route?.name) {
    case 'Enquiry':
      return { entityType: 'enquiry', entityId: route.params.enquiryId };
    case 'Booking':
      return { entityType: 'booking', entityId: route.params.bookingId };
    case 'FreightStatement':
      return { entityType: 'freight_statement', entityId: route.params.bookingId };
    default:
      return null;
  }
}

/** Returns the record on the focused screen, if that screen shows what its notifications say. */
export function useOpenRecord(): OpenRecord | null {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (onChange: () => void) => container?.addListener('state', onChange) ?? (() => {}),
    [container],
  );
  const getRecord = (): OpenRecord | null =>
    container?.isReady() ? getRouteRecord(container.getCurrentRoute() as RecordRoute) : null;
  const entityType = useSyncExternalStore(subscribe, () => getRecord()?.entityType);
  const entityId = useSyncExternalStore(subscribe, () => getRecord()?.entityId);
  return useMemo(
    () => (entityType && entityId ? { entityType, entityId } : null),
    [entityType, entityId],
  );
}
