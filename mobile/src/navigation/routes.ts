import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Market: { tab?: 'vessels' | 'cargo'; savedSearchId?: string } | undefined;
  CargoTab: undefined;
  FleetTab: undefined;
  Bookings: undefined;
  Voyages: undefined;
};

export type VoyageSection = 'sof' | 'stowage' | 'tally' | 'documents' | 'plan';

export type RootStackParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  Profile: undefined;
  OrganizationSetup: { inviteCode?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  OrganizationProfile: { organizationId: string };
  OrganizationSettings: undefined;
  OrganizationForm: undefined;
  Verification: undefined;
  Members: undefined;
  InviteMember: undefined;

  Settings: undefined;
  NotificationPreferences: undefined;
  Passkeys: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
  Notifications: undefined;
  RecordLink: { entityType: string; entityId: string; orgId?: string; notificationId?: string };

  Fleet: undefined;
  Vessel: { vesselId: string };
  VesselForm: { vesselId?: string } | undefined;
  FleetImport: undefined;

  Cargo: undefined;
  CargoOrder: { cargoOrderId: string };
  CargoOrderForm:
    | { cargoOrderId?: string; duplicateOfId?: string; voyageId?: string; vesselId?: string }
    | undefined;

  /** `isListing` marks a voyage opened from the Market, which the user probably does not follow. */
  Voyage: { voyageId: string; isListing?: boolean };
  VoyageForm: { voyageId?: string; duplicateOfId?: string; vesselId?: string } | undefined;
  VoyageOperations: { voyageId: string; section: VoyageSection; failedEntryId?: string };
  PositionForm: { voyageId: string; failedEntryId?: string };
  TrackingLinks: { voyageId: string };
  SofSignOff: { voyageId: string; portCall: 'load' | 'discharge' };
  StowageForm: { voyageId: string; start?: 'suggestion' };
  PlanForm: { voyageId: string };
  UnsentEntries: undefined;

  SavedSearches: undefined;
  Matches: { cargoOrderId: string } | { voyageId: string } | { vesselId: string };
  Enquiries: undefined;
  Enquiry: { enquiryId: string };
  QuoteForm: { enquiryId: string };
  EnquiryForm: { voyageId?: string; vesselId?: string; cargoOrderId?: string };

  BookingRequest: { voyageId?: string; vesselId?: string; cargoOrderId?: string; quoteId?: string };
  Booking: { bookingId: string };
  Laytime: { bookingId: string; portCall?: 'load' | 'discharge' };
  FreightStatement: { bookingId: string };
  FreightStatementForm: { bookingId: string };

  Wallet: undefined;
  TopUp: { currency?: string; amount?: string; bookingId?: string } | undefined;
  Withdrawal: { currency: string };
  Transaction: { transactionId: string };

  Documents:
    { entityType: 'vessel' | 'voyage' | 'cargo_order' | 'booking'; entityId: string } | undefined;
  Document: { documentId: string };
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

export type TabScreenProps<TabName extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, TabName>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
