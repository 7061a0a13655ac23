import { addMember, createOrganization, createUser, signIn } from '../support/actors';
import { closeSheet, expectSheet, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { LONG_ORGANIZATION_NAME, LONG_PERSON_NAME } from '../support/longNames';

test('organization settings', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('ana@granaria.example'), '/organization');
  await expect(page.getByText('Your role: Admin')).toBeVisible();
  await capture(page, 'organization-settings');

  await pressButton(page, /^Default currency/);
  await expectSheet(page, 'Default currency');
  await capture(page, 'organization-currency');
  await closeSheet(page);

  await pressButton(page, /^Company details/);
  await expect(page.getByLabel('Company name')).toBeVisible();
  await capture(page, 'organization-form');
});

test('organization settings of a viewer', async ({ openApp, capture }) => {
  const admin = await createOrganization({
    type: 'owner',
    name: LONG_ORGANIZATION_NAME,
    isVerified: false,
  });
  const page = await openApp(await addMember(admin, 'viewer'), '/organization');
  await expect(page.getByText('Your role: Viewer')).toBeVisible();
  await capture(page, 'organization-settings-viewer');

  await pressButton(page, 'Leave organization');
  await expectSheet(page, /^Leave/);
  await capture(page, 'organization-leave');
});

test('members', async ({ openApp, capture }) => {
  const admin = await createOrganization({ type: 'owner', name: 'Egret Lines' });
  await addMember(admin, 'manager', LONG_PERSON_NAME);
  await addMember(admin, 'operator', 'Ravi Menon');
  await addMember(admin, 'viewer', 'Mei Lin');
  const page = await openApp(admin, '/members');
  await expect(page.getByText('Mei Lin')).toBeVisible();
  await capture(page, 'members');

  await pressButton(page, /Ravi Menon/);
  await pressButton(page, /^Manager/);
  await capture(page, 'member');
  await pressButton(page, 'Remove from organization');
  await expectSheet(page, 'Remove Ravi Menon?');
  await capture(page, 'member-removal');
  await closeSheet(page);

  await page.getByRole('tab', { name: 'Invited' }).click();
  await expect(page.getByText('No open invitations')).toBeVisible();
  await capture(page, 'invitations-empty');
});

test('invitations', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('nikos@heron.example'), '/members');
  await page.getByRole('tab', { name: /^Invited/ }).click();
  await expect(page.getByText('dimitra@heron.example')).toBeVisible();
  await capture(page, 'invitations');

  await pressButton(page, 'Revoke');
  await expectSheet(page, 'Revoke this invitation?');
  await capture(page, 'invitation-revoke');
  await closeSheet(page);

  await pressButton(page, 'Invite a member');
  await page.getByLabel('Work e-mail').fill('kostas@heron.example');
  await capture(page, 'invite-member');
});

test('received invitation', async ({ openApp, capture }) => {
  const admin = await createOrganization({ type: 'owner', name: LONG_ORGANIZATION_NAME });
  const user = await createUser();
  await admin.api.post('/api/v1/invitations', { body: { email: user.email, role: 'operator' } });
  const page = await openApp(user);
  await expect(page.getByRole('button', { name: 'Accept invitation' })).toBeVisible();
  await capture(page, 'invitation-received');
});
