import { useApiQuery, type ApiQuery } from '../session';

const BOOKING_URL = '/api/v1/bookings/{booking_id}/laytime';
const VOYAGE_URL = '/api/v1/voyages/{voyage_id}/laytime';
/** Time in port counts on without any event from the server. */
const REFETCH_INTERVAL_MS = 60_000;

export function useBookingLaytime(bookingId: string): ApiQuery<typeof BOOKING_URL> {
  return useApiQuery(BOOKING_URL, {
    path: { booking_id: bookingId },
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useVoyageLaytime(voyageId: string): ApiQuery<typeof VOYAGE_URL> {
  return useApiQuery(VOYAGE_URL, {
    path: { voyage_id: voyageId },
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
