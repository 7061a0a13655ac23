import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { ListGroup, QueryScreen, Screen, ScreenHeader, StepBar } from '../../ui';
import { BookingsSection } from '../bookings';
import { DocumentsRow } from '../documents';
import { ItineraryCard, StatusHistory, useRefreshScreen } from '../itinerary';
import { MatchesCard } from '../matches';
import { OrganizationRow } from '../profiles';
import { CargoNotice } from './CargoNotice';
import { CargoOrderActions } from './CargoOrderActions';
import { CargoQuantityCard } from './CargoQuantityCard';
import { CargoStatusPill } from './CargoStatusPill';
import { useCargoOrder, type CargoOrder } from './queries';
import { ShipmentLinks } from './ShipmentLinks';

const STEPS: CargoOrder['status'][] = ['open', 'booked', 'in_transit', 'delivered'];

function CargoOrderCards({ order }: { order: CargoOrder }): ReactNode {
  const { t } = useTranslation('cargo');
  const { id, isOwn, status } = order;
  const isPosted = isOwn && status !== 'draft';
  return (
    <>
      {isOwn && STEPS.includes(status) && (
        <StepBar
          steps={STEPS.map((step) => t(`statuses.${step}`))}
          currentIndex={status === 'delivered' ? STEPS.length : STEPS.indexOf(status)}
        />
      )}
      <CargoNotice order={order} />
      {isPosted && <ShipmentLinks cargoOrderId={id} />}
      <ItineraryCard itinerary={order} />
      <CargoQuantityCard order={order} />
      {!isOwn && <OrganizationRow organization={order.organization} />}
      {isOwn && status === 'open' && <MatchesCard subject={{ cargoOrderId: id }} />}
      {isPosted && <BookingsSection cargoOrderId={id} />}
      {isOwn && (
        <ListGroup>
          <DocumentsRow scope={{ entityType: 'cargo_order', entityId: id }} />
        </ListGroup>
      )}
      <StatusHistory
        events={order.statusEvents}
        getTitle={({ toStatus }) => t(`history.${toStatus as CargoOrder['status']}`)}
      />
    </>
  );
}

export function CargoOrderScreen({ route }: ScreenProps<'CargoOrder'>): ReactNode {
  const { t } = useTranslation('cargo');
  const query = useCargoOrder(route.params.cargoOrderId);
  const refreshScreen = useRefreshScreen(query);
  return (
    <QueryScreen query={query} title={t('order')}>
      {(order) => (
        <Screen
          onRefresh={refreshScreen}
          header={
            <ScreenHeader
              title={order.commodity}
              subtitle={t('order')}
              trailing={<CargoStatusPill status={order.status} />}
            />
          }
          footer={order.allowedActions.length > 0 ? <CargoOrderActions order={order} /> : undefined}
        >
          <CargoOrderCards order={order} />
        </Screen>
      )}
    </QueryScreen>
  );
}
