import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabScreenProps } from '../../navigation/routes';
import { PagedList, PageTitle, Screen, SegmentedControl } from '../../ui';
import { FilterBar } from './FilterBar';
import { hasCriteria } from './filterGroups';
import { ListingCard } from './ListingCard';
import { MarketEmptyState } from './MarketEmptyState';
import { useListings } from './queries';
import { removeDuplicates } from './removeDuplicates';
import { SaveSearchSheet } from './SaveSearchSheet';
import { useMarketSearch } from './useMarketSearch';

const TABS = ['vessels', 'cargo'] as const;

export function MarketScreen(props: TabScreenProps<'Market'>): ReactNode {
  const { t } = useTranslation('market');
  const { search, setSearch, isReady } = useMarketSearch(props);
  const query = useListings(search, isReady);
  const [isSaving, setIsSaving] = useState(false);
  const isSaved = props.route.params?.savedSearchId !== undefined;
  const openSavedSearches = (): void => props.navigation.navigate('SavedSearches');
  const titleAction =
    hasCriteria(search.filters) && !isSaved
      ? { label: t('savedSearches.save'), onPress: () => setIsSaving(true) }
      : { label: t('savedSearches.title'), onPress: openSavedSearches };
  return (
    <Screen scroll={false}>
      <PagedList
        query={{ ...query, data: removeDuplicates(query.data) }}
        renderItem={(listing) => <ListingCard listing={listing} />}
        keyExtractor={(listing) => listing.id}
        header={
          <>
            <PageTitle title={t('title')} action={{ ...titleAction, icon: Bookmark }} />
            <SegmentedControl
              options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
              value={search.tab}
              onChange={(tab) => setSearch({ ...search, tab })}
            />
            <FilterBar search={search} onChange={(filters) => setSearch({ ...search, filters })} />
          </>
        }
        empty={
          <MarketEmptyState
            search={search}
            onClear={() => setSearch({ ...search, filters: { sort: search.filters.sort } })}
            onSave={() => setIsSaving(true)}
          />
        }
      />
      {isSaving && (
        <SaveSearchSheet
          search={search}
          onClose={() => setIsSaving(false)}
          onOpenList={openSavedSearches}
        />
      )}
    </Screen>
  );
}
