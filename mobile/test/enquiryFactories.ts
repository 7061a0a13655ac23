import type { Enquiry, EnquiryMessage, Quote } from '../src/features/enquiries/queries';
import { ITINERARY } from './voyageFactories';

/** A valid quote of the carrier `org-2`. */
export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    id: 'quote-1',
    enquiryId: 'enquiry-1',
    orgId: 'org-2',
    status: 'valid',
    rate: '29.75',
    previousRate: '31.00',
    currency: 'USD',
    quantityT: 20000,
    freightAmount: '595000.00',
    depositPct: 10,
    terms: null,
    laytimeTerms: null,
    expiresAt: '2027-02-01T16:00:00Z',
    ...overrides,
  };
}

/** The enquiry of the default session's shipper, with the quote of `buildQuote`. */
export function buildEnquiry(overrides: Partial<Enquiry> = {}): Enquiry {
  const quote = buildQuote();
  return {
    id: 'enquiry-1',
    status: 'quoted',
    role: 'shipper',
    fromOrgId: 'org-1',
    toOrgId: 'org-2',
    counterparty: {
      id: 'org-2',
      name: 'Meridian Ocean',
      type: 'owner',
      country: 'NO',
      isVerified: true,
    },
    vesselId: 'vessel-1',
    vesselName: 'Cape Meridian',
    voyageId: 'voyage-1',
    cargoOrderId: 'order-1',
    commodity: 'Soybeans',
    quantityT: 20000,
    bookingId: null,
    itinerary: ITINERARY,
    latestQuote: quote,
    quoteDefaults: quote,
    allowedActions: ['message', 'quote', 'accept', 'decline', 'close'],
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<EnquiryMessage> = {}): EnquiryMessage {
  return {
    id: 'message-1',
    enquiryId: 'enquiry-1',
    kind: 'text',
    orgId: 'org-2',
    authorId: 'user-2',
    authorName: 'Ingrid Solberg',
    text: 'She is open in Santos.',
    quote: null,
    sentAt: '2027-01-11T09:12:00Z',
    ...overrides,
  };
}
