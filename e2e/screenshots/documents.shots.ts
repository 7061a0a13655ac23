import { signIn } from '../support/actors';
import { createBooking } from '../support/bookings';
import { chooseFile, expectPreviewPage, renderPdf } from '../support/documents';
import { expect, test } from '../support/fixtures';

test('documents', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('farid@selat.example'), '/documents');
  await expect(page.getByText('Bill of lading').first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await capture(page, 'documents');
  await page.getByText('Bill of lading').first().click();
  await expectPreviewPage(page, 'Page 1 of 2');
  await capture(page, 'document');
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await expect(page.getByRole('switch').first()).toBeVisible();
  await capture(page, 'document-sharing');
});

test('first upload', async ({ openApp, capture, browser }) => {
  const { carrier, voyage } = await createBooking();
  const page = await openApp(carrier, `/voyages/${voyage.id}/documents`);
  await expect(page.getByText('No documents yet')).toBeVisible();
  await capture(page, 'documents-empty');
  await chooseFile(page, 'Hold inspection report.pdf', await renderPdf(browser));
  await expect(page.getByText(/2 pages/)).toBeVisible();
  await capture(page, 'voyage-documents');
});

test('share link', async ({ openApp, capture }) => {
  const operator = await signIn('farid@selat.example');
  const { items } = await operator.api.get('/api/v1/documents', { query: { query: 'lading' } });
  const link = await operator.api.post('/api/v1/documents/{document_id}/share-links', {
    path: { document_id: items[0]?.id ?? '' },
    body: { expiresInDays: 7, label: 'Port agent' },
  });
  const page = await openApp(operator, '/documents');
  await page.goto(link.url, { waitUntil: 'networkidle' });
  await capture(page, 'document-link');
  await operator.api.delete('/api/v1/share-links/{link_id}', { path: { link_id: link.id } });
});
