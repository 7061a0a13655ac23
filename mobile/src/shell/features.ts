import { accountsFeature } from '../features/accounts/feature';
import { bookingsFeature } from '../features/bookings/feature';
import { cargoFeature } from '../features/cargo/feature';
import { documentsFeature } from '../features/documents/feature';
import { enquiriesFeature } from '../features/enquiries/feature';
import { fleetFeature } from '../features/fleet/feature';
import { homeFeature } from '../features/home/feature';
import { laytimeFeature } from '../features/laytime/feature';
import { marketFeature } from '../features/market/feature';
import { matchesFeature } from '../features/matches/feature';
import { membersFeature } from '../features/members/feature';
import { notificationsFeature } from '../features/notifications/feature';
import { offlineFeature } from '../features/offline/feature';
import { operationsFeature } from '../features/operations/feature';
import { organizationsFeature } from '../features/organizations/feature';
import { planningFeature } from '../features/planning/feature';
import { privacyFeature } from '../features/privacy/feature';
import { profilesFeature } from '../features/profiles/feature';
import { realtimeFeature } from '../features/realtime/feature';
import { settingsFeature } from '../features/settings/feature';
import { settlementFeature } from '../features/settlement/feature';
import { trackingFeature } from '../features/tracking/feature';
import { verificationFeature } from '../features/verification/feature';
import { voyagesFeature } from '../features/voyages/feature';
import { walletFeature } from '../features/wallet/feature';
import type { FeatureModule } from '../navigation/featureModule';

/** Header buttons appear in the order of this list. */
export const features: FeatureModule[] = [
  accountsFeature,
  bookingsFeature,
  cargoFeature,
  documentsFeature,
  enquiriesFeature,
  fleetFeature,
  homeFeature,
  laytimeFeature,
  marketFeature,
  matchesFeature,
  membersFeature,
  notificationsFeature,
  offlineFeature,
  operationsFeature,
  organizationsFeature,
  planningFeature,
  privacyFeature,
  profilesFeature,
  realtimeFeature,
  settingsFeature,
  settlementFeature,
  trackingFeature,
  verificationFeature,
  voyagesFeature,
  walletFeature,
];
