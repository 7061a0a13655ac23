import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createPage, fakeApi } from '../../../test/fakeApi';
import { buildVessel } from '../../../test/fleetFactories';
import { pickDate } from '../../../test/pickDate';
import { pickPort, ROTTERDAM, SANTOS } from '../../../test/ports';
import { fillField, pressText } from '../../../test/renderForm';
import { renderScreen, type RenderOptions } from '../../../test/renderScreen';
import { buildDraftVoyage, buildVoyage } from '../../../test/voyageFactories';
import { VoyageFormScreen } from './VoyageFormScreen';

const LIST_URL = '/api/v1/voyages';
const URL = `${LIST_URL}/voyage-1`;
const COPY = buildDraftVoyage({ id: 'copy' });

function renderForm(params?: object, options?: RenderOptions) {
  fakeApi.setDefault('get', '/api/v1/vessels', createPage([buildVessel()]));
  fakeApi.setDefault('get', URL, buildVoyage());
  fakeApi.setDefault('post', LIST_URL, COPY);
  return renderScreen(VoyageFormScreen, { params, ...options });
}

test('preselects the only vessel of the fleet', async () => {
  await renderForm();

  expect(await screen.findByText(buildVessel().name)).toBeOnTheScreen();
});

test('saves a draft from typed values', async () => {
  const { getCurrentRoute } = await renderForm({ vesselId: 'vessel-1' });
  await pickPort('Load port', SANTOS);
  await pickPort('Discharge port', ROTTERDAM);
  pickDate('Laycan start', '2099-02-03');
  pickDate('Laycan end', '2099-02-09');
  await fillField('Capacity', '25k');
  await fillField('Rate', '31.5');

  await pressText('Save draft');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Voyage'));
  expect(fakeApi.getRequests('post', LIST_URL)[0]?.body).toEqual({
    vesselId: 'vessel-1',
    laytimeTerms: null,
    loadPort: 'BRSSZ',
    loadTerminal: null,
    dischargePort: 'NLRTM',
    dischargeTerminal: null,
    laycanStart: '2099-02-03',
    laycanEnd: '2099-02-09',
    capacityT: 25000,
    ratePerT: '31.50',
    currency: 'USD',
    depositPct: 10,
  });
});

test('publishes a duplicate with the laytime terms of its source', async () => {
  const allowance = { allowedHours: 72 };
  const laytimeTerms = { demurragePerDay: '14000.00', load: allowance, discharge: allowance };
  fakeApi.on('get', URL, buildVoyage({ laytimeTerms }));
  fakeApi.on('post', `${LIST_URL}/copy/publish`, buildVoyage({ id: 'copy' }));
  const { getCurrentRoute } = await renderForm({ duplicateOfId: 'voyage-1' });

  await pressText('Publish');

  await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ voyageId: 'copy' }));
  expect(fakeApi.getRequests('post', LIST_URL)[0]?.body).toMatchObject({ laytimeTerms });
  expect(fakeApi.getRequests('post', `${LIST_URL}/copy/publish`)).toHaveLength(1);
});

test('opens the saved draft when publishing fails', async () => {
  fakeApi.on('post', `${LIST_URL}/copy/publish`, createErrorResponse(409, 'conflict', 'Not now'));
  const { getCurrentRoute } = await renderForm({ duplicateOfId: 'voyage-1' });

  await pressText('Publish');

  expect(await screen.findByText('Not now')).toBeOnTheScreen();
  await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ voyageId: 'copy' }));
});

test('asks for new dates when the laycan of a duplicate has passed', async () => {
  fakeApi.on('get', URL, buildVoyage({ laycanStart: '2020-02-03', laycanEnd: '2020-02-09' }));
  await renderForm({ duplicateOfId: 'voyage-1' });

  await pressText('Save draft');

  expect(await screen.findAllByText(/Choose a date/)).toHaveLength(2);
});

test('locks the vessel and ports of a booked voyage', async () => {
  await renderForm({ voyageId: 'voyage-1' });

  expect(await screen.findByLabelText('Vessel')).toBeDisabled();
  expect(screen.getByLabelText('Load port')).toBeDisabled();
});

test('shows a server error beside its field', async () => {
  const fields = { capacityT: '18,000 t are already booked.' };
  fakeApi.on('patch', URL, createErrorResponse(422, 'validation_failed', 'Invalid', fields));
  await renderForm({ voyageId: 'voyage-1' });

  await pressText('Save changes');

  expect(await screen.findByText(fields.capacityT)).toBeOnTheScreen();
});

test('leads to the vessel form when the fleet is empty', async () => {
  fakeApi.on('get', '/api/v1/vessels', createPage([]));
  const { getCurrentRoute } = await renderForm();

  fireEvent.press(await screen.findByText('Add a vessel'));

  expect(getCurrentRoute()?.name).toBe('VesselForm');
});

test('refuses a viewer', async () => {
  await renderForm(undefined, { membership: { role: 'viewer' } });

  expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
});
