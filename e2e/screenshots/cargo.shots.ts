import type { Schema } from '../../mobile/src/core/api/types';
import { createOrganization, signIn } from '../support/actors';
import { expect, test } from '../support/fixtures';
import { createLongTextBooking, LONG_COMMODITY } from '../support/longText';

const SHIPPER_EMAIL = 'ana@granaria.example';

async function getOrderId(group: Schema<'CargoOrderGroup'>, commodity: string) {
  const { api } = await signIn(SHIPPER_EMAIL);
  const { items } = await api.get('/api/v1/cargo-orders', { query: { group } });
  return items.find((order) => order.commodity === commodity)?.id;
}

test('cargo', async ({ openApp, capture }) => {
  const page = await openApp(await signIn(SHIPPER_EMAIL), '/cargo');
  await expect(page.getByText('Soybean hulls').first()).toBeVisible();
  await capture(page, 'cargo');
});

for (const [name, email, group] of [
  ['cargo-order', SHIPPER_EMAIL, 'open'],
  ['cargo-order-shipping', SHIPPER_EMAIL, 'shipping'],
  ['cargo-order-market', 'ingrid@meridian.example', 'open'],
] as const) {
  test(name, async ({ openApp, capture }) => {
    const orderId = await getOrderId(group, 'Soybeans');
    const page = await openApp(await signIn(email), `/cargo-orders/${orderId}`);
    await expect(page.getByRole('heading', { name: 'Soybeans' })).toBeVisible();
    await capture(page, name);
  });
}

test('cargo order form', async ({ openApp, capture }) => {
  const url = `/cargo-orders/form?cargoOrderId=${await getOrderId('draft', 'Raw sugar')}`;
  const page = await openApp(await signIn(SHIPPER_EMAIL), url);
  await expect(page.getByRole('textbox').first()).toHaveValue('Raw sugar');
  await capture(page, 'cargo-order-form');
});

test('no cargo orders', async ({ openApp, capture }) => {
  const page = await openApp(
    await createOrganization({ type: 'shipper', name: 'Andes Fruit' }),
    '/cargo',
  );
  await expect(page.getByText('No cargo orders yet')).toBeVisible();
  await capture(page, 'cargo-empty');

  await page.getByRole('button', { name: 'New order' }).first().click();
  await page.getByRole('button', { name: 'Post order' }).click();
  await capture(page, 'cargo-order-form-errors');
});

test('cargo order with long text', async ({ openApp, capture }) => {
  const page = await openApp((await createLongTextBooking()).shipper, '/cargo');
  await expect(page.getByText(LONG_COMMODITY)).toBeVisible();
  await capture(page, 'cargo-long-text');

  await page.getByText(LONG_COMMODITY).click();
  await expect(page.getByRole('button', { name: 'Find a vessel' })).toBeVisible();
  await capture(page, 'cargo-order-long-text');

  await page.getByRole('button', { name: 'More actions' }).click();
  await expect(page.getByText('Cancel order')).toBeVisible();
  await capture(page, 'cargo-order-actions');

  await page.getByText('Cancel order').click();
  await expect(page.getByText('Keep order')).toBeVisible();
  await capture(page, 'cargo-order-cancel');
});
