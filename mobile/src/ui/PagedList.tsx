import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Divider } from './Divider';
import { QueryFallback } from './QueryFallback';
import { getVisibleData, type QueryState } from './queryState';
import { RetryNotice } from './RetryNotice';
import { SectionTitle } from './SectionTitle';
import { SkeletonList } from './SkeletonList';
import { Stack } from './Stack';
import { spacing } from './theme';
import { usePullToRefresh } from './usePullToRefresh';

export interface PagedQueryState<Item> extends QueryState<{
  pages: readonly { items: readonly Item[] }[];
}> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  /** The result of `useInfiniteQuery` over pages of `{items, nextCursor}`. */
  query: PagedQueryState<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  keyExtractor: (item: Item) => string;
  /** Shown when the query succeeds without items. */
  empty: ReactNode;
  /** Scrolls with the list and stays mounted in every state. */
  header?: ReactNode;
  /** Cards are separated by a gap, rows by a divider. */
  variant?: 'card' | 'row';
  /** Adds a heading above each run of items that share a title. */
  getSectionTitle?: (item: Item) => string;
  /** Refetches other queries of the screen together with `query` on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  testID?: string;
}

export function PagedList<Item>({
  query,
  renderItem,
  keyExtractor,
  empty,
  header,
  variant = 'card',
  getSectionTitle,
  onRefresh,
  testID,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(() => Promise.all([query.refetch(), onRefresh?.()]));
  const items = getVisibleData(query)?.pages.flatMap((page) => page.items);
  const hasRefreshError =
    items !== undefined && Boolean(query.error) && !query.isFetchNextPageError;

  function renderRow({ item, index }: { item: Item; index: number }) {
    const previousItem = items?.[index - 1];
    const sectionTitle = getSectionTitle?.(item);
    const startsSection =
      previousItem === undefined || getSectionTitle?.(previousItem) !== sectionTitle;
    return (
      <View style={variant === 'card' && styles.card}>
        {startsSection && sectionTitle !== undefined && (
          <View style={[index > 0 && styles.laterSection, variant === 'card' && styles.card]}>
            <SectionTitle variant="label" title={sectionTitle} />
          </View>
        )}
        {variant === 'row' && !startsSection && <Divider />}
        {renderItem(item, index)}
      </View>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage();
  }

  return (
    <FlashList
      testID={testID}
      data={items}
      renderItem={renderRow}
      keyExtractor={keyExtractor}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // New items sort first and must appear in view instead of above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Stack style={(Boolean(header) || hasRefreshError) && styles.card}>
          {header}
          {hasRefreshError && <RetryNotice reason="refreshFailed" onRetry={query.refetch} />}
        </Stack>
      }
      ListEmptyComponent={
        <View>
          {items ? (
            empty
          ) : (
            <QueryFallback query={query} skeleton={<SkeletonList variant={variant} />} />
          )}
        </View>
      }
      ListFooterComponent={
        <View>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('loading')} style={styles.spinner} />
          )}
          {items && query.isFetchNextPageError && !query.isFetching && (
            <RetryNotice reason="nextPageFailed" onRetry={query.fetchNextPage} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  card: { paddingBottom: spacing.md },
  laterSection: { paddingTop: spacing.md },
  spinner: { padding: spacing.lg },
});
