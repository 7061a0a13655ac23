import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, EmptyState, PagedList, Screen, SearchField } from '../../ui';
import { getPagedItems, usePermission } from '../session';
import { DocumentListRow } from './DocumentListRow';
import { useDocuments, useDocumentSummary, type DocumentScope } from './queries';
import { AddDocumentButton } from './uploads/AddDocumentButton';
import { UploadCards } from './uploads/UploadCards';

interface DocumentBrowserProps {
  header: ReactNode;
  scope?: DocumentScope;
}

/** A whole screen that searches, filters and adds documents. */
export function DocumentBrowser({ header, scope }: DocumentBrowserProps): ReactNode {
  const { t } = useTranslation('documents');
  const canUpload = usePermission('operate');
  const [searchText, setSearchText] = useState('');
  const [selectedTag, setSelectedTag] = useState<string>();
  const summary = useDocumentSummary(scope);
  const tags = summary.data?.tags ?? [];
  // The selected tag disappears when its last document is edited or deleted.
  const activeTag = tags.find((tag) => tag === selectedTag);
  const documents = useDocuments(scope, { query: searchText || undefined, tag: activeTag });
  const isFiltered = Boolean(searchText || activeTag) || documents.isPlaceholderData;

  return (
    <Screen
      scroll={false}
      header={header}
      footer={canUpload ? <AddDocumentButton scope={scope} /> : undefined}
    >
      <PagedList
        variant="row"
        query={documents}
        onRefresh={summary.refetch}
        keyExtractor={({ id }) => id}
        renderItem={(document) => <DocumentListRow document={document} scope={scope} />}
        header={
          <>
            {(isFiltered || getPagedItems(documents).length > 0) && (
              <SearchField
                text={searchText}
                onSearch={setSearchText}
                placeholder={t('list.search')}
              />
            )}
            {tags.length > 0 && (
              <ChipRow>
                {[undefined, ...tags].map((tag) => (
                  <Chip
                    key={tag ?? ''}
                    label={tag ?? t('all', { ns: 'common' })}
                    selected={tag === activeTag}
                    onPress={() => setSelectedTag(tag)}
                  />
                ))}
              </ChipRow>
            )}
            <UploadCards scope={scope} />
          </>
        }
        empty={
          isFiltered ? (
            <EmptyState
              icon={SearchX}
              title={t('list.noMatchTitle')}
              message={t('list.noMatchMessage')}
            />
          ) : (
            <EmptyState
              icon={FileText}
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
