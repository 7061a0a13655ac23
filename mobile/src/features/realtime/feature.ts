import type { FeatureModule } from '../../navigation/featureModule';
import { RealtimeService } from './RealtimeService';

export const realtimeFeature: FeatureModule = { Service: RealtimeService };
