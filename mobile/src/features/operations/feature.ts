import type { FeatureModule } from '../../navigation/featureModule';
import { SignOffScreen } from '../sof/SignOffScreen';
import { StowageFormScreen } from '../stowage/StowageFormScreen';
import { VoyageOperationsScreen } from './VoyageOperationsScreen';

export const operationsFeature: FeatureModule = {
  screens: {
    VoyageOperations: VoyageOperationsScreen,
    SofSignOff: SignOffScreen,
    StowageForm: StowageFormScreen,
  },
};
