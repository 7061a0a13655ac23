import type { Page } from '@playwright/test';

import type { Schema } from '../../mobile/src/core/api/types';
import type { Member } from './actors';

export function createVessel(
  owner: Member,
  overrides: Partial<Schema<'VesselRequest'>> = {},
): Promise<Schema<'VesselResponse'>> {
  return owner.api.post('/api/v1/vessels', {
    body: { name: 'Baltic Heron', imo: '9074729', type: 'bulk', dwt: 38200, ...overrides },
  });
}

/** Picks a CSV file with `content` on the import screen. */
export async function pickSpreadsheet(page: Page, content: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('choose-spreadsheet').click();
  const file = { name: 'fleet.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
