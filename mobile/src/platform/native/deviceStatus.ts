import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { SubscribeToFlag } from '../adapters';

export const subscribeToOnlineStatus: SubscribeToFlag = (listener) =>
  // `isConnected` is null while unknown; requests are attempted until it is known to be false.
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

export const subscribeToForegroundStatus: SubscribeToFlag = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
};
