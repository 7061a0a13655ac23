import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEnquiry, buildQuote } from '../../../../test/enquiryFactories';
import { fakeApi } from '../../../../test/fakeApi';
import { renderScreen } from '../../../../test/renderScreen';
import { QuoteFormScreen } from './QuoteFormScreen';

const URL = '/api/v1/enquiries/enquiry-1';

test.each([
  ['shipper', null],
  ['carrier', 10],
] as const)(
  'the counter of a %s repeats the last quote with depositPct %s',
  async (role, depositPct) => {
    fakeApi.on('get', URL, buildEnquiry({ role }));
    fakeApi.on('post', `${URL}/quotes`, buildQuote());
    const { getCurrentRoute } = await renderScreen(QuoteFormScreen, {
      params: { enquiryId: 'enquiry-1' },
    });

    fireEvent.changeText(await screen.findByLabelText('Rate'), '29');
    fireEvent.press(screen.getByRole('button', { name: 'Send quote' }));

    await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Enquiry' }));
    expect(fakeApi.getRequests('post', `${URL}/quotes`)[0]?.body).toMatchObject({
      rate: '29.00',
      currency: 'USD',
      quantityT: 20000,
      depositPct,
    });
  },
);
