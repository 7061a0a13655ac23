import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDeferredReply, createPage, fakeApi, TIMEOUT_FAILURE } from '../../../test/fakeApi';
import { renderElement } from '../../../test/renderScreen';
import { buildMembership, buildSession } from '../../../test/sessionFactories';
import { Text } from '../../ui';
import { getPagedItems, usePagedQuery } from './useApiQuery';
import { useQueryErrorToast } from './useQueryErrorToast';

const URL = '/api/v1/notifications';
const session = buildSession({
  memberships: [buildMembership(), buildMembership({ id: 'org-2' })],
});

function Titles() {
  useQueryErrorToast();
  const query = usePagedQuery(URL, { keepPreviousData: true });
  return getPagedItems(query).map(({ title }) => <Text key={title}>{title}</Text>);
}

async function renderTitles() {
  const replies = { 'org-1': createDeferredReply(), 'org-2': createDeferredReply() };
  fakeApi.on(
    'get',
    URL,
    ({ headers }) => replies[headers['X-Organization-Id']]?.reply() ?? createPage([]),
  );
  const { sessionStore, queryClient } = await renderElement(<Titles />, { session });
  return {
    queryClient,
    actions: sessionStore.getState().actions,
    respond: (organizationId: keyof typeof replies) =>
      act(async () =>
        replies[organizationId].resolve(createPage([{ title: `From ${organizationId}` }])),
      ),
  };
}

test('hides the previous organization’s data while the next one loads', async () => {
  const { actions, respond } = await renderTitles();
  await respond('org-1');
  await screen.findByText('From org-1');

  await act(async () => actions.switchOrganization('org-2'));

  expect(screen.queryByText('From org-1')).toBeNull();
});

test('ignores a response for the previous organization that arrives after a switch', async () => {
  const { actions, respond } = await renderTitles();

  await act(async () => actions.switchOrganization('org-2'));
  await respond('org-2');
  await respond('org-1');

  expect(await screen.findByText('From org-2')).toBeOnTheScreen();
  expect(screen.queryByText('From org-1')).toBeNull();
});

test('empties the cache on sign-out', async () => {
  const { actions, queryClient, respond } = await renderTitles();
  await respond('org-1');
  await screen.findByText('From org-1');
  fakeApi.on('delete', '/api/v1/auth/sessions/current');

  await act(() => actions.signOut());

  expect(queryClient.getQueriesData({ queryKey: ['user-1'] })).toEqual([]);
});

test('offers Retry after one timeout', async () => {
  fakeApi.on('get', URL, TIMEOUT_FAILURE);
  await renderElement(<Titles />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  expect(fakeApi.getRequests('get', URL)).toHaveLength(1);

  fakeApi.on('get', URL, createPage([{ title: 'Loaded' }]));
  fireEvent.press(retryButton);

  expect(await screen.findByText('Loaded')).toBeOnTheScreen();
});
