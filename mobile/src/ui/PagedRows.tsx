import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ListGroup } from './ListGroup';
import type { PagedQueryState } from './PagedList';
import { QueryView } from './QueryView';
import { SkeletonList } from './SkeletonList';
import { Stack } from './Stack';
import { Text } from './Text';

interface PagedRowsProps<Item> {
  query: PagedQueryState<Item>;
  /** Returns an element with a key. */
  renderItem: (item: Item) => ReactNode;
  emptyMessage: string;
  /** Cards are separated by a gap. Rows share one card. */
  variant?: 'card' | 'row';
}

/** A short paged list for a sheet or a scrolling screen, where `PagedList` cannot be nested. */
export function PagedRows<Item>({
  query,
  renderItem,
  emptyMessage,
  variant = 'row',
}: PagedRowsProps<Item>): ReactNode {
  const { t } = useTranslation();
  const Container = variant === 'row' ? ListGroup : Stack;
  return (
    <QueryView query={query} skeleton={<SkeletonList variant={variant} count={1} />}>
      {({ pages }) => {
        const items = pages.flatMap((page) => page.items);
        if (items.length === 0) {
          return (
            <Text variant="bodySmall" tone="secondary">
              {emptyMessage}
            </Text>
          );
        }
        return (
          <>
            <Container>{items.map(renderItem)}</Container>
            {query.hasNextPage && (
              <Button
                variant="muted"
                label={t('actions.showMore')}
                loading={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </>
        );
      }}
    </QueryView>
  );
}
