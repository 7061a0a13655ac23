import type { FeatureModule } from '../../navigation/featureModule';
import { PositionFormScreen } from './PositionFormScreen';
import { ReportingService } from './reporting/ReportingService';
import { TrackingLinksScreen } from './TrackingLinksScreen';

export const trackingFeature: FeatureModule = {
  screens: { PositionForm: PositionFormScreen, TrackingLinks: TrackingLinksScreen },
  Service: ReportingService,
};
