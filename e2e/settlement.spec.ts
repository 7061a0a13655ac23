import { createTrade } from './support/bookings';
import { fillField, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createCompletedBooking, LAYTIME_TERMS, recordPortCalls } from './support/settlement';
import { fundWallet, payByCard } from './support/wallet';

test('takes a booking from request through demurrage to a paid statement', async ({ openApp }) => {
  test.slow();
  const { carrier, shipper, voyage } = await createTrade({ laytimeTerms: LAYTIME_TERMS });
  await fundWallet(shipper, '20000.00');

  const shipperPage = await openApp(shipper, `/bookings/request?voyageId=${voyage.id}`);
  await fillField(shipperPage, 'Quantity', '1,000');
  await pressButton(shipperPage, 'Send request');
  await expect(shipperPage.getByText(/^KW-\d\d-\d{4}$/)).toBeVisible();

  const bookingPage = await openApp(carrier, new URL(shipperPage.url()).pathname);
  await pressButton(bookingPage, 'Confirm');
  await pressButton(bookingPage, 'Confirm booking');
  await pressButton(shipperPage, 'Pay $2,000.00');
  await pressButton(shipperPage, 'Pay from wallet');
  await expect(shipperPage.getByText('Deposit paid (10%)')).toBeVisible();

  await recordPortCalls(carrier, voyage.id);
  const voyagePage = await openApp(carrier, `/voyages/${voyage.id}`);
  await pressButton(voyagePage, 'More actions');
  await voyagePage.getByRole('button', { name: 'Complete voyage' }).click();
  await voyagePage
    .getByRole('dialog', { name: 'Complete this voyage?' })
    .getByRole('button', { name: 'Complete voyage' })
    .click();

  await pressButton(shipperPage, 'Review and pay');
  await expect(shipperPage.getByText('$3,500.00', { exact: true }).last()).toBeVisible();
  await pressButton(shipperPage, 'Pay $21,500.00');
  await pressButton(shipperPage, 'Top up $3,500.00');
  await payByCard(shipperPage, 'succeeded');
  await expect(shipperPage.getByText('The money is in your wallet.')).toBeVisible();
  await pressButton(shipperPage, 'Done');
  await pressButton(shipperPage, 'Pay $21,500.00');
  await pressButton(shipperPage, 'Pay from wallet');

  await expect(shipperPage.getByText(/Nothing is left to pay/)).toBeVisible();
  await expect(bookingPage.getByText('Shipper paid')).toBeVisible();
  const [shipperWallets, carrierWallets] = await Promise.all(
    [shipper, carrier].map(({ api }) => api.get('/api/v1/wallets')),
  );
  expect(shipperWallets?.items).toMatchObject([{ balance: '0.00', held: '0.00' }]);
  expect(carrierWallets?.items).toMatchObject([{ balance: '23500.00', held: '0.00' }]);
});

test('a disputed statement is amended and reissued', async ({ openApp }) => {
  const { carrier, shipper, booking } = await createCompletedBooking();
  const url = `/bookings/${booking.id}/freight-statement`;

  const shipperPage = await openApp(shipper, url);
  await pressButton(shipperPage, 'Dispute');
  await fillField(shipperPage, 'What is wrong?', 'It rained for three hours');
  await pressButton(shipperPage, 'Send dispute');
  await expect(shipperPage.getByText('Stays held during the dispute')).toBeVisible();

  const carrierPage = await openApp(carrier, url);
  await pressButton(carrierPage, 'Amend');
  await fillField(carrierPage, 'Demurrage', '1,750');
  await fillField(carrierPage, 'Remark for the shipper', 'Agreed');
  await pressButton(carrierPage, 'Reissue statement');

  await expect(carrierPage.getByText('Reissued for $19,750.00')).toBeVisible();
  await expect(shipperPage.getByRole('button', { name: 'Pay $19,750.00' })).toBeVisible();
});
