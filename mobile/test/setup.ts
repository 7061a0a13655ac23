import 'react-native-gesture-handler/jestSetup';

import { notifyManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import '../src/i18n';
import { hideToast } from '../src/ui/toastStore';
import { fakeApi } from './fakeApi';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('socket.io-client', () => require('./fakeSocket'));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
// The real drawer reveals its content through animated props, which Jest does not apply.
jest.mock('react-native-drawer-layout', () => ({
  Drawer: ({ children, open, renderDrawerContent }) =>
    require('react').createElement('Drawer', null, children, open && renderDrawerContent()),
}));
// The renderer has no layout, so FlashList would measure every row as zero and draw none.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureContainer = () => ({ x: 0, y: 0, width: 390, height: 2000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureContainer,
    measureFirstChildLayout: measureContainer,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

require('react-native-reanimated').setUpTests();
configure({ asyncUtilTimeout: 5000 });
// With the default setTimeout, query updates would land outside act().
notifyManager.setScheduler(queueMicrotask);

beforeEach(() => {
  fakeApi.reset();
  hideToast();
  onlineManager.setOnline(true);
});

afterEach(() => {
  const routes = fakeApi.getUnexpectedRoutes();
  if (routes.length > 0) throw new Error(`fakeApi has no reply for: ${routes.join(', ')}`);
});
