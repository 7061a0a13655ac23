import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { EmptyState, PagedList, Screen, ScreenHeader, Text } from '../../ui';
import { getPagedItems } from '../session';
import { useSavedSearches } from './queries';
import { SavedSearchActions } from './SavedSearchActions';
import { SavedSearchRow } from './SavedSearchRow';
import type { SavedSearch } from './types';

export function SavedSearchesScreen({ navigation }: ScreenProps<'SavedSearches'>): ReactNode {
  const { t } = useTranslation('market');
  const query = useSavedSearches();
  const [selectedSearch, setSelectedSearch] = useState<SavedSearch | null>(null);

  function openMarket(savedSearchId?: string): void {
    navigation.navigate('Tabs', { screen: 'Market', params: { savedSearchId } }, { pop: true });
  }

  return (
    <Screen scroll={false} header={<ScreenHeader title={t('savedSearches.title')} />}>
      <PagedList
        variant="row"
        query={query}
        header={
          getPagedItems(query).length > 0 && (
            <Text variant="caption">{t('savedSearches.explanation')}</Text>
          )
        }
        keyExtractor={(search) => search.id}
        renderItem={(search) => (
          <SavedSearchRow
            search={search}
            onApply={() => openMarket(search.id)}
            onOpenActions={() => setSelectedSearch(search)}
          />
        )}
        empty={
          <EmptyState
            icon={Bookmark}
            title={t('savedSearches.empty.title')}
            message={t('savedSearches.empty.message')}
            action={{ label: t('savedSearches.empty.action'), onPress: () => openMarket() }}
          />
        }
      />
      {selectedSearch && (
        <SavedSearchActions search={selectedSearch} onClose={() => setSelectedSearch(null)} />
      )}
    </Screen>
  );
}
