import type { FeatureModule } from '../../navigation/featureModule';
import { DeleteAccountScreen } from './DeleteAccountScreen';

export const privacyFeature: FeatureModule = {
  accountScreens: { DeleteAccount: DeleteAccountScreen },
};
