import { fireEvent, screen } from '@testing-library/react-native';

import { createPage, fakeApi } from '../../../test/fakeApi';
import { buildSavedSearch } from '../../../test/marketFactories';
import { renderScreen } from '../../../test/renderScreen';
import { SavedSearchesScreen } from './SavedSearchesScreen';

const LIST_URL = '/api/v1/saved-searches';
const SEARCH_URL = `${LIST_URL}/search-1`;

function renderSavedSearches() {
  fakeApi.on('get', LIST_URL, createPage([buildSavedSearch()]));
  return renderScreen(SavedSearchesScreen);
}

async function chooseAction(label: string) {
  fireEvent.press(await screen.findByLabelText('Actions for Santos cargo'));
  fireEvent.press(await screen.findByText(label));
}

test('opens a search on the Market', async () => {
  const { getCurrentRoute } = await renderSavedSearches();

  fireEvent.press(await screen.findByText('Cargo · “soy” · Near Santos'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Tabs',
    params: { screen: 'Market', params: { savedSearchId: 'search-1' } },
  });
});

test('renames a search', async () => {
  await renderSavedSearches();
  await chooseAction('Rename');
  const renamedSearch = { ...buildSavedSearch(), name: 'Soy' };
  fakeApi.on('patch', SEARCH_URL, renamedSearch);
  fakeApi.on('get', LIST_URL, createPage([renamedSearch]));

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Soy');
  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Soy')).toBeOnTheScreen();
  expect(fakeApi.getRequests('patch', SEARCH_URL)).toMatchObject([{ body: { name: 'Soy' } }]);
});

test('deletes a search after confirmation', async () => {
  await renderSavedSearches();
  await chooseAction('Delete');
  await screen.findByText('Delete this search?');
  fakeApi.on('delete', SEARCH_URL, {});
  fakeApi.on('get', LIST_URL, createPage([]));

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('No saved searches')).toBeOnTheScreen();
});
