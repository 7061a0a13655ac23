import { useInfiniteQuery } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import { renderUi } from '../../test/renderUi';
import { PagedList, Text } from '.';

type Page = { items: string[]; nextCursor: string | null };

function PortList({ fetchPage }: { fetchPage: (cursor: string) => Promise<Page> }) {
  const query = useInfiniteQuery({
    queryKey: ['ports'],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
  return (
    <PagedList
      query={query}
      keyExtractor={(name) => name}
      renderItem={(name) => <Text>{name}</Text>}
      getSectionTitle={(name) => name.charAt(0)}
      empty={<Text>No ports</Text>}
    />
  );
}

test('shows the empty state for a page without items', async () => {
  renderUi(<PortList fetchPage={async () => ({ items: [], nextCursor: null })} />);
  expect(await screen.findByText('No ports')).toBeOnTheScreen();
});

test('shows an error instead of the empty state when the first page fails', async () => {
  renderUi(<PortList fetchPage={jest.fn().mockRejectedValue(new Error('failed'))} />);
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText('No ports')).toBeNull();
});

test('adds one heading per run of items', async () => {
  renderUi(
    <PortList
      fetchPage={async () => ({ items: ['Riga', 'Rotterdam', 'Santos'], nextCursor: null })}
    />,
  );
  await screen.findByText('Santos');
  expect(screen.getAllByRole('heading').map((heading) => heading.children[0])).toEqual(['R', 'S']);
});

test('keeps loaded items and retries a failed next page', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce({ items: ['Riga'], nextCursor: 'page-2' })
    .mockRejectedValueOnce(new Error('failed'))
    .mockResolvedValueOnce({ items: ['Santos'], nextCursor: null });
  renderUi(<PortList fetchPage={fetchPage} />);
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  await screen.findByText('Santos');
  expect(screen.getByText('Riga')).toBeOnTheScreen();
  expect(fetchPage).toHaveBeenLastCalledWith('page-2');
});
