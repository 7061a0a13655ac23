import type { FeatureModule } from '../../navigation/featureModule';
import { FleetScreen } from './FleetScreen';
import { VesselFormScreen } from './form/VesselFormScreen';
import { FleetImportScreen } from './import/FleetImportScreen';
import { VesselScreen } from './VesselScreen';

export const fleetFeature: FeatureModule = {
  tabs: { FleetTab: FleetScreen },
  screens: {
    Fleet: FleetScreen,
    Vessel: VesselScreen,
    VesselForm: VesselFormScreen,
    FleetImport: FleetImportScreen,
  },
};
