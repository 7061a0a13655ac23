import { signIn } from '../support/actors';
import { expect, test } from '../support/fixtures';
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
