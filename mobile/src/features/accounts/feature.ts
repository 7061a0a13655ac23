import type { FeatureModule } from '../../navigation/featureModule';
import { DevicesScreen } from './DevicesScreen';
import { PasskeysScreen } from './PasskeysScreen';
import { ProfileScreen } from './ProfileScreen';

export const accountsFeature: FeatureModule = {
  accountScreens: { Profile: ProfileScreen, Passkeys: PasskeysScreen, Devices: DevicesScreen },
};
