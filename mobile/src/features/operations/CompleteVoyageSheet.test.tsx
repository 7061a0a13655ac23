import { act, screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { buildNewEntry } from '../../../test/queuedEntries';
import { pressText } from '../../../test/renderForm';
import { renderElement } from '../../../test/renderScreen';
import { buildSof } from '../../../test/sofFactories';
import { buildTally } from '../../../test/tallyFactories';
import { buildVoyage } from '../../../test/voyageFactories';
import { getEntryQueue } from '../../core/queue/entryQueue';
import { CompleteVoyageSheet } from './CompleteVoyageSheet';

async function renderSheet(sof = buildSof(), tally = buildTally()) {
  fakeApi.on('get', '/api/v1/voyages/voyage-1/tally', tally);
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

test('shows a flagged tally discrepancy, and still allows completion', async () => {
  const [loaded] = buildTally().subtotals;
  const subtotals = [loaded, { ...loaded, direction: 'discharge' as const, tonnes: 90 }];

  await renderSheet(buildSof(), buildTally({ subtotals, hasDischargeEnded: true }));

  expect(await screen.findByText(/Discharge differs from load by 10/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Complete voyage' })).toBeEnabled();
});
