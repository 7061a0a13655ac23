import type { FeatureModule } from '../../navigation/featureModule';
import { VerificationScreen } from './VerificationScreen';

export const verificationFeature: FeatureModule = { screens: { Verification: VerificationScreen } };
