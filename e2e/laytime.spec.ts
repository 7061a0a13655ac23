import { createTrade } from './support/bookings';
import { expect, test } from './support/fixtures';
import { recordEvent } from './support/sof';

const HOUR_MS = 3_600_000;

test('terms entered by the carrier turn its SOF into the shipper’s demurrage', async ({
  openApp,
}) => {
  const { carrier, shipper, voyage, order } = await createTrade();
  const carrierPage = await openApp(carrier, `/voyages/${voyage.id}`);
  await carrierPage.getByRole('button', { name: 'Edit voyage' }).click();
  await carrierPage.getByText('Add laytime terms').click();
  const values = { 'Loading rate': '1000', 'Discharge rate': '500', Demurrage: '2400' };
  for (const [label, value] of Object.entries(values)) {
    await carrierPage.getByLabel(label, { exact: true }).click();
    await carrierPage.getByLabel(label, { exact: true }).fill(value);
  }
  await carrierPage.getByRole('button', { name: 'Use these terms' }).click();
  await carrierPage.getByRole('button', { name: 'Save changes' }).click();
  await expect(carrierPage.getByRole('button', { name: 'Edit voyage' })).toBeVisible();

  const { id } = await shipper.api.post('/api/v1/bookings', {
    body: { voyageId: voyage.id, cargoOrderId: order.id, quantityT: order.quantityT },
  });
  await carrier.api.post('/api/v1/bookings/{booking_id}/confirm', { path: { booking_id: id } });
  const page = await openApp(shipper, `/bookings/${id}`);
  await page.getByText('Time used, demurrage and despatch').click();
  await expect(page.getByText('Not started')).toBeVisible();

  const now = Date.now();
  const formatHoursAgo = (hours: number) => new Date(now - hours * HOUR_MS).toISOString();
  await recordEvent(carrier, voyage.id, { type: 'nor_tendered', at: formatHoursAgo(32) });
  await recordEvent(carrier, voyage.id, { type: 'loading_start', at: formatHoursAgo(31) });
  await recordEvent(carrier, voyage.id, { type: 'loading_end', at: formatHoursAgo(1) });

  await expect(page.getByText('$600.00')).toBeVisible();
  await expect(page.getByText('Waiting for the laycan')).toBeVisible();
  await page.getByRole('button', { name: 'Statement of Facts' }).click();
  await expect(page.getByText('6 h on demurrage').filter({ visible: true })).toBeVisible();
});
