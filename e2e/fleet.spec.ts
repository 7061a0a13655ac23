import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createOrganization, createUser } from './support/actors';
import { expect, test } from './support/fixtures';
import { createVessel, pickSpreadsheet } from './support/fleet';

async function addVessel(page: Page, imo: string) {
  await page.getByRole('button', { name: 'Add vessel' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Baltic Heron');
  await page.getByLabel('IMO number', { exact: true }).fill(imo);
  await page.getByRole('radio', { name: 'Bulk' }).click();
  await page.getByLabel('Deadweight', { exact: true }).fill('38,200');
  await page.getByRole('button', { name: 'Save vessel' }).click();
}

test('check 1: a vessel with a valid IMO number is saved and appears in Fleet', async ({
  openApp,
}) => {
  const page = await openApp(await createOrganization({ type: 'owner' }), '/fleet');

  await addVessel(page, '9074729');

  await expect(page.getByRole('button', { name: /Baltic Heron.*IMO 9074729/ })).toBeVisible();
});

test('check 2: an invalid IMO number is rejected', async ({ openApp }) => {
  const owner = await createOrganization({ type: 'owner' });
  const page = await openApp(owner, '/fleet');

  await addVessel(page, '9074728');

  await expect(page.getByText('Invalid IMO number')).toBeVisible();
  expect((await owner.api.get('/api/v1/vessels')).items).toEqual([]);
});

test('check 12: Fleet shows only the vessels of the active organization', async ({ openApp }) => {
  const admin = await createUser();
  const first = await createOrganization({ type: 'owner', name: 'First Lines', admin });
  const second = await createOrganization({ type: 'owner', name: 'Second Lines', admin });
  await createVessel(first, { name: 'Baltic Heron' });
  await createVessel(second, { name: 'Arctic Tern', imo: '9811000' });
  const page = await openApp(first, '/fleet');
  await expect(page.getByText('Baltic Heron')).toBeVisible();

  await page.getByRole('button', { name: 'First Lines, switch organization' }).click();
  await page.getByRole('button', { name: /^Second Lines/ }).click();
  await expect(page.getByRole('button', { name: /^Second Lines, switch/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Fleet' }).click();

  await expect(page.getByText('Arctic Tern')).toBeVisible();
  await expect(page.getByText('Baltic Heron')).toHaveCount(0);
});

test('a spreadsheet is imported after its unknown type is set', async ({ openApp }) => {
  const page = await openApp(await createOrganization({ type: 'owner' }), '/fleet');
  await page.getByRole('button', { name: 'Import from a spreadsheet' }).click();
  await pickSpreadsheet(
    page,
    'Name;IMO;Type;DWT\nTern;9074729;Tanker;8000\nAuk;9811000;Ro-Ro;9000',
  );

  await page.getByRole('button', { name: /^Ro-Ro/ }).click();
  await page.getByRole('button', { name: 'General cargo' }).click();
  await page.getByRole('button', { name: 'Import 2 vessels' }).click();

  await expect(page.getByText('General cargo · IMO 9811000')).toBeVisible();
  await expect(page.getByText('Tanker · IMO 9074729')).toBeVisible();
});

test('the fleet is exported as CSV', async ({ openApp }) => {
  const owner = await createOrganization({ type: 'owner' });
  await createVessel(owner);
  const page = await openApp(owner, '/fleet');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Export as CSV' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('"Baltic Heron"');
});
