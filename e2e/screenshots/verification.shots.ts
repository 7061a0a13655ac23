import { signIn } from '../support/actors';
import {
  BACK_OFFICE_URL,
  openSection,
  requestReviewerCode,
  submitReviewerCode,
} from '../support/backOffice';
import { expect, test } from '../support/fixtures';

const ADMINS_BY_STATUS = {
  unverified: 'leo@newwake.example',
  pending: 'elena@tern.example',
  rejected: 'karim@delta.example',
  verified: 'sanne@kestrel.example',
};
const QUEUES = ['Verification', 'Withdrawals', 'Top-ups', 'Deposits', 'Organizations'];

for (const [status, email] of Object.entries(ADMINS_BY_STATUS)) {
  test(`verification, ${status}`, async ({ openApp, capture }) => {
    const page = await openApp(await signIn(email), '/verification');
    await expect(page.getByRole('heading').nth(1)).toBeVisible();
    await capture(page, `verification-${status}`);
  });
}

test('back office', async ({ openApp, capture }) => {
  test.slow();
  const page = await openApp(null, BACK_OFFICE_URL);
  await capture(page, 'back-office-sign-in');
  await requestReviewerCode(page);
  await capture(page, 'back-office-code');
  await submitReviewerCode(page);
  await openSection(page, 'Verification');
  await capture(page, 'back-office-phone');

  await page.setViewportSize({ width: 1100, height: 800 });
  const listItems = page.getByRole('listitem');
  for (const name of QUEUES) {
    await openSection(page, name);
    await capture(page, `back-office-${name.toLowerCase()}`);
    await listItems.first().click();
    await capture(page, `back-office-${name.toLowerCase()}-decision`);
  }
  for (const name of ['Overview', 'Log']) {
    await openSection(page, name);
    await capture(page, `back-office-${name.toLowerCase()}`);
  }
  await page.goto(`${BACK_OFFICE_URL}/verification/verified?search=nobody`);
  await capture(page, 'back-office-empty');
});
