import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { OrganizationSettingsScreen } from './OrganizationSettingsScreen';

test('hides administration from a manager', async () => {
  await renderScreen(OrganizationSettingsScreen, { membership: { role: 'manager' } });

  expect(screen.getByText('Your role: Manager')).toBeOnTheScreen();
  expect(screen.queryByText('Company details')).toBeNull();
});

test('shows why the last admin cannot leave', async () => {
  const response = createErrorResponse(409, 'last_admin', 'An organization needs an admin.');
  fakeApi.on('delete', '/api/v1/members/current', response);
  await renderScreen(OrganizationSettingsScreen);

  fireEvent.press(screen.getByText('Leave organization'));
  fireEvent.press(await screen.findByText('Leave'));

  expect(await screen.findByText('An organization needs an admin.')).toBeOnTheScreen();
});
