import { screen } from '@testing-library/react-native';

import { createErrorResponse, createPage, fakeApi } from '../../../test/fakeApi';
import { pressText } from '../../../test/renderForm';
import { renderScreen } from '../../../test/renderScreen';
import { buildTracking } from '../../../test/trackingFactories';
import { buildDraftVoyage, buildVoyage } from '../../../test/voyageFactories';
import { openActionMenu } from '../../../test/openActionMenu';
import { useVerificationPrompt } from '../session';
import { VoyageScreen } from './VoyageScreen';

const URL = '/api/v1/voyages/voyage-1';

function renderVoyage(reply: object) {
  fakeApi.on('get', URL, reply);
  fakeApi.on('get', `${URL}/tracking`, buildTracking());
  fakeApi.on('get', `${URL}/reporting-device`, { isThisDevice: false, reporterName: null });
  fakeApi.on('get', `${URL}/matches`, { items: [] });
  fakeApi.on('get', '/api/v1/bookings', createPage([]));
  fakeApi.on('get', '/api/v1/organizations/org-1/profile', { completedVoyageCount: 14 });
  return renderScreen(VoyageScreen, { params: { voyageId: 'voyage-1' } });
}

test('shows a Market visitor the terms and leads to the booking request', async () => {
  const { getCurrentRoute } = await renderVoyage(
    buildVoyage({ isOwn: false, isFollowing: false, allowedActions: ['book', 'enquire'] }),
  );

  expect(await screen.findByText('$31.50')).toBeOnTheScreen();
  expect(screen.getByText('18,000 t free')).toBeOnTheScreen();
  await pressText('Book');

  expect(getCurrentRoute()).toMatchObject({
    name: 'BookingRequest',
    params: { voyageId: 'voyage-1' },
  });
});

test('publishes a draft', async () => {
  await renderVoyage(buildDraftVoyage());
  await screen.findByText('Draft');
  fakeApi.on('post', `${URL}/publish`, buildVoyage());
  fakeApi.on('get', URL, buildVoyage());

  await pressText('Publish');

  expect(await screen.findByText('Published')).toBeOnTheScreen();
});

test('explains verification when publishing is refused', async () => {
  fakeApi.on('post', `${URL}/publish`, createErrorResponse(403, 'verification_required', 'No'));
  await renderVoyage(buildDraftVoyage());

  await pressText('Publish');

  expect(useVerificationPrompt.getState().isOpen).toBe(true);
});

test('states the consequence before it cancels', async () => {
  fakeApi.on('post', `${URL}/cancel`, buildVoyage({ status: 'cancelled' }));
  await renderVoyage(buildVoyage());

  await openActionMenu();
  await pressText('Cancel voyage');
  expect(await screen.findByText(/deposits go back to the shippers/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', `${URL}/cancel`)).toHaveLength(0);
  await pressText('Cancel voyage');

  expect(fakeApi.getRequests('post', `${URL}/cancel`)).toHaveLength(1);
});

test('shows no action that the server does not allow', async () => {
  await renderVoyage(buildDraftVoyage({ allowedActions: [] }));

  await screen.findByText('Draft');

  expect(screen.queryByText('Publish')).toBeNull();
  expect(screen.queryByLabelText('More actions')).toBeNull();
});

test('says why a published voyage is off the Market', async () => {
  await renderVoyage(buildVoyage({ isOnMarket: false, bookedT: 36000, freeT: 0 }));

  expect(await screen.findByText(/Fully booked/)).toBeOnTheScreen();
});

test('dates the sailing by its recorded time, not by its upload', async () => {
  const statusEvents = [
    { fromStatus: 'published', toStatus: 'in_progress', at: '2020-03-20T12:00:00Z' },
  ];
  await renderVoyage(buildVoyage({ sailedAt: '2020-03-14T12:00:00Z', statusEvents }));

  expect(await screen.findByText('Sailed from Santos')).toBeOnTheScreen();
  expect(screen.getByText(/14 Mar/)).toBeOnTheScreen();
});

test('shows a voyage that is not visible as not found', async () => {
  await renderVoyage(createErrorResponse(404, 'not_found', 'Not visible'));

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('leads from a draft to its IFS Plan, but not to cargo work', async () => {
  const { getCurrentRoute } = await renderVoyage(buildDraftVoyage());
  await screen.findByText('Draft');
  expect(screen.queryByText('Tally')).toBeNull();

  await pressText('IFS Plan');

  expect(getCurrentRoute()).toMatchObject({
    name: 'VoyageOperations',
    params: { section: 'plan' },
  });
});

test('shows the planned route before sailing', async () => {
  await renderVoyage(buildVoyage());

  expect(await screen.findByTestId('route-map')).toBeOnTheScreen();
});
