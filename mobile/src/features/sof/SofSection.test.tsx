import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { pickDate } from '../../../test/pickDate';
import { fillField, pressText } from '../../../test/renderForm';
import { renderElement } from '../../../test/renderScreen';
import { buildSof, buildSofEntry } from '../../../test/sofFactories';
import { buildTally } from '../../../test/tallyFactories';
import { buildVoyage } from '../../../test/voyageFactories';
import { getEntryQueue } from '../../core/queue/entryQueue';
import { sofSection } from './SofSection';

const ARRIVED = buildSofEntry('arrived', '06:10');

async function renderSection(sof = buildSof([ARRIVED]), canOperate = true, overrides = {}) {
  fakeApi.on('get', '/api/v1/voyages/voyage-1/sof', sof);
  fakeApi.on('get', '/api/v1/voyages/voyage-1/laytime', { bookings: [] });
  const voyage = buildVoyage({ allowedActions: canOperate ? ['operate'] : [], ...overrides });
  const { adapters } = await renderElement(<sofSection.Content voyage={voyage} header={null} />);
  await screen.findByText('Santos');
  const queue = getEntryQueue(adapters.storage, 'user-1');
  return { adapters, queue, getItems: () => queue.getEntries().map(({ item }) => item) };
}

async function saveAndWaitForClose() {
  await pressText('Save');
  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
}

test('shows events in port time', async () => {
  await renderSection();

  expect(screen.getByText('06:10')).toBeOnTheScreen();
  expect(screen.getByText('Port time, UTC−3')).toBeOnTheScreen();
});

test('offers a reader only the PDF', async () => {
  await renderSection(buildSof([ARRIVED]), false);

  expect(screen.getByRole('button')).toHaveTextContent(/^Statement of Facts.*PDF/);
});

test('queues the likely next event in two taps while offline', async () => {
  const { getItems } = await renderSection();
  act(() => onlineManager.setOnline(false));

  await pressText('NOR tendered');
  await saveAndWaitForClose();

  expect(getItems()).toMatchObject([{ type: 'nor_tendered', portCall: 'load' }]);
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('keeps the form open when the phone cannot store the event', async () => {
  const { adapters } = await renderSection();
  jest.spyOn(adapters.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await pressText('NOR tendered');
  await pressText('Save');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();
});

test('shows an edited pending event once', async () => {
  await renderSection();
  await pressText('NOR tendered');
  await saveAndWaitForClose();

  await pressText('NOR tendered');
  await fillField('Remark (optional)', 'By e-mail');
  await saveAndWaitForClose();

  expect(screen.getAllByText('NOR tendered')).toHaveLength(1);
  expect(screen.getByText('By e-mail')).toBeOnTheScreen();
});

test('asks for the reason of a stoppage', async () => {
  await renderSection(buildSof([buildSofEntry('loading_start', '08:00')]));

  await pressText('Stopped');
  await pressText('Save');

  expect(await screen.findByText('Choose why work stopped.')).toBeOnTheScreen();
});

test('links a resumption to the open stoppage', async () => {
  const { getItems } = await renderSection(buildSof([buildSofEntry('stoppage_start', '08:00')]));

  await pressText('Resumed');
  await saveAndWaitForClose();

  expect(getItems()).toMatchObject([{ type: 'stoppage_end', startEntryId: 'stoppage_start' }]);
});

test('withdraws a stoppage together with its end', async () => {
  const entries = [
    buildSofEntry('stoppage_start', '08:00'),
    buildSofEntry('stoppage_end', '09:00'),
  ];
  const { getItems } = await renderSection(buildSof(entries));

  await pressText('Stopped: weather');
  await pressText('Withdraw event');
  await pressText('Withdraw');

  await waitFor(() =>
    expect(getItems()).toMatchObject([
      { replacesId: 'stoppage_end', isVoid: true },
      { replacesId: 'stoppage_start', isVoid: true },
    ]),
  );
});

test('warns about an impossible order', async () => {
  await renderSection();

  await pressText('Berthed');
  pickDate('When', '2026-03-01');

  expect(await screen.findByText('“Berthed” is earlier than “Arrived”.')).toBeOnTheScreen();
});

test('queues a sailing only after confirmation', async () => {
  const { getItems } = await renderSection(buildSof([buildSofEntry('loading_end', '08:00')]));
  await pressText('Sailed');
  await pressText('Save');
  expect(getItems()).toEqual([]);

  await pressText('Start voyage');

  await waitFor(() => expect(getItems()).toMatchObject([{ type: 'sailed' }]));
});

test.each([
  ['berthed', ['Loading started']],
  ['loading_end', ['Sailed', 'Save']],
] as const)('warns about an unpaid booking after %s', async (lastType, labels) => {
  await renderSection(
    buildSof([buildSofEntry(lastType, '08:00')], { unpaidBookingReferences: ['KW-26-0001'] }),
  );

  for (const label of labels) await pressText(label);

  expect(await screen.findByText(/KW-26-0001 is cancelled if/)).toBeOnTheScreen();
});

test('requires a remark for a correction', async () => {
  await renderSection(buildSof([ARRIVED], { isSignedOff: true }));

  await pressText('Arrived');
  await pressText('Save');

  expect(await screen.findByText(/Say why the signed statement needs/)).toBeOnTheScreen();
});

test('shows a correction beside the signed event', async () => {
  await renderSection(buildSof([ARRIVED], { isSignedOff: true }));

  await pressText('Arrived');
  pickDate('When, time', '06:40');
  await fillField('Remark', 'Per the log');
  await saveAndWaitForClose();

  expect(screen.getByRole('button', { name: /06:40/ })).toHaveTextContent(/Correction/);
  expect(screen.getByText('06:10')).toBeOnTheScreen();
});

test('sends an edited rejected event again under its id', async () => {
  const { queue, getItems } = await renderSection();
  await pressText('Berthed');
  await saveAndWaitForClose();
  const id = getItems()[0]?.id ?? '';
  const failure = { message: 'Not stored', isEditable: true };
  await act(() => queue.setStates(new Map([[id, { status: 'failed', failure }]])));

  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));
  await fillField('Remark (optional)', 'Berth 38');
  await saveAndWaitForClose();

  expect(queue.getEntries()).toMatchObject([
    { item: { id, remark: 'Berth 38', replacesId: null }, state: { status: 'pending' } },
  ]);
});

test('renders only the first rows of a long statement', async () => {
  const entries = Array.from({ length: 500 }, (_, index) => ({
    ...buildSofEntry('other', '08:00'),
    id: `entry-${index}`,
    remark: `Remark ${index}`,
  }));

  await renderSection(buildSof(entries));

  expect(screen.getAllByText(/^Remark/).length).toBeLessThan(50);
});

test('offers to complete the voyage once discharge has ended', async () => {
  fakeApi.on('get', '/api/v1/voyages/voyage-1/tally', buildTally());
  const sof = buildSof();
  sof.discharge.entries = [{ ...buildSofEntry('discharge_end', '08:00'), portCall: 'discharge' }];
  await renderSection(sof, true, { allowedActions: ['operate', 'complete'] });

  await pressText('Complete voyage');

  expect(await screen.findByText('Complete this voyage?')).toBeOnTheScreen();
});
