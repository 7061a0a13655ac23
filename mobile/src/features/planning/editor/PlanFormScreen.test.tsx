import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createErrorResponse,
  fakeApi,
  NETWORK_FAILURE,
  type FakeRequest,
} from '../../../../test/fakeApi';
import { buildPlan } from '../../../../test/planFactories';
import { fillField, pressText } from '../../../../test/renderForm';
import { renderScreen } from '../../../../test/renderScreen';
import { PlanFormScreen } from './PlanFormScreen';

const PLAN_URL = '/api/v1/voyages/voyage-1/plan';
const ORIGINAL_POSITION = /^10°00.0.N/;

async function renderForm(plan = buildPlan()) {
  fakeApi.on('get', PLAN_URL, plan);
  fakeApi.on('put', PLAN_URL, buildPlan({ version: 9 }));
  return renderScreen(PlanFormScreen, { params: { voyageId: 'voyage-1' } });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openFuelTab() {
  fireEvent.press(await screen.findByRole('tab', { name: 'Speed and fuel' }));
}

async function causeConflict() {
  await renderForm();
  await openFuelTab();
  await fillField('Speed', '14');
  fakeApi.on('get', PLAN_URL, buildPlan({ version: 2, speedKn: 10 }));
  fakeApi.on('put', PLAN_URL, ({ body }: FakeRequest) =>
    (body as { version: number }).version === 2
      ? buildPlan({ version: 3 })
      : createErrorResponse(409, 'plan_changed', 'Changed'),
  );
  await pressButton('Save plan');
}

test('saves a typed waypoint in route order, and closes', async () => {
  const { getCurrentRoute } = await renderForm();

  await pressButton('Add waypoint');
  fireEvent.changeText(await screen.findByLabelText('Position'), '43.5, -10');
  await pressText('Set position');
  await screen.findByText('Waypoint 2');
  await pressButton('Save plan');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'));
  expect(fakeApi.getRequests('put', PLAN_URL)[0]?.body).toMatchObject({
    version: 1,
    legs: [{ waypoints: [expect.anything(), [10, -25], [43.5, -10], expect.anything()] }],
  });
});

test('undoes the removal of a waypoint', async () => {
  await renderForm();
  fireEvent.press(await screen.findByText(ORIGINAL_POSITION));
  await pressButton('Remove');
  expect(screen.queryByText('Waypoint 1')).toBeNull();

  await pressButton('Undo');

  expect(screen.getByText(ORIGINAL_POSITION)).toBeOnTheScreen();
});

test('warns of a shortage while typing', async () => {
  await renderForm();
  await openFuelTab();

  await fillField('Bunker on board', '100');

  expect(await screen.findByText(/Bunker is [\d.]+\st short/)).toBeOnTheScreen();
});

test('returns to an invalid field on the other tab instead of saving', async () => {
  await renderForm();
  await openFuelTab();
  await fillField('Speed', '0');
  fireEvent.press(screen.getByRole('tab', { name: 'Route' }));

  await pressButton('Save plan');

  expect(await screen.findByLabelText('Speed')).toBeOnTheScreen();
  expect(fakeApi.getRequests('put', PLAN_URL)).toEqual([]);
});

test('keeps the route and the option when rerouting fails', async () => {
  fakeApi.on('get', '/api/v1/sea-routes', NETWORK_FAILURE);
  await renderForm();

  fireEvent.press(await screen.findByRole('switch', { name: 'Avoid the Suez Canal' }));

  await screen.findByRole('alert');
  expect(fakeApi.getRequests('get', '/api/v1/sea-routes')[0]?.query.avoidSuez).toBe(true);
  expect(screen.getByRole('switch', { name: 'Avoid the Suez Canal' })).not.toBeChecked();
  expect(screen.getByText(ORIGINAL_POSITION)).toBeOnTheScreen();
});

test('overwrites a concurrent edit only on request', async () => {
  await causeConflict();

  await pressButton('Replace with mine');

  await screen.findByText('Plan saved');
  expect(fakeApi.getRequests('put', PLAN_URL).map(({ body }) => body)).toMatchObject([
    { version: 1, speedKn: 14 },
    { version: 2, speedKn: 14 },
  ]);
});

test('loads a concurrent edit on request', async () => {
  await causeConflict();

  await pressButton('Load theirs');
  await openFuelTab();

  expect(screen.getByLabelText('Speed')).toHaveDisplayValue('10');
});

test('offers no form to a member who may not edit', async () => {
  await renderForm(buildPlan({ allowedActions: [] }));

  expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save plan' })).toBeNull();
});
