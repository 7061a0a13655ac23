import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { buildMembership, buildUser } from '../../../test/sessionFactories';
import type { Verification } from './queries';
import { VerificationScreen } from './VerificationScreen';

const URL = '/api/v1/verification';
const DETAILS = { legalName: 'Granaria Trading Ltda', registrationNumber: '12.345' };
const SUBMISSION = {
  ...DETAILS,
  submittedAt: '2027-01-10T09:00:00Z',
  decidedAt: null,
  rejectionReason: null,
  isRevoked: false,
};
const UNVERIFIED: Verification = {
  status: 'unverified',
  submission: null,
  allowedActions: ['submit'],
};
const PENDING: Verification = { status: 'pending', submission: SUBMISSION, allowedActions: [] };

function setVerification(verification: Verification) {
  const membership = buildMembership({ verificationStatus: verification.status });
  fakeApi.on('get', URL, verification);
  fakeApi.on('get', '/api/v1/me', buildUser());
  fakeApi.on('get', '/api/v1/me/memberships', createPage([membership]));
}

function renderVerification(verification: Verification) {
  setVerification(verification);
  fakeApi.on('get', '/api/v1/documents', createPage([]));
  return renderScreen(VerificationScreen, {
    membership: { verificationStatus: verification.status },
  });
}

async function submitDetails() {
  fireEvent.changeText(await screen.findByLabelText('Legal name'), DETAILS.legalName);
  fireEvent.changeText(screen.getByLabelText('Registration number'), DETAILS.registrationNumber);
  fireEvent.press(screen.getByRole('button', { name: 'Submit for review' }));
}

test('submits the details and refreshes the account', async () => {
  await renderVerification(UNVERIFIED);
  fakeApi.on('post', URL, () => {
    setVerification(PENDING);
    return PENDING;
  });

  await submitDetails();

  expect(await screen.findByText('Under review')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', URL)[0]?.body).toEqual(DETAILS);
  await waitFor(() => expect(fakeApi.getRequests('get', '/api/v1/me/memberships')).toHaveLength(1));
});

test('keeps the details when the server refuses them', async () => {
  const message = 'Add at least one company document.';
  await renderVerification(UNVERIFIED);
  fakeApi.on(
    'post',
    URL,
    createErrorResponse(422, 'validation_failed', message, { documents: message }),
  );

  await submitDetails();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(DETAILS.registrationNumber)).toBeOnTheScreen();
});

test('shows the reason and the previous details after a rejection', async () => {
  const submission = { ...SUBMISSION, rejectionReason: 'The scan is cut off' };

  await renderVerification({ status: 'rejected', submission, allowedActions: ['submit'] });

  expect(await screen.findByText(/The scan is cut off/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(DETAILS.legalName)).toBeOnTheScreen();
});

test('offers no upload under review', async () => {
  await renderVerification(PENDING);

  expect(await screen.findByText(DETAILS.legalName)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add/ })).toBeNull();
});

test('refers other members to an admin', async () => {
  await renderVerification({ ...UNVERIFIED, allowedActions: [] });

  expect(await screen.findByText(/Only an admin/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Legal name')).toBeNull();
});
