import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '../../../../test/fakeApi';
import { createFakeLocation } from '../../../../test/fakeLocation';
import { renderElement } from '../../../../test/renderScreen';
import { buildSession } from '../../../../test/sessionFactories';
import { buildVoyage } from '../../../../test/voyageFactories';
import { useUpdateProfile } from '../../accounts/queries';
import { Button } from '../../../ui';
import { ReportingCard } from './ReportingCard';
import { ReportingService } from './ReportingService';

const URL = '/api/v1/voyages/voyage-1/reporting-device';

function StopSharingButton() {
  const { mutate } = useUpdateProfile();
  return <Button label="Stop sharing" onPress={() => mutate({ isSharingLocation: false })} />;
}

async function renderCard(location = createFakeLocation()) {
  fakeApi.on('get', URL, { isThisDevice: true, reporterName: null });
  fakeApi.on('post', `${URL}/claim`, { isThisDevice: true, reporterName: 'Ana' });
  fakeApi.on('patch', '/api/v1/me', ({ body }) => ({
    ...buildSession().account.user,
    ...(body as object),
  }));
  await renderElement(
    <>
      <ReportingService />
      <ReportingCard voyage={buildVoyage({ status: 'in_progress' })} />
      <StopSharingButton />
    </>,
    { adapters: { location } },
  );
  return location;
}

async function pressSwitch() {
  fireEvent.press(await screen.findByRole('switch'));
}

async function turnReportingOn() {
  await pressSwitch();
  const button = await screen.findByRole('button', { name: 'Start reporting' });
  await act(async () => fireEvent.press(button));
}

test('explains before it asks for the permission', async () => {
  const location = await renderCard();

  await pressSwitch();

  expect(await screen.findByText(/also while the screen is off/)).toBeTruthy();
  expect(location.requestPermission).not.toHaveBeenCalled();
});

test('reports until location sharing is turned off', async () => {
  const location = await renderCard();
  await turnReportingOn();
  await screen.findByText('Sends the position every 15 minutes');
  expect(location.startUpdates).toHaveBeenCalled();

  await act(async () => fireEvent.press(screen.getByText('Stop sharing')));

  await waitFor(() => expect(location.stopUpdates).toHaveBeenCalled());
});

test('offers only manual entry after a denial', async () => {
  await renderCard(createFakeLocation('undetermined', 'denied'));

  await turnReportingOn();

  expect(await screen.findByText(/Enter positions by hand/)).toBeTruthy();
  expect(screen.queryByRole('switch')).toBeNull();
  expect(fakeApi.getRequests('post', `${URL}/claim`)).toEqual([]);
});

test('releases the voyage when the system cannot start updates', async () => {
  const location = await renderCard();
  location.startUpdates.mockRejectedValue(new Error('Location services are disabled'));
  fakeApi.on('post', `${URL}/release`, { isThisDevice: false, reporterName: null });

  await turnReportingOn();

  expect(await screen.findByText(/Reporting could not start/)).toBeTruthy();
  await waitFor(() => expect(fakeApi.getRequests('post', `${URL}/release`)).toHaveLength(1));
});

test('offers no reporting on a device that cannot report in the background', async () => {
  await renderCard(createFakeLocation('unsupported'));

  expect(screen.queryByText('Report from this phone')).toBeNull();
});
