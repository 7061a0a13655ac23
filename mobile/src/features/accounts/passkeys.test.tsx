import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { PasskeysScreen } from './PasskeysScreen';
import { SignInScreen } from './SignInScreen';

function createPasskeys(isSupported: boolean, result?: object) {
  return {
    isSupported,
    createCredential: jest.fn().mockResolvedValue(result),
    getCredential: jest.fn(),
  };
}

test('sign-in explains that Expo Go has no passkeys', async () => {
  await renderScreen(SignInScreen, {
    session: null,
    adapters: { passkeys: createPasskeys(false) },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Use a passkey' }));

  expect(await screen.findByText(/don’t work in Expo Go/)).toBeOnTheScreen();
});

test('registers a passkey under the name of the device', async () => {
  fakeApi.on('get', '/api/v1/me/passkeys', createPage([]));
  fakeApi.on('post', '/api/v1/me/passkey-options', { challenge: 'challenge-1' });
  fakeApi.on('post', '/api/v1/me/passkeys', {});
  const passkeys = createPasskeys(true, { credential: { id: 'credential-1' } });
  await renderScreen(PasskeysScreen, { adapters: { passkeys } });

  fireEvent.press(screen.getByRole('button', { name: 'Add a passkey' }));

  await waitFor(() =>
    expect(fakeApi.getRequests('post', '/api/v1/me/passkeys')[0]?.body).toEqual({
      id: 'credential-1',
      deviceName: 'Pixel 9',
    }),
  );
});
