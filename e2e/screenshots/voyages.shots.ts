import type { Schema } from '../../mobile/src/core/api/types';
import { signIn, type Actor } from '../support/actors';
import { expect, test } from '../support/fixtures';

async function getVoyageId(carrier: Actor, group: Schema<'VoyageGroup'>, vesselName: string) {
  const { items } = await carrier.api.get('/api/v1/voyages', { query: { group } });
  return items.find(({ vessel }) => vessel.name === vesselName)?.id;
}

test('voyages', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('nikos@heron.example'), '/voyages');
  await expect(page.getByText('Pacific Heron').first()).toBeVisible();
  await capture(page, 'voyages');
});

test('voyages, empty', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('omar@levant.example'), '/voyages');
  await capture(page, 'voyages-empty');
});

test('voyage for its carrier', async ({ openApp, capture }) => {
  const carrier = await signIn('nikos@heron.example');
  const page = await openApp(
    carrier,
    `/voyages/${await getVoyageId(carrier, 'upcoming', 'Coral Heron')}`,
  );
  await expect(page.getByText('Santos', { exact: true }).first()).toBeVisible();
  await capture(page, 'voyage-carrier');
  await page.getByRole('button').filter({ hasNotText: /./ }).last().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'voyage-actions');
});

test('voyage on the Market', async ({ openApp, capture }) => {
  const voyageId = await getVoyageId(
    await signIn('nikos@heron.example'),
    'upcoming',
    'Coral Heron',
  );
  const page = await openApp(await signIn('tom@ferrovale.example'), `/voyages/${voyageId}`);
  await expect(page.getByText('Heron Bulk Lines')).toBeVisible();
  await capture(page, 'voyage-market');
});

test('voyage form', async ({ openApp, capture }) => {
  const carrier = await signIn('nikos@heron.example');
  const voyageId = await getVoyageId(carrier, 'draft', 'Aegean Heron');
  const page = await openApp(carrier, `/voyages/form?voyageId=${voyageId}`);
  await expect(page.getByText('Aegean Heron').last()).toBeVisible();
  await capture(page, 'voyage-form');
});
