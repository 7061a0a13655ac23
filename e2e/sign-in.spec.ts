import { createOrganization, createUser } from './support/actors';
import { expect, test } from './support/fixtures';
import { signInWithCode, signUpAsShipper } from './support/signIn';

test('a new user signs in, creates an organization and reaches Home', async ({ openApp }) => {
  const page = await openApp(null);

  await signUpAsShipper(page);

  await expect(page.getByRole('heading', { name: /^Good \w+, Inês$/ })).toBeVisible();
  await page.reload();
  await expect(
    page.getByRole('button', { name: 'Moura Grãos, switch organization' }),
  ).toBeVisible();
});

test('a link opened while signed out opens its screen after sign-in', async ({ openApp }) => {
  const { email } = await createOrganization({ type: 'shipper' });
  const page = await openApp(null, '/join?inviteCode=ABCD');

  await signInWithCode(page, email);

  await expect(page.getByLabel('Invite code')).toHaveValue('ABCD');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: /^Good / })).toBeVisible();
});

test('an invitation link joins a second organization and activates it', async ({ openApp }) => {
  const user = await createOrganization({ type: 'broker' });
  const owner = await createOrganization({ type: 'owner', name: 'Tern Lines' });
  const { inviteCode } = await owner.api.post('/api/v1/invitations', {
    body: { email: user.email, role: 'manager' },
  });
  const page = await openApp(user, `/join?inviteCode=${inviteCode}`);

  await page.getByRole('button', { name: 'Join organization' }).click();

  await page.getByRole('button', { name: 'Tern Lines, switch organization' }).click();
  await expect(page.getByText('Owner · Manager')).toBeVisible();
});

test('the drawer switches organization', async ({ openApp }) => {
  const admin = await createUser();
  await createOrganization({ type: 'owner', name: 'Second Lines', admin });
  const page = await openApp(
    await createOrganization({ type: 'shipper', name: 'First Grain', admin }),
  );

  await page.getByRole('button', { name: 'First Grain, switch organization' }).click();
  await page.getByRole('button', { name: /^Second Lines/ }).click();

  await expect(
    page.getByRole('button', { name: 'Second Lines, switch organization' }),
  ).toBeVisible();
  await expect(page.getByText('First Grain')).toHaveCount(0);
});

test('the drawer opens without sliding under reduced motion', async ({ openApp }) => {
  const page = await openApp(await createOrganization({ type: 'shipper' }), '/', (blankPage) =>
    blankPage.emulateMedia({ reducedMotion: 'reduce' }),
  );

  await page.getByRole('button', { name: /switch organization$/ }).click();

  expect((await page.getByRole('navigation').boundingBox())?.x).toBe(0);
});

test('the drawer closes the open screen before it switches organization', async ({ openApp }) => {
  const admin = await createUser();
  await createOrganization({ type: 'owner', name: 'Second Lines', admin });
  const page = await openApp(await createOrganization({ type: 'shipper', admin }), '/profile');
  await page.setViewportSize({ width: 1000, height: 844 });
  await expect(page.getByLabel('Your name')).toBeVisible();

  await page.getByRole('button', { name: /^Second Lines/ }).click();

  await expect(page.getByRole('heading', { name: /^Good / })).toBeVisible();
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(
    page.getByRole('button', { name: 'Second Lines, switch organization' }),
  ).toBeVisible();
});

test('signing out revokes the session on the server', async ({ openApp }) => {
  const user = await createOrganization({ type: 'shipper' });
  const page = await openApp(user);

  await page.getByRole('button', { name: /switch organization/ }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(() =>
    expect(user.api.get('/api/v1/me')).rejects.toMatchObject({ status: 401 }),
  ).toPass();
});
