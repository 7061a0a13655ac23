import { expect, type Page } from '@playwright/test';

/** Presses the last button named `name`, which is a sheet's if one is open. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function expectSheet(page: Page, title: string | RegExp): Promise<void> {
  await expect(page.getByRole('dialog', { name: title })).toBeVisible();
}

export async function closeSheet(page: Page): Promise<void> {
  const sheetCount = await page.getByRole('dialog').count();
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(sheetCount - 1);
}

/** Clicks first, because `fill` does not wait for a sheet to stop moving. */
export async function fillField(page: Page, label: string, text: string): Promise<void> {
  const input = page.getByLabel(label, { exact: true });
  await input.click();
  await input.fill(text);
}
