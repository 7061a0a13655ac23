import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import { Button, ListGroup, ListRow, QueryView, Sheet, Text } from '../../../ui';
import { useOpenCargoOrders } from '../../bookings';
import { describeOrder } from '../form/describeOrder';
import { useAddCargoOrder } from '../queries';
import type { ThreadSheetProps } from './types';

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
