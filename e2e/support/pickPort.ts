import type { Page } from '@playwright/test';

/** Picks the best match for `query`, a port's name or code, in the port field named `label`. */
export async function pickPort(page: Page, label: string, query: string) {
  await page.getByRole('button', { name: label, exact: true }).click();
  const sheet = page.getByRole('dialog', { name: label, exact: true });
  await sheet.getByRole('searchbox').fill(query);
  await sheet.getByRole('button').filter({ hasText: query }).first().click();
  await sheet.waitFor({ state: 'hidden' });
}
