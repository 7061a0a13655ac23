import type { FeatureModule } from '../../navigation/featureModule';
import { LaytimeScreen } from './LaytimeScreen';

export const laytimeFeature: FeatureModule = { screens: { Laytime: LaytimeScreen } };
