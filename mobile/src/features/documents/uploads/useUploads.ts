import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../ui';
import { useApi, useApiCache, useSession } from '../../session';
import { DOCUMENTS_URL, type DocumentScope } from '../queries';
import { sendUpload, useUploadStore, type Upload, type UploadRequest } from './uploadStore';

function useOwnerKey(): string {
  const session = useSession();
  return `${session?.token}:${session?.organizationId}`;
}

/** Returns the active organization's running and failed uploads, for `scope` if it is given. */
export function useUploads(scope?: DocumentScope): Upload[] {
  const ownerKey = useOwnerKey();
  return Object.values(useUploadStore()).filter(
    (upload) =>
      upload.ownerKey === ownerKey && (!scope || upload.scope.entityId === scope.entityId),
  );
}

/** Returns a function that starts an upload, or retries the one with the same id. */
export function useStartUpload(): (request: Omit<UploadRequest, 'ownerKey'>) => Promise<void> {
  const { t } = useTranslation('documents', { keyPrefix: 'upload' });
  const { api } = useApi();
  const cache = useApiCache();
  const ownerKey = useOwnerKey();

  return async (request) => {
    const { name } = request.file;
    if (await sendUpload(api, { ...request, ownerKey })) {
      cache.invalidate([DOCUMENTS_URL]);
      showToast({ message: t('done', { name }), icon: Check });
    } else if (request.id in useUploadStore.getState()) {
      // The user may have left the screen that shows the cause.
      showToast({ message: t('failed', { name }), icon: CircleAlert });
    }
  };
}
