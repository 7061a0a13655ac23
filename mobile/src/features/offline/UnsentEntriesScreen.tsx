import { FlashList } from '@shopify/flash-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isFailed } from '../../core/queue/entries';
import { Button, EmptyState, Screen, ScreenHeader, spacing } from '../../ui';
import { useErrorToast } from '../session';
import { UnsentEntryCard } from './UnsentEntryCard';
import { useQueue, useUnsentEntries } from './useQueue';

export function UnsentEntriesScreen(): ReactNode {
  const { t } = useTranslation('offline');
  const queue = useQueue();
  const showError = useErrorToast();
  const entries = useUnsentEntries();
  const [failedEntries, sortedEntries] = useMemo(() => {
    const failed = entries.filter(isFailed);
    return [failed, [...failed, ...entries.filter(({ state }) => state.status === 'pending')]];
  }, [entries]);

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
        renderItem={({ item: entry }) => (
          <View style={styles.card}>
            <UnsentEntryCard key={entry.item.id} entry={entry} />
          </View>
        )}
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
