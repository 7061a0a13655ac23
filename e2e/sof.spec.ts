import type { Page } from '@playwright/test';

import { addMember } from './support/actors';
import { createBooking } from './support/bookings';
import { expect, test } from './support/fixtures';
import { pickDate } from './support/pickDate';
import { drawSignature, recordEvent } from './support/sof';

async function emulateTimeZone(page: Page, timezoneId: string) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId });
  await page.reload();
}

async function saveEvent(page: Page) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

test('sailing starts the voyage and puts the cargo order in transit', async ({ openApp }) => {
  const { carrier, shipper, voyage, order } = await createBooking('deposit_paid');
  const page = await openApp(await addMember(carrier, 'operator'), `/voyages/${voyage.id}`);

  await page.getByRole('button', { name: 'SOF', exact: true }).click();
  await page.getByRole('button', { name: 'Add event' }).click();
  await page.getByRole('radio', { name: 'Sailed' }).click();
  await saveEvent(page);
  await page.getByRole('button', { name: 'Start voyage' }).click();
  await expect(page.getByRole('button', { name: /\d\d:\d\d Sailed/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByText('In progress').first()).toBeVisible();
  const shipperPage = await openApp(shipper, `/cargo-orders/${order.id}`);
  await expect(shipperPage.getByText('In transit').first()).toBeVisible();
});

test('completing the voyage delivers the cargo order', async ({ openApp }) => {
  const { carrier, shipper, voyage, order } = await createBooking('deposit_paid');
  await recordEvent(carrier, voyage.id, { type: 'sailed' });
  const page = await openApp(carrier, `/voyages/${voyage.id}`);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Complete voyage' }).click();
  await page
    .getByRole('dialog', { name: 'Complete this voyage?' })
    .getByRole('button', { name: 'Complete voyage' })
    .click();

  await expect(page.getByText('Voyage completed').first()).toBeVisible();
  const shipperPage = await openApp(shipper, `/cargo-orders/${order.id}`);
  await expect(shipperPage.getByText('Delivered').first()).toBeVisible();
});

test('a correction after sign-off reaches the shipper beside the original', async ({ openApp }) => {
  const { carrier, shipper, voyage } = await createBooking('deposit_paid');
  await recordEvent(carrier, voyage.id, { type: 'arrived', at: '2026-03-02T09:10:00Z' });
  const shipperPage = await openApp(shipper, `/voyages/${voyage.id}/sof`);
  const page = await openApp(carrier, `/voyages/${voyage.id}/sof`);

  await page.getByRole('button', { name: 'Sign off' }).click();
  await drawSignature(page);
  await page.getByRole('button', { name: 'Sign and lock' }).click();
  await page.getByRole('button', { name: '06:10 Arrived' }).click();
  await pickDate(page, 'When, time', '06:40');
  await page.getByLabel('Remark').click();
  await page.getByLabel('Remark').fill('Per the pilot’s log');
  await saveEvent(page);

  for (const text of ['Signed off', '06:10', 'Corrected', '06:40', 'Per the pilot’s log']) {
    await expect(shipperPage.getByText(text, { exact: true })).toBeVisible();
  }
});

test('an event recorded and edited offline syncs as one row', async ({ openApp }) => {
  const { carrier, voyage } = await createBooking('deposit_paid');
  const page = await openApp(carrier, '/');
  const prefetch = page.waitForResponse(`**/api/v1/voyages/${voyage.id}/sof`);
  await page.goto(`/voyages/${voyage.id}`);
  await (await prefetch).finished();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'SOF', exact: true }).click();
  await page.getByRole('button', { name: 'Arrived' }).click();
  await saveEvent(page);
  await page.getByRole('button', { name: /\d\d:\d\d Arrived/ }).click();
  await page.getByLabel('Remark').click();
  await page.getByLabel('Remark').fill('Anchorage 4');
  await saveEvent(page);
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(1);
  await page.context().setOffline(false);

  await expect(page.getByText('Pending', { exact: true })).toHaveCount(0);
  const { load } = await carrier.api.get('/api/v1/voyages/{voyage_id}/sof', {
    path: { voyage_id: voyage.id },
  });
  expect(load.entries.map((entry) => entry.remark)).toEqual(['Anchorage 4']);
});

test.describe('with each phone in its own time zone', () => {
  test.use({ timezoneId: '' });

  test('NOR entered as 11:30 at a UTC+8 port reads 11:30 for everyone', async ({ openApp }) => {
    const { carrier, shipper, voyage } = await createBooking('deposit_paid', { loadPort: 'SGSIN' });
    const page = await openApp(carrier, `/voyages/${voyage.id}/sof`);
    await emulateTimeZone(page, 'Asia/Jakarta');
    expect(await page.evaluate(() => new Date().getTimezoneOffset())).toBe(-420);

    await page.getByRole('button', { name: 'Add event' }).click();
    await page.getByRole('radio', { name: 'NOR tendered' }).click();
    await pickDate(page, 'When', '2026-03-02');
    await pickDate(page, 'When, time', '11:30');
    await saveEvent(page);

    await expect(page.getByRole('button', { name: '11:30 NOR tendered' })).toBeVisible();
    const shipperPage = await openApp(shipper, `/voyages/${voyage.id}/sof`);
    await emulateTimeZone(shipperPage, 'America/Sao_Paulo');
    await expect(shipperPage.getByText('11:30', { exact: true })).toBeVisible();
    await expect(shipperPage.getByText('Port time, UTC+8')).toBeVisible();
    const { load } = await shipper.api.get('/api/v1/voyages/{voyage_id}/sof', {
      path: { voyage_id: voyage.id },
    });
    expect(load.entries[0]?.at).toBe('2026-03-02T03:30:00Z');
  });
});
