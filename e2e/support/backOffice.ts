import type { Page } from '@playwright/test';

import { readSignInCode } from './actors';
import { API_URL } from './environment';
import { expect } from './fixtures';

export const BACK_OFFICE_URL = `${API_URL}/back-office`;
const REVIEWER_EMAIL = 'rita@keelway.example';

/** Sends the demo reviewer a code from the sign-in page. The limit is 5 in 15 minutes. */
export async function requestReviewerCode(page: Page): Promise<void> {
  await page.getByLabel('E-mail address').fill(REVIEWER_EMAIL);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
}

export async function submitReviewerCode(page: Page): Promise<void> {
  await page.getByLabel('Six-digit code').fill(await readSignInCode(REVIEWER_EMAIL));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
}

export async function openSection(page: Page, name: string): Promise<void> {
  await page.getByRole('navigation', { name: 'Back office' }).getByRole('link', { name }).click();
}
