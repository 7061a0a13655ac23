import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createPage, fakeApi, NETWORK_FAILURE } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { buildUser } from '../../../test/sessionFactories';
import { SignInCodeScreen } from './SignInCodeScreen';

const SESSIONS_URL = '/api/v1/auth/sessions';
const user = buildUser();

beforeEach(() => {
  fakeApi.on('post', SESSIONS_URL, { token: 'new-token', user });
  fakeApi.on('get', '/api/v1/me', user);
  fakeApi.on('get', '/api/v1/me/memberships', createPage([]));
});

afterEach(() => jest.useRealTimers());

async function enterCode(text: string) {
  const { sessionStore } = await renderScreen(SignInCodeScreen, {
    session: null,
    params: { email: user.email },
  });
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), text);
  return { getToken: () => sessionStore.getState().session?.token };
}

test.each(['482913', '482 913', '482913 is your Keelway code'])(
  'signs in with "%s"',
  async (text) => {
    const { getToken } = await enterCode(text);

    await waitFor(() => expect(getToken()).toBe('new-token'));
    expect(fakeApi.getRequests('post', SESSIONS_URL)[0].body).toMatchObject({
      email: user.email,
      code: '482913',
    });
  },
);

test('clears a refused code and shows the reason', async () => {
  fakeApi.on(
    'post',
    SESSIONS_URL,
    createErrorResponse(422, 'code_wrong', 'Invalid', { code: 'That code isn’t right.' }),
  );

  await enterCode('000000');

  expect(await screen.findByText('That code isn’t right.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('does not send a used code again when only the account request failed', async () => {
  fakeApi.on('get', '/api/v1/me', NETWORK_FAILURE);
  const { getToken } = await enterCode('482913');
  await screen.findByText(/Check your connection/);

  fakeApi.on('get', '/api/v1/me', user);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  await waitFor(() => expect(getToken()).toBe('new-token'));
  expect(fakeApi.getRequests('post', SESSIONS_URL)).toHaveLength(1);
});

test('offers a new code after 30 seconds', async () => {
  jest.useFakeTimers();
  fakeApi.on('post', '/api/v1/auth/codes');
  await enterCode('48');
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('We sent you a new code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});
