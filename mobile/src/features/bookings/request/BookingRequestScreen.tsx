import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../../navigation/routes';
import { QuoteBookingRequest } from '../../enquiries';
import { PermissionGuard } from '../../session';
import { ListingLoader } from './ListingLoader';
import { ListingRequest } from './ListingRequest';

export function BookingRequestScreen({ route }: ScreenProps<'BookingRequest'>): ReactNode {
  const { t } = useTranslation('bookings');
  const title = t('request.title');
  // A link without a query string gives no params.
  const { quoteId, cargoOrderId, ...listing } = { ...route.params };
  return (
    <PermissionGuard permission="trade" title={title}>
      {quoteId ? (
        <QuoteBookingRequest quoteId={quoteId} />
      ) : (
        <ListingLoader {...listing} title={title}>
          {(target) => <ListingRequest target={target} cargoOrderId={cargoOrderId} />}
        </ListingLoader>
      )}
    </PermissionGuard>
  );
}
