import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../ui';
import { useCreateSavedSearch } from './queries';
import { SearchNameSheet } from './SearchNameSheet';
import type { MarketSearch } from './types';
import { useCriteriaLabels } from './useFilterLabels';

interface SaveSearchSheetProps {
  search: MarketSearch;
  onClose: () => void;
  onOpenList: () => void;
}

export function SaveSearchSheet({ search, onClose, onOpenList }: SaveSearchSheetProps): ReactNode {
  const { t } = useTranslation('market');
  const createSearch = useCreateSavedSearch();
  const criteria = useCriteriaLabels(search.filters).join(' · ');

  async function saveSearch(name: string): Promise<void> {
    await createSearch.mutateAsync({ ...search, name });
    showToast({
      icon: Bookmark,
      message: t('savedSearches.saved'),
      action: { label: t('savedSearches.view'), onPress: onOpenList },
    });
  }

  function openList(): void {
    onClose();
    onOpenList();
  }

  return (
    <SearchNameSheet
      title={t('savedSearches.save')}
      subtitle={t('savedSearches.explanation')}
      initialName={criteria || t(`tabs.${search.tab}`)}
      link={{ label: t('savedSearches.title'), onPress: openList }}
      onSubmit={saveSearch}
      onClose={onClose}
    />
  );
}
