import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Page } from '../../core/api/types';
import { Button, ListGroup, QueryView, SkeletonList, Text } from '../../ui';
import { getPagedItems } from '../session';

interface PagedRowsProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** Returns an element with a key. */
  renderItem: (item: Item) => ReactNode;
  emptyMessage: string;
}

/** A short paged list for a sheet or a scrolling screen, where `PagedList` cannot be nested. */
export function PagedRows<Item>({
  query,
  renderItem,
  emptyMessage,
}: PagedRowsProps<Item>): ReactNode {
  const { t } = useTranslation('documents');
  const items = getPagedItems(query);
  return (
    <QueryView query={query} skeleton={<SkeletonList variant="row" count={1} />}>
      {() => (
        <>
          {items.length > 0 ? (
            <ListGroup>{items.map(renderItem)}</ListGroup>
          ) : (
            <Text variant="bodySmall" tone="secondary">
              {emptyMessage}
            </Text>
          )}
          {query.hasNextPage && (
            <Button
              variant="link"
              label={t('list.showMore')}
              loading={query.isFetchingNextPage}
              onPress={() => void query.fetchNextPage()}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
