import type { FeatureModule } from '../../navigation/featureModule';
import { MatchesScreen } from './MatchesScreen';

export const matchesFeature: FeatureModule = { screens: { Matches: MatchesScreen } };
