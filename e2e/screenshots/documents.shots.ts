import type { Page } from '@playwright/test';

import { signIn } from '../support/actors';
import { createBooking } from '../support/bookings';
import { closeSheet, expectSheet, fillField, pressButton } from '../support/controls';
import { chooseFile, expectPreviewPage, renderPdf, uploadPdf } from '../support/documents';
import { expect, test } from '../support/fixtures';

const LONG_DOCUMENT_NAME =
  'Draught survey report after loading at Santos, signed by the master and both surveyors';

/** A PDF of one page, whose password hashes match no password. */
const ENCRYPTED_PDF = Buffer.from(`%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] >> endobj
4 0 obj << /Filter /Standard /V 1 /R 2 /P -4 /O <${'1'.repeat(64)}> /U <${'2'.repeat(64)}> >> endobj
trailer << /Root 1 0 R /Encrypt 4 0 R /ID [<00> <00>] >>
%%EOF`);

async function failFirstPage(page: Page): Promise<void> {
  await page.route('**/pages/1', (route) => route.fulfill({ status: 415 }));
}

test('documents', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('farid@selat.example'), '/documents');
  await expect(page.getByText('Bill of lading').first()).toBeVisible();
  await expect(page.locator('[style*="/thumbnail"]').nth(6)).toBeVisible({ timeout: 60_000 });
  await capture(page, 'documents');

  await pressButton(page, 'Add document');
  await expectSheet(page, 'What is it for?');
  await capture(page, 'document-scope');
  await page.getByRole('dialog').getByRole('button', { name: /^KW-/ }).first().click();
  await expectSheet(page, 'Add document');
  await capture(page, 'document-source');
  await closeSheet(page);

  await page.getByText('Bill of lading').first().click();
  await expectPreviewPage(page, 'Page 1 of 2');
  await capture(page, 'document');
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await expect(page.getByRole('switch').first()).toBeVisible();
  await capture(page, 'document-sharing');
  await closeSheet(page);

  await pressButton(page, 'More actions');
  await expect(page.getByRole('button', { name: 'Name and tags' })).toBeVisible();
  await capture(page, 'document-menu');
  await pressButton(page, 'Name and tags');
  await expect(page.getByLabel('Tags', { exact: true })).toBeVisible();
  await capture(page, 'document-edit');
});

test('document with a long name and a failed page', async ({ openApp, capture, browser }) => {
  const { carrier, booking } = await createBooking();
  const { id } = await uploadPdf(carrier, booking.id, await renderPdf(browser));
  await carrier.api.patch('/api/v1/documents/{document_id}', {
    path: { document_id: id },
    body: { name: LONG_DOCUMENT_NAME, tags: ['Survey', 'Load port', 'Signed by the master'] },
  });
  const page = await openApp(carrier, '/documents');
  await failFirstPage(page);
  await pressButton(page, /Draught survey/);
  await expectPreviewPage(page, 'Page 2 of 2');
  await capture(page, 'document-page-failed');

  await pressButton(page, 'Share');
  await pressButton(page, 'Create link');
  await expectSheet(page, 'Create link');
  await capture(page, 'document-link-form');
  await fillField(page, 'Who is it for? (optional)', 'Port agent');
  await pressButton(page, 'Create link');
  const url = await page.getByText(/\/shared\//).innerText();
  await capture(page, 'document-link-created');
  await pressButton(page, 'Close');
  await expect(page.getByText(/^Expires/)).toBeVisible();
  await capture(page, 'document-sharing-link');
  await pressButton(page, 'Revoke');
  await expectSheet(page, 'Revoke this link?');
  await capture(page, 'document-link-revoke');

  await page.goto(url);
  await expect(page.getByText(/couldn’t be shown/).first()).toBeVisible();
  await capture(page, 'document-link-page-failed');
});

test('password-protected document', async ({ openApp, capture }) => {
  const { carrier, booking } = await createBooking();
  await uploadPdf(carrier, booking.id, ENCRYPTED_PDF);
  const page = await openApp(carrier, '/documents');
  await pressButton(page, /Survey.pdf/);
  await expect(page.getByText('This PDF is password-protected')).toBeVisible();
  await capture(page, 'document-password-protected');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await expectSheet(page, 'Delete this document?');
  await capture(page, 'document-delete');
});

test('refused upload', async ({ openApp, capture }) => {
  const { carrier, voyage } = await createBooking();
  const page = await openApp(carrier, `/voyages/${voyage.id}/documents`);
  await chooseFile(page, 'Cargo manifest.pdf', Buffer.from('Not a PDF'));
  await expect(page.getByText(/wasn’t uploaded/)).toBeVisible();
  await capture(page, 'document-upload-refused');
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
