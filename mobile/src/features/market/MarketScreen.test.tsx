import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createPage, fakeApi } from '../../../test/fakeApi';
import {
  buildCargoListing,
  buildListing,
  buildSavedSearch,
  buildVesselListing,
} from '../../../test/marketFactories';
import { pickPort, SANTOS } from '../../../test/ports';
import { fillField, pressText } from '../../../test/renderForm';
import { renderScreen } from '../../../test/renderScreen';
import { MarketScreen } from './MarketScreen';
import { removeDuplicates } from './removeDuplicates';

const VESSELS_URL = '/api/v1/market/vessels';
const CARGO_URL = '/api/v1/market/cargo';

function getQueries(url = VESSELS_URL) {
  return fakeApi.getRequests('get', url).map((request) => request.query);
}

async function renderMarket(listings = [buildListing()]) {
  fakeApi.on('get', VESSELS_URL, createPage(listings));
  const result = await renderScreen(MarketScreen);
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return result;
}

async function searchText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await screen.findByText('Save search');
}

test('shows a voyage with its rate, free tonnes and verified badge', async () => {
  await renderMarket();

  expect(screen.getByText('$31.50')).toBeOnTheScreen();
  expect(screen.getByText(/^18,000\st free$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Verified')).toBeOnTheScreen();
});

test('marks an own listing', async () => {
  await renderMarket([buildListing({ orgId: 'org-1' })]);

  expect(screen.getByText('Your listing')).toBeOnTheScreen();
});

test.each([
  [buildListing(), 'Voyage', { voyageId: 'voyage-1' }],
  [buildVesselListing(), 'Vessel', { vesselId: 'vessel-1' }],
  [buildCargoListing(), 'CargoOrder', { cargoOrderId: 'cargo-1' }],
])('opens the detail screen of listing %#', async (listing, name, params) => {
  const { getCurrentRoute } = await renderMarket([listing]);

  fireEvent.press(screen.getByText(listing.title));

  expect(getCurrentRoute()).toMatchObject({ name, params });
});

test('starts a carrier on the Cargo tab', async () => {
  fakeApi.on('get', CARGO_URL, createPage([buildCargoListing()]));

  await renderScreen(MarketScreen, { membership: { type: 'owner' } });

  expect(await screen.findByText('Soybeans')).toBeOnTheScreen();
});

test('sends one request for a burst of keystrokes', async () => {
  await renderMarket();

  fireEvent.changeText(screen.getByRole('searchbox'), 's');
  fireEvent.changeText(screen.getByRole('searchbox'), 'sa');
  await searchText('san ');

  await waitFor(() => expect(getQueries()).toEqual([{}, { text: 'san' }]));
});

test('applies the filter sheet and shows its chips', async () => {
  await renderMarket([]);

  fireEvent.press(screen.getByLabelText('Filters'));
  await pickPort('Loads near', SANTOS);
  await fillField('Min. deadweight', '25k');
  await pressText('Show results');

  expect(await screen.findByText('Near Santos')).toBeOnTheScreen();
  await waitFor(() =>
    expect(getQueries().at(-1)).toEqual({ nearPort: 'BRSSZ', radiusNm: 500, minDwt: 25000 }),
  );
});

test('rejects a maximum below the minimum', async () => {
  await renderMarket();

  await pressText('DWT');
  await fillField('Min. deadweight', '30000');
  await fillField('Max. deadweight', '20000');
  await pressText('Show results');

  expect(await screen.findByText('Can’t be less than the minimum')).toBeOnTheScreen();
});

test('sorts by rate', async () => {
  await renderMarket();

  await pressText('Earliest laycan');
  fireEvent.press(await screen.findByText('Best rate'));

  await waitFor(() => expect(getQueries().at(-1)).toEqual({ sort: 'rate' }));
});

test('clears the search from the no-results state', async () => {
  await renderMarket([]);
  await searchText('atlantis');

  fireEvent.press(await screen.findByText('Clear filters'));

  expect(await screen.findByText('No vessels on the Market')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

test('shows a failure instead of an empty list', async () => {
  fakeApi.on('get', VESSELS_URL, createErrorResponse(500, 'internal_error', 'Failed'));

  await renderScreen(MarketScreen);

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('saves the search under a suggested name', async () => {
  fakeApi.on('post', '/api/v1/saved-searches', buildSavedSearch());
  await renderMarket();
  await searchText('heron');

  await pressText('Save search');
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  await screen.findByText('Search saved');
  expect(fakeApi.getRequests('post', '/api/v1/saved-searches')).toMatchObject([
    { body: { name: '“heron”', tab: 'vessels', filters: { text: 'heron' } } },
  ]);
});

test('applies a saved search, which can then be edited', async () => {
  fakeApi.on('get', '/api/v1/saved-searches', createPage([buildSavedSearch()]));
  fakeApi.on('get', '/api/v1/ports/BRSSZ', SANTOS);
  fakeApi.on('get', CARGO_URL, createPage([buildCargoListing()]));
  await renderScreen(MarketScreen, { params: { savedSearchId: 'search-1' } });

  fireEvent.press(await screen.findByLabelText('Remove Near Santos'));

  await waitFor(() =>
    expect(getQueries(CARGO_URL)).toEqual([
      { text: 'soy', sort: 'rate', nearPort: 'BRSSZ', radiusNm: 500 },
      { text: 'soy', sort: 'rate' },
    ]),
  );
});

test('keeps one row for a listing that is on two pages', () => {
  const pages = [createPage([buildListing()]), createPage([buildListing(), buildVesselListing()])];

  const data = removeDuplicates({ pages, pageParams: [] });

  expect(data?.pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual([
    'voyage-1',
    'window-1',
  ]);
});
