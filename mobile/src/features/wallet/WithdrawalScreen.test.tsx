import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, fakeApi, NETWORK_FAILURE } from '../../../test/fakeApi';
import { fillField, pressText } from '../../../test/renderForm';
import { renderScreen } from '../../../test/renderScreen';
import { buildTransaction, buildWalletOverview } from '../../../test/walletFactories';
import { WithdrawalScreen } from './WithdrawalScreen';

const URL = '/api/v1/withdrawals';

async function reviewWithdrawal(amount: string) {
  fakeApi.on('get', '/api/v1/wallets', buildWalletOverview());
  const result = await renderScreen(WithdrawalScreen, { params: { currency: 'USD' } });
  await screen.findByLabelText('Amount');
  await fillField('Amount', amount);
  await fillField('IBAN or account number', '12345678');
  await pressText('Review withdrawal');
  return result;
}

test('sends the request only after confirmation', async () => {
  fakeApi.on('post', URL, buildTransaction({ type: 'withdrawal' }));
  const { getCurrentRoute } = await reviewWithdrawal('15k');
  expect(screen.getByText('$15,000.00')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', URL)).toEqual([]);

  await pressText('Request withdrawal');

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Transaction' }));
  expect(fakeApi.getRequests('post', URL)[0]?.body).toEqual({
    amount: '15000.00',
    currency: 'USD',
    accountName: 'Granaria Trading',
    accountNumber: '12345678',
  });
});

test('refuses an amount above the balance', async () => {
  await reviewWithdrawal('124,600.01');

  expect(screen.getByText('Only $124,600.00 is available')).toBeOnTheScreen();
  expect(screen.queryByText('Request withdrawal')).toBeNull();
});

test('shows a server error beside its field and keeps the input', async () => {
  fakeApi.on(
    'post',
    URL,
    createErrorResponse(422, 'validation_failed', 'Invalid', { accountNumber: 'Enter an IBAN' }),
  );
  await reviewWithdrawal('100');

  await pressText('Request withdrawal');

  expect(await screen.findByText('Enter an IBAN')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('12345678')).toBeOnTheScreen();
});

test('retries a lost request with the same idempotency key', async () => {
  fakeApi.on('post', URL, NETWORK_FAILURE);
  await reviewWithdrawal('100');
  await pressText('Request withdrawal');
  await screen.findByText(/Can’t reach Keelway/);

  await pressText('Review withdrawal');
  await pressText('Request withdrawal');

  const keys = fakeApi.getRequests('post', URL).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
