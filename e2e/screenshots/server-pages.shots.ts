import { createEmail, createOrganization, readNewestMail } from '../support/actors';
import {
  BACK_OFFICE_URL,
  openSection,
  requestReviewerCode,
  submitReviewerCode,
} from '../support/backOffice';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

const PUBLIC_PAGE_PATHS = {
  'page-open-record': '/open/booking/1',
  'page-invitation-incomplete': '/join/ABC',
  'page-link-expired': '/shared/expired',
  'page-not-found': '/unknown',
};
const QUEUES = ['Verification', 'Withdrawals', 'Top-ups', 'Deposits', 'Organizations'];

test('back office', async ({ openApp, capture }) => {
  test.slow();
  const page = await openApp(null, BACK_OFFICE_URL);
  await capture(page, 'back-office-sign-in');
  await requestReviewerCode(page);
  await capture(page, 'back-office-code');
  await submitReviewerCode(page);
  await openSection(page, 'Verification');
  await capture(page, 'back-office-phone');
  await page.getByRole('listitem').first().click();
  await capture(page, 'back-office-phone-decision');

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
  await page.goto(`${BACK_OFFICE_URL}/verification/unknown`);
  await capture(page, 'back-office-error');
});

test('invitation', async ({ openApp, capture }) => {
  const admin = await createOrganization({ type: 'owner', name: 'Egret Lines' });
  const email = createEmail();
  await admin.api.post('/api/v1/invitations', { body: { email, role: 'operator' } });
  const page = await openApp(null, 'about:blank');
  await page.setContent((await readNewestMail(email)).html);
  await capture(page, 'mail-invitation');

  await page.getByRole('link').click();
  await expect(page.getByRole('link', { name: 'Open in Keelway' })).toBeVisible();
  await capture(page, 'page-invitation');
});

test('sign-in mail', async ({ openApp, capture }) => {
  const { email, api } = await createOrganization({ type: 'owner' });
  await api.post('/api/v1/auth/codes', { body: { email } });
  const page = await openApp(null, 'about:blank');
  await page.setContent((await readNewestMail(email)).html);
  await capture(page, 'mail-sign-in');
});

for (const [name, path] of Object.entries(PUBLIC_PAGE_PATHS)) {
  test(name, async ({ openApp, capture }) => {
    await capture(await openApp(null, `${API_URL}${path}`), name);
  });
}
