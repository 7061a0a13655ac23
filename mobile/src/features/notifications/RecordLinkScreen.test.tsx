import { getStateFromPath } from '@react-navigation/native';
import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderScreen';
import { buildMembership, buildSession } from '../../../test/sessionFactories';
import { linking } from '../../navigation/linking';
import { RecordLinkScreen } from './RecordLinkScreen';

const session = buildSession({
  memberships: [buildMembership(), buildMembership({ id: 'org-2', name: 'Heron Bulk Lines' })],
});

function openLink(path: string) {
  const params = getStateFromPath(path, linking.config)?.routes.at(-1)?.params;
  return renderScreen(RecordLinkScreen, { params, session });
}

test.each([
  ['booking', 'Booking', { bookingId: 'id-1' }],
  ['cargo_order', 'CargoOrder', { cargoOrderId: 'id-1' }],
  ['freight_statement', 'FreightStatement', { bookingId: 'id-1' }],
])('opens a link to a %s', async (entityType, name, params) => {
  const { getCurrentRoute } = await openLink(`open/${entityType}/id-1?orgId=org-1`);

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name, params }));
});

test("switches to the link's organization", async () => {
  const { getCurrentRoute, sessionStore } = await openLink('open/voyage/id-1?orgId=org-2');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Voyage'));
  expect(sessionStore.getState().session?.organizationId).toBe('org-2');
});

test.each([
  ['an organization without a membership', 'open/voyage/id-1?orgId=org-3'],
  ['an unknown entity type', 'open/constructor/id-1?orgId=org-2'],
])('shows an error for %s', async (_description, path) => {
  const { getCurrentRoute, sessionStore } = await openLink(path);

  expect(await screen.findByRole('heading')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('ScreenUnderTest');
  expect(sessionStore.getState().session?.organizationId).toBe('org-1');
});
