import type { Page } from '@playwright/test';

import { pickDate } from './pickDate';
import { pickPort } from './pickPort';

/** Fills the ports and laycan of the voyage form or the cargo order form. */
export async function fillItinerary(page: Page) {
  const nextYear = new Date().getFullYear() + 1;
  await pickPort(page, 'Load port', 'Santos');
  await pickPort(page, 'Discharge port', 'Rotterdam');
  await pickDate(page, 'Laycan start', `${nextYear}-02-03`);
  await pickDate(page, 'Laycan end', `${nextYear}-02-09`);
}
