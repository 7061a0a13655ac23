import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { buildUser } from '../../../test/sessionFactories';
import { ProfileScreen } from './ProfileScreen';

test('saves the name to the session and goes back', async () => {
  fakeApi.on('patch', '/api/v1/me', ({ body }) => buildUser(body));
  const { getCurrentRoute, sessionStore } = await renderScreen(ProfileScreen);

  fireEvent.changeText(screen.getByLabelText('Your name'), 'Ana Lima');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Tabs'));
  expect(sessionStore.getState().session?.account.user.displayName).toBe('Ana Lima');
});
