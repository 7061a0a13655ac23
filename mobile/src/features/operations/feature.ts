import type { FeatureModule } from '../../navigation/featureModule';
import { VoyageOperationsScreen } from './VoyageOperationsScreen';

export const operationsFeature: FeatureModule = {
  screens: { VoyageOperations: VoyageOperationsScreen },
};
