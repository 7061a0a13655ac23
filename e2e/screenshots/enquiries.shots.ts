import type { Schema } from '../../mobile/src/core/api/types';
import { signIn, type Actor } from '../support/actors';
import { expect, test } from '../support/fixtures';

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
