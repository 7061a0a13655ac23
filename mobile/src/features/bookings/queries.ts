import type { Schema } from '../../core/api/types';
import {
  useApiCache,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
} from '../session';

export type Booking = Schema<'BookingResponse'>;
export type BookingSummary = Schema<'BookingSummary'>;
export type BookingAction = Schema<'BookingAction'>;
export type BookingGroup = Schema<'BookingGroup'>;

export interface BookingFilters {
  group?: BookingGroup;
  voyageId?: string;
  cargoOrderId?: string;
  limit?: number;
}

const BOOKING_URL = '/api/v1/bookings/{booking_id}';

const ACTION_URLS = {
  confirm: `${BOOKING_URL}/confirm`,
  reject: `${BOOKING_URL}/reject`,
  pay_deposit: `${BOOKING_URL}/pay-deposit`,
  cancel: `${BOOKING_URL}/cancel`,
  propose_cancellation: `${BOOKING_URL}/propose-cancellation`,
  withdraw_cancellation: `${BOOKING_URL}/withdraw-cancellation`,
  agree_cancellation: `${BOOKING_URL}/agree-cancellation`,
  decline_cancellation: `${BOOKING_URL}/decline-cancellation`,
} as const satisfies Record<BookingAction, string>;

export function useBookings(filters: BookingFilters): PagedQuery<'/api/v1/bookings'> {
  return usePagedQuery('/api/v1/bookings', { query: filters });
}

export function useBooking(bookingId: string): ApiQuery<typeof BOOKING_URL> {
  return useApiQuery(BOOKING_URL, { path: { booking_id: bookingId } });
}

/** Returns a function that stores a booking from a mutation, so that its screen is current at once. */
export function useCacheBooking(): (booking: Booking) => void {
  const cache = useApiCache();
  return (booking) => cache.setData(BOOKING_URL, { path: { booking_id: booking.id } }, booking);
}

export function useRequestBooking(): ApiMutation<Booking, Schema<'BookingRequest'>> {
  return useApiMutation(
    (api, body, idempotencyKey) => api.post('/api/v1/bookings', { body, idempotencyKey }),
    { onSuccess: useCacheBooking() },
  );
}

/** The caller shows the mutation's `error`. Only rejections and cancellations send `reason`. */
export function useBookingAction(
  bookingId: string,
): ApiMutation<Booking, { action: BookingAction; reason: string | null }> {
  return useApiMutation(
    (api, { action, reason }, idempotencyKey) => {
      const options = { path: { booking_id: bookingId }, idempotencyKey };
      return isReasonAccepted(action)
        ? api.post(ACTION_URLS[action], { ...options, body: { reason } })
        : api.post(ACTION_URLS[action], options);
    },
    { errorToast: false, onSuccess: useCacheBooking() },
  );
}

export function isReasonAccepted(
  action: BookingAction,
): action is 'reject' | 'cancel' | 'propose_cancellation' {
  return action === 'reject' || action === 'cancel' || action === 'propose_cancellation';
}
