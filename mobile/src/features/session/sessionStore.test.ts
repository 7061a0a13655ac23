import { waitFor } from '@testing-library/react-native';

import {
  createDeferredReply,
  createErrorResponse,
  createPage,
  fakeApi,
  NETWORK_FAILURE,
} from '../../../test/fakeApi';
import { createProviderProps } from '../../../test/renderScreen';
import { buildMembership, buildSession, buildUser } from '../../../test/sessionFactories';
import { sendQueuedRevocations } from './revocation';
import { loadSession } from './storedSession';

const SIGN_OUT_URL = '/api/v1/auth/sessions/current';
const UNAUTHORIZED = createErrorResponse(401, 'unauthorized', 'Sign in again');
const memberships = [buildMembership(), buildMembership({ id: 'org-2' })];

async function restoreStore() {
  const { sessionStore, adapters } = await createProviderProps({
    session: buildSession({ memberships }),
  });
  const { actions } = sessionStore.getState();
  await actions.restoreSession();
  const requestNotifications = (token = 'token-1') =>
    actions
      .createClient({ token, organizationId: 'org-1', language: 'en' })
      .get('/api/v1/notifications');
  return {
    adapters,
    actions,
    requestNotifications,
    getSession: () => sessionStore.getState().session,
  };
}

test('stores the active organization for the next cold start', async () => {
  const { actions, adapters } = await restoreStore();

  actions.switchOrganization('org-2');

  await waitFor(async () => expect((await loadSession(adapters))?.organizationId).toBe('org-2'));
});

test('keeps the token out of unencrypted storage', async () => {
  const { adapters } = await restoreStore();

  const keys = await adapters.storage.getAllKeys();
  const values = await Promise.all(keys.map((key) => adapters.storage.getItem(key)));

  expect(values.join()).toContain('org-1');
  expect(values.join()).not.toContain('token-1');
});

test('signs out on a 401', async () => {
  const { adapters, getSession, requestNotifications } = await restoreStore();
  fakeApi.on('get', '/api/v1/notifications', UNAUTHORIZED);

  await expect(requestNotifications()).rejects.toMatchObject({ status: 401 });

  expect(getSession()).toBeNull();
  await waitFor(async () => expect(await loadSession(adapters)).toBeNull());
});

test('ignores a 401 for an earlier token', async () => {
  const { getSession, requestNotifications } = await restoreStore();
  fakeApi.on('get', '/api/v1/notifications', UNAUTHORIZED);

  await expect(requestNotifications('earlier-token')).rejects.toMatchObject({ status: 401 });

  expect(getSession()?.token).toBe('token-1');
});

test('refreshes permissions on a 403', async () => {
  const { getSession, requestNotifications } = await restoreStore();
  fakeApi.on('get', '/api/v1/notifications', createErrorResponse(403, 'forbidden', 'Not allowed'));
  fakeApi.on('get', '/api/v1/me/memberships', createPage([buildMembership({ role: 'viewer' })]));

  await expect(requestNotifications()).rejects.toMatchObject({ status: 403 });

  await waitFor(() => expect(getSession()?.account.memberships[0].permissions).toEqual(['read']));
});

test('activates another organization when the active membership is removed', async () => {
  const { actions, getSession } = await restoreStore();
  fakeApi.on('get', '/api/v1/me/memberships', createPage([memberships[1]]));

  await actions.refreshAccount();

  expect(getSession()?.organizationId).toBe('org-2');
});

test('loads every page of memberships', async () => {
  const { actions, getSession } = await restoreStore();
  fakeApi.on('get', '/api/v1/me/memberships', ({ query }) =>
    query.cursor ? createPage([memberships[1]]) : createPage([memberships[0]], 'next'),
  );

  await actions.refreshAccount();

  expect(getSession()?.account.memberships).toEqual(memberships);
});

test('a refresh in flight does not undo a sign-out', async () => {
  const { actions, getSession } = await restoreStore();
  const userReply = createDeferredReply();
  fakeApi.on('get', '/api/v1/me', userReply.reply);
  fakeApi.on('delete', SIGN_OUT_URL);

  const refresh = actions.refreshAccount();
  await actions.signOut();
  userReply.resolve(buildUser());
  await refresh;

  expect(getSession()).toBeNull();
});

test('revokes the token of an offline sign-out once the API is reachable', async () => {
  const { actions, adapters } = await restoreStore();
  fakeApi.on('delete', SIGN_OUT_URL, NETWORK_FAILURE);
  await actions.signOut();

  fakeApi.on('delete', SIGN_OUT_URL);
  await sendQueuedRevocations(adapters);
  await sendQueuedRevocations(adapters);

  const tokens = fakeApi
    .getRequests('delete', SIGN_OUT_URL)
    .map(({ headers }) => headers.Authorization);
  expect(tokens).toEqual(['Bearer token-1', 'Bearer token-1']);
});

test('deletes cached files at sign-out', async () => {
  fakeApi.on('delete', SIGN_OUT_URL, {});
  const { actions, adapters } = await restoreStore();

  await actions.signOut();

  expect(adapters.files.clearCache).toHaveBeenCalledTimes(1);
});
