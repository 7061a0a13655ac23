import type { FeatureModule } from '../../navigation/featureModule';
import { NotificationPreferencesScreen } from './NotificationPreferencesScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsFeature: FeatureModule = {
  accountScreens: {
    Settings: SettingsScreen,
    NotificationPreferences: NotificationPreferencesScreen,
  },
};
