import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, createPage, fakeApi, type FakeRequest } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { buildVoyage } from '../../../test/voyageFactories';
import { VoyagesScreen } from './VoyagesScreen';

const URL = '/api/v1/voyages';

test('opens a voyage from its card', async () => {
  fakeApi.on('get', URL, createPage([buildVoyage()]));
  const { getCurrentRoute } = await renderScreen(VoyagesScreen);

  fireEvent.press(await screen.findByText('18,000 t free'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Voyage', params: { voyageId: 'voyage-1' } });
});

test('filters by group', async () => {
  fakeApi.on('get', URL, ({ query }: FakeRequest) =>
    createPage(query.group === 'draft' ? [] : [buildVoyage()]),
  );
  await renderScreen(VoyagesScreen);

  fireEvent.press(await screen.findByText('Drafts'));

  expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});

test('offers a viewer no way to create a voyage', async () => {
  fakeApi.on('get', URL, createPage([]));
  await renderScreen(VoyagesScreen, { membership: { role: 'viewer', type: 'owner' } });

  await screen.findByText('No current voyages');

  expect(screen.queryByText('New voyage')).toBeNull();
});

test.each(['shipper', 'broker'] as const)(
  'leads a %s without voyages to the Market',
  async (type) => {
    fakeApi.on('get', URL, createPage([]));
    await renderScreen(VoyagesScreen, { membership: { type } });

    expect(await screen.findByText('Find a vessel')).toBeOnTheScreen();
    expect(screen.queryByText('New voyage')).toBeNull();
  },
);

test('shows a failure instead of an empty list', async () => {
  fakeApi.on('get', URL, createErrorResponse(500, 'internal_error', 'Server failure'));
  await renderScreen(VoyagesScreen);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText('No current voyages')).toBeNull();
});
