import { onlineManager, useQuery } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { renderUi } from '../../test/renderUi';
import { ApiError, NetworkError } from '../core/api/errors';
import { QueryScreen, QueryView, Screen, Text } from '.';

function VesselView({ fetchName }: { fetchName: () => Promise<string> }) {
  const query = useQuery({ queryKey: ['vessel'], queryFn: fetchName });
  return <QueryView query={query}>{(name) => <Text>{name}</Text>}</QueryView>;
}

function VesselScreen({ fetchName }: { fetchName: () => Promise<string> }) {
  const query = useQuery({ queryKey: ['vessel'], queryFn: fetchName });
  return (
    <QueryScreen query={query} title="Vessel">
      {(name) => (
        <Screen>
          <Text>{name}</Text>
        </Screen>
      )}
    </QueryScreen>
  );
}

function NestedVesselScreen({ fetchName }: { fetchName: () => Promise<string> }) {
  const query = useQuery({ queryKey: ['vessel'], queryFn: fetchName });
  return (
    <QueryScreen query={query} title="Vessel">
      {() => (
        <Screen>
          <QueryView query={query}>{(name) => <Text>{name}</Text>}</QueryView>
        </Screen>
      )}
    </QueryScreen>
  );
}

test('a screen and its section report a failed refresh once', async () => {
  const fetchName = jest.fn().mockResolvedValueOnce('Tern').mockRejectedValue(new NetworkError());
  const { queryClient } = renderUi(<NestedVesselScreen fetchName={fetchName} />);
  await screen.findByText('Tern');

  await act(() => queryClient.refetchQueries());

  expect(await screen.findAllByText(/Couldn’t refresh/)).toHaveLength(1);
});

describe.each([
  ['QueryView', VesselView],
  ['QueryScreen', VesselScreen],
])('%s', (_name, Vessel) => {
  async function renderWithFailedRefetch(error: Error) {
    const fetchName = jest.fn().mockResolvedValueOnce('Baltic Heron').mockRejectedValue(error);
    const { queryClient } = renderUi(<Vessel fetchName={fetchName} />);
    await screen.findByText('Baltic Heron');
    await act(() => queryClient.refetchQueries());
  }

  test('shows a skeleton while loading', async () => {
    renderUi(<Vessel fetchName={() => new Promise(() => {})} />);
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('shows the offline state when paused without data', async () => {
    onlineManager.setOnline(false);
    renderUi(<Vessel fetchName={jest.fn().mockResolvedValue('Baltic Heron')} />);
    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });

  test('loads the data on Retry after an error', async () => {
    const fetchName = jest
      .fn()
      .mockRejectedValueOnce(new NetworkError())
      .mockResolvedValue('Baltic Heron');
    renderUi(<Vessel fetchName={fetchName} />);
    await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));
    expect(await screen.findByText('Baltic Heron')).toBeOnTheScreen();
  });

  test('keeps cached data and warns when a refetch fails', async () => {
    await renderWithFailedRefetch(new NetworkError());
    await screen.findByText(/Couldn’t refresh/);
    expect(screen.getByText('Baltic Heron')).toBeOnTheScreen();
  });

  test.each([403, 404])(
    'replaces cached data with the message of a %d response',
    async (status) => {
      await renderWithFailedRefetch(
        new ApiError({ status, code: 'unavailable', message: 'This vessel is unavailable.' }),
      );
      await screen.findByText('This vessel is unavailable.');
      expect(screen.queryByText('Baltic Heron')).toBeNull();
    },
  );

  test.each([403, 404])('offers no Retry after a %d response', async (status) => {
    await renderWithFailedRefetch(new ApiError({ status, code: 'refused', message: 'Refused.' }));
    await screen.findByText('Refused.');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
