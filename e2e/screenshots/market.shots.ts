import { createOrganization, signIn } from '../support/actors';
import { createTrade } from '../support/bookings';
import { expect, test } from '../support/fixtures';
import { createLongTextBooking, LONG_COMMODITY, LONG_VESSEL_NAME } from '../support/longText';
import { pickPort } from '../support/pickPort';

test('market', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('ana@granaria.example'), '/market');
  await page.getByRole('button', { name: 'Filters' }).click();
  await pickPort(page, 'Loads near', 'Santos');
  await expect(page.getByRole('radio', { name: /^250/ })).toBeVisible();
  await capture(page, 'market-filters');

  await page.getByRole('button', { name: 'Show results' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Baltic Heron').first()).toBeVisible();
  await capture(page, 'market');

  await page.getByRole('tab', { name: 'Cargo' }).first().click();
  await expect(page.getByText('Your listing').first()).toBeVisible();
  await capture(page, 'market-cargo');

  await page.getByRole('searchbox').fill('Atlantis');
  await expect(page.getByText('No cargo found')).toBeVisible();
  await capture(page, 'market-no-results');

  await page.getByRole('button', { name: 'Save this search' }).click();
  await expect(page.getByLabel('Name', { exact: true })).toBeVisible();
  await capture(page, 'market-save-search');

  await page.getByRole('button', { name: 'Saved searches' }).click();
  await expect(page.getByText('Grain to Rotterdam')).toBeVisible();
  await capture(page, 'saved-searches');

  await page.getByRole('button', { name: 'Actions for Grain to Rotterdam' }).click();
  await expect(page.getByText('Rename')).toBeVisible();
  await capture(page, 'saved-search-actions');
});

test('market sort and port picker', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('nikos@heron.example'), '/market');
  await page.getByRole('button', { name: 'Earliest laycan' }).click();
  await expect(page.getByText('Newest first')).toBeVisible();
  await capture(page, 'market-sort');

  await page.getByText('Newest first').click();
  await page.getByRole('button', { name: 'Near', exact: true }).click();
  await page.getByRole('button', { name: 'Loads near', exact: true }).click();
  await expect(page.getByText('Major ports')).toBeVisible();
  await capture(page, 'port-picker');
});

test('market with long text', async ({ openApp, capture }) => {
  const { shipper, carrier } = await createLongTextBooking();
  const page = await openApp(shipper, '/market');
  await page.getByRole('searchbox').fill('Stella Maris');
  await expect(page.getByText(LONG_VESSEL_NAME).first()).toBeVisible();
  await capture(page, 'market-long-text');

  const carrierPage = await openApp(carrier, '/market');
  await carrierPage.getByRole('searchbox').fill('galvanized');
  await expect(carrierPage.getByText(LONG_COMMODITY).first()).toBeVisible();
  await capture(carrierPage, 'market-cargo-long-text');
});

test('no saved searches', async ({ openApp, capture }) => {
  const page = await openApp(await createOrganization({ type: 'shipper' }), '/saved-searches');
  await expect(page.getByText('No saved searches')).toBeVisible();
  await capture(page, 'saved-searches-empty');
});

test('no matches', async ({ openApp, capture }) => {
  const { carrier, voyage } = await createTrade();
  const page = await openApp(carrier, `/matches?vesselId=${voyage.vesselId}`);
  await expect(page.getByText('Nothing to match')).toBeVisible();
  await capture(page, 'matches-empty');
});

test('matches', async ({ openApp, capture }) => {
  const shipper = await signIn('ana@granaria.example');
  const { items } = await shipper.api.get('/api/v1/market/cargo', { query: { loadPort: 'BRSSZ' } });
  const listing = items.find(({ organizationName }) => organizationName === 'Granaria Trading');
  const page = await openApp(shipper, `/matches?cargoOrderId=${listing?.id}`);
  await expect(page.getByText(/fits? this cargo/)).toBeVisible();
  await capture(page, 'matches');
});

test('organization profile', async ({ openApp, capture }) => {
  const shipper = await signIn('ana@granaria.example');
  const { items } = await shipper.api.get('/api/v1/market/vessels', { query: { text: 'heron' } });
  const page = await openApp(shipper, `/organizations/${items[0]?.orgId}`);
  await expect(page.getByText('Voyages completed')).toBeVisible();
  await capture(page, 'organization-profile');
});
