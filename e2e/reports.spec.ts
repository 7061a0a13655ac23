import { readFile } from 'node:fs/promises';

import { createBooking } from './support/bookings';
import { expect, test } from './support/fixtures';

test('downloads the booking confirmation as a PDF', async ({ openApp }) => {
  const { shipper, booking } = await createBooking('confirmed');
  const page = await openApp(shipper, `/bookings/${booking.id}`);

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Booking confirmation' }).click();
  const download = await downloadPromise;

  expect(download.suggestedFilename()).toBe(`booking-confirmation-${booking.reference}.pdf`);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-[^]+%%EOF\s*$/);
});
