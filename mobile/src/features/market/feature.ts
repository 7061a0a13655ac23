import type { FeatureModule } from '../../navigation/featureModule';
import { MarketScreen } from './MarketScreen';
import { SavedSearchesScreen } from './SavedSearchesScreen';

export const marketFeature: FeatureModule = {
  tabs: { Market: MarketScreen },
  screens: { SavedSearches: SavedSearchesScreen },
};
