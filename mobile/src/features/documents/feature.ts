import type { FeatureModule } from '../../navigation/featureModule';
import { DocumentScreen } from './DocumentScreen';
import { DocumentsScreen } from './DocumentsScreen';

export const documentsFeature: FeatureModule = {
  screens: { Document: DocumentScreen, Documents: DocumentsScreen },
};
