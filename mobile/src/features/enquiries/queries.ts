import type { Schema } from '../../core/api/types';
import { useCacheBooking, type Booking } from '../bookings';
import {
  useApiCache,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
} from '../session';

export type Enquiry = Schema<'EnquiryResponse'>;
export type EnquirySummary = Schema<'EnquirySummary'>;
export type EnquiryBox = Schema<'EnquiryBox'>;
export type EnquiryMessage = Schema<'EnquiryMessageResponse'>;
export type Quote = Schema<'QuoteResponse'>;
export type EndAction = 'decline' | 'close';

export const ENQUIRIES_URL = '/api/v1/enquiries';
const UNREAD_COUNTS_URL = `${ENQUIRIES_URL}/unread-counts`;
const ENQUIRY_URL = `${ENQUIRIES_URL}/{enquiry_id}`;
const MESSAGES_URL = `${ENQUIRY_URL}/messages`;
const QUOTE_URL = '/api/v1/quotes/{quote_id}';

/** No event announces that a quote has expired or that its shipment has changed. */
const QUOTE_STATUS_INTERVAL_MS = 60_000;

export function useEnquiries(box: EnquiryBox): PagedQuery<typeof ENQUIRIES_URL> {
  return usePagedQuery(ENQUIRIES_URL, { query: { box } });
}

export function useUnreadCounts(): Schema<'EnquiryUnreadResponse'> {
  return useApiQuery(UNREAD_COUNTS_URL).data ?? { inbox: 0, sent: 0 };
}

export function useEnquiry(enquiryId: string): ApiQuery<typeof ENQUIRY_URL> {
  return useApiQuery(ENQUIRY_URL, {
    path: { enquiry_id: enquiryId },
    refetchInterval: QUOTE_STATUS_INTERVAL_MS,
  });
}

/** Lists the messages newest first. */
export function useMessages(enquiryId: string): PagedQuery<typeof MESSAGES_URL> {
  return usePagedQuery(MESSAGES_URL, { path: { enquiry_id: enquiryId } });
}

export function useQuote(quoteId: string): ApiQuery<typeof QUOTE_URL> {
  return useApiQuery(QUOTE_URL, { path: { quote_id: quoteId } });
}

function useCacheEnquiry(): (enquiry: Enquiry) => void {
  const cache = useApiCache();
  return (enquiry) => cache.setData(ENQUIRY_URL, { path: { enquiry_id: enquiry.id } }, enquiry);
}

export function useStartEnquiry(): ApiMutation<Enquiry, Schema<'EnquiryRequest'>> {
  return useApiMutation(
    (api, body, idempotencyKey) => api.post(ENQUIRIES_URL, { body, idempotencyKey }),
    { onSuccess: useCacheEnquiry() },
  );
}

/** The mutation takes the text. The caller shows its `error`. */
export function useSendMessage(enquiryId: string): ApiMutation<EnquiryMessage, string> {
  return useApiMutation(
    (api, text, idempotencyKey) =>
      api.post(MESSAGES_URL, { path: { enquiry_id: enquiryId }, body: { text }, idempotencyKey }),
    { invalidates: [ENQUIRIES_URL], errorToast: false },
  );
}

/** Fails without a toast: the thread still opens offline, and its messages stay unread. */
export function useMarkRead(enquiryId: string): ApiMutation<Schema<'EnquiryUnreadResponse'>> {
  return useApiMutation(
    (api) => api.post(`${ENQUIRY_URL}/read`, { path: { enquiry_id: enquiryId } }),
    { invalidates: [ENQUIRIES_URL], errorToast: false },
  );
}

/** The mutation takes the cargo order's id. */
export function useAddCargoOrder(enquiryId: string): ApiMutation<Enquiry, string> {
  return useApiMutation(
    (api, cargoOrderId, idempotencyKey) =>
      api.post(`${ENQUIRY_URL}/cargo-order`, {
        path: { enquiry_id: enquiryId },
        body: { cargoOrderId },
        idempotencyKey,
      }),
    { onSuccess: useCacheEnquiry() },
  );
}

/** The caller shows the mutation's `error`. */
export function useEndEnquiry(enquiryId: string): ApiMutation<Enquiry, EndAction> {
  return useApiMutation(
    (api, action, idempotencyKey) =>
      api.post(`${ENQUIRY_URL}/${action}`, { path: { enquiry_id: enquiryId }, idempotencyKey }),
    { onSuccess: useCacheEnquiry(), errorToast: false },
  );
}

export function useSendQuote(enquiryId: string): ApiMutation<Quote, Schema<'QuoteRequest'>> {
  return useApiMutation(
    (api, body, idempotencyKey) =>
      api.post(`${ENQUIRY_URL}/quotes`, { path: { enquiry_id: enquiryId }, body, idempotencyKey }),
    { invalidates: [ENQUIRIES_URL] },
  );
}

/** The mutation takes the quote's id. The caller shows its `error`. */
export function useAcceptQuote(): ApiMutation<Booking, string> {
  return useApiMutation(
    (api, quoteId, idempotencyKey) =>
      api.post(`${QUOTE_URL}/accept`, { path: { quote_id: quoteId }, idempotencyKey }),
    { onSuccess: useCacheBooking(), errorToast: false },
  );
}
