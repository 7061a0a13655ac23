import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, createPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { buildStatement, buildStatementEvent } from '../../../test/settlementFactories';
import type { Statement } from './queries';
import { StatementScreen } from './StatementScreen';

const URL = '/api/v1/bookings/booking-1/freight-statement';

async function renderStatement(overrides: Partial<Statement> = {}, balance = '50000.00') {
  fakeApi.on('get', URL, buildStatement(overrides));
  fakeApi.on('get', '/api/v1/wallets', createPage([{ currency: 'USD', balance, held: '0.00' }]));
  const result = await renderScreen(StatementScreen, { params: { bookingId: 'booking-1' } });
  await screen.findByText('KW-27-0142');
  return result;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function getSentBodies(action: string) {
  return fakeApi.getRequests('post', `${URL}/${action}`).map(({ body }) => body);
}

test('shows each line with its source', async () => {
  await renderStatement();

  for (const text of ['$20,000.00', '1,000 t tallied × $20.00/t', '$3,500.00', '$21,500.00']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByText(/^[-−]\$2,000\.00$/)).toBeOnTheScreen();
});

test('shows when the deposit is released', async () => {
  await renderStatement();

  expect(screen.getByText(/Goes to the carrier by .*Mar/)).toBeOnTheScreen();
});

test('says when laytime could not be counted', async () => {
  await renderStatement({ laytimeSource: 'incomplete_sof' });

  expect(screen.getByText(/Laytime couldn’t be counted in full/)).toBeOnTheScreen();
});

test('pays the revision on screen', async () => {
  await renderStatement({ revision: 3 });
  fakeApi.on('post', `${URL}/pay`, buildStatement({ status: 'paid' }));

  await pressButton('Pay $21,500.00');
  await pressButton('Pay from wallet');

  await screen.findByText('Statement paid');
  expect(getSentBodies('pay')).toEqual([{ revision: 3 }]);
});

test('keeps the confirmed revision when the statement is reissued behind the sheet', async () => {
  await renderStatement();
  fakeApi.on('post', `${URL}/pay`, createErrorResponse(409, 'statement_revised', 'It was revised'));
  await pressButton('Pay $21,500.00');
  fakeApi.on('get', URL, buildStatement({ revision: 2, payableAmount: '30000.00' }));
  await pressButton('Pay from wallet');
  await screen.findByText('Pay $30,000.00', { includeHiddenElements: true });

  await pressButton('Pay from wallet');

  await screen.findByText('It was revised');
  expect(getSentBodies('pay')).toEqual([{ revision: 1 }, { revision: 1 }]);
});

test('offers a top-up of exactly the shortfall', async () => {
  const { getCurrentRoute } = await renderStatement({}, '21000.01');

  await pressButton('Pay $21,500.00');
  await pressButton('Top up $499.99');

  expect(getCurrentRoute()?.name).toBe('TopUp');
  expect(getCurrentRoute()?.params).toEqual({ currency: 'USD', amount: '499.99' });
});

test('sends a dispute with its remark', async () => {
  await renderStatement();
  fakeApi.on('post', `${URL}/dispute`, buildStatement());

  await pressButton('Dispute');
  fireEvent.changeText(await screen.findByLabelText('What is wrong?'), 'It rained');
  await pressButton('Send dispute');

  await screen.findByText('Dispute sent');
  expect(getSentBodies('dispute')).toEqual([{ revision: 1, remark: 'It rained' }]);
});

test('states the refund and the remainder of a negative total', async () => {
  await renderStatement({
    allowedActions: ['accept', 'dispute'],
    payer: 'carrier',
    payableAmount: '700.00',
    depositRefundableAmount: '2000.00',
  });

  await pressButton('Accept');

  expect(await screen.findByText('Back to your wallet')).toBeOnTheScreen();
  expect(screen.getByText('Heron Bulk Lines then owes you $700.00.')).toBeOnTheScreen();
});

test('lets the carrier refer a dispute', async () => {
  await renderStatement({
    role: 'carrier',
    status: 'disputed',
    allowedActions: ['reissue', 'refer'],
    history: [buildStatementEvent({ kind: 'disputed', role: 'shipper', remark: 'It rained' })],
  });
  fakeApi.on('post', `${URL}/refer`, buildStatement());

  await pressButton(/Refer to Keelway/);
  fireEvent.changeText(await screen.findByLabelText('Your side of it'), 'It did not');
  await pressButton('Refer dispute');

  await screen.findByText('Dispute referred');
  expect(getSentBodies('refer')).toEqual([{ revision: 1, remark: 'It did not' }]);
});

test('lets the payee record a payment outside Keelway', async () => {
  await renderStatement({ role: 'carrier', allowedActions: ['reissue', 'record_payment'] });
  fakeApi.on('post', `${URL}/record-payment`, buildStatement());

  await pressButton(/Record as paid outside Keelway/);
  await pressButton('Record as paid');

  await screen.findByText('Payment recorded');
  expect(getSentBodies('record-payment')).toEqual([{ revision: 1 }]);
});

test('disables payment offline', async () => {
  await renderStatement();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Pay $21,500.00' })).toBeDisabled();
});
