import type { FeatureModule } from '../../navigation/featureModule';
import { SignOffScreen } from '../sof/SignOffScreen';
import { VoyageOperationsScreen } from './VoyageOperationsScreen';

export const operationsFeature: FeatureModule = {
  screens: { VoyageOperations: VoyageOperationsScreen, SofSignOff: SignOffScreen },
};
