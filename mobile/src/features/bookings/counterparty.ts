import type { Schema } from '../../core/api/types';
import type { BookingSummary } from './queries';

export function getCounterparty({
  role,
  shipper,
  carrier,
}: Pick<BookingSummary, 'role' | 'shipper' | 'carrier'>): Schema<'OrganizationSummary'> {
  return role === 'shipper' ? carrier : shipper;
}
