import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, IconButton, SearchField } from '../../ui';
import { clearGroups, FILTER_GROUPS, getActiveGroups, type FilterGroup } from './filterGroups';
import { FilterSheet } from './FilterSheet';
import { SortChip } from './SortChip';
import type { MarketFilters, MarketSearch } from './types';
import { useFilterLabels } from './useFilterLabels';

interface FilterBarProps {
  search: MarketSearch;
  onChange: (filters: MarketFilters) => void;
}

/** The search field and the chips. Active filters come first, then the order, then the others. */
export function FilterBar({ search, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation('market');
  const { tab, filters } = search;
  const describeGroup = useFilterLabels(filters);
  const [editedGroups, setEditedGroups] = useState<readonly FilterGroup[] | null>(null);
  const activeGroups = getActiveGroups(filters);
  const count = activeGroups.length;
  // Cargo has a quantity instead of a deadweight.
  const groups = FILTER_GROUPS.filter(
    (group) => group !== 'dwt' || tab === 'vessels' || activeGroups.includes(group),
  );
  return (
    <>
      <SearchField
        text={filters.text ?? ''}
        onSearch={(text) => onChange({ ...filters, text })}
        placeholder={t(`searchPlaceholders.${tab}`)}
        trailing={
          <IconButton
            icon={SlidersHorizontal}
            label={count ? t('filters.buttonWithCount', { count }) : t('filters.title')}
            badge={count > 0}
            onPress={() => setEditedGroups(groups)}
          />
        }
      />
      {/* The key scrolls the row back to a newly active chip. */}
      <ChipRow key={activeGroups.join()}>
        {activeGroups.map((group) => (
          <Chip
            key={group}
            selected
            label={describeGroup(group)}
            onPress={() => setEditedGroups([group])}
            onRemove={() => onChange(clearGroups(filters, [group]))}
          />
        ))}
        <SortChip search={search} onChange={onChange} />
        {groups
          .filter((group) => !activeGroups.includes(group))
          .map((group) => (
            <Chip
              key={group}
              label={t(`filters.groups.${group}`)}
              onPress={() => setEditedGroups([group])}
            />
          ))}
      </ChipRow>
      {editedGroups && (
        <FilterSheet
          groups={editedGroups}
          filters={filters}
          onChange={onChange}
          onClose={() => setEditedGroups(null)}
        />
      )}
    </>
  );
}
