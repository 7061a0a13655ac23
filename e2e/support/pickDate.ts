import type { Page } from '@playwright/test';

/** Picks `value` (`YYYY-MM-DD` or `HH:mm`) in the date or time field named `label`. */
export async function pickDate(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: label, exact: true }).click();
  await page.getByTestId('date-time-input').fill(value);
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).last().click();
}
