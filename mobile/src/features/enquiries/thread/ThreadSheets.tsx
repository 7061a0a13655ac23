import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import {
  ActionSheet,
  ConfirmSheet,
  QueryView,
  ListGroup,
  ListRow,
  Button,
  Sheet,
  Text,
} from '../../../ui';
import { useOpenCargoOrders } from '../../bookings';
import { LaytimeTermsCard } from '../../laytime';
import { describeOrder } from '../form/describeOrder';
import {
  useAcceptQuote,
  useAddCargoOrder,
  useEndEnquiry,
  type EndAction,
  type Enquiry,
  type Quote,
} from '../queries';

interface ThreadSheetProps {
  enquiry: Enquiry;
  visible: boolean;
  onClose: () => void;
}

export function MenuSheet({
  enquiry,
  onEnd,
  ...sheet
}: ThreadSheetProps & { onEnd: (action: EndAction) => void }): ReactNode {
  const { t } = useTranslation('enquiries');
  const { navigate } = useNavigation();
  const { vesselId, voyageId, cargoOrderId, counterparty, allowedActions } = enquiry;
  const links = [
    { label: t('menu.vessel'), onPress: () => navigate('Vessel', { vesselId }) },
    voyageId ? { label: t('menu.voyage'), onPress: () => navigate('Voyage', { voyageId }) } : null,
    cargoOrderId
      ? { label: t('menu.cargo'), onPress: () => navigate('CargoOrder', { cargoOrderId }) }
      : null,
    {
      label: t('menu.profile'),
      onPress: () => navigate('OrganizationProfile', { organizationId: counterparty.id }),
    },
  ].filter((link) => link !== null);
  const endActions = (['decline', 'close'] as const)
    .filter((action) => allowedActions.includes(action))
    .map((action) => ({
      label: t(`${action}.confirm`),
      destructive: true,
      onPress: () => onEnd(action),
    }));
  return <ActionSheet {...sheet} title={counterparty.name} actions={[...links, ...endActions]} />;
}

export function EndSheet({
  enquiry,
  action,
  visible,
  onClose,
}: ThreadSheetProps & { action: EndAction }): ReactNode {
  const { t } = useTranslation('enquiries');
  const endEnquiry = useEndEnquiry(enquiry.id);
  return (
    <ConfirmSheet
      destructive
      visible={visible}
      onClose={onClose}
      title={t(`${action}.title`)}
      message={t(`${action}.message`, { name: enquiry.counterparty.name })}
      confirmLabel={t(`${action}.confirm`)}
      loading={endEnquiry.isPending}
      error={endEnquiry.error}
      onConfirm={() => endEnquiry.mutate(action, { onSuccess: onClose })}
    />
  );
}

/** The carrier's acceptance. `quote` is the one that the user saw, even if another replaces it. */
export function AcceptSheet({
  enquiry,
  quote,
  visible,
  onClose,
}: ThreadSheetProps & { quote: Quote }): ReactNode {
  const { t } = useTranslation('enquiries');
  const format = useFormat();
  const navigation = useNavigation();
  const acceptQuote = useAcceptQuote();

  function openBooking({ id }: { id: string }): void {
    onClose();
    navigation.navigate('Booking', { bookingId: id });
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t('accept.title', { rate: format.rate(quote.rate, quote.currency) })}
      message={t('accept.message', {
        name: enquiry.counterparty.name,
        quantity: format.tonnes(quote.quantityT),
      })}
      amount={{
        label: t('quote.freight'),
        value: format.money(quote.freightAmount, quote.currency),
      }}
      confirmLabel={t('accept.confirm')}
      loading={acceptQuote.isPending}
      error={acceptQuote.error}
      onConfirm={() => acceptQuote.mutate(quote.id, { onSuccess: openBooking })}
    >
      <LaytimeTermsCard terms={quote.laytimeTerms} currency={quote.currency} />
    </ConfirmSheet>
  );
}

export function AddCargoSheet({ enquiry, visible, onClose }: ThreadSheetProps): ReactNode {
  const { t } = useTranslation('enquiries');
  const format = useFormat();
  const navigation = useNavigation();
  const ordersQuery = useOpenCargoOrders();
  const addCargoOrder = useAddCargoOrder(enquiry.id);
  const { voyageId, vesselId } = enquiry;

  function openOrderForm(): void {
    onClose();
    navigation.navigate('CargoOrderForm', voyageId ? { voyageId } : { vesselId });
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('addCargo.title')}
      subtitle={t('form.cargoHint', { name: enquiry.counterparty.name })}
      footer={<Button variant="outline" label={t('addCargo.create')} onPress={openOrderForm} />}
    >
      <QueryView query={ordersQuery}>
        {(orders) =>
          orders.length === 0 ? (
            <Text tone="secondary">{t('form.noOrders')}</Text>
          ) : (
            <ListGroup plain>
              {orders.map((order) => {
                const { label, description } = describeOrder(order, format);
                return (
                  <ListRow
                    key={order.id}
                    title={label}
                    subtitle={description}
                    disabled={addCargoOrder.isPending}
                    onPress={() => addCargoOrder.mutate(order.id, { onSuccess: onClose })}
                  />
                );
              })}
            </ListGroup>
          )
        }
      </QueryView>
    </Sheet>
  );
}
