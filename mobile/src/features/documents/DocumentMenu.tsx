import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ConfirmSheet, IconButton, showToast } from '../../ui';
import { EditDocumentSheet } from './EditDocumentSheet';
import { useDeleteDocument, type StoredDocument } from './queries';

export function DocumentMenu({ document }: { document: StoredDocument }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const deleteDocument = useDeleteDocument(document.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const deleteLabel = t('actions.delete', { ns: 'common' });

  function leaveScreen(): void {
    setIsDeleting(false);
    showToast({ message: t('delete.done') });
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('actions.more', { ns: 'common' })}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={document.name}
        actions={[
          { label: t('edit.title'), icon: Pencil, onPress: () => setIsEditing(true) },
          {
            label: deleteLabel,
            icon: Trash,
            destructive: true,
            onPress: () => setIsDeleting(true),
          },
        ]}
      />
      {isEditing && <EditDocumentSheet document={document} onClose={() => setIsEditing(false)} />}
      <ConfirmSheet
        destructive
        visible={isDeleting}
        title={t('delete.title')}
        message={t('delete.message', { name: document.name })}
        confirmLabel={deleteLabel}
        loading={deleteDocument.isPending}
        error={deleteDocument.error}
        onClose={() => setIsDeleting(false)}
        onConfirm={() => deleteDocument.mutate(undefined, { onSuccess: leaveScreen })}
      />
    </>
  );
}
