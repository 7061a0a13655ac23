import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { buildMembership } from '../../../test/sessionFactories';
import { buildTransaction, buildWallet, buildWalletOverview } from '../../../test/walletFactories';
import { WalletScreen } from './WalletScreen';

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(() => {
  fakeApi.on('get', '/api/v1/wallets', buildWalletOverview());
  fakeApi.on('get', '/api/v1/transactions', createPage([]));
});

test('shows the balance, and a sign only on amounts that changed it', async () => {
  fakeApi.on(
    'get',
    '/api/v1/transactions',
    createPage([
      buildTransaction({ id: '1', amount: '1.00' }),
      buildTransaction({ id: '2', amount: '2.00', status: 'failed' }),
      buildTransaction({ id: '3', amount: '3.00', type: 'deposit_hold', direction: 'outgoing' }),
      buildTransaction({ id: '4', amount: '4.00', type: 'deposit_release', direction: 'outgoing' }),
    ]),
  );
  await renderScreen(WalletScreen);

  for (const text of ['$124,600.00', '+$1.00', '$2.00', '−$3.00', '$4.00']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('filters the transactions by category', async () => {
  fakeApi.on('get', '/api/v1/transactions', ({ query }) =>
    createPage(query.category === 'payments' ? [] : [buildTransaction()]),
  );
  await renderScreen(WalletScreen);

  fireEvent.press(await screen.findByText('Payments'));

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

test('shows an error instead of an empty list when the transactions fail to load', async () => {
  fakeApi.on('get', '/api/v1/transactions', createErrorResponse(503, 'unavailable', 'Down'));
  await renderScreen(WalletScreen);

  expect((await screen.findAllByText('Retry')).length).toBeGreaterThan(0);
  expect(screen.queryByText('No transactions yet')).toBeNull();
});

test('hides the money actions from a viewer', async () => {
  fakeApi.on('get', '/api/v1/wallets', buildWalletOverview({ allowedActions: [] }));
  await renderScreen(WalletScreen, { membership: { role: 'viewer' } });

  await screen.findByText('No transactions yet');
  expect(screen.queryByRole('button', { name: /Top up|Withdraw$/ })).toBeNull();
});

test('tops up in the selected currency', async () => {
  const { getCurrentRoute } = await renderScreen(WalletScreen);

  await pressButton('Currencies');
  await pressButton(/EUR/);
  await screen.findByText('Available · EUR');
  await pressButton('Top up');

  expect(getCurrentRoute()).toMatchObject({ name: 'TopUp', params: { currency: 'EUR' } });
});

test('refreshes the account after changing the default currency', async () => {
  fakeApi.on('put', '/api/v1/wallets/default', buildWalletOverview());
  fakeApi.on(
    'get',
    '/api/v1/me/memberships',
    createPage([buildMembership({ defaultCurrency: 'EUR' })]),
  );
  const { sessionStore } = await renderScreen(WalletScreen);

  await pressButton('Currencies');
  await pressButton(/EUR/);
  await pressButton('Currencies');
  await pressButton('Make EUR the default');

  await waitFor(() =>
    expect(sessionStore.getState().session?.account.memberships).toMatchObject([
      { organization: { defaultCurrency: 'EUR' } },
    ]),
  );
});

test('opens the booking of a held deposit', async () => {
  const items = [buildWallet({ held: '58000.00', depositCount: 1 })];
  fakeApi.on('get', '/api/v1/wallets', buildWalletOverview({ items }));
  fakeApi.on(
    'get',
    '/api/v1/deposits',
    createPage([
      {
        bookingId: 'booking-1',
        bookingReference: 'KW-26-0118',
        carrierName: 'Selat Marine',
        heldAmount: '58000.00',
        currency: 'USD',
        heldAt: '2026-12-14T12:00:00Z',
      },
    ]),
  );
  const { getCurrentRoute } = await renderScreen(WalletScreen);

  await pressButton('$58,000.00 held in 1 deposit');
  await pressButton(/KW-26-0118/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Booking', params: { bookingId: 'booking-1' } });
});

test('shares the statement', async () => {
  const { adapters } = await renderScreen(WalletScreen);

  await pressButton('Download statement');
  await pressButton('All time');

  await waitFor(() =>
    expect(adapters.files.share).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'keelway-statement-USD.csv' }),
    ),
  );
});

test('opens on the currency that has funds when the default wallet is empty', async () => {
  const emptyAmounts = { balance: '0.00', held: '0.00', reserved: '0.00' };
  const items = [
    buildWallet(emptyAmounts),
    buildWallet({
      ...emptyAmounts,
      id: 'wallet-2',
      currency: 'IDR',
      isDefault: false,
      held: '5.00',
    }),
  ];
  fakeApi.on('get', '/api/v1/wallets', buildWalletOverview({ items }));

  await renderScreen(WalletScreen);

  expect(await screen.findByText('Available · IDR')).toBeOnTheScreen();
});
