import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import SearchX from 'lucide-react-native/icons/search-x';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui';
import { isCarrier, useOrganization, usePermission } from '../session';
import { hasCriteria } from './filterGroups';
import type { MarketSearch } from './types';

interface MarketEmptyStateProps {
  search: MarketSearch;
  onClear: () => void;
  onSave: () => void;
}

export function MarketEmptyState({
  search: { tab, filters },
  onClear,
  onSave,
}: MarketEmptyStateProps): ReactNode {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const canTrade = usePermission('trade');
  const ownTab = isCarrier(useOrganization()) ? 'vessels' : 'cargo';
  const saveAction = { label: t('noResults.save'), onPress: onSave };
  if (hasCriteria(filters)) {
    return (
      <EmptyState
        icon={SearchX}
        title={t(`noResults.titles.${tab}`)}
        message={t('noResults.message')}
        action={{ label: t('noResults.clear'), onPress: onClear }}
        link={saveAction}
      />
    );
  }
  const createAction = {
    label: t(`empty.${ownTab}.create`),
    onPress: () => navigation.navigate(ownTab === 'vessels' ? 'VoyageForm' : 'CargoOrderForm'),
  };
  return (
    <EmptyState
      icon={tab === 'vessels' ? Ship : Package}
      title={t(`empty.${tab}.title`)}
      message={t(`empty.${tab}.message`)}
      createAction={canTrade ? createAction : undefined}
      link={saveAction}
    />
  );
}
