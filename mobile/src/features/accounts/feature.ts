import type { FeatureModule } from '../../navigation/featureModule';
import { ProfileScreen } from './ProfileScreen';

export const accountsFeature: FeatureModule = { accountScreens: { Profile: ProfileScreen } };
