import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { SignInScreen } from './SignInScreen';

const URL = '/api/v1/auth/codes';

async function submitEmail(email: string) {
  const result = await renderScreen(SignInScreen, { session: null });
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return result;
}

test('requests a code and opens code entry', async () => {
  fakeApi.on('post', URL);

  const { getCurrentRoute } = await submitEmail(' ana@granaria.example ');

  const email = 'ana@granaria.example';
  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'SignInCode', params: { email } }),
  );
  expect(fakeApi.getRequests('post', URL)[0].body).toEqual({ email });
});

test('rejects an invalid address without a request', async () => {
  await submitEmail('ana');

  expect(await screen.findByText('Enter a valid e-mail address')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', URL)).toEqual([]);
});

test('shows a rate limit and keeps the address', async () => {
  fakeApi.on('post', URL, createErrorResponse(429, 'rate_limited', 'Too many attempts'));

  await submitEmail('ana@granaria.example');

  expect(await screen.findByText('Too many attempts')).toBeOnTheScreen();
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('ana@granaria.example');
});
