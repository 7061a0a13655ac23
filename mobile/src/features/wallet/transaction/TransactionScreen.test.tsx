import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { fakeApi } from '../../../../test/fakeApi';
import { renderScreen } from '../../../../test/renderScreen';
import { buildTransaction } from '../../../../test/walletFactories';
import { TransactionScreen } from './TransactionScreen';

test('shares the amount, the account and the reference of a bank transfer', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const transfer = buildTransaction({
    method: 'bank_transfer',
    status: 'pending',
    providerRef: 'KW123',
    bankTransferInstructions: 'IBAN GB33',
  });
  fakeApi.on('get', '/api/v1/transactions/transaction-1', transfer);
  await renderScreen(TransactionScreen, { params: { transactionId: 'transaction-1' } });

  fireEvent.press(await screen.findByRole('button', { name: 'Share bank details' }));

  expect(share).toHaveBeenCalledWith({
    message: 'Transfer $500.00 (USD) to:\nIBAN GB33\nPayment reference: KW123',
  });
});
