import type { FeatureModule } from '../../navigation/featureModule';
import { AmendmentScreen } from './amendment/AmendmentScreen';
import { StatementScreen } from './StatementScreen';

export const settlementFeature: FeatureModule = {
  screens: { FreightStatement: StatementScreen, FreightStatementForm: AmendmentScreen },
};
