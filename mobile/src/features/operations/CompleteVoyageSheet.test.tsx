import { act, screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { buildNewEntry } from '../../../test/queuedEntries';
import { pressText } from '../../../test/renderForm';
import { renderElement } from '../../../test/renderScreen';
import { buildSof } from '../../../test/sofFactories';
import { buildVoyage } from '../../../test/voyageFactories';
import { getEntryQueue } from '../../core/queue/entryQueue';
import { CompleteVoyageSheet } from './CompleteVoyageSheet';

async function renderSheet(sof = buildSof()) {
  fakeApi.on('get', '/api/v1/voyages/voyage-1/sof', sof);
  const onClose = jest.fn();
  const voyage = buildVoyage({ status: 'in_progress' });
  const { adapters } = await renderElement(
    <CompleteVoyageSheet voyage={voyage} visible onClose={onClose} />,
  );
  await screen.findByText(/doesn’t show the end of discharge/);
  return { adapters, onClose };
}

test('completes the voyage and closes', async () => {
  fakeApi.on('post', '/api/v1/voyages/voyage-1/complete', buildVoyage({ status: 'completed' }));
  const { onClose } = await renderSheet();

  await pressText('Complete voyage');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

test('waits for unsent entries', async () => {
  const { adapters } = await renderSheet();

  await act(() => getEntryQueue(adapters.storage, 'user-1').enqueue(buildNewEntry()));

  expect(screen.getByRole('button', { name: 'Complete voyage' })).toBeDisabled();
});

test('names the unpaid bookings that it cancels', async () => {
  await renderSheet(buildSof([], { unpaidBookingReferences: ['KW-26-0001'] }));

  expect(screen.getByText(/will be cancelled: KW-26-0001/)).toBeOnTheScreen();
});
