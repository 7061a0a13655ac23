import type { Browser, Page } from '@playwright/test';

import { createOrganization } from './support/actors';
import {
  BACK_OFFICE_URL,
  openSection,
  requestReviewerCode,
  submitReviewerCode,
} from './support/backOffice';
import { chooseFile, renderPdf } from './support/documents';
import { expect, test } from './support/fixtures';
import { createVessel } from './support/fleet';

async function submitVerification(page: Page, browser: Browser): Promise<void> {
  await page.getByLabel('Registration number').fill('HE 412907');
  await chooseFile(page, 'Extract.pdf', await renderPdf(browser));
  await expect(page.getByText(/^PDF/)).toBeVisible();
  await page.getByRole('button', { name: 'Submit for review' }).click();
  await expect(page.getByText('Under review', { exact: true })).toBeVisible();
}

async function openSubmission(page: Page, organizationName: string): Promise<void> {
  await requestReviewerCode(page);
  await submitReviewerCode(page);
  await openSection(page, 'Verification');
  await page.getByRole('link', { name: organizationName }).click();
}

test('an approved organization can publish', async ({ openApp, browser }) => {
  const owner = await createOrganization({ type: 'owner', name: 'Petrel', isVerified: false });
  const vessel = await createVessel(owner);
  const [laycanStart, laycanEnd] = ['2099-02-03', '2099-02-09'];
  const voyage = await owner.api.post('/api/v1/voyages', {
    body: {
      vesselId: vessel.id,
      loadPort: 'BRSSZ',
      dischargePort: 'NLRTM',
      laycanStart,
      laycanEnd,
      capacityT: 5000,
      ratePerT: '20.00',
      depositPct: 10,
    },
  });
  const page = await openApp(owner, `/voyages/${voyage.id}`);
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('button', { name: 'Start verification' }).click();
  await submitVerification(page, browser);

  const backOffice = await openApp(null, BACK_OFFICE_URL);
  await openSubmission(backOffice, 'Petrel');
  await expect(backOffice.getByAltText(/page 1/)).toHaveJSProperty('naturalHeight', 2000);
  await backOffice.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByText('You’re ready to trade')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('button', { name: 'Publish' })).toBeHidden();
  const { items } = await owner.api.get('/api/v1/voyages');
  expect(items.map(({ status }) => status)).toEqual(['published']);
});

test('a rejected organization sees the reason and resubmits', async ({ openApp, browser }) => {
  const owner = await createOrganization({ type: 'owner', name: 'Fulmar', isVerified: false });
  const page = await openApp(owner, '/verification');
  await submitVerification(page, browser);

  const backOffice = await openApp(null, BACK_OFFICE_URL);
  await openSubmission(backOffice, 'Fulmar');
  await backOffice.getByLabel('Reason').fill('The number differs from the extract.');
  await backOffice.getByRole('button', { name: 'Reject' }).click();

  await expect(page.getByText(/The number differs from the extract/)).toBeVisible();
  await page.getByLabel('Registration number').fill('HE 412970');
  await page.getByRole('button', { name: 'Submit again' }).click();
  await expect(page.getByText('Under review', { exact: true })).toBeVisible();
  await backOffice.reload();
  await expect(backOffice.getByRole('link', { name: 'Fulmar' })).toContainText('HE 412970');
});
