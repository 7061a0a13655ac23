import { addMember, createOrganization, signIn } from '../support/actors';
import { expectSheet, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createVessel } from '../support/fleet';

const ADMINS_BY_STATUS = {
  unverified: 'leo@newwake.example',
  pending: 'elena@tern.example',
  rejected: 'karim@delta.example',
  verified: 'sanne@kestrel.example',
};

for (const [status, email] of Object.entries(ADMINS_BY_STATUS)) {
  test(`verification, ${status}`, async ({ openApp, capture }) => {
    const page = await openApp(await signIn(email), '/verification');
    await expect(page.getByRole('heading').nth(1)).toBeVisible();
    await capture(page, `verification-${status}`);
  });
}

test('verification, to a viewer', async ({ openApp, capture }) => {
  const admin = await createOrganization({ type: 'owner', name: 'Egret Lines', isVerified: false });
  const page = await openApp(await addMember(admin, 'viewer'), '/verification');
  await expect(page.getByText(/^Only an admin/)).toBeVisible();
  await capture(page, 'verification-viewer');
});

test('verification required', async ({ openApp, capture }) => {
  const owner = await createOrganization({ type: 'owner', name: 'Egret Lines', isVerified: false });
  const voyage = await owner.api.post('/api/v1/voyages', {
    body: {
      vesselId: (await createVessel(owner)).id,
      loadPort: 'BRSSZ',
      dischargePort: 'NLRTM',
      laycanStart: '2099-02-03',
      laycanEnd: '2099-02-09',
      capacityT: 5000,
      ratePerT: '20.00',
    },
  });
  const page = await openApp(owner, `/voyages/${voyage.id}`);
  await pressButton(page, 'Publish');
  await expectSheet(page, 'Verification needed');
  await capture(page, 'verification-required');
});
