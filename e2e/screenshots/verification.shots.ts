import { addMember, createOrganization, signIn } from '../support/actors';
import { expect, test } from '../support/fixtures';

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
