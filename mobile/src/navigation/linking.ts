import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { useLinkedInvitation } from './linkedInvitation';
import type { RootStackParamList, TabParamList } from './routes';

const tabPaths: Record<keyof TabParamList, string> = {
  Home: '',
  Market: 'market',
  CargoTab: 'cargo',
  FleetTab: 'fleet',
  Bookings: 'bookings',
  Voyages: 'voyages',
};

/** Route parameters that a path does not name are read from the query string. */
export const screenPaths: Record<Exclude<keyof RootStackParamList, 'Tabs'>, string> = {
  SignIn: 'sign-in',
  SignInCode: 'sign-in/code',
  Profile: 'profile',
  OrganizationSetup: 'join',

  OrganizationProfile: 'organizations/:organizationId',
  OrganizationSettings: 'organization',
  OrganizationForm: 'organization/form',
  Verification: 'verification',
  Members: 'members',
  InviteMember: 'members/invite',

  Settings: 'settings',
  NotificationPreferences: 'settings/notifications',
  Passkeys: 'settings/passkeys',
  Devices: 'settings/devices',
  DeleteAccount: 'settings/delete-account',
  Notifications: 'notifications',
  RecordLink: 'open/:entityType/:entityId',

  Fleet: 'vessels',
  Vessel: 'vessels/:vesselId',
  VesselForm: 'vessels/form',
  FleetImport: 'vessels/import',

  Cargo: 'cargo-orders',
  CargoOrder: 'cargo-orders/:cargoOrderId',
  CargoOrderForm: 'cargo-orders/form',

  Voyage: 'voyages/:voyageId',
  VoyageForm: 'voyages/form',
  VoyageOperations: 'voyages/:voyageId/:section(sof|stowage|tally|documents|plan)',
  PositionForm: 'voyages/:voyageId/position',
  TrackingLinks: 'voyages/:voyageId/tracking-links',
  SofSignOff: 'voyages/:voyageId/sof/:portCall/sign-off',
  StowageForm: 'voyages/:voyageId/stowage/form',
  PlanForm: 'voyages/:voyageId/plan/form',
  UnsentEntries: 'unsent-entries',

  SavedSearches: 'saved-searches',
  Matches: 'matches',
  Enquiries: 'enquiries',
  Enquiry: 'enquiries/:enquiryId',
  QuoteForm: 'enquiries/:enquiryId/quote',
  EnquiryForm: 'enquiries/form',

  BookingRequest: 'bookings/request',
  Booking: 'bookings/:bookingId',
  Laytime: 'bookings/:bookingId/laytime',
  FreightStatement: 'bookings/:bookingId/freight-statement',
  FreightStatementForm: 'bookings/:bookingId/freight-statement/amend',

  Wallet: 'wallet',
  TopUp: 'wallet/top-up',
  Withdrawal: 'wallet/withdraw',
  Transaction: 'transactions/:transactionId',

  Documents: 'documents',
  Document: 'documents/:documentId',
};

export const linking: Omit<LinkingOptions<RootStackParamList>, 'prefixes'> = {
  config: {
    // The tabs lie under every linked screen, so Back stays in the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: tabPaths },
      ...screenPaths,
      // The alias is the link in an invitation's mail.
      OrganizationSetup: { path: screenPaths.OrganizationSetup, alias: ['join/:inviteCode'] },
    },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const route = state?.routes.at(-1);
    if (route?.name !== 'OrganizationSetup') return state;
    const params = route.params as RootStackParamList['OrganizationSetup'];
    useLinkedInvitation.setState({ inviteCode: params?.inviteCode });
    // A link opens after sign-in only if all its routes exist, and a new user has no tabs.
    return { routes: [route] };
  },
};
