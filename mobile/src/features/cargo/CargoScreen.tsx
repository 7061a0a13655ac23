import { useNavigation, useRoute } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, PagedList, PageTitle, Screen, ScreenHeader } from '../../ui';
import { GroupChips } from '../itinerary';
import { usePermission } from '../session';
import { CargoOrderCard } from './CargoOrderCard';
import { useCargoOrders } from './queries';

const GROUPS = ['all', 'open', 'shipping', 'draft', 'past'] as const;

export function CargoScreen(): ReactNode {
  const { t } = useTranslation('cargo');
  const navigation = useNavigation();
  const isTab = useRoute().name === 'CargoTab';
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('all');
  const query = useCargoOrders({ group: group === 'all' ? undefined : group });
  const createAction = usePermission('trade')
    ? { label: t('new'), icon: Plus, onPress: () => navigation.navigate('CargoOrderForm') }
    : undefined;
  const stackHeader = (
    <ScreenHeader title={t('title')} trailing={createAction && <IconButton {...createAction} />} />
  );

  return (
    <Screen scroll={false} header={isTab ? undefined : stackHeader}>
      <PagedList
        query={query}
        keyExtractor={(order) => order.id}
        renderItem={(order) => <CargoOrderCard order={order} />}
        header={
          <>
            {isTab && <PageTitle title={t('title')} action={createAction} />}
            <GroupChips
              groups={GROUPS}
              getLabel={(name) => t(`groups.${name}`)}
              value={group}
              onChange={setGroup}
            />
          </>
        }
        empty={
          <EmptyState
            icon={Package}
            title={t(`empty.titles.${group}`)}
            message={t('empty.message')}
            createAction={createAction}
          />
        }
      />
    </Screen>
  );
}
