import type { FeatureModule } from '../../navigation/featureModule';
import { VoyageFormScreen } from './VoyageFormScreen';
import { VoyageScreen } from './VoyageScreen';
import { VoyagesScreen } from './VoyagesScreen';

export const voyagesFeature: FeatureModule = {
  tabs: { Voyages: VoyagesScreen },
  screens: { Voyage: VoyageScreen, VoyageForm: VoyageFormScreen },
};
