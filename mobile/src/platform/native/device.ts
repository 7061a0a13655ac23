import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';

import type { Device } from '../adapters';

export const device: Device = {
  name: modelName,
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};
