import Big from 'big.js';

import type { Schema } from '../../core/api/types';
import { getManifestName } from '../../core/manifest';
import { getCategoryColor } from '../../ui';

export type Stowage = Schema<'StowageResponse'>;
export type StowageLine = Schema<'StowageLineResponse'>;

export interface BookingPlan {
  id: string;
  name: string;
  color: string;
  quantityT: number;
  stowedT: number;
  /** Negative if more is stowed than booked. */
  unstowedT: number;
}

export interface HoldPlan {
  id: string;
  number: number;
  capacityT: number;
  stowedT: number;
  segments: { name: string; color: string; tonnes: number; fraction: number }[];
}

export interface Plan {
  bookings: BookingPlan[];
  holds: HoldPlan[];
}

export function sumTonnes(values: readonly number[]): number {
  return values.reduce((sum, tonnes) => sum.plus(tonnes), Big(0)).toNumber();
}

/** Derives what the screens draw from `lines`, which may be unsaved. */
export function buildPlan(stowage: Stowage, lines: readonly StowageLine[]): Plan {
  const bookings = stowage.bookings.map((booking, index): BookingPlan => {
    const { id, quantityT } = booking;
    const ownLines = lines.filter(({ bookingId }) => bookingId === id);
    const stowedT = sumTonnes(ownLines.map(({ tonnes }) => tonnes));
    return {
      id,
      name: getManifestName(booking, stowage.bookings),
      color: getCategoryColor(index),
      quantityT,
      stowedT,
      unstowedT: sumTonnes([quantityT, -stowedT]),
    };
  });
  const holds = stowage.holds.map(({ id, number, capacityT }): HoldPlan => {
    const segments = bookings.flatMap(({ id: bookingId, name, color }) =>
      lines
        .filter((line) => line.holdId === id && line.bookingId === bookingId && line.tonnes > 0)
        .map(({ tonnes }) => ({ name, color, tonnes, fraction: tonnes / capacityT })),
    );
    const stowedT = sumTonnes(segments.map(({ tonnes }) => tonnes));
    return { id, number, capacityT, stowedT, segments };
  });
  return { bookings, holds };
}
