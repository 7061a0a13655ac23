import type { FeatureModule } from '../../navigation/featureModule';
import { OrganizationFormScreen } from './OrganizationFormScreen';
import { OrganizationSettingsScreen } from './OrganizationSettingsScreen';
import { VerificationRequiredSheet } from './VerificationRequiredSheet';

export const organizationsFeature: FeatureModule = {
  screens: {
    OrganizationSettings: OrganizationSettingsScreen,
    OrganizationForm: OrganizationFormScreen,
  },
  Service: VerificationRequiredSheet,
};
