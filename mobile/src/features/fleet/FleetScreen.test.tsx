import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createPage, fakeApi } from '../../../test/fakeApi';
import { createFakeFiles } from '../../../test/fakeFiles';
import { buildVessel } from '../../../test/fleetFactories';
import { SANTOS } from '../../../test/ports';
import { renderScreen, type RenderOptions } from '../../../test/renderScreen';
import { FleetScreen } from './FleetScreen';

function renderFleet(vessels = [buildVessel()], options?: RenderOptions) {
  fakeApi.on('get', '/api/v1/vessels', ({ query }) => createPage(query.query ? [] : vessels));
  return renderScreen(FleetScreen, options);
}

async function exportFleet() {
  fireEvent.press(await screen.findByRole('button', { name: 'More actions' }));
  fireEvent.press(await screen.findByText('Export as CSV'));
}

test('opens a vessel', async () => {
  const { getCurrentRoute } = await renderFleet();
  fireEvent.press(await screen.findByText('Baltic Heron'));
  expect(getCurrentRoute()).toMatchObject({ name: 'Vessel', params: { vesselId: 'vessel-1' } });
});

test('marks an offered vessel whose open dates have passed', async () => {
  const dates = { fromDate: '2020-01-01', toDate: '2020-01-10' };
  const window = { id: 'window-1', openPort: SANTOS.code, openPortDetails: SANTOS, ...dates };
  await renderFleet([buildVessel({ listed: true, availability: [window] })]);
  expect(await screen.findByText('Dates passed')).toBeOnTheScreen();
});

test('an empty fleet leads to the form', async () => {
  const { getCurrentRoute } = await renderFleet([]);
  fireEvent.press(await screen.findByRole('button', { name: 'Add vessel' }));
  expect(getCurrentRoute()?.name).toBe('VesselForm');
});

test('a viewer cannot add vessels', async () => {
  await renderFleet([], { membership: { role: 'viewer' } });
  await screen.findByText('No vessels yet');
  expect(screen.queryByRole('button', { name: 'Add vessel' })).toBeNull();
});

test('an unverified organization is led to verification', async () => {
  const { getCurrentRoute } = await renderFleet([], {
    membership: { verificationStatus: 'unverified' },
  });
  fireEvent.press(await screen.findByText('Start verification'));
  expect(getCurrentRoute()?.name).toBe('Verification');
});

test('a search without results keeps the search bar', async () => {
  await renderFleet();
  fireEvent.changeText(await screen.findByLabelText('Name or IMO number'), 'tern');
  await screen.findByText('No vessel matches');
  expect(screen.getByDisplayValue('tern')).toBeOnTheScreen();
});

test('export opens the share sheet with the downloaded file', async () => {
  const { adapters } = await renderFleet();
  await exportFleet();
  await waitFor(() =>
    expect(adapters.files.share).toHaveBeenCalledWith(
      expect.objectContaining({ uri: 'file:///cache/fleet.csv' }),
    ),
  );
});

test('a failed export shows the reason that the server gives', async () => {
  const files = createFakeFiles();
  files.download.mockRejectedValue(new Error('response has status 429'));
  fakeApi.on('get', '/api/v1/exports/vessels', createErrorResponse(429, 'rate_limited', 'Wait.'));
  await renderFleet(undefined, { adapters: { files } });
  await exportFleet();
  expect(await screen.findByText('Wait.')).toBeOnTheScreen();
});
