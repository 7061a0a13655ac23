import type { Booking } from './queries';

const LIVE_STATUSES: Booking['status'][] = ['confirmed', 'deposit_paid', 'active', 'completed'];

/** Whether the carrier has confirmed the booking and nobody has cancelled it. */
export function isLive({ status }: Pick<Booking, 'status'>): boolean {
  return LIVE_STATUSES.includes(status);
}
