import type { Schema } from '../../mobile/src/core/api/types';
import { createOrganization, signIn, type Actor } from '../support/actors';
import { expect, test } from '../support/fixtures';
import { createLongTextBooking, LONG_VESSEL_NAME } from '../support/longText';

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
  const page = await openApp(
    await createOrganization({ type: 'shipper', name: 'Andes Fruit' }),
    '/voyages',
  );
  await expect(page.getByText('No current voyages')).toBeVisible();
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
  await page.getByRole('button', { name: 'More actions' }).click();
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

test('voyages of a shipper', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('ana@granaria.example'), '/voyages');
  await expect(page.getByText('Selat Dawn').first()).toBeVisible();
  await capture(page, 'voyages-shipper');
});

test('voyages with long text', async ({ openApp, capture }) => {
  const page = await openApp((await createLongTextBooking()).carrier, '/voyages');
  await expect(page.getByText(LONG_VESSEL_NAME)).toBeVisible();
  await capture(page, 'voyages-long-text');
});

test('voyage form without a vessel', async ({ openApp, capture }) => {
  const page = await openApp(await createOrganization({ type: 'owner' }), '/voyages/form');
  await expect(page.getByText('Your fleet has no vessels yet.')).toBeVisible();
  await capture(page, 'voyage-form-no-vessel');
});
