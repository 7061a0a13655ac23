import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryScreen, Screen, ScreenHeader } from '../../../ui';
import { useRequestBooking } from '../queries';
import { BookingRequestForm } from './BookingRequestForm';
import { sortOrdersByFit, type BookingTarget, type CargoOrder } from './bookingTarget';
import { useOpenCargoOrders } from './useOpenCargoOrders';

/** Requests a listing on its own terms, for `cargoOrderId` or else the order that fits best. */
export function ListingRequest({
  target,
  cargoOrderId,
}: {
  target: BookingTarget;
  cargoOrderId?: string;
}): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'request' });
  const navigation = useNavigation();
  const ordersQuery = useOpenCargoOrders();
  const requestBooking = useRequestBooking();
  // Set when the user leaves to create an order, so that the new one is selected on return.
  const [previousOrders, setPreviousOrders] = useState<readonly CargoOrder[]>();
  const { vessel, voyage } = target;
  const listing = voyage ? { voyageId: voyage.id } : { vesselId: vessel.id };

  function openOrderForm(): void {
    setPreviousOrders(ordersQuery.data);
    navigation.navigate('CargoOrderForm', listing);
  }

  function renderForm(unsortedOrders: CargoOrder[]): ReactNode {
    const orders = sortOrdersByFit(target, unsortedOrders);
    const createdOrder =
      previousOrders && orders.find(({ id }) => previousOrders.every((order) => order.id !== id));
    const initialOrder = createdOrder ?? orders.find(({ id }) => id === cargoOrderId) ?? orders[0];
    if (!initialOrder) {
      return (
        <Screen header={<ScreenHeader title={t('title')} />}>
          <EmptyState
            icon={Package}
            title={t('noCargo.title')}
            message={t('noCargo.message')}
            createAction={{ label: t('newCargoOrder'), onPress: openOrderForm }}
          />
        </Screen>
      );
    }
    return (
      <BookingRequestForm
        key={createdOrder?.id ?? (initialOrder.id === cargoOrderId ? cargoOrderId : undefined)}
        target={target}
        orders={orders}
        initialOrder={initialOrder}
        terms={
          voyage && {
            rate: voyage.ratePerT,
            currency: voyage.currency,
            depositPct: voyage.depositPct,
            laytimeTerms: voyage.laytimeTerms,
          }
        }
        onCreateOrder={openOrderForm}
        onSubmit={({ rate, ...values }) =>
          requestBooking.mutateAsync({ ...listing, ...values, rate: voyage ? undefined : rate })
        }
      />
    );
  }

  return (
    <QueryScreen query={ordersQuery} title={t('title')}>
      {renderForm}
    </QueryScreen>
  );
}
