import { signIn } from '../support/actors';
import { createBooking } from '../support/bookings';
import { getDemoVoyageUrl } from '../support/demoVoyages';
import { expect, test } from '../support/fixtures';
import { storeEntries } from '../support/queue';
import { drawSignature, recordEvent } from '../support/sof';

test('sof in port', async ({ openApp, capture }) => {
  const operator = await signIn('ravi@selat.example');
  const page = await openApp(operator, `${await getDemoVoyageUrl(operator, 'IDBPN', 'VNSGN')}/sof`);
  await expect(page.getByRole('button', { name: 'Sign off' })).toBeVisible();
  await capture(page, 'sof');
  await page.getByRole('button', { name: 'Sign off' }).click();
  await drawSignature(page);
  await capture(page, 'sof-sign-off');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'Add event' }).click();
  await capture(page, 'sof-add-event');
  await page.getByRole('button', { name: 'Cancel' }).click();

  // The page stays offline, so that these events never reach the demo data.
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Stopped', exact: true }).click();
  await page.getByRole('radio', { name: 'Weather' }).click();
  await capture(page, 'sof-stoppage');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Resumed', exact: true }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(2);
  await capture(page, 'sof-offline');
});

test('sof after sign-off', async ({ openApp, capture }) => {
  const operator = await signIn('ravi@selat.example');
  const page = await openApp(operator, `${await getDemoVoyageUrl(operator, 'BRSSZ', 'NLRTM')}/sof`);
  await expect(page.getByText('No events at Rotterdam yet')).toBeVisible();
  await capture(page, 'sof-empty');

  await page.getByRole('tab', { name: 'Santos' }).click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /NOR tendered/ }).click();
  await page.getByLabel('Remark').click();
  await page.getByLabel('Remark').fill('Tendered by e-mail, not by VHF');
  await capture(page, 'sof-correction');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Corrected')).toBeVisible();
  await capture(page, 'sof-signed-off');
});

test('sof from sailing to completion', async ({ openApp, capture }) => {
  const { carrier, voyage } = await createBooking('confirmed');
  await recordEvent(carrier, voyage.id, {
    type: 'loading_end',
    remark:
      'Draft survey by the independent surveyor completed; hatches closed and sealed in the presence of the shipper’s representative',
  });
  const item = {
    kind: 'sof',
    portCall: 'load',
    type: 'stoppage_end',
    at: new Date().toISOString(),
  };
  const page = await openApp(carrier, `/voyages/${voyage.id}/sof`);
  await storeEntries(page, carrier, [{ voyageId: voyage.id, label: 'Resumed', item }]);
  await expect(page.getByText('Not accepted')).toBeVisible();
  await capture(page, 'sof-rejected');

  await page.getByRole('button', { name: 'Sailed', exact: true }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await capture(page, 'sof-sailing');
  await page.getByRole('button', { name: 'Start voyage' }).click();
  await expect(page.getByRole('button', { name: /\d\d:\d\d Sailed$/ })).toBeVisible();

  await recordEvent(carrier, voyage.id, { type: 'discharge_end', portCall: 'discharge' });
  await page.getByRole('tab', { name: 'Rotterdam' }).click();
  await expect(page.getByRole('button', { name: 'Complete voyage' })).toBeVisible();
  await capture(page, 'sof-discharged');
});
