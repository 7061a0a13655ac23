import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { PlatformAdapters } from '../adapters';
import { isExpoGo } from './expoGo';
import { GoogleMap } from './GoogleMap';

// The Google Maps SDK crashes without a key.
const hasMapsKey =
  !isExpoGo && Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;

export const OnlineMap: PlatformAdapters['OnlineMap'] = hasMapsKey ? GoogleMap : null;
