import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QueuedEntry } from '../../core/queue/entries';
import { Button, Notice, Row, spacing, Stack, StatusPill } from '../../ui';
import { useErrorToast } from '../session';
import { DiscardEntrySheet } from './DiscardEntrySheet';
import { useQueue } from './useQueue';

interface QueuedEntryRowProps {
  /** Undefined for a row that came from the server. */
  entry: QueuedEntry | undefined;
  /** Opens the form for a failed entry. */
  onEdit?: () => void;
  /** Offers Discard for a pending entry too. */
  canDiscardPending?: boolean;
  badgeAlignment?: 'flex-start' | 'center';
  children: ReactNode;
}

/** Adds the badge of an unsent entry to a row, and the reason and actions of a failed one. */
export function QueuedEntryRow({
  entry,
  onEdit,
  canDiscardPending = false,
  badgeAlignment = 'flex-start',
  children,
}: QueuedEntryRowProps): ReactNode {
  const { t } = useTranslation(['offline', 'common']);
  const queue = useQueue();
  const showError = useErrorToast();
  // An id, because a list may reuse this component for another entry.
  const [discardingId, setDiscardingId] = useState<string>();
  const failure = entry?.state.status === 'failed' ? entry.state.failure : undefined;
  const isPending = entry?.state.status === 'pending';

  return (
    <Stack gap="sm">
      <Row align={badgeAlignment}>
        <Stack gap="none" fill>
          {children}
        </Stack>
        {isPending && <StatusPill label={t('badge.pending')} tone="warning" />}
        {failure && <StatusPill label={t('badge.failed')} tone="error" />}
      </Row>
      {failure && <Notice tone="error" message={failure.message} />}
      {entry && (failure || (isPending && canDiscardPending)) && (
        <Row gap="lg" justify="flex-end" wrap style={styles.actions}>
          <Button
            variant="link"
            label={t('common:actions.discard')}
            onPress={() => setDiscardingId(entry.item.id)}
          />
          {failure && (
            <Button
              variant="link"
              label={t('common:actions.retry')}
              onPress={() => void queue.retry([entry.item.id]).catch(showError)}
            />
          )}
          {failure?.isEditable && onEdit && (
            <Button variant="link" label={t('common:actions.edit')} onPress={onEdit} />
          )}
        </Row>
      )}
      {entry && entry.item.id === discardingId && entry.state.status !== 'synced' && (
        <DiscardEntrySheet entry={entry} onClose={() => setDiscardingId(undefined)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets already include vertical space.
  actions: { marginVertical: -spacing.sm },
});
