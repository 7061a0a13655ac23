import FileUp from 'lucide-react-native/icons/file-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../core/api/errors';
import { useFormat } from '../../../i18n/useFormat';
import {
  Button,
  Card,
  ErrorNotice,
  IconButton,
  IconTile,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../../../ui';
import type { DocumentScope } from '../queries';
import { removeUpload, type Upload } from './uploadStore';
import { useStartUpload, useUploads } from './useUploads';

function UploadCard({ upload }: { upload: Upload }): ReactNode {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const startUpload = useStartUpload();
  const { id, file, fraction, error } = upload;
  const isFileRefused = error instanceof ApiError && [413, 415].includes(error.status);

  return (
    <Card padding="md">
      <Row gap="md">
        <IconTile icon={FileUp} tone={error ? 'error' : 'brand'} />
        <Stack fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {file.name}
          </Text>
        </Stack>
        <IconButton
          icon={X}
          label={t('upload.cancel', { name: file.name })}
          onPress={() => removeUpload(id)}
        />
      </Row>
      {error ? (
        <ErrorNotice error={error} />
      ) : (
        <ProgressBar
          fraction={fraction}
          label={t('upload.uploading')}
          startCaption={t(fraction < 1 ? 'upload.uploading' : 'upload.processing')}
          endCaption={format.percent(Math.floor(fraction * 100))}
        />
      )}
      {Boolean(error) && !isFileRefused && (
        <Button
          variant="muted"
          label={t('actions.retry', { ns: 'common' })}
          onPress={() => void startUpload(upload)}
        />
      )}
    </Card>
  );
}

export function UploadCards({ scope }: { scope?: DocumentScope }): ReactNode {
  return useUploads(scope).map((upload) => <UploadCard key={upload.id} upload={upload} />);
}
