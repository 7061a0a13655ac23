import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListGroup, ListRow, Sheet } from '../../ui';
import { useDeleteSavedSearch, useRenameSavedSearch } from './queries';
import { SearchNameSheet } from './SearchNameSheet';
import type { SavedSearch } from './types';

interface SavedSearchActionsProps {
  search: SavedSearch;
  onClose: () => void;
}

/** The menu of a saved search, followed by the sheet of the chosen action. */
export function SavedSearchActions({ search, onClose }: SavedSearchActionsProps): ReactNode {
  const { t } = useTranslation(['market', 'common']);
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const renameSearch = useRenameSavedSearch(search.id);
  const deleteSearch = useDeleteSavedSearch();
  return (
    <>
      <Sheet visible={step === 'menu'} onClose={onClose} title={search.name}>
        <ListGroup plain>
          <ListRow
            icon={Pencil}
            chevron={false}
            title={t('savedSearches.rename')}
            onPress={() => setStep('rename')}
          />
          <ListRow
            icon={Trash}
            chevron={false}
            destructive
            title={t('common:actions.delete')}
            onPress={() => setStep('delete')}
          />
        </ListGroup>
      </Sheet>
      {step === 'rename' && (
        <SearchNameSheet
          title={t('savedSearches.renameTitle')}
          initialName={search.name}
          onSubmit={renameSearch.mutateAsync}
          onClose={onClose}
        />
      )}
      <ConfirmSheet
        visible={step === 'delete'}
        onClose={onClose}
        onConfirm={() => deleteSearch.mutate(search.id, { onSuccess: onClose })}
        title={t('savedSearches.deleteTitle')}
        message={t('savedSearches.deleteMessage', { name: search.name })}
        confirmLabel={t('common:actions.delete')}
        destructive
        loading={deleteSearch.isPending}
        error={deleteSearch.error}
      />
    </>
  );
}
