/** The states that every screen shares: loading, error, offline, not found and no permission. */
import type { Page } from '@playwright/test';

import { addMember, signIn } from '../support/actors';
import { createBooking } from '../support/bookings';
import { captureCurrentState, waitUntilLoaded } from '../support/capture';
import { expect, test } from '../support/fixtures';

const API_PATTERN = '**/api/v1/**';
const MISSING_ID = '01900000-0000-7000-8000-000000000000';

const LIST_URLS = {
  home: '/',
  market: '/market',
  fleet: '/fleet',
  cargo: '/cargo-orders',
  bookings: '/bookings',
  voyages: '/voyages',
  enquiries: '/enquiries',
  'saved-searches': '/saved-searches',
  notifications: '/notifications',
  'notification-preferences': '/settings/notifications',
  passkeys: '/settings/passkeys',
  devices: '/settings/devices',
  'delete-account': '/settings/delete-account',
  verification: '/verification',
  members: '/members',
  wallet: '/wallet',
  'top-up': '/wallet/top-up',
  withdrawal: '/wallet/withdraw?currency=USD',
  documents: '/documents',
};

const RECORD_URLS = {
  profile: `/organizations/${MISSING_ID}`,
  vessel: `/vessels/${MISSING_ID}`,
  'vessel-form': `/vessels/form?vesselId=${MISSING_ID}`,
  'cargo-order': `/cargo-orders/${MISSING_ID}`,
  'cargo-order-form': `/cargo-orders/form?cargoOrderId=${MISSING_ID}`,
  voyage: `/voyages/${MISSING_ID}`,
  'voyage-form': `/voyages/form?voyageId=${MISSING_ID}`,
  'voyage-operations': `/voyages/${MISSING_ID}/sof`,
  'tracking-links': `/voyages/${MISSING_ID}/tracking-links`,
  'sof-sign-off': `/voyages/${MISSING_ID}/sof/load/sign-off`,
  'stowage-form': `/voyages/${MISSING_ID}/stowage/form`,
  'plan-form': `/voyages/${MISSING_ID}/plan/form`,
  matches: `/matches?voyageId=${MISSING_ID}`,
  enquiry: `/enquiries/${MISSING_ID}`,
  'enquiry-form': `/enquiries/form?voyageId=${MISSING_ID}`,
  'quote-form': `/enquiries/${MISSING_ID}/quote`,
  booking: `/bookings/${MISSING_ID}`,
  'booking-request': `/bookings/request?voyageId=${MISSING_ID}`,
  laytime: `/bookings/${MISSING_ID}/laytime`,
  'freight-statement': `/bookings/${MISSING_ID}/freight-statement`,
  'freight-statement-form': `/bookings/${MISSING_ID}/freight-statement/amend`,
  transaction: `/transactions/${MISSING_ID}`,
  document: `/documents/${MISSING_ID}`,
};

const SAVED_RECORD_URLS = {
  vessel: '/vessels/:vesselId',
  voyage: '/voyages/:voyageId',
  'voyage-operations': '/voyages/:voyageId/sof',
  'voyage-form': '/voyages/form?voyageId=:voyageId',
  booking: '/bookings/:bookingId',
  laytime: '/bookings/:bookingId/laytime',
};

const RESTRICTED_URLS = {
  'organization-form': '/organization/form',
  members: '/members',
  'invite-member': '/members/invite',
  'vessel-form': '/vessels/form',
  'fleet-import': '/vessels/import',
  'cargo-order-form': '/cargo-orders/form',
  'voyage-form': '/voyages/form',
  'position-form': '/voyages/:voyageId/position',
  'tracking-links': '/voyages/:voyageId/tracking-links',
  'sof-sign-off': '/voyages/:voyageId/sof/load/sign-off',
  'stowage-form': '/voyages/:voyageId/stowage/form',
  'plan-form': '/voyages/:voyageId/plan/form',
  'enquiry-form': '/enquiries/form?voyageId=:voyageId',
  'booking-request': '/bookings/request?voyageId=:voyageId',
  'top-up': '/wallet/top-up',
  withdrawal: '/wallet/withdraw?currency=USD',
};

/** A state that is not reached fails the test, but is still pictured. */
const softExpect = expect.configure({ soft: true });

function getText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

/** Creates a booking, and returns its carrier and `urlPattern` with the ids of its records. */
async function createRecords(urlPattern: string) {
  const { carrier, voyage, booking } = await createBooking('requested');
  const url = urlPattern
    .replace(':vesselId', voyage.vessel.id)
    .replace(':voyageId', voyage.id)
    .replace(':bookingId', booking.id);
  return { carrier, url };
}

async function disconnect(page: Page): Promise<void> {
  await waitUntilLoaded(page);
  await page.context().setOffline(true);
  await softExpect(getText(page, 'Offline · Showing saved data')).toBeVisible();
}

for (const [name, url] of Object.entries({ ...LIST_URLS, ...RECORD_URLS })) {
  test(`${name} without a response`, async ({ openApp, capture }) => {
    let failRequests!: () => void;
    const requestsFail = new Promise<void>((resolve) => (failRequests = resolve));
    const page = await openApp(await signIn('nikos@heron.example'), url, (blankPage) =>
      blankPage.route(API_PATTERN, (route) =>
        requestsFail.then(() => route.abort('internetdisconnected')),
      ),
    );
    await softExpect(page.locator('[aria-busy="true"]:visible').first()).toBeVisible();
    await captureCurrentState(page, `state-loading-${name}`);

    failRequests();
    await softExpect(getText(page, 'No connection')).toBeVisible();
    await capture(page, `state-error-${name}`);
  });
}

for (const [name, url] of Object.entries(LIST_URLS)) {
  test(`${name} offline`, async ({ openApp, capture }) => {
    const page = await openApp(await signIn('nikos@heron.example'), url);
    await disconnect(page);
    await capture(page, `state-offline-${name}`);
  });
}

for (const [name, urlPattern] of Object.entries(SAVED_RECORD_URLS)) {
  test(`${name} offline`, async ({ openApp, capture }) => {
    const { carrier, url } = await createRecords(urlPattern);
    const page = await openApp(carrier, url);
    await disconnect(page);
    await capture(page, `state-offline-${name}`);
  });
}

test('a list that was never loaded, offline', async ({ openApp, capture }) => {
  const page = await openApp(await signIn('nikos@heron.example'));
  await disconnect(page);
  await page.getByRole('tab', { name: 'Market' }).click();
  await softExpect(getText(page, 'You’re offline')).toBeVisible();
  await capture(page, 'state-offline-unsaved');
});

for (const [name, url] of Object.entries(RECORD_URLS)) {
  test(`${name} of a missing record`, async ({ openApp, capture }) => {
    const page = await openApp(await signIn('nikos@heron.example'), url);
    await softExpect(getText(page, 'Not found')).toBeVisible();
    await capture(page, `state-not-found-${name}`);
  });
}

for (const [name, urlPattern] of Object.entries(RESTRICTED_URLS)) {
  test(`${name} opened by a viewer`, async ({ openApp, capture }) => {
    const { carrier, url } = await createRecords(urlPattern);
    const page = await openApp(await addMember(carrier, 'viewer'), url);
    await softExpect(getText(page, 'You don’t have access')).toBeVisible();
    await capture(page, `state-forbidden-${name}`);
  });
}
