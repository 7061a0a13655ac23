import type { FeatureModule } from '../../navigation/featureModule';
import { VerificationRequiredSheet } from './VerificationRequiredSheet';

export const organizationsFeature: FeatureModule = { Service: VerificationRequiredSheet };
