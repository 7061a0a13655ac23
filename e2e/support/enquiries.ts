import type { Schema } from '../../mobile/src/core/api/types';
import type { Member } from './actors';
import { createTrade, type Trade } from './bookings';

const HOUR_MS = 3_600_000;

/** Creates the shipper's enquiry about the voyage of `createTrade`. */
export async function createEnquiry(): Promise<Trade & { enquiryId: string }> {
  const trade = await createTrade();
  const { id } = await trade.shipper.api.post('/api/v1/enquiries', {
    body: { voyageId: trade.voyage.id, cargoOrderId: trade.order.id, text: 'Is there space?' },
  });
  return { ...trade, enquiryId: id };
}

export function sendQuote(
  sender: Member,
  enquiryId: string,
  rate: string,
  validityMs = 24 * HOUR_MS,
): Promise<Schema<'QuoteResponse'>> {
  const expiresAt = new Date(Date.now() + validityMs).toISOString();
  return sender.api.post('/api/v1/enquiries/{enquiry_id}/quotes', {
    path: { enquiry_id: enquiryId },
    body: { rate, currency: 'USD', quantityT: 1000, expiresAt },
  });
}
