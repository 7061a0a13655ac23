import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createErrorResponse,
  fakeApi,
  NETWORK_FAILURE,
  TIMEOUT_FAILURE,
} from '../../../test/fakeApi';
import { renderElement } from '../../../test/renderScreen';
import { Button, Text } from '../../ui';
import { VerificationRequiredSheet } from '../organizations/VerificationRequiredSheet';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const URL = '/api/v1/me';

function NameEditor() {
  const { data } = useApiQuery(URL);
  const rename = useApiMutation((api, displayName: string, idempotencyKey) =>
    api.patch(URL, { body: { displayName }, idempotencyKey }),
  );
  return (
    <>
      <Text>{data?.displayName}</Text>
      <Text>{rename.status}</Text>
      <Button label="First" onPress={() => rename.mutate('First')} />
      <Button label="Second" onPress={() => rename.mutate('Second')} />
      <VerificationRequiredSheet />
    </>
  );
}

async function sendMutation(buttonName: string, expectedStatus: 'success' | 'error') {
  const requestCount = fakeApi.getRequests('patch', URL).length;
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await waitFor(() => expect(fakeApi.getRequests('patch', URL)).toHaveLength(requestCount + 1));
  await screen.findByText(expectedStatus);
  return fakeApi.getRequests('patch', URL)[requestCount].headers['Idempotency-Key'];
}

test('Retry after a timeout sends the same idempotency key', async () => {
  fakeApi.on('patch', URL, TIMEOUT_FAILURE);
  await renderElement(<NameEditor />);
  const firstKey = await sendMutation('First', 'error');

  fakeApi.on('patch', URL, {});

  expect(firstKey).toEqual(expect.any(String));
  expect(await sendMutation('Retry', 'success')).toBe(firstKey);
});

test('a different body gets a new idempotency key', async () => {
  fakeApi.on('patch', URL, TIMEOUT_FAILURE);
  await renderElement(<NameEditor />);

  expect(await sendMutation('First', 'error')).not.toBe(await sendMutation('Second', 'error'));
});

test('the same body gets a new idempotency key after a success', async () => {
  fakeApi.on('patch', URL, {});
  await renderElement(<NameEditor />);

  expect(await sendMutation('First', 'success')).not.toBe(await sendMutation('First', 'success'));
});

test('refetches queries after a success', async () => {
  fakeApi.on('patch', URL, {});
  await renderElement(<NameEditor />);
  await screen.findByText('Ana Duarte');
  fakeApi.on('get', URL, { displayName: 'Renamed' });

  await sendMutation('First', 'success');

  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
});

test('shows the server’s message for a 409, without Retry', async () => {
  fakeApi.on('patch', URL, createErrorResponse(409, 'capacity_changed', 'Capacity changed'));
  await renderElement(<NameEditor />);

  await sendMutation('First', 'error');

  expect(await screen.findByText('Capacity changed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('fails offline instead of waiting for a connection', async () => {
  fakeApi.on('patch', URL, NETWORK_FAILURE);
  onlineManager.setOnline(false);
  await renderElement(<NameEditor />);

  await sendMutation('First', 'error');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test('verification_required opens the sheet that links to Verification', async () => {
  fakeApi.on('patch', URL, createErrorResponse(403, 'verification_required', 'Get verified'));
  const { getCurrentRoute } = await renderElement(<NameEditor />, {
    membership: { verificationStatus: 'unverified' },
  });

  fireEvent.press(screen.getByRole('button', { name: 'First' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Start verification' }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Verification'));
});

test('a double tap sends one request', async () => {
  fakeApi.on('patch', URL, {});
  await renderElement(<NameEditor />);

  fireEvent.press(screen.getByRole('button', { name: 'First' }));
  fireEvent.press(screen.getByRole('button', { name: 'First' }));

  await screen.findByText('success');
  expect(fakeApi.getRequests('patch', URL)).toHaveLength(1);
});
