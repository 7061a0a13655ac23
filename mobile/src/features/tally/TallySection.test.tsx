import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPage, fakeApi } from '../../../test/fakeApi';
import { buildNewEntry } from '../../../test/queuedEntries';
import { renderElement } from '../../../test/renderScreen';
import { buildTally, SOYBEANS, TALLY_ENTRY } from '../../../test/tallyFactories';
import { buildVoyage } from '../../../test/voyageFactories';
import type { EntryItemOf } from '../../core/queue/entries';
import { getEntryQueue } from '../../core/queue/entryQueue';
import type { Voyage } from '../voyages/queries';
import { tallySection } from './TallySection';

async function renderTally(tally = buildTally(), overrides: Partial<Voyage> = {}) {
  fakeApi.on('get', '/api/v1/voyages/voyage-1/tally', tally);
  fakeApi.on('get', '/api/v1/voyages/voyage-1/tally-entries', createPage([TALLY_ENTRY]));
  const voyage = buildVoyage({ allowedActions: ['operate'], ...overrides });
  const { adapters } = await renderElement(<tallySection.Content voyage={voyage} header={null} />);
  await screen.findByText('100 t loaded');
  return getEntryQueue(adapters.storage, 'user-1');
}

function buildQueuedTally(id: string, overrides: Partial<EntryItemOf<'tally'>> = {}) {
  const { holdId, bookingId, direction, at } = TALLY_ENTRY;
  const item = { id, kind: 'tally', holdId, bookingId, direction, at, tonnes: 50 } as const;
  return buildNewEntry({ item: { ...item, ...overrides } });
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function expectRunningTotal(text: string) {
  return waitFor(() => expect(screen.getByTestId('running-total')).toHaveTextContent(text));
}

test('shows an entry in port time', async () => {
  await renderTally();
  expect(screen.getByText('11:30 · Hold 1 · Soybeans')).toBeOnTheScreen();
});

test('adds an entry with a number and one press', async () => {
  const queue = await renderTally();
  fireEvent.changeText(screen.getByLabelText('Tonnes'), '25.5');
  pressButton('Add entry');

  await expectRunningTotal('125.5 t');
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(queue.getEntries()[0]?.item).toMatchObject({ holdId: 'hold-1', tonnes: 25.5 });
  await waitFor(() => expect(screen.getByLabelText('Tonnes')).toHaveDisplayValue(''));
});

test('adds an entry in pieces', async () => {
  await renderTally();
  fireEvent.changeText(screen.getByLabelText('Pieces'), '12');
  pressButton('Add entry');
  await expectRunningTotal('100 t · 12 pcs');
});

test('continues with the hold of the last queued entry', async () => {
  const queue = await renderTally();
  await act(() => queue.enqueue(buildQueuedTally('a', { holdId: 'hold-2' })));
  expect(screen.getByRole('button', { name: 'Hold 2' })).toBeOnTheScreen();
});

test('selects discharge once the vessel has sailed', async () => {
  await renderTally(buildTally(), { sailedAt: '2020-01-05T00:00:00Z' });
  expect(screen.getByRole('button', { name: 'Discharge' })).toBeOnTheScreen();
});

test('selects discharge after a sailing that is still queued', async () => {
  const queue = await renderTally();
  const item = {
    id: 's1',
    kind: 'sof',
    portCall: 'load',
    type: 'sailed',
    at: '2020-01-05T00:00:00Z',
  } as const;
  await act(() => queue.enqueue(buildNewEntry({ item })));
  expect(screen.getByRole('button', { name: 'Discharge' })).toBeOnTheScreen();
});

test('does not count pending entries that the server stored before a lost response', async () => {
  const queue = await renderTally(buildTally({ recentEntryIds: ['b'] }));
  for (const id of ['a', 'b', 'c']) await act(() => queue.enqueue(buildQueuedTally(id)));
  await expectRunningTotal('150 t');
});

test('does not count a rejected entry', async () => {
  const queue = await renderTally();
  await act(() => queue.enqueue(buildQueuedTally('a')));
  const failure = { message: 'No such hold', isEditable: true };
  await act(() => queue.setStates(new Map([['a', { status: 'failed', failure }]])));
  await expectRunningTotal('100 t');
});

test('replaces an entry with its correction', async () => {
  await renderTally();
  fireEvent.press(screen.getByText('100 t loaded'));
  fireEvent.changeText(await screen.findByDisplayValue('100'), '90');
  pressButton('Save');

  await expectRunningTotal('90 t');
  expect(screen.queryByText('100 t loaded')).toBeNull();
});

test('withdraws an entry after confirmation', async () => {
  const queue = await renderTally();
  fireEvent.press(screen.getByText('100 t loaded'));
  fireEvent.press(await screen.findByText('Withdraw entry'));
  fireEvent.press(await screen.findByText('Withdraw'));

  await expectRunningTotal('0 t');
  expect(queue.getEntries()[0]?.item).toMatchObject({ replacesId: 'entry-1', isVoid: true });
});

test('flags a discrepancy that includes pending entries', async () => {
  const queue = await renderTally(buildTally({ hasDischargeEnded: true }));
  await act(() => queue.enqueue(buildQueuedTally('a', { direction: 'discharge', tonnes: 99 })));
  expect(screen.getByText('Soybeans: 1 t short.')).toBeOnTheScreen();
});

test('reports a missing discharge tally instead of a shortage', async () => {
  await renderTally(buildTally({ hasDischargeEnded: true }));
  expect(screen.getByText('Soybeans: no discharge tally to compare with.')).toBeOnTheScreen();
  expect(screen.queryByText(/short/)).toBeNull();
});

test('warns before loading an unpaid booking', async () => {
  await renderTally(buildTally({ bookings: [{ ...SOYBEANS, status: 'confirmed' }] }));
  expect(screen.getByText('The deposit for KW-1 is unpaid.')).toBeOnTheScreen();
});

test('flags the entries of a cancelled booking', async () => {
  await renderTally(buildTally({ bookings: [{ ...SOYBEANS, status: 'cancelled' }] }));
  expect(screen.getByText('Booking cancelled')).toBeOnTheScreen();
});

test('is read-only without the operate action', async () => {
  await renderTally(buildTally(), { allowedActions: [] });
  expect(screen.queryByText('Add entry')).toBeNull();
});

test('warns before a load entry after the vessel has sailed', async () => {
  await renderTally(buildTally(), { sailedAt: '2019-01-01T00:00:00Z' });
  expect(screen.getByText(/A load entry adds to the freight/)).toBeOnTheScreen();
});
