import { signIn } from '../support/actors';
import { getDemoVoyageUrl } from '../support/demoVoyages';
import { expect, test } from '../support/fixtures';
import { drawSignature } from '../support/sof';

test('sof in port', async ({ openApp, capture }) => {
  const operator = await signIn('ravi@selat.example');
  const page = await openApp(operator, `${await getDemoVoyageUrl(operator, 'IDBPN', 'VNSGN')}/sof`);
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
