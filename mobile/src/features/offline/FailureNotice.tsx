import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueuedEntry } from '../../core/queue/entries';
import { Button, Notice, Row, Stack } from '../../ui';
import { useErrorToast } from '../session';
import { DiscardEntrySheet } from './DiscardEntrySheet';
import { useQueue } from './useQueue';

interface FailureNoticeProps {
  /** Undefined for a row that came from the server. */
  entry: QueuedEntry | undefined;
  /** Opens the entry's form. */
  onEdit?: () => void;
}

/** Why the server rejected `entry`, and what its author can do. Nothing unless it has failed. */
export function FailureNotice({ entry, onEdit }: FailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const queue = useQueue();
  const showError = useErrorToast();
  // An id, because a list may reuse this component for another entry.
  const [discardingId, setDiscardingId] = useState<string>();
  if (entry?.state.status !== 'failed') return null;
  const { message, isEditable } = entry.state.failure;
  const { id } = entry.item;

  return (
    <Stack gap="none">
      <Notice tone="error" message={message} />
      <Row gap="lg" justify="flex-end" wrap>
        <Button variant="link" label={t('actions.discard')} onPress={() => setDiscardingId(id)} />
        <Button
          variant="link"
          label={t('actions.retry')}
          onPress={() => void queue.retry([id]).catch(showError)}
        />
        {isEditable && onEdit && (
          <Button variant="link" label={t('actions.edit')} onPress={onEdit} />
        )}
      </Row>
      {id === discardingId && (
        <DiscardEntrySheet entry={entry} onClose={() => setDiscardingId(undefined)} />
      )}
    </Stack>
  );
}
