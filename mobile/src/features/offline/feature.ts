import type { FeatureModule } from '../../navigation/featureModule';
import { SyncService } from './SyncService';
import { UnsentEntriesScreen } from './UnsentEntriesScreen';

export const offlineFeature: FeatureModule = {
  screens: { UnsentEntries: UnsentEntriesScreen },
  Service: SyncService,
};
