import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createPage, fakeApi } from '../../../test/fakeApi';
import { buildVessel } from '../../../test/fleetFactories';
import { ROTTERDAM, SANTOS } from '../../../test/ports';
import { renderScreen } from '../../../test/renderScreen';
import { VesselScreen } from './VesselScreen';

const URL = '/api/v1/vessels/vessel-1';
const MARKET_VESSEL = buildVessel({
  orgId: 'org-2',
  listed: true,
  allowedActions: ['enquire', 'book'],
});

function renderVessel(vessel: object = buildVessel(), listings: object[] = []) {
  fakeApi.on('get', URL, vessel);
  fakeApi.on('get', `${URL}/matches`, createPage([]));
  fakeApi.on('get', '/api/v1/market/vessels', createPage(listings));
  fakeApi.on('get', '/api/v1/organizations/org-1/profile', { completedVoyageCount: 14 });
  return renderScreen(VesselScreen, { params: { vesselId: 'vessel-1' } });
}

async function archiveVessel() {
  fireEvent.press(await screen.findByText('Archive vessel'));
  fireEvent.press(await screen.findByRole('button', { name: 'Archive' }));
}

test('shows the specifications with their units', async () => {
  await renderVessel();
  expect(await screen.findByText(/^180\.0\sm$/)).toBeOnTheScreen();
  expect(screen.getByText('Malta')).toBeOnTheScreen();
});

test('the owner plans a voyage', async () => {
  const { getCurrentRoute } = await renderVessel();
  fireEvent.press(await screen.findByRole('button', { name: 'Plan a voyage' }));
  expect(getCurrentRoute()).toMatchObject({ name: 'VoyageForm', params: { vesselId: 'vessel-1' } });
});

test('the owner offers the vessel to the market', async () => {
  fakeApi.on('patch', URL, buildVessel({ listed: true }));
  await renderVessel();
  fireEvent.press(await screen.findByRole('switch', { name: 'Offer to market' }));
  await screen.findByText('Baltic Heron is on the Market.');
  expect(fakeApi.getRequests('patch', URL)[0]?.body).toEqual({ listed: true });
});

test('archiving returns to the previous screen', async () => {
  fakeApi.on('post', `${URL}/archive`, buildVessel({ isArchived: true, allowedActions: [] }));
  const { getCurrentRoute } = await renderVessel();
  await archiveVessel();
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'));
});

test('a refused archival shows the reason', async () => {
  fakeApi.on('post', `${URL}/archive`, createErrorResponse(409, 'in_use', 'It has a voyage.'));
  await renderVessel();
  await archiveVessel();
  expect(await screen.findByText('It has a voyage.')).toBeOnTheScreen();
});

test('a visitor books the vessel', async () => {
  const { getCurrentRoute } = await renderVessel(MARKET_VESSEL);
  fireEvent.press(await screen.findByRole('button', { name: 'Book' }));
  expect(getCurrentRoute()).toMatchObject({
    name: 'BookingRequest',
    params: { vesselId: 'vessel-1' },
  });
});

test('a visitor has none of the owner’s controls', async () => {
  await renderVessel(MARKET_VESSEL);
  await screen.findByText('Heron Bulk Lines');
  expect(screen.queryByLabelText(/Edit|Offer to market/)).toBeNull();
  expect(screen.queryByText('Archive vessel')).toBeNull();
});

test('opens a voyage that the vessel has on the market', async () => {
  const ports = { loadPortDetails: SANTOS, dischargePortDetails: ROTTERDAM };
  const { getCurrentRoute } = await renderVessel(MARKET_VESSEL, [
    { id: 'voyage-1', kind: 'voyage', voyageId: 'voyage-1', availableT: 18000, ...ports },
  ]);
  fireEvent.press(await screen.findByText('Santos'));
  expect(getCurrentRoute()).toMatchObject({ name: 'Voyage', params: { voyageId: 'voyage-1' } });
});

test('shows that a hidden vessel is not found', async () => {
  await renderVessel(createErrorResponse(404, 'not_found', 'Gone.'));
  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
