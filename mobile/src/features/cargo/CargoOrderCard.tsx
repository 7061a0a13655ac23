import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { ItineraryListCard } from '../itinerary';
import { CargoStatusPill } from './CargoStatusPill';
import type { CargoOrderListItem } from './queries';

/** An order in a list. Opens the order. */
export function CargoOrderCard({ order }: { order: CargoOrderListItem }): ReactNode {
  const { t } = useTranslation(['cargo', 'market']);
  const format = useFormat();
  const navigation = useNavigation();
  const { bookedT, quantityT, targetRate } = order;
  const details = [format.tonnes(quantityT), t(`market:packagings.${order.packaging}`)];
  if (order.status === 'open') details.push(t(order.isOnMarket ? 'onMarket' : 'offMarket'));
  const targetSummary = targetRate
    ? t('target', { rate: format.rate(targetRate, order.currency) })
    : t('noTarget');
  return (
    <ItineraryListCard
      title={order.commodity}
      subtitle={details.join(' · ')}
      trailing={<CargoStatusPill status={order.status} />}
      itinerary={order}
      summary={bookedT > 0 ? t('booked', { tonnes: format.tonnes(bookedT) }) : targetSummary}
      bookedFraction={bookedT > 0 ? bookedT / quantityT : undefined}
      onPress={() => navigation.navigate('CargoOrder', { cargoOrderId: order.id })}
    />
  );
}
