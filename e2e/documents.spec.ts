import { createBooking } from './support/bookings';
import { pressButton } from './support/controls';
import { chooseFile, expectPreviewPage, renderPdf, uploadPdf } from './support/documents';
import { expect, test } from './support/fixtures';

const FILE_NAME = 'Conhecimento São João 提单.pdf';

test('uploads, previews and shares a document with the other party', async ({
  openApp,
  browser,
}) => {
  const { carrier, shipper, booking } = await createBooking('confirmed');
  const page = await openApp(carrier, `/bookings/${booking.id}`);
  await pressButton(page, /Documents/);
  await chooseFile(page, FILE_NAME, await renderPdf(browser));
  await pressButton(page, /Conhecimento.*PDF/s);
  await expectPreviewPage(page, 'Page 2 of 2');

  await pressButton(page, 'Share');
  await page.getByRole('switch', { name: booking.shipper.name }).click();
  await expect(page.getByRole('switch', { name: booking.shipper.name })).toBeEnabled();

  const shipperPage = await openApp(shipper, '/documents');
  await pressButton(shipperPage, /Conhecimento/);
  await expectPreviewPage(shipperPage, 'Page 1 of 2');
  const download = shipperPage.waitForEvent('download');
  await pressButton(shipperPage, 'Download');
  expect((await download).suggestedFilename()).toBe(FILE_NAME);
});

test('a link works until it is revoked', async ({ openApp, browser }) => {
  const { carrier, booking } = await createBooking();
  const { id } = await uploadPdf(carrier, booking.id, await renderPdf(browser));
  const page = await openApp(carrier, `/documents/${id}`);
  await pressButton(page, 'Share');
  await pressButton(page, 'Create link');
  await expect(page.getByLabel('Days until it expires')).toHaveValue('7');
  await pressButton(page, 'Create link');
  const url = await page.getByText(/\/shared\//).innerText();

  const visitor = await browser.newPage();
  await visitor.goto(url);
  await expect(visitor.getByRole('heading', { name: 'Survey.pdf' })).toBeVisible();

  await pressButton(page, 'Close');
  await pressButton(page, 'Revoke');
  await page
    .getByRole('dialog', { name: 'Revoke this link?' })
    .getByRole('button', { name: 'Revoke' })
    .click();
  await expect(page.getByText(/^Expires/)).toBeHidden();
  await visitor.reload();
  await expect(visitor.getByText('This link no longer works')).toBeVisible();
  await visitor.close();
});

test('a page that fails to load is replaced by a notice with Retry', async ({
  openApp,
  browser,
}) => {
  const { carrier, booking } = await createBooking();
  await uploadPdf(carrier, booking.id, await renderPdf(browser));
  const page = await openApp(carrier, '/documents');
  await page.route('**/pages/1', (route) => route.fulfill({ status: 415 }), { times: 1 });
  await pressButton(page, /Survey.pdf/);

  await page.getByTitle('Preview').contentFrame().getByRole('button', { name: 'Retry' }).click();

  await expectPreviewPage(page, 'Page 1 of 2');
});

test('renames, finds and deletes a document', async ({ openApp, browser }) => {
  const { carrier, booking } = await createBooking();
  await uploadPdf(carrier, booking.id, await renderPdf(browser));
  const page = await openApp(carrier, '/documents');
  await pressButton(page, /Survey.pdf/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Name and tags');
  await page.getByLabel('Name', { exact: true }).click();
  await page.getByLabel('Name', { exact: true }).fill('Draft survey');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Draft survey' })).toBeVisible();
  await pressButton(page, 'Back');

  await page.getByRole('searchbox').fill('draft');
  await pressButton(page, /Draft survey/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Delete this document?')).toBeVisible();
  await pressButton(page, 'Delete');
  await expect(page.getByText('No documents match')).toBeVisible();
});
