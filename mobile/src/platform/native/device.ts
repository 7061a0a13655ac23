import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { Device } from '../adapters';

export const device: Device = {
  name: modelName,
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  openSettings: () => Linking.openSettings(),
};
