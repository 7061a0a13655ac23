import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMemoryStorage } from '../../../test/fakeAdapters';
import { fakeApi } from '../../../test/fakeApi';
import { renderApp } from '../../../test/renderApp';
import { buildSession, buildUser } from '../../../test/sessionFactories';
import { i18n } from '../../i18n';
import { selectDeviceLanguage } from './language';

test.each([
  [['pt-BR'], 'pt'],
  [['el-GR', 'zh-Hans-CN'], 'zh'],
  [['el-GR'], 'en'],
])('device languages %j select %s', (tags, expected) => {
  expect(selectDeviceLanguage(tags)).toBe(expected);
});

test('a choice on the sign-in screen applies at once and is stored', async () => {
  const { adapters } = await renderApp({ session: null });

  fireEvent.press(await screen.findByLabelText('Language: English'));
  fireEvent.press(await screen.findByText('Español'));

  await waitFor(() => expect(i18n.language).toBe('es'));
  expect(await adapters.storage.getItem('language')).toBe('es');
});

test('a stored choice overrides the device and is sent to the server', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('language', 'id');
  fakeApi.on('patch', '/api/v1/me', buildUser({ language: 'id' }));

  await renderApp({ session: buildSession({ memberships: [] }), adapters: { storage } });

  await waitFor(() =>
    expect(fakeApi.getRequests('patch', '/api/v1/me')[0]?.body).toEqual({ language: 'id' }),
  );
});
