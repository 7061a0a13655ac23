import { createUser } from './support/actors';
import { expect, test } from './support/fixtures';
import { addPasskey } from './support/passkeys';

test('signs in with a passkey, and refuses the replayed challenge', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/settings');
  await page.getByRole('button', { name: /^Passkeys/ }).click();
  await addPasskey(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  const signInRequest = page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/passkey-sessions'),
  );
  await page.getByRole('button', { name: 'Use a passkey' }).click();

  await expect(page.getByText(user.email).filter({ visible: true })).toBeVisible();
  const body = (await signInRequest).postDataJSON();
  await expect(user.api.post('/api/v1/auth/passkey-sessions', { body })).rejects.toMatchObject({
    code: 'challenge_expired',
  });
});
