import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, PageTitle, Screen } from '../../ui';
import { GroupChips } from '../itinerary';
import { isCarrier, useOrganization, usePermission } from '../session';
import { useVoyages } from './queries';
import { VoyageCard } from './VoyageCard';

const GROUPS = ['current', 'underway', 'draft', 'past'] as const;

export function VoyagesScreen(): ReactNode {
  const { t } = useTranslation('voyages');
  const navigation = useNavigation();
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('current');
  const query = useVoyages({ group });
  const audience = isCarrier(useOrganization()) ? 'carrier' : 'shipper';
  const canTrade = usePermission('trade');
  // Any other organization that owns a vessel plans its voyage from the Fleet.
  const createAction =
    canTrade && audience === 'carrier'
      ? { label: t('new'), icon: Plus, onPress: () => navigation.navigate('VoyageForm') }
      : undefined;
  const marketAction = {
    label: t('empty.browseMarket'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Market', params: { tab: 'vessels' } }),
  };

  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        keyExtractor={(voyage) => voyage.id}
        renderItem={(voyage) => <VoyageCard voyage={voyage} />}
        header={
          <>
            <PageTitle title={t('title')} action={createAction} />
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
            icon={Route}
            title={t(`empty.titles.${group}`)}
            message={t(`empty.messages.${audience}`)}
            {...(audience === 'shipper' ? { action: marketAction } : { createAction })}
          />
        }
      />
    </Screen>
  );
}
