import { io } from 'socket.io-client';

import {
  addMember,
  callDevRoute,
  createEmail,
  createOrganization,
  readNewestMail,
  readSignInCode,
  signIn,
  type Member,
} from './support/actors';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

/** Opens a socket that records the names of its events and its disconnection. */
async function connectSocket({ token, organizationId }: Member) {
  const socket = io(API_URL, {
    transports: ['websocket'],
    auth: { token, orgId: organizationId },
    forceNew: true,
  });
  const events: string[] = [];
  socket.onAny((name: string) => events.push(name));
  socket.on('disconnect', () => events.push('disconnect'));
  await expect.poll(() => socket.connected).toBe(true);
  return { socket, events };
}

test('invites, joins by link, changes the role and removes', async ({ openApp }) => {
  const admin = await createOrganization({ type: 'owner', name: 'Egret Lines', isVerified: false });
  const email = createEmail();
  const adminPage = await openApp(admin, '/members');
  await adminPage.getByRole('button', { name: 'Invite a member' }).click();
  await adminPage.getByLabel('Work e-mail').fill(email);
  await adminPage.getByRole('button', { name: 'Send invitation' }).click();
  await expect(adminPage.getByRole('tab', { name: 'Invited · 1' })).toBeVisible();

  const mail = await readNewestMail(email);
  const page = await openApp(null, mail.text.match(/http\S+/)?.[0]);
  const appLink = await page.getByRole('link', { name: 'Open in Keelway' }).getAttribute('href');
  await page.goto(String(appLink).replace('keelway://', '/'));
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await readSignInCode(email));
  await page.getByLabel('Your name').fill('Mei Lin');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Join organization' }).click();
  await expect(page.getByRole('button', { name: /Egret Lines/ })).toBeVisible();
  await page.goto('/organization');
  await expect(page.getByText('Your role: Viewer')).toBeVisible();

  await adminPage.getByRole('button', { name: /Mei Lin/ }).click();
  await adminPage.getByRole('button', { name: /^Manager/ }).click();
  await adminPage.getByRole('button', { name: 'Change role' }).click();
  await expect(page.getByText('Your role: Manager')).toBeVisible();

  const removed = await connectSocket({ ...admin, token: (await signIn(email)).token });
  const remaining = await connectSocket(admin);
  await adminPage.getByRole('button', { name: /Mei Lin/ }).click();
  await adminPage.getByRole('button', { name: 'Remove from organization' }).click();
  await adminPage.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Create organization' })).toBeVisible();

  await callDevRoute(`/organizations/${admin.organizationId}/verify`, {});
  await expect.poll(() => remaining.events).toContain('status');
  expect(removed.events).toEqual(['disconnect']);
  remaining.socket.close();
});

test('a member leaves the organization', async ({ openApp }) => {
  const member = await addMember(await createOrganization({ type: 'owner' }), 'viewer');
  const page = await openApp(member, '/organization');

  await page.getByRole('button', { name: 'Leave organization' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Create organization' })).toBeVisible();
});
