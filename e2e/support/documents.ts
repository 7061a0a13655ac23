import type { Browser, Page } from '@playwright/test';

import type { Member } from './actors';
import { expect } from './fixtures';

/** Returns a PDF of two pages. */
export async function renderPdf(browser: Browser): Promise<Buffer> {
  const page = await browser.newPage();
  await page.setContent('<h1 style="break-after: page">Bill of lading</h1><p>Conditions</p>');
  const pdf = await page.pdf();
  await page.close();
  return pdf;
}

export function uploadPdf(member: Member, bookingId: string, pdf: Buffer) {
  const file = new File([new Uint8Array(pdf)], 'Survey.pdf');
  return member.api.post('/api/v1/documents', {
    form: { file, entityType: 'booking', entityId: bookingId },
  });
}

/** Uploads a file from a screen that shows one record's documents. */
export async function chooseFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  await page.getByRole('button', { name: 'Add document' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'application/pdf', buffer });
}

export async function expectPreviewPage(page: Page, name: string): Promise<void> {
  const image = page.getByTitle('Preview').contentFrame().getByRole('img', { name });
  await expect(image).toHaveJSProperty('naturalHeight', 2000);
}
