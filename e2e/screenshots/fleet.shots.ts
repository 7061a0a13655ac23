import { createOrganization, signIn } from '../support/actors';
import { expect, test } from '../support/fixtures';
import { createVessel, pickSpreadsheet } from '../support/fleet';
import { createLongTextBooking, LONG_VESSEL_NAME } from '../support/longText';

const OWNER_EMAIL = 'nikos@heron.example';
const SPREADSHEET = `Vessel name,IMO,Ship type,DWT,Operator
Arctic Tern,9074729,Dry Bulk,"38,200",Heron
Storm Petrel,9811000,Ro-Ro,"19,670",Heron
Little Auk,9074728,Tanker,"8,100",Heron`;

async function getVesselId(name: string): Promise<string> {
  const { api } = await signIn(OWNER_EMAIL);
  const [vessel] = (await api.get('/api/v1/vessels', { query: { query: name } })).items;
  if (!vessel) throw new Error(`The demo fleet has no vessel named ${name}`);
  return vessel.id;
}

test('fleet', async ({ openApp, capture }) => {
  const page = await openApp(await signIn(OWNER_EMAIL), '/fleet');
  await expect(page.getByText('Aegean Heron')).toBeVisible();
  await capture(page, 'fleet');

  await page.getByRole('button', { name: 'More actions' }).click();
  await expect(page.getByText('Export as CSV')).toBeVisible();
  await capture(page, 'fleet-actions');
});

test('empty fleet', async ({ openApp, capture }) => {
  const owner = await createOrganization({ type: 'owner', name: 'Tern Lines', isVerified: false });
  const page = await openApp(owner, '/fleet');
  await expect(page.getByRole('heading')).toHaveCount(2);
  await capture(page, 'fleet-empty');

  await page.getByRole('button', { name: 'Add vessel' }).click();
  await page.getByRole('button', { name: 'Add open dates' }).click();
  await page.getByRole('button', { name: 'Add hold' }).scrollIntoViewIfNeeded();
  await capture(page, 'vessel-form-availability');
});

for (const [name, email] of Object.entries({
  'vessel-detail': 'ana@granaria.example',
  'vessel-detail-owner': OWNER_EMAIL,
})) {
  test(name, async ({ openApp, capture }) => {
    const url = `/vessels/${await getVesselId('Baltic Heron')}`;
    const page = await openApp(await signIn(email), url);
    await expect(page.getByRole('heading', { name: 'Baltic Heron' })).toBeVisible();
    await capture(page, name);
  });
}

test('fleet with long text', async ({ openApp, capture }) => {
  const page = await openApp((await createLongTextBooking()).carrier, '/fleet');
  await expect(page.getByText(LONG_VESSEL_NAME)).toBeVisible();
  await capture(page, 'fleet-long-text');

  await page.getByText(LONG_VESSEL_NAME).click();
  await expect(page.getByRole('button', { name: 'Plan a voyage' })).toBeVisible();
  await capture(page, 'vessel-detail-long-text');
});

test('vessel archiving', async ({ openApp, capture }) => {
  const owner = await createOrganization({ type: 'owner' });
  const page = await openApp(owner, `/vessels/${(await createVessel(owner)).id}`);
  await page.getByRole('button', { name: 'Archive vessel' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'vessel-archive');
});

test('vessel form', async ({ openApp, capture }) => {
  const url = `/vessels/form?vesselId=${await getVesselId('Baltic Heron')}`;
  const page = await openApp(await signIn(OWNER_EMAIL), url);
  const imoInput = page.getByRole('textbox').nth(1);
  await imoInput.fill('9074728');
  await imoInput.blur();
  await capture(page, 'vessel-form-error');
  await page.getByRole('progressbar').scrollIntoViewIfNeeded();
  await capture(page, 'vessel-form-holds');
});

test('fleet import', async ({ openApp, capture }) => {
  const page = await openApp(await signIn(OWNER_EMAIL), '/vessels/import');
  await expect(page.getByTestId('choose-spreadsheet')).toBeVisible();
  await capture(page, 'fleet-import');
  await pickSpreadsheet(page, SPREADSHEET);
  await expect(page.getByText('Storm Petrel')).toBeVisible();
  await capture(page, 'fleet-import-preview');
});
