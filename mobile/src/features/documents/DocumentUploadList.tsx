import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedRows, Stack } from '../../ui';
import { usePermission } from '../session';
import { DocumentListRow } from './DocumentListRow';
import { useDocuments, type DocumentScope } from './queries';
import { AddDocumentButton } from './uploads/AddDocumentButton';
import { UploadCards } from './uploads/UploadCards';

interface DocumentUploadListProps {
  scope: DocumentScope;
  isReadOnly?: boolean;
}

/** A record's documents, its uploads and an add button, as part of a scrolling screen. */
export function DocumentUploadList({ scope, isReadOnly }: DocumentUploadListProps): ReactNode {
  const { t } = useTranslation('documents');
  const canUpload = usePermission('operate') && !isReadOnly;
  return (
    <Stack>
      <PagedRows
        query={useDocuments(scope)}
        emptyMessage={t('list.emptyTitle')}
        renderItem={(document) => (
          <DocumentListRow key={document.id} document={document} scope={scope} />
        )}
      />
      <UploadCards scope={scope} />
      {canUpload && <AddDocumentButton scope={scope} variant="outline" />}
    </Stack>
  );
}
