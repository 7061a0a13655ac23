import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isFailed, type QueuedEntry } from '../../core/queue/entries';
import { StatusPill } from '../../ui';

/** The badge of an entry for which `isUnsent` is true. */
export function QueueBadge({ entry }: { entry: QueuedEntry | undefined }): ReactNode {
  const { t } = useTranslation('offline');
  return isFailed(entry) ? (
    <StatusPill label={t('badge.failed')} tone="error" />
  ) : (
    <StatusPill label={t('badge.pending')} tone="warning" />
  );
}
