import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Chip } from '../../ui';
import type { MarketFilters, MarketSearch } from './types';

const SORTS = ['laycan', 'rate', 'newest'] as const;

interface SortChipProps {
  search: MarketSearch;
  onChange: (filters: MarketFilters) => void;
}

export function SortChip({ search: { tab, filters }, onChange }: SortChipProps): ReactNode {
  const { t } = useTranslation('market');
  const [isOpen, setIsOpen] = useState(false);
  const currentSort = filters.sort ?? 'laycan';
  return (
    <>
      <Chip icon={ArrowUpDown} label={t(`sort.${currentSort}`)} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('sort.title')}
        actions={SORTS.map((sort) => ({
          label: t(`sort.${sort}`),
          subtitle: sort === 'rate' ? t(`sort.rateHints.${tab}`) : undefined,
          selected: sort === currentSort,
          onPress: () => onChange({ ...filters, sort }),
        }))}
      />
    </>
  );
}
