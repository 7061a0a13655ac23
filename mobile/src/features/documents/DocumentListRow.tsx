import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, StatusPill } from '../../ui';
import { useOrganization } from '../session';
import type { DocumentScope, StoredDocument } from './queries';
import { Thumbnail } from './Thumbnail';
import { useDocumentLabels } from './useDocumentLabels';

interface DocumentListRowProps {
  document: StoredDocument;
  /** The scope of the list. A row names its record only if that is another one. */
  scope?: DocumentScope;
}

export function DocumentListRow({ document, scope }: DocumentListRowProps): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const labels = useDocumentLabels(document);
  const isOwn = useOrganization().id === document.orgId;
  const detail = scope?.entityId === document.entityId ? labels.file : labels.entity;
  return (
    <ListRow
      leading={<Thumbnail document={document} />}
      title={document.name}
      subtitle={`${detail}\n${labels.origin}`}
      value={isOwn && document.isShared && <StatusPill label={t('shared')} tone="info" />}
      chevron={false}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
    />
  );
}
