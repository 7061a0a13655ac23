import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueuedEntry } from '../../core/queue/entries';
import { ConfirmSheet } from '../../ui';
import { useErrorToast } from '../session';
import { useQueue } from './useQueue';

interface DiscardEntrySheetProps {
  entry: QueuedEntry;
  onClose: () => void;
}

export function DiscardEntrySheet({ entry, onClose }: DiscardEntrySheetProps): ReactNode {
  const { t } = useTranslation('offline');
  const queue = useQueue();
  const showError = useErrorToast();

  function discardEntry(): void {
    onClose();
    queue.discard([entry.item.id]).catch(showError);
  }

  return (
    <ConfirmSheet
      visible
      destructive
      onClose={onClose}
      onConfirm={discardEntry}
      title={t('discard.title')}
      message={t('discard.message', { label: entry.label })}
      confirmLabel={t('discard.action')}
    />
  );
}
