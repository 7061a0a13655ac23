import Constants, { ExecutionEnvironment } from 'expo-constants';
import { Platform } from 'react-native';

import type { PlatformAdapters } from '../adapters';
import { GoogleMap } from './GoogleMap';

// The Google Maps SDK crashes without a key, and Expo Go does not contain the app's keys.
const hasMapsKey =
  Constants.executionEnvironment !== ExecutionEnvironment.StoreClient &&
  Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;

export const OnlineMap: PlatformAdapters['OnlineMap'] = hasMapsKey ? GoogleMap : null;
