import { StackActions } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QueuedEntry } from '../../core/queue/entries';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Card, EmptyState, Screen, ScreenHeader, spacing, Text } from '../../ui';
import { useAccount, useApiQuery, useErrorToast, useOrganization } from '../session';
import { getEditRoute } from './editRoute';
import { QueuedEntryRow } from './QueuedEntryRow';
import { useQueue, useUnsentEntries } from './useQueue';

function EntryCard({ entry, onEdit }: { entry: QueuedEntry; onEdit: () => void }): ReactNode {
  const { t } = useTranslation('offline');
  const format = useFormat();
  const isInActiveOrganization = entry.organizationId === useOrganization().id;
  const membership = useAccount().memberships.find(({ orgId }) => orgId === entry.organizationId);
  const voyage = useApiQuery('/api/v1/voyages/{voyage_id}', {
    path: { voyage_id: entry.voyageId },
    enabled: isInActiveOrganization,
  });
  const ownerName = isInActiveOrganization
    ? voyage.data?.vessel.name
    : membership?.organization.name;
  const isEditable = entry.state.status === 'failed' && entry.state.failure.isEditable;

  return (
    <View style={styles.card}>
      <Card>
        <QueuedEntryRow
          entry={entry}
          canDiscardPending
          onEdit={isInActiveOrganization ? onEdit : undefined}
        >
          <Text variant="label">
            {[t(`kinds.${entry.item.kind}`), ownerName].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="cardTitle">{entry.label}</Text>
          <Text variant="caption">{t('savedAt', { time: format.dateTime(entry.createdAt) })}</Text>
          {isEditable && !isInActiveOrganization && membership && (
            <Text variant="caption">{t('switchToEdit', { name: ownerName })}</Text>
          )}
        </QueuedEntryRow>
      </Card>
    </View>
  );
}

export function UnsentEntriesScreen({ navigation }: ScreenProps<'UnsentEntries'>): ReactNode {
  const { t } = useTranslation('offline');
  const queue = useQueue();
  const showError = useErrorToast();
  const entries = useUnsentEntries();
  const [failedEntries, sortedEntries] = useMemo(() => {
    const failed = entries.filter(({ state }) => state.status === 'failed');
    return [failed, [...failed, ...entries.filter(({ state }) => state.status === 'pending')]];
  }, [entries]);

  function editEntry(entry: QueuedEntry): void {
    const { name, params } = getEditRoute(entry);
    navigation.dispatch(StackActions.push(name, params));
  }

  function retryFailedEntries(): void {
    queue.retry(failedEntries.map(({ item }) => item.id)).catch(showError);
  }

  const subtitle = entries.length > 0 ? t('subtitle', { count: entries.length }) : undefined;
  return (
    <Screen
      scroll={false}
      header={<ScreenHeader title={t('title')} subtitle={subtitle} />}
      footer={
        failedEntries.length > 1 && <Button label={t('retryAll')} onPress={retryFailedEntries} />
      }
    >
      <FlashList
        data={sortedEntries}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item }) => <EntryCard entry={item} onEdit={() => editEntry(item)} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState icon={CloudCheck} title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  card: { paddingBottom: spacing.md },
});
