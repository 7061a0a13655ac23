import {
  createErrorResponse,
  createPage,
  fakeApi,
  NETWORK_FAILURE,
  TIMEOUT_FAILURE,
} from '../../../test/fakeApi';
import { createApiClient, REQUEST_TIMEOUT_MS } from './client';
import { ApiError, NetworkError } from './errors';

const config = {
  baseUrl: 'https://api.example',
  language: 'pt',
  token: 'secret',
  organizationId: 'org-1',
};

test('sends the token, organization and language', async () => {
  fakeApi.on('get', '/api/v1/notifications', createPage([]));

  await createApiClient(config).get('/api/v1/notifications');

  expect(fakeApi.getRequests('get', '/api/v1/notifications')[0].headers).toMatchObject({
    Authorization: 'Bearer secret',
    'X-Organization-Id': 'org-1',
    'Accept-Language': 'pt',
  });
});

test('escapes path parameters', async () => {
  fakeApi.on('post', '/api/v1/notifications/..%2Fme%3F/read', { read: true });

  const result = await createApiClient(config).post(
    '/api/v1/notifications/{notification_id}/read',
    {
      path: { notification_id: '../me?' },
    },
  );

  expect(result).toEqual({ read: true });
});

test('rejects an error response with an ApiError that holds its body', async () => {
  fakeApi.on(
    'get',
    '/api/v1/me',
    createErrorResponse(422, 'invalid', 'Check it', { name: 'Required' }),
  );

  const request = createApiClient(config).get('/api/v1/me');

  await expect(request).rejects.toBeInstanceOf(ApiError);
  await expect(request).rejects.toMatchObject({
    status: 422,
    code: 'invalid',
    message: 'Check it',
    fields: { name: 'Required' },
  });
});

test.each([
  ['a lost connection', NETWORK_FAILURE, false],
  ['a timeout', TIMEOUT_FAILURE, true],
])('rejects %s with a NetworkError', async (_name, failure, isTimeout) => {
  fakeApi.on('get', '/api/v1/me', failure);

  const request = createApiClient(config).get('/api/v1/me');

  await expect(request).rejects.toBeInstanceOf(NetworkError);
  await expect(request).rejects.toMatchObject({ isTimeout });
});

test('a network failure at the end of the timeout is a timeout, as Android reports it', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  fakeApi.on('get', '/api/v1/me', () => {
    clock.mockReturnValue(REQUEST_TIMEOUT_MS);
    return NETWORK_FAILURE;
  });

  await expect(createApiClient(config).get('/api/v1/me')).rejects.toMatchObject({
    isTimeout: true,
  });
  clock.mockRestore();
});

test('getSource returns the absolute URL and the authorization header', () => {
  expect(
    createApiClient(config).getSource('/api/v1/notifications', { query: { limit: 5 } }),
  ).toMatchObject({
    uri: 'https://api.example/api/v1/notifications?limit=5',
    headers: { Authorization: 'Bearer secret' },
  });
});
