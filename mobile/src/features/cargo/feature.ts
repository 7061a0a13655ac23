import type { FeatureModule } from '../../navigation/featureModule';
import { CargoOrderFormScreen } from './CargoOrderFormScreen';
import { CargoOrderScreen } from './CargoOrderScreen';
import { CargoScreen } from './CargoScreen';

export const cargoFeature: FeatureModule = {
  tabs: { CargoTab: CargoScreen },
  screens: {
    Cargo: CargoScreen,
    CargoOrder: CargoOrderScreen,
    CargoOrderForm: CargoOrderFormScreen,
  },
};
