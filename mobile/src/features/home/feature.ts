import type { FeatureModule } from '../../navigation/featureModule';
import { HomeScreen } from './HomeScreen';

export const homeFeature: FeatureModule = { tabs: { Home: HomeScreen } };
