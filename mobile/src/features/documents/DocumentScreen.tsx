import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../navigation/routes';
import {
  Button,
  ButtonRow,
  IconText,
  QueryScreen,
  Row,
  Screen,
  ScreenHeader,
  spacing,
} from '../../ui';
import { useShareDownload } from '../files';
import { DocumentMenu } from './DocumentMenu';
import { DocumentPreview } from './DocumentPreview';
import { ENTITY_ICONS } from './entityIcons';
import { useDocument, type StoredDocument } from './queries';
import { SharingSheet } from './sharing/SharingSheet';
import { useDocumentLabels } from './useDocumentLabels';

function DocumentActions({ document }: { document: StoredDocument }): ReactNode {
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);
  const canShare = document.allowedActions.includes('share');
  const download = useShareDownload(
    { name: document.fileName, mimeType: document.mime },
    '/api/v1/documents/{document_id}/content',
    { path: { document_id: document.id } },
  );
  return (
    <>
      <ButtonRow>
        <Button
          fill
          variant={canShare ? 'outline' : 'primary'}
          icon={Download}
          label={t('actions.download')}
          loading={download.isPending}
          onPress={() => download.mutate()}
        />
        {canShare && (
          <Button
            fill
            icon={Share2}
            label={t('actions.share')}
            onPress={() => setIsSharing(true)}
          />
        )}
      </ButtonRow>
      <SharingSheet document={document} visible={isSharing} onClose={() => setIsSharing(false)} />
    </>
  );
}

function DocumentDetail({ document }: { document: StoredDocument }): ReactNode {
  const labels = useDocumentLabels(document);
  const menu = document.allowedActions.includes('edit') && <DocumentMenu document={document} />;
  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={document.name} subtitle={labels.file} trailing={menu} />}
      footer={<DocumentActions document={document} />}
    >
      <Row wrap style={styles.facts}>
        <IconText icon={ENTITY_ICONS[document.entityType]} text={labels.entity} />
        <IconText icon={User} text={labels.origin} />
        {document.tags.length > 0 && <IconText icon={Tag} text={document.tags.join(', ')} />}
      </Row>
      <DocumentPreview document={document} />
    </Screen>
  );
}

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <QueryScreen query={useDocument(route.params.documentId)} title={t('document')}>
      {(document) => <DocumentDetail key={document.id} document={document} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  facts: { columnGap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
