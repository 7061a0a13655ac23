import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { subscribeToForegroundStatus } from './deviceStatus';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));

test('NetInfo sends no request of its own', () => {
  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('a launch in the background is reported at once', () => {
  AppState.currentState = 'background';
  const listener = jest.fn();

  subscribeToForegroundStatus(listener);

  expect(listener).toHaveBeenCalledWith(false);
});
