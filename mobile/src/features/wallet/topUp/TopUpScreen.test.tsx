import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, fakeApi, NETWORK_FAILURE } from '../../../../test/fakeApi';
import { pressText } from '../../../../test/renderForm';
import { renderScreen, type RenderOptions } from '../../../../test/renderScreen';
import {
  buildPendingCardTopUp,
  buildTransaction,
  buildWalletOverview,
} from '../../../../test/walletFactories';
import type { Transaction } from '../queries';
import { TopUpScreen } from './TopUpScreen';

const TRANSACTION_URL = '/api/v1/transactions/transaction-1';
const PAY_DEPOSIT_URL = '/api/v1/bookings/booking-1/pay-deposit';

function renderTopUp(params: object = {}, options: RenderOptions = {}) {
  fakeApi.setDefault('get', '/api/v1/wallets', buildWalletOverview());
  return renderScreen(TopUpScreen, {
    params: { currency: 'USD', amount: '500.00', ...params },
    ...options,
  });
}

async function openCheckout(params?: object) {
  fakeApi.on('post', '/api/v1/top-ups', buildPendingCardTopUp());
  fakeApi.on('get', TRANSACTION_URL, buildPendingCardTopUp());
  await renderTopUp(params);
  fireEvent.press(await screen.findByText('Continue to payment'));
  await screen.findByText(/Finish checkout/i);
}

async function payByCard(status: Transaction['status'], params?: object) {
  await openCheckout(params);
  if (status !== 'pending') fakeApi.on('get', TRANSACTION_URL, buildTransaction({ status }));
  fireEvent.press(screen.getByText(/Finish checkout/i));
}

test.each([
  ['succeeded', 'The money is in your wallet.'],
  ['failed', 'Top-up failed'],
  ['pending', 'Top-up pending'],
] as const)('shows the result of a %s card payment', async (status, expected) => {
  await payByCard(status);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('keeps the amount for another attempt', async () => {
  await payByCard('failed');

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByDisplayValue('500.00')).toBeOnTheScreen();
});

test('reloads a checkout that failed to load', async () => {
  await openCheckout();

  fireEvent.press(screen.getByText(/Fail to load checkout/i));
  await pressText('Retry');

  expect(screen.getByText(/Finish checkout/i)).toBeOnTheScreen();
});

test('offers only a bank transfer without a gateway, and shows its reference', async () => {
  const transfer = buildTransaction({
    method: 'bank_transfer',
    status: 'pending',
    providerRef: 'KW23456789AB',
    bankTransferInstructions: 'Example Bank',
  });
  fakeApi.on('get', '/api/v1/wallets', buildWalletOverview({ topUpMethods: ['bank_transfer'] }));
  fakeApi.on('post', '/api/v1/top-ups', transfer);
  fakeApi.on('get', TRANSACTION_URL, transfer);
  await renderTopUp();
  const submitButton = await screen.findByText('Get bank details');
  expect(screen.queryByText('Card')).toBeNull();

  fireEvent.press(submitButton);

  expect(await screen.findByText('KW23456789AB')).toBeOnTheScreen();
});

test('shows no form to a viewer', async () => {
  await renderTopUp({}, { membership: { role: 'viewer' } });

  expect(screen.getByRole('heading', { name: /access|permission/i })).toBeOnTheScreen();
  expect(screen.queryByText('Continue to payment')).toBeNull();
});

describe('for a deposit', () => {
  const params = { bookingId: 'booking-1' };

  test('tops up exactly the shortfall, then pays the deposit once', async () => {
    fakeApi.on('post', PAY_DEPOSIT_URL, {});
    await payByCard('succeeded', params);

    expect(await screen.findByText(/Deposit paid/)).toBeOnTheScreen();
    expect(fakeApi.getRequests('post', '/api/v1/top-ups')[0]?.body).toEqual({
      amount: '500.00',
      currency: 'USD',
      method: 'card',
    });
    expect(fakeApi.getRequests('post', PAY_DEPOSIT_URL)).toHaveLength(1);
  });

  test.each(['failed', 'pending'] as const)('pays nothing after a %s top-up', async (status) => {
    await payByCard(status, params);

    expect(await screen.findByText(/The deposit isn’t paid yet/)).toBeOnTheScreen();
    expect(fakeApi.getRequests('post', PAY_DEPOSIT_URL)).toEqual([]);
  });

  test('says that the money stays in the wallet when the booking has expired', async () => {
    fakeApi.on('post', PAY_DEPOSIT_URL, createErrorResponse(409, 'deposit_overdue', 'Too late.'));
    await payByCard('succeeded', params);

    expect(await screen.findByText('The money stays in your wallet. Too late.')).toBeOnTheScreen();
  });

  test('retries the deposit after a network failure', async () => {
    fakeApi.on('post', PAY_DEPOSIT_URL, NETWORK_FAILURE);
    await payByCard('succeeded', params);
    await screen.findByText(/We couldn’t confirm the deposit/);
    fakeApi.on('post', PAY_DEPOSIT_URL, {});

    await pressText('Retry');

    expect(await screen.findByText(/Deposit paid/)).toBeOnTheScreen();
  });
});
