import { readFile } from 'node:fs/promises';

import { addMember, createOrganization, createUser } from './support/actors';
import { expect, test } from './support/fixtures';

test('the last admin exports their data, names a successor and is signed out', async ({
  openApp,
}) => {
  const admin = await createOrganization({ type: 'owner' });
  const successor = await addMember(admin, 'viewer');
  const page = await openApp(admin, '/settings');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export my data/ }).click();
  const exportText = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(exportText)).toMatchObject({ profile: { email: admin.email } });

  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await page.getByRole('button', { name: /New admin/ }).click();
  await page.getByRole('button', { name: successor.email }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete and sign out' }).click();

  await expect(page.getByText(/Your account will be deleted/)).toBeVisible();
  await expect(admin.api.get('/api/v1/me')).rejects.toMatchObject({ status: 401 });
  const { items } = await successor.api.get('/api/v1/members');
  expect(items).toMatchObject([{ email: successor.email, role: 'admin' }]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(admin.email);
});

test('a user with no organization reaches the deletion request', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/');

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Request data deletion' }).click();

  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});
