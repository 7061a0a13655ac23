import type { FeatureModule } from '../../navigation/featureModule';
import { PlanFormScreen } from './editor/PlanFormScreen';

export const planningFeature: FeatureModule = { screens: { PlanForm: PlanFormScreen } };
