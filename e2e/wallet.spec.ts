import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createOrganization } from './support/actors';
import { expect, test } from './support/fixtures';
import { fundWallet, payByCard, setGatewayStatus } from './support/wallet';

async function enterTopUp(page: Page, amount: string) {
  await page.getByRole('button', { name: 'Top up', exact: true }).click();
  await page.getByLabel('Amount', { exact: true }).fill(amount);
}

async function expectBalanceAfterDone(page: Page, expected: string) {
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByTestId('wallet-balance')).toHaveText(expected);
}

test('a card top-up is added to the balance', async ({ openApp }) => {
  const page = await openApp(await createOrganization({ type: 'shipper' }), '/wallet');

  await enterTopUp(page, '2,500.50');
  await payByCard(page, 'succeeded');

  await expect(page.getByText('The money is in your wallet.')).toBeVisible();
  await expectBalanceAfterDone(page, '$2,500.50');
  await expect(page.getByRole('button', { name: /Card ·· 4242/ })).toContainText('+$2,500.50');
});

test('a failed card top-up adds nothing', async ({ openApp }) => {
  const page = await openApp(await createOrganization({ type: 'shipper' }), '/wallet');

  await enterTopUp(page, '100');
  await payByCard(page, 'failed');

  await expect(page.getByRole('heading', { name: 'Top-up failed' })).toBeVisible();
  await expectBalanceAfterDone(page, '$0.00');
});

test('a pending card top-up is polled until it succeeds', async ({ openApp }) => {
  const shipper = await createOrganization({ type: 'shipper' });
  const page = await openApp(shipper, '/wallet');
  await enterTopUp(page, '100');
  await payByCard(page, 'pending');
  await expect(page.getByRole('heading', { name: 'Top-up pending' })).toBeVisible();

  const { items } = await shipper.api.get('/api/v1/transactions');
  await setGatewayStatus(items[0]?.providerRef ?? null, 'succeeded');

  await expect(page.getByText('The money is in your wallet.')).toBeVisible();
  await expectBalanceAfterDone(page, '$100.00');
});

test('a withdrawal reserves its amount', async ({ openApp }) => {
  const owner = await createOrganization({ type: 'owner' });
  await fundWallet(owner, '1000.00');
  const page = await openApp(owner, '/wallet');

  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await page.getByLabel('Amount', { exact: true }).fill('600');
  await page.getByLabel('IBAN or account number').fill('GB82 WEST 1234 5698 7654 32');
  await page.getByRole('button', { name: 'Review withdrawal' }).click();
  await page.getByRole('button', { name: 'Request withdrawal' }).click();

  await expect(page.getByText('·· 5432')).toBeVisible();
  await expectBalanceAfterDone(page, '$400.00');
  await expect(page.getByText('$600.00 being withdrawn')).toBeVisible();
});

test('a top-up needs a connection', async ({ openApp }) => {
  const page = await openApp(await createOrganization({ type: 'shipper' }), '/wallet');
  await enterTopUp(page, '100');

  await page.context().setOffline(true);

  await expect(page.getByText('Moving money needs a connection.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue to payment' })).toBeDisabled();
});

test('the statement downloads as CSV', async ({ openApp }) => {
  const owner = await createOrganization({ type: 'owner' });
  await fundWallet(owner, '1000.00');
  const page = await openApp(owner, '/wallet');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Download statement' }).click();
  await page.getByRole('button', { name: 'All time' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('"USD","1000.00"');
});
