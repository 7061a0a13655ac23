import { randomUUID } from 'node:crypto';

import { createOrganization } from './support/actors';
import { expect, test } from './support/fixtures';
import { createVessel } from './support/fleet';
import { pickPort } from './support/pickPort';

/** Returns a word that no other test's listing contains. */
function createKeyword(): string {
  return `K${randomUUID().slice(0, 8)}`;
}

function buildAvailability(openPort: string) {
  return [{ openPort, fromDate: '2090-02-01', toDate: '2090-02-15' }];
}

test('narrows the Market by text, distance and deadweight', async ({ openApp }) => {
  const keyword = createKeyword();
  const owner = await createOrganization({ type: 'owner' });
  const vessels = [
    {
      name: `${keyword} Near`,
      imo: '9074729',
      dwt: 38200,
      availability: buildAvailability('BRPNG'),
    },
    {
      name: `${keyword} Small`,
      imo: '9176187',
      dwt: 9000,
      availability: buildAvailability('BRSSZ'),
    },
    {
      name: `${keyword} Far`,
      imo: '9321483',
      dwt: 38200,
      availability: buildAvailability('NLRTM'),
    },
  ];
  for (const vessel of vessels) await createVessel(owner, { ...vessel, listed: true });
  const page = await openApp(await createOrganization({ type: 'shipper' }), '/market');
  const cards = page.getByRole('button', { name: new RegExp(keyword) });

  await page.getByRole('searchbox').pressSequentially(keyword);
  await expect(cards).toHaveCount(3);
  await expect(page.getByRole('searchbox')).toBeFocused();

  await page.getByRole('button', { name: 'Filters' }).click();
  await pickPort(page, 'Loads near', 'Santos');
  await page.getByLabel('Min. deadweight', { exact: true }).click();
  await page.getByLabel('Min. deadweight', { exact: true }).fill('25k');
  await page.getByRole('button', { name: 'Show results' }).click();
  await expect(cards).toHaveText([/Near/]);

  await page.getByRole('button', { name: 'Remove Near Santos' }).click();
  await expect(cards).toHaveCount(2);
});

test('a saved search notifies of a new listing and finds it', async ({ openApp }) => {
  const keyword = createKeyword();
  const shipper = await createOrganization({ type: 'shipper' });
  const page = await openApp(shipper, '/market');
  await page.getByRole('searchbox').fill(keyword);
  await page.getByRole('button', { name: 'Save this search' }).click();
  await page.getByLabel('Name', { exact: true }).click();
  await page.getByLabel('Name', { exact: true }).fill('My ships');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Search saved')).toBeVisible();

  const name = `${keyword} Star`;
  await createVessel(await createOrganization({ type: 'owner' }), { name, listed: true });

  const notificationsPage = await openApp(shipper, '/notifications');
  await expect(notificationsPage.getByText('New match for “My ships”')).toBeVisible();

  const searchesPage = await openApp(shipper, '/saved-searches');
  await searchesPage.getByText('My ships').click();
  await expect(searchesPage.getByRole('searchbox')).toHaveValue(keyword);
  await expect(searchesPage.getByText(name)).toBeVisible();
});
