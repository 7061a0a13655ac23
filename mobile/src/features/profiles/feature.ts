import type { FeatureModule } from '../../navigation/featureModule';
import { OrganizationProfileScreen } from './OrganizationProfileScreen';

export const profilesFeature: FeatureModule = {
  screens: { OrganizationProfile: OrganizationProfileScreen },
};
