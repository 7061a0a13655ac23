import type { Voyage } from '../voyages/queries';
import type { Direction, Selection } from './totals';
import type { RunningTally } from './useRunningTally';

export function getPortTimeZone(voyage: Voyage, direction: Direction): string {
  return (direction === 'load' ? voyage.loadPortDetails : voyage.dischargePortDetails).timeZone;
}

/** Continues from the last entry, except that sailing changes the direction to discharge. */
export function getDefaultSelection(
  voyage: Voyage,
  { holds, bookings, rows, lastItem = rows[0], queuedSailedAt }: RunningTally,
): Selection | undefined {
  const hold = holds.find(({ id }) => id === lastItem?.holdId) ?? holds[0];
  const booking =
    bookings.find(({ id }) => id === lastItem?.bookingId) ??
    bookings.find(({ status }) => status !== 'cancelled') ??
    bookings[0];
  if (!hold || !booking) return undefined;
  const sailedAt = queuedSailedAt ?? voyage.sailedAt;
  const hasSailedSince = sailedAt && (!lastItem || Date.parse(lastItem.at) < Date.parse(sailedAt));
  const direction = hasSailedSince ? 'discharge' : (lastItem?.direction ?? 'load');
  return { holdId: hold.id, bookingId: booking.id, direction };
}
