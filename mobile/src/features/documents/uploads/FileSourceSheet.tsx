import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../i18n/useFormat';
import { CameraPermissionError, type PickedFile } from '../../../platform/files';
import { usePlatform } from '../../../platform/PlatformContext';
import { ActionSheet, showToast } from '../../../ui';
import { useErrorToast } from '../../session';

const MAX_FILE_MB = 25;
const MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

interface FileSourceSheetProps {
  visible: boolean;
  onClose: () => void;
  onPick: (file: PickedFile) => void;
}

export function FileSourceSheet({ onPick, ...sheetProps }: FileSourceSheetProps): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'upload' });
  const format = useFormat();
  const { device, files } = usePlatform();
  const showErrorToast = useErrorToast();

  /** A camera's own name for a photo is a counter or a UUID. */
  function buildPhotoName(): string {
    return t('photoName', { time: format.dateTime(new Date().toISOString()) });
  }

  function acceptFile(file: PickedFile | null): void {
    if (!file) return;
    if (file.sizeBytes <= MAX_FILE_MB * 2 ** 20) return onPick(file);
    showToast({
      message: t('tooLarge', { name: file.name, limit: MAX_FILE_MB }),
      icon: CircleAlert,
    });
  }

  function showPickerError(error: unknown): void {
    if (!(error instanceof CameraPermissionError)) return showErrorToast(error);
    showToast({
      message: t('cameraDenied'),
      icon: Camera,
      action: {
        label: t('openSettings'),
        onPress: () => void device.openSettings().catch(showErrorToast),
      },
    });
  }

  const sources = [
    { label: t('files'), icon: FolderOpen, pickFile: () => files.pickDocument(MIME_TYPES) },
    { label: t('photos'), icon: Images, pickFile: () => files.pickPhoto(buildPhotoName()) },
    { label: t('camera'), icon: Camera, pickFile: () => files.takePhoto(buildPhotoName()) },
  ];

  return (
    <ActionSheet
      {...sheetProps}
      title={t('add')}
      subtitle={t('limits', { limit: MAX_FILE_MB })}
      actions={sources.map(({ pickFile, ...action }) => ({
        ...action,
        onPress: () => void pickFile().then(acceptFile, showPickerError),
      }))}
    />
  );
}
