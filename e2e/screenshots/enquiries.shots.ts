import type { Schema } from '../../mobile/src/core/api/types';
import { createOrganization, signIn, type Actor } from '../support/actors';
import { createTrade } from '../support/bookings';
import { createEnquiry, sendQuote } from '../support/enquiries';
import { expect, test } from '../support/fixtures';
import { createLongTextBooking } from '../support/longText';

async function findQuotedEnquiry({ api }: Actor): Promise<Schema<'EnquiryResponse'>> {
  const { items } = await api.get('/api/v1/enquiries', { query: { box: 'sent' } });
  const enquiry = items.find((item) => item.isAwaitingAnswer);
  if (!enquiry) throw new Error('The demo data has no sent enquiry with isAwaitingAnswer');
  return api.get('/api/v1/enquiries/{enquiry_id}', { path: { enquiry_id: enquiry.id } });
}

test('enquiries', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('nikos@heron.example'), '/enquiries');
  await expect(page.getByText('Ferrovale Minerals').filter({ visible: true })).toBeVisible();
  await capture(page, 'enquiries');
});

test('enquiry thread and counter', async ({ openApp, capture }) => {
  const shipper = await signIn('ana@granaria.example');
  const page = await openApp(shipper, `/enquiries/${(await findQuotedEnquiry(shipper)).id}`);
  await expect(page.getByRole('button', { name: 'Accept and book' })).toBeVisible();
  await capture(page, 'enquiry-thread');

  await page.getByRole('button', { name: 'Counter' }).click();
  await expect(page.getByRole('button', { name: 'Send quote' })).toBeVisible();
  await capture(page, 'quote-form');
});

test('enquiry form', async ({ openApp, capture }) => {
  const shipper = await signIn('ana@granaria.example');
  const { voyageId, cargoOrderId } = await findQuotedEnquiry(shipper);
  const page = await openApp(
    shipper,
    `/enquiries/form?voyageId=${voyageId}&cargoOrderId=${cargoOrderId}`,
  );
  await expect(page.getByRole('button', { name: 'Send enquiry' })).toBeVisible();
  await capture(page, 'enquiry-form');
});

test('no enquiries', async ({ openApp, capture }) => {
  const page = await openApp(await createOrganization({ type: 'owner' }), '/enquiries');
  await expect(page.getByText('No enquiries yet')).toBeVisible();
  await capture(page, 'enquiries-empty');
});

test('enquiry that the carrier declines', async ({ openApp, capture }) => {
  const { carrier, enquiryId } = await createEnquiry();
  const page = await openApp(carrier, `/enquiries/${enquiryId}`);
  await expect(page.getByText('Is there space?')).toBeVisible();
  await capture(page, 'enquiry-unanswered');

  await page.getByRole('button', { name: 'More actions' }).click();
  await expect(page.getByText('View vessel')).toBeVisible();
  await capture(page, 'enquiry-menu');

  await page.getByText('Decline enquiry').click();
  const sheet = page.getByRole('dialog', { name: 'Decline this enquiry?' });
  await expect(sheet).toBeVisible();
  await capture(page, 'enquiry-decline');

  await sheet.getByRole('button', { name: 'Decline enquiry' }).click();
  await expect(page.getByText(/This enquiry has ended/)).toBeVisible();
  await capture(page, 'enquiry-declined');
});

test('quote that the carrier accepts', async ({ openApp, capture }) => {
  const { shipper, carrier, enquiryId } = await createEnquiry();
  await sendQuote(shipper, enquiryId, '18.75');
  const page = await openApp(carrier, `/enquiries/${enquiryId}`);
  await page.getByRole('button', { name: 'Accept and book' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'enquiry-accept');
});

test('enquiry without a cargo', async ({ openApp, capture }) => {
  const { shipper, voyage } = await createTrade();
  const { id } = await shipper.api.post('/api/v1/enquiries', {
    body: { voyageId: voyage.id, text: 'Is there space?' },
  });
  const page = await openApp(shipper, `/enquiries/${id}`);
  await page.getByRole('button', { name: 'Add your cargo' }).click();
  await expect(page.getByRole('dialog').getByText(/Soybeans/)).toBeVisible();
  await capture(page, 'enquiry-add-cargo');
});

test('offer with long text', async ({ openApp, capture }) => {
  const { shipper, carrier, order } = await createLongTextBooking();
  const page = await openApp(carrier, `/enquiries/form?cargoOrderId=${order.id}`);
  await expect(page.getByText('A new voyage for this cargo')).toBeVisible();
  await capture(page, 'offer-form-long-text');

  await page.getByRole('button', { name: 'Send offer' }).click();
  await page.getByRole('button', { name: 'Send a quote' }).click();
  await page.getByLabel('Rate', { exact: true }).fill('575,000');
  await page.getByRole('button', { name: 'Send quote' }).click();
  await expect(page.getByRole('button', { name: 'Revise quote' })).toBeVisible();
  await capture(page, 'enquiry-thread-long-text');

  const shipperPage = await openApp(shipper, '/enquiries');
  await expect(shipperPage.getByText('Your answer is due')).toBeVisible();
  await capture(shipperPage, 'enquiries-long-text');
});
