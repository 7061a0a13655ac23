import { createOrganization, signIn } from '../support/actors';
import { createTrade } from '../support/bookings';
import { closeSheet, fillField, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createLongTextBooking } from '../support/longText';

const LOGINS = {
  home: 'ana@granaria.example',
  'home-owner': 'nikos@heron.example',
  'home-operator': 'ravi@selat.example',
  'home-broker': 'clara@fairlead.example',
  'home-viewer': 'vera@granaria.example',
  'home-new-organization': 'leo@newwake.example',
};

for (const [name, email] of Object.entries(LOGINS)) {
  test(name, async ({ openApp, capture }) => {
    const page = await openApp(await signIn(email), '/');
    await expect(page.getByText('Wallet balance')).toBeVisible();
    await expect(page.getByText('At sea', { exact: true })).toHaveCount(0);
    await capture(page, name);
  });
}

test('switcher of a broker', async ({ openApp, capture }) => {
  const page = await openApp(await signIn(LOGINS['home-broker']), '/');
  await page.getByRole('button', { name: /Another organization has unread/ }).click();
  await expect(
    page
      .getByRole('navigation')
      .getByText(/\d new/)
      .first(),
  ).toBeVisible();
  await capture(page, 'home-broker-switcher');
});

test('home with long text', async ({ openApp, capture }) => {
  const page = await openApp((await createLongTextBooking()).carrier, '/');
  await expect(page.getByText('Next voyage')).toBeVisible();
  await capture(page, 'home-long-text');
});

test('record of another organization, opened over an edited form', async ({ openApp, capture }) => {
  const { carrier, shipper, voyage, order } = await createTrade();
  const page = await openApp(await createOrganization({ type: 'owner', admin: carrier }), '/');
  await page.getByText('Add a vessel').click();
  await fillField(page, 'Name', 'Baltic Heron');
  await shipper.api.post('/api/v1/bookings', {
    body: { voyageId: voyage.id, cargoOrderId: order.id, quantityT: 1000 },
  });

  await pressButton(page, 'Open');
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
  await closeSheet(page);
  await expect(page.getByRole('button', { name: 'Switch and open' })).toBeVisible();
  await capture(page, 'record-link-switch');
});
