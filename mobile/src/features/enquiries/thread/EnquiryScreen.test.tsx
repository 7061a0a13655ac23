import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEnquiry, buildMessage, buildQuote } from '../../../../test/enquiryFactories';
import { createPage, fakeApi, NETWORK_FAILURE } from '../../../../test/fakeApi';
import { renderScreen } from '../../../../test/renderScreen';
import { EnquiryScreen } from './EnquiryScreen';

const URL = '/api/v1/enquiries/enquiry-1';

// FlatList updates its window on a timeout, which only fake timers keep inside act().
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderThread(enquiry = buildEnquiry()) {
  const replacedQuote = buildQuote({ id: 'quote-0', status: 'replaced', rate: '31.00' });
  const quoteMessages = [buildQuote(), replacedQuote].map((quote) =>
    buildMessage({ id: quote.id, kind: 'quote', quote }),
  );
  fakeApi.on('get', URL, enquiry);
  fakeApi.on('get', `${URL}/messages`, createPage([...quoteMessages, buildMessage()]));
  fakeApi.on('post', `${URL}/read`, { inbox: 0, sent: 0 });
  const result = await renderScreen(EnquiryScreen, { params: { enquiryId: 'enquiry-1' } });
  await screen.findByText('She is open in Santos.');
  return result;
}

test('shows the replaced quote and the difference from it', async () => {
  await renderThread();

  expect(screen.getByText('Quote · Replaced')).toBeOnTheScreen();
  expect(screen.getByText('↓ $1.25')).toBeOnTheScreen();
});

test('marks the enquiry as read', async () => {
  await renderThread();

  await waitFor(() => expect(fakeApi.getRequests('post', `${URL}/read`)).toHaveLength(1));
});

test('opens the booking request for the accepted quote', async () => {
  const { getCurrentRoute } = await renderThread();

  fireEvent.press(screen.getByRole('button', { name: 'Accept and book' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'BookingRequest',
    params: { quoteId: 'quote-1' },
  });
});

test('offers a new proposal in place of an expired quote', async () => {
  await renderThread(
    buildEnquiry({
      latestQuote: buildQuote({ status: 'expired' }),
      allowedActions: ['message', 'quote', 'close'],
    }),
  );

  expect(screen.getByText('Quote · Expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Propose a rate' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept and book' })).toBeNull();
});

test('keeps the text of a failed message', async () => {
  await renderThread();
  fakeApi.on('post', `${URL}/messages`, NETWORK_FAILURE);

  fireEvent.changeText(screen.getByLabelText('Message'), 'We can do 29.00');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('We can do 29.00');
});

test('hides the composer and the quote buttons from a viewer', async () => {
  await renderThread(buildEnquiry({ allowedActions: [] }));

  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Counter' })).toBeNull();
});
