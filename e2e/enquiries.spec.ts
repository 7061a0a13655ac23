import type { Page } from '@playwright/test';

import { createTrade } from './support/bookings';
import { createEnquiry, sendQuote } from './support/enquiries';
import { expect, test } from './support/fixtures';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function submitRate(page: Page, rate: string) {
  await page.getByLabel('Rate', { exact: true }).fill(rate);
  await getButton(page, 'Send quote').click();
}

test('goes from a cargo to a confirmed booking at the countered rate', async ({ openApp }) => {
  const { shipper, carrier, order, voyage } = await createTrade({ ratePerT: '20.37' });
  const shipperPage = await openApp(shipper, `/matches?cargoOrderId=${order.id}`);
  await shipperPage
    .locator('div')
    .filter({ hasText: '$20.37' })
    .filter({ has: getButton(shipperPage, 'Enquire') })
    .last()
    .getByRole('button', { name: 'Enquire', exact: true })
    .click();
  await getButton(shipperPage, 'Send enquiry').click();
  await expect(shipperPage.getByPlaceholder('Message')).toBeVisible();

  const carrierPage = await openApp(carrier, '/');
  await getButton(carrierPage, 'Enquiries, 1 unread message').click();
  await carrierPage
    .getByText(/^Can you take 1,000.t Soybeans/)
    .filter({ visible: true })
    .click();
  await getButton(carrierPage, 'Send a quote').click();
  await submitRate(carrierPage, '19.50');

  await getButton(shipperPage, 'Counter').click();
  await submitRate(shipperPage, '18.75');

  await getButton(carrierPage, 'Accept and book').click();
  await getButton(carrierPage, 'Accept quote').click();
  await getButton(carrierPage, 'Confirm').click();
  await getButton(carrierPage, 'Confirm booking').click();
  await expect(carrierPage.getByText(/The shipper has 7[12] hours left/)).toBeVisible();

  await expect(getButton(shipperPage, 'View booking')).toBeVisible();
  expect((await shipper.api.get('/api/v1/bookings')).items).toMatchObject([
    { voyageId: voyage.id, rate: '18.75', status: 'confirmed' },
  ]);
});

test('the shipper accepts a quote and requests the booking on its terms', async ({ openApp }) => {
  const { shipper, carrier, enquiryId } = await createEnquiry();
  await sendQuote(carrier, enquiryId, '19.00');
  const page = await openApp(shipper, `/enquiries/${enquiryId}`);

  await getButton(page, 'Accept and book').click();
  await getButton(page, 'Send request').click();

  await expect(page.getByText(/^KW-\d\d-\d{4}$/)).toBeVisible();
  await expect(page.getByText('$1,900.00')).toBeVisible();
});

test('a replaced quote cannot be accepted', async ({ openApp }) => {
  const { shipper, carrier, enquiryId } = await createEnquiry();
  const quote = await sendQuote(carrier, enquiryId, '19.00');
  const page = await openApp(shipper, `/bookings/request?quoteId=${quote.id}`);

  await sendQuote(carrier, enquiryId, '21.00');
  await getButton(page, 'Send request').click();

  await expect(page.getByText('A newer quote has replaced this one.')).toBeVisible();
});

test('an expired quote cannot be accepted', async ({ openApp }) => {
  const { shipper, carrier, enquiryId } = await createEnquiry();
  const path = { quote_id: (await sendQuote(carrier, enquiryId, '19.00', 3000)).id };
  await expect
    .poll(async () => (await shipper.api.get('/api/v1/quotes/{quote_id}', { path })).status)
    .toBe('expired');

  const page = await openApp(shipper, `/enquiries/${enquiryId}`);

  await expect(page.getByText('Quote · Expired')).toBeVisible();
  await expect(getButton(page, 'Accept and book')).toBeHidden();
});

test('a shipper cannot set their own rate on a published voyage', async ({ openApp }) => {
  const { shipper, enquiryId } = await createEnquiry();
  const quote = await sendQuote(shipper, enquiryId, '1.00');

  const page = await openApp(shipper, `/enquiries/${enquiryId}`);

  await expect(getButton(page, 'Revise quote')).toBeVisible();
  await expect(getButton(page, 'Accept and book')).toBeHidden();
  await expect(
    shipper.api.post('/api/v1/quotes/{quote_id}/accept', { path: { quote_id: quote.id } }),
  ).rejects.toMatchObject({ code: 'wrong_party' });
});

test('a message arrives live', async ({ openApp }) => {
  const { shipper, carrier, enquiryId } = await createEnquiry();
  const shipperPage = await openApp(shipper, `/enquiries/${enquiryId}`);
  const carrierPage = await openApp(carrier, `/enquiries/${enquiryId}`);
  await expect(shipperPage.getByText('Is there space?')).toBeVisible();

  await carrierPage.getByPlaceholder('Message').fill('Yes, in hold 3.');
  await getButton(carrierPage, 'Send').click();

  await expect(shipperPage.getByText('Yes, in hold 3.', { exact: true })).toBeVisible();
  await expect(carrierPage.getByPlaceholder('Message')).toHaveValue('');
});

test('an owner offers a vessel on a cargo', async ({ openApp }) => {
  const { shipper, carrier, order, voyage } = await createTrade();
  await shipper.api.patch('/api/v1/cargo-orders/{cargo_order_id}', {
    path: { cargo_order_id: order.id },
    body: { visibility: 'market' },
  });
  const page = await openApp(
    carrier,
    `/enquiries/form?cargoOrderId=${order.id}&voyageId=${voyage.id}`,
  );

  await getButton(page, 'Send offer').click();

  await expect(getButton(page, 'Send a quote')).toBeVisible();
  expect((await shipper.api.get('/api/v1/enquiries')).items).toMatchObject([{ unreadCount: 1 }]);
});

test('a shipper enquires about a vessel and adds the cargo later', async ({ openApp }) => {
  const { shipper, voyage } = await createTrade();
  const page = await openApp(shipper, `/vessels/${voyage.vesselId}`);

  await getButton(page, 'Enquire').click();
  await getButton(page, 'Send enquiry').click();
  await getButton(page, 'Add your cargo').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Soybeans/ })
    .click();

  await expect(getButton(page, 'Propose a rate')).toBeVisible();
});
