import { expect, type Page } from '@playwright/test';

import { createEmail, readSignInCode } from './actors';

export async function signInWithCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await readSignInCode(email));
}

/** Signs up Inês Moura and creates the unverified shipper Moura Grãos. */
export async function signUpAsShipper(page: Page): Promise<void> {
  await signInWithCode(page, createEmail());

  await page.getByLabel('Your name').fill('Inês Moura');
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByLabel('Company name').fill('Moura Grãos');
  await page.getByText('Shipper', { exact: true }).click();
  await page.getByLabel('Country').click();
  await page.getByLabel('Search', { exact: true }).fill('portu');
  await page.getByRole('button', { name: 'Portugal' }).click();
  await page.getByRole('button', { name: 'Create organization' }).click();
}
