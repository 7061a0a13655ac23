import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { SubscribeToFlag } from '../adapters';

// On iOS, NetInfo would poll a Google URL every 5 s while it is unreachable. Nothing reads the result.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const subscribeToOnlineStatus: SubscribeToFlag = (listener) =>
  // `isConnected` is null while unknown; requests are attempted until it is known to be false.
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

export const subscribeToForegroundStatus: SubscribeToFlag = (listener) => {
  // A location update can launch the app in the background, with no change event.
  if (AppState.currentState === 'background') listener(false);
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
};
