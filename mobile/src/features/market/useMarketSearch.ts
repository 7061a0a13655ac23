import { useState } from 'react';

import type { TabScreenProps } from '../../navigation/routes';
import { getPagedItems, isCarrier, useOrganization } from '../session';
import { compactFilters } from './filterGroups';
import { useSavedSearches } from './queries';
import type { MarketSearch } from './types';

interface MarketSearchState {
  search: MarketSearch;
  setSearch: (search: MarketSearch) => void;
  /** False while the saved search that the route names is loading. */
  isReady: boolean;
}

/** Returns the current search. The route's parameters override it until the user changes it. */
export function useMarketSearch({
  route,
  navigation,
}: TabScreenProps<'Market'>): MarketSearchState {
  const { tab, savedSearchId } = route.params ?? {};
  const organization = useOrganization();
  const [editedSearch, setEditedSearch] = useState<MarketSearch>({
    tab: isCarrier(organization) ? 'cargo' : 'vessels',
    filters: {},
  });
  const savedSearches = useSavedSearches(savedSearchId !== undefined);
  const savedSearch = getPagedItems(savedSearches).find(({ id }) => id === savedSearchId);
  return {
    search: {
      tab: savedSearch?.tab ?? tab ?? editedSearch.tab,
      filters: compactFilters((savedSearch ?? editedSearch).filters),
    },
    setSearch(search) {
      setEditedSearch(search);
      if (tab ?? savedSearchId) navigation.setParams({ tab: undefined, savedSearchId: undefined });
    },
    isReady: !savedSearches.isLoading,
  };
}
