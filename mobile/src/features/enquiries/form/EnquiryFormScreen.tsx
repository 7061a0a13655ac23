import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootStackParamList, ScreenProps } from '../../../navigation/routes';
import { QueryScreen } from '../../../ui';
import { ListingLoader, sortOrdersByFit, useOpenCargoOrders } from '../../bookings';
import { useCargoOrder } from '../../cargo';
import { PermissionGuard, useOrganization } from '../../session';
import { EnquireForm } from './EnquireForm';
import { OfferForm } from './OfferForm';

type LoaderProps = RootStackParamList['EnquiryForm'] & { title: string };

function EnquireLoader({ cargoOrderId, ...listing }: LoaderProps): ReactNode {
  const ordersQuery = useOpenCargoOrders();
  return (
    <ListingLoader {...listing}>
      {(target) => (
        <QueryScreen query={ordersQuery} title={listing.title}>
          {(orders) => (
            <EnquireForm
              target={target}
              orders={sortOrdersByFit(target, orders)}
              cargoOrderId={cargoOrderId}
            />
          )}
        </QueryScreen>
      )}
    </ListingLoader>
  );
}

/** The owner of the cargo order enquires. Anyone else offers a vessel. */
function CargoOrderLoader({
  cargoOrderId,
  ...listing
}: LoaderProps & { cargoOrderId: string }): ReactNode {
  const organization = useOrganization();
  return (
    <QueryScreen query={useCargoOrder(cargoOrderId)} title={listing.title}>
      {(order) => {
        if (order.orgId === organization.id)
          return <EnquireLoader {...listing} cargoOrderId={cargoOrderId} />;
        if (!listing.voyageId)
          return <OfferForm order={order} initialVesselId={listing.vesselId} />;
        return (
          <ListingLoader {...listing}>
            {({ vessel }) => (
              <OfferForm
                order={order}
                initialVesselId={vessel.id}
                initialVoyageId={listing.voyageId}
              />
            )}
          </ListingLoader>
        );
      }}
    </QueryScreen>
  );
}

export function EnquiryFormScreen({ route }: ScreenProps<'EnquiryForm'>): ReactNode {
  const { t } = useTranslation('enquiries');
  const title = t('thread.title');
  // A link without a query string gives no params.
  const { cargoOrderId, ...listing } = { ...route.params, title };
  return (
    <PermissionGuard permission="trade" title={title}>
      {cargoOrderId ? (
        <CargoOrderLoader {...listing} cargoOrderId={cargoOrderId} />
      ) : (
        <EnquireLoader {...listing} />
      )}
    </PermissionGuard>
  );
}
