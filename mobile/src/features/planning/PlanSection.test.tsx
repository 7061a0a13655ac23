import { screen } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { buildPlan } from '../../../test/planFactories';
import { renderElement } from '../../../test/renderScreen';
import { buildVoyage } from '../../../test/voyageFactories';
import { PlanSection } from './PlanSection';
import type { Plan } from './queries';

async function renderSection(plan: Plan) {
  fakeApi.on('get', '/api/v1/voyages/voyage-1/plan', plan);
  await renderElement(<PlanSection voyage={buildVoyage()} header={null} />);
  await screen.findByText(/not for navigation/);
}

test('shows the carrier its fuel figures and an edit button', async () => {
  await renderSection(buildPlan());

  expect(screen.getByText('Left on arrival')).toBeOnTheScreen();
  expect(screen.getByText('Fuel cost')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit plan' })).toBeOnTheScreen();
  expect(screen.queryByText(/Bunker is/)).toBeNull();
});

test('shows a shipper the route without fuel figures or an edit button', async () => {
  await renderSection(buildPlan({ bunkers: null, allowedActions: [] }));

  expect(screen.getByText('Duration')).toBeOnTheScreen();
  expect(screen.queryByText(/Fuel/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Edit plan' })).toBeNull();
});
