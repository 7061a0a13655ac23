import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { buildNewEntry } from '../../../test/queuedEntries';
import { pressText } from '../../../test/renderForm';
import { renderScreen } from '../../../test/renderScreen';
import { buildSof, buildSofEntry, SIGN_OFF } from '../../../test/sofFactories';
import { buildVoyage } from '../../../test/voyageFactories';
import { getEntryQueue } from '../../core/queue/entryQueue';
import { SignOffScreen } from './SignOffScreen';

const SOF_URL = '/api/v1/voyages/voyage-1/sof';
const ARRIVED = buildSofEntry('arrived', '06:10');

async function renderAndSign() {
  fakeApi.on('get', '/api/v1/voyages/voyage-1', buildVoyage({ allowedActions: ['operate'] }));
  fakeApi.on('get', SOF_URL, buildSof([ARRIVED]));
  const params = { voyageId: 'voyage-1', portCall: 'load' };
  const rendered = await renderScreen(SignOffScreen, { params });
  await screen.findByText('Draw signature');
  await pressText('Draw signature');
  return rendered;
}

const getSubmitButton = () => screen.getByRole('button', { name: 'Sign and lock' });

test('sends the signature with the events that were shown', async () => {
  fakeApi.on('post', `${SOF_URL}/sign-offs`, buildSof([ARRIVED], { isSignedOff: true }));
  const { getCurrentRoute } = await renderAndSign();

  await pressText('Sign and lock');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('VoyageOperations'));
  expect(fakeApi.getRequests('post', `${SOF_URL}/sign-offs`)[0]?.body).toEqual({
    portCall: 'load',
    entryIds: ['arrived'],
    signature: SIGN_OFF.signature,
  });
});

test('needs a signature', async () => {
  await renderAndSign();

  await pressText('Clear');

  expect(getSubmitButton()).toBeDisabled();
});

test('needs a connection', async () => {
  await renderAndSign();

  act(() => onlineManager.setOnline(false));

  expect(await screen.findByText('Signing off needs a connection.')).toBeOnTheScreen();
  expect(getSubmitButton()).toBeDisabled();
});

test('waits for unsent events', async () => {
  const { adapters } = await renderAndSign();

  await act(() => getEntryQueue(adapters.storage, 'user-1').enqueue(buildNewEntry()));
  await pressText('Draw signature');

  expect(getSubmitButton()).toBeDisabled();
});

test('asks for a new signature when the events have changed', async () => {
  fakeApi.on('post', `${SOF_URL}/sign-offs`, createErrorResponse(409, 'sof_changed', 'Sign again'));
  await renderAndSign();
  fakeApi.on('get', SOF_URL, buildSof([ARRIVED, buildSofEntry('berthed', '09:00')]));

  await pressText('Sign and lock');

  expect(await screen.findByText('Berthed')).toBeOnTheScreen();
  expect(screen.getByText('Sign again')).toBeOnTheScreen();
  expect(getSubmitButton()).toBeDisabled();
});
