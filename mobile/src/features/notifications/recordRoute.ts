import type { Schema } from '../../core/api/types';
import type { RootStackParamList } from '../../navigation/routes';

export type RecordRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

const ROUTE_BUILDERS: Record<Schema<'EntityType'>, (entityId: string) => RecordRoute> = {
  organization: () => ({ name: 'OrganizationSettings', params: undefined }),
  vessel: (vesselId) => ({ name: 'Vessel', params: { vesselId } }),
  voyage: (voyageId) => ({ name: 'Voyage', params: { voyageId } }),
  cargo_order: (cargoOrderId) => ({ name: 'CargoOrder', params: { cargoOrderId } }),
  enquiry: (enquiryId) => ({ name: 'Enquiry', params: { enquiryId } }),
  booking: (bookingId) => ({ name: 'Booking', params: { bookingId } }),
  // A freight statement is addressed by the id of its booking.
  freight_statement: (bookingId) => ({ name: 'FreightStatement', params: { bookingId } }),
  transaction: (transactionId) => ({ name: 'Transaction', params: { transactionId } }),
  document: (documentId) => ({ name: 'Document', params: { documentId } }),
};

/** Returns the route that shows a record, or null if `entityType` is unknown to this version. */
export function getRecordRoute(record: {
  entityType: string;
  entityId: string;
}): RecordRoute | null {
  const entry = Object.entries(ROUTE_BUILDERS).find(([type]) => type === record.entityType);
  return entry?.[1](record.entityId) ?? null;
}
