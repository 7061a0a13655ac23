import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '../../../../test/fakeApi';
import { buildVessel } from '../../../../test/fleetFactories';
import { pickDate } from '../../../../test/pickDate';
import { pickPort, SANTOS } from '../../../../test/ports';
import { renderScreen } from '../../../../test/renderScreen';
import { VesselFormScreen } from './VesselFormScreen';

const LIST_URL = '/api/v1/vessels';
const VESSEL_URL = '/api/v1/vessels/vessel-1';

const fillField = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

async function fillNewVessel(imo = 'IMO 9074729') {
  fakeApi.setDefault('post', LIST_URL, buildVessel());
  await renderScreen(VesselFormScreen);
  fillField('Name', 'Baltic Heron');
  fillField('IMO number', imo);
  fireEvent.press(screen.getByText('Bulk'));
  fillField('Deadweight', '38.2k');
}

async function renderSavedVessel(vessel = buildVessel()) {
  fakeApi.on('get', VESSEL_URL, vessel);
  fakeApi.on('patch', VESSEL_URL, vessel);
  await renderScreen(VesselFormScreen, { params: { vesselId: vessel.id } });
  await screen.findByLabelText('Name');
}

async function saveForm() {
  pressButton('Save vessel');
  await screen.findByText('Baltic Heron is saved.');
  return (fakeApi.getRequests('post', LIST_URL)[0] ?? fakeApi.getRequests('patch', VESSEL_URL)[0])
    ?.body;
}

test('saves a vessel from its required fields', async () => {
  await fillNewVessel();
  expect(await saveForm()).toMatchObject({ imo: '9074729', type: 'bulk', dwt: 38200, loa: null });
});

test('rejects an invalid IMO number without a request', async () => {
  await fillNewVessel('9074728');
  pressButton('Save vessel');
  await screen.findByText('Invalid IMO number');
  expect(fakeApi.getRequests('post', LIST_URL)).toEqual([]);
});

test('keeps the input when the server rejects a field', async () => {
  fakeApi.on('post', LIST_URL, createErrorResponse(422, 'duplicate_imo', '', { imo: 'Taken.' }));
  await fillNewVessel();
  pressButton('Save vessel');
  await screen.findByText('Taken.');
  expect(screen.getByDisplayValue('Baltic Heron')).toBeOnTheScreen();
});

test('saves an availability window', async () => {
  await fillNewVessel();
  pressButton('Add open dates');
  await pickPort('Open port', SANTOS);
  await pickDate('From', '2090-02-01');
  await pickDate('Until', '2090-02-15');
  expect(await saveForm()).toMatchObject({
    availability: [{ openPort: 'BRSSZ', fromDate: '2090-02-01', toDate: '2090-02-15' }],
  });
});

test('warns when the holds exceed the deadweight', async () => {
  await fillNewVessel();
  pressButton('Add hold');
  fillField('Hold 1', '40,000');
  expect(await screen.findByText(/more than the deadweight/)).toBeOnTheScreen();
});

test('removing a hold keeps the numbers of the others', async () => {
  const holds = [1, 2].map((number) => ({ id: `hold-${number}`, number, capacityT: 7000 }));
  await renderSavedVessel(buildVessel({ holds }));
  pressButton('Remove Hold 1');
  expect(await saveForm()).toMatchObject({ holds: [{ number: 2, capacityT: 7000 }] });
});

test('lets the default hold follow a lower deadweight', async () => {
  await renderSavedVessel();
  fillField('Deadweight', '30,000');
  expect(await saveForm()).toMatchObject({ dwt: 30000, holds: [] });
});

test('a viewer cannot open the form', async () => {
  await renderScreen(VesselFormScreen, { membership: { role: 'viewer' } });
  expect(screen.getByText('You don’t have access')).toBeOnTheScreen();
});
