import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { fakeApi } from '../../test/fakeApi';
import { renderApp } from '../../test/renderApp';

jest.mock('./features', () => ({ features: [{ tabs: { Home: () => null } }] }));

test.each([
  ['a tablet', 'permanent', { width: 1024, height: 768 }],
  ['a large phone in landscape', 'front', { width: 932, height: 430 }],
])('on %s the drawer type is %s', async (_name, drawerType, size) => {
  fakeApi.on('get', '/api/v1/notifications/unread-counts', { countsByOrgId: {} });
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });

  await renderApp();

  expect(screen.UNSAFE_getByProps({ drawerType })).toBeDefined();
});
