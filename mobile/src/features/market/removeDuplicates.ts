import type { ListingsQuery } from './queries';

/** Keeps each listing's first row. An edit to its sort key can move it onto a later page. */
export function removeDuplicates(data: ListingsQuery['data']): ListingsQuery['data'] {
  const seenIds = new Set<string>();
  return (
    data && {
      ...data,
      pages: data.pages.map((page) => ({
        ...page,
        items: page.items.filter(({ id }) => !seenIds.has(id) && seenIds.add(id)),
      })),
    }
  );
}
