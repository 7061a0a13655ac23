import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '../../../platform/files';
import { usePlatform } from '../../../platform/PlatformContext';
import { Button, type ButtonProps } from '../../../ui';
import type { DocumentScope } from '../queries';
import { FileSourceSheet } from './FileSourceSheet';
import { ScopeSheet } from './ScopeSheet';
import { useStartUpload } from './useUploads';

interface AddDocumentButtonProps extends Pick<ButtonProps, 'variant'> {
  /** If it is omitted, the user first chooses a record. */
  scope?: DocumentScope;
}

export function AddDocumentButton({ scope, variant }: AddDocumentButtonProps): ReactNode {
  const { t } = useTranslation('documents');
  const { createId } = usePlatform();
  const startUpload = useStartUpload();
  const [openSheet, setOpenSheet] = useState<'scope' | 'source' | null>(null);
  const [chosenScope, setChosenScope] = useState<DocumentScope>();
  const targetScope = scope ?? chosenScope;

  function uploadFile(file: PickedFile): void {
    if (targetScope) void startUpload({ id: createId(), scope: targetScope, file });
  }

  return (
    <>
      <Button
        variant={variant}
        icon={Plus}
        label={t('upload.add')}
        onPress={() => setOpenSheet(scope ? 'source' : 'scope')}
      />
      <ScopeSheet
        visible={openSheet === 'scope'}
        onClose={() => setOpenSheet(null)}
        onSelect={(selection) => {
          setChosenScope(selection);
          setOpenSheet('source');
        }}
      />
      <FileSourceSheet
        visible={openSheet === 'source'}
        onClose={() => setOpenSheet(null)}
        onPick={uploadFile}
      />
    </>
  );
}
