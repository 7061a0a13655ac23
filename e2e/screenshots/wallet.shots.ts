import { addMember, createOrganization, signIn } from '../support/actors';
import { createBooking } from '../support/bookings';
import { closeSheet, expectSheet, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { fundWallet, payByCard } from '../support/wallet';

test('wallet', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('ana@granaria.example'), '/wallet');
  await expect(page.getByTestId('wallet-balance')).toBeVisible();
  await capture(page, 'wallet');

  await page.getByRole('button', { name: /\d currencies/ }).click();
  await capture(page, 'wallet-currencies');
  await closeSheet(page);

  await pressButton(page, 'Download statement');
  await expectSheet(page, 'Download statement');
  await capture(page, 'wallet-statement');
});

test('large amounts, to a viewer', async ({ openApp, capture }) => {
  const admin = await createOrganization({ type: 'shipper' });
  await fundWallet(admin, '148250000000.00', 'IDR');
  await admin.api.put('/api/v1/wallets/default', { body: { currency: 'IDR' } });
  const page = await openApp(await addMember(admin, 'viewer'), '/wallet');
  await expect(page.getByTestId('wallet-balance')).toBeVisible();
  await capture(page, 'wallet-viewer');
});

test('withdrawal', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('ana@granaria.example'), '/wallet/withdraw?currency=USD');
  await page.getByLabel('Amount', { exact: true }).fill('15,000');
  await page.getByLabel('IBAN or account number').fill('GB82 WEST 1234 5698 7654 32');
  await capture(page, 'withdrawal');

  await page.getByRole('button', { name: 'Review withdrawal' }).click();
  await capture(page, 'withdrawal-confirmation');
});

test('transaction', async ({ openApp, capture }) => {
  const shipper = await signIn('ana@granaria.example');
  const { items } = await shipper.api.get('/api/v1/transactions', {
    query: { category: 'withdrawals' },
  });
  const page = await openApp(shipper, `/transactions/${items[0]?.id}`);
  await expect(page.getByText('·· 5432')).toBeVisible();
  await capture(page, 'transaction');
});

test('empty wallet and bank transfer', async ({ openApp, capture }) => {
  const page = await openApp(await createOrganization({ type: 'shipper' }), '/wallet');
  await expect(page.getByText('No transactions yet')).toBeVisible();
  await capture(page, 'wallet-empty');

  await page.getByRole('button', { name: 'Top up', exact: true }).click();
  await page.getByLabel('Amount', { exact: true }).fill('50,000');
  await capture(page, 'top-up');

  await page.getByRole('button', { name: /Bank transfer/ }).click();
  await page.getByRole('button', { name: 'Get bank details' }).click();
  await expect(page.getByText('Payment reference')).toBeVisible();
  await capture(page, 'top-up-bank-transfer');
});

test('deposit by card', async ({ openApp, capture }) => {
  const { shipper, booking } = await createBooking('confirmed');
  await fundWallet(shipper, '500.00');
  const page = await openApp(
    shipper,
    `/wallet/top-up?currency=USD&amount=1500.00&bookingId=${booking.id}`,
  );
  await expect(page.getByText('Needed for the deposit')).toBeVisible();
  await capture(page, 'top-up-deposit');

  await payByCard(page, 'succeeded');
  await expect(page.getByText('Deposit paid.')).toBeVisible();
  await capture(page, 'top-up-deposit-paid');

  await page.goto('/wallet');
  await page.getByRole('button', { name: /held in 1 deposit/ }).click();
  await expect(page.getByRole('heading', { name: 'Deposits held' })).toBeVisible();
  await capture(page, 'wallet-deposits');
});

for (const status of ['succeeded', 'failed', 'pending'] as const) {
  test(`${status} top-up`, async ({ openApp, capture }) => {
    const shipper = await createOrganization({ type: 'shipper' });
    const page = await openApp(shipper, '/wallet/top-up?currency=USD&amount=50000');
    await payByCard(page, status);
    await expect(page.getByText('Status', { exact: true })).toBeVisible();
    await capture(page, `top-up-${status}`);

    if (status === 'pending') {
      await page.getByRole('button', { name: 'Return to payment' }).click();
      await expect(page.frameLocator('iframe').getByText('$50,000.00')).toBeVisible();
      await capture(page, 'top-up-checkout');
    }
  });
}
