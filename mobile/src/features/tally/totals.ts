import Big from 'big.js';

import type { Schema } from '../../core/api/types';

export type Tally = Schema<'TallyResponse'>;
export type Direction = Schema<'TallyDirection'>;
export type Subtotal = Schema<'TallySubtotal'>;
export type Amount = Pick<Subtotal, 'tonnes' | 'pieces'>;
export type Totals = Record<Direction, Amount>;

/** What an entry is counted under. */
export type Selection = Pick<Subtotal, 'holdId' | 'bookingId' | 'direction'>;

/** An entry from the server or from the queue. */
export interface TallyItem extends Selection {
  id: string;
  tonnes?: number | null;
  pieces?: number | null;
  at: string;
  replacesId?: string | null;
  isVoid?: boolean;
}

export interface Discrepancy {
  unit: keyof Amount;
  /** Discharged minus loaded. */
  difference: number;
  differencePct: number;
}

export const DIRECTIONS = ['load', 'discharge'] as const satisfies Direction[];

function convertToSubtotal(item: TallyItem, sign: 1 | -1): Subtotal {
  const { holdId, bookingId, direction, tonnes, pieces, isVoid } = item;
  const factor = isVoid ? 0 : sign;
  return {
    holdId,
    bookingId,
    direction,
    tonnes: factor * (tonnes ?? 0),
    pieces: factor * (pieces ?? 0),
  };
}

/**
 * Returns the signed changes that `items` make to the server's subtotals. A revision of an entry
 * that is absent from `knownItems` changes nothing, because its previous amount is unknown.
 */
export function computeAdjustments(
  items: readonly TallyItem[],
  knownItems: readonly TallyItem[],
): Subtotal[] {
  const itemsById = new Map(knownItems.map((item) => [item.id, item]));
  return items.flatMap((item) => {
    if (!item.replacesId) return [convertToSubtotal(item, 1)];
    const replaced = itemsById.get(item.replacesId);
    return replaced ? [convertToSubtotal(replaced, -1), convertToSubtotal(item, 1)] : [];
  });
}

/** Sums the subtotals that match `filter`, in decimal arithmetic. */
export function sumSubtotals(
  subtotals: readonly Subtotal[],
  { holdId, bookingId }: Partial<Pick<Selection, 'holdId' | 'bookingId'>> = {},
): Totals {
  const matches = subtotals.filter(
    (item) => (!holdId || item.holdId === holdId) && (!bookingId || item.bookingId === bookingId),
  );
  function sumDirection(direction: Direction): Amount {
    const items = matches.filter((item) => item.direction === direction);
    return {
      tonnes: items.reduce((sum, { tonnes }) => sum.plus(tonnes), Big(0)).toNumber(),
      pieces: items.reduce((sum, { pieces }) => sum + pieces, 0),
    };
  }
  return { load: sumDirection('load'), discharge: sumDirection('discharge') };
}

function getComparedUnit({ load, discharge }: Totals): keyof Amount {
  return load.tonnes || discharge.tonnes ? 'tonnes' : 'pieces';
}

/** Returns the direction that has no tally, if the other one has. */
export function findUntalliedDirection(totals: Totals): Direction | undefined {
  const unit = getComparedUnit(totals);
  const directions = DIRECTIONS.filter((direction) => totals[direction][unit] === 0);
  return directions.length === 1 ? directions[0] : undefined;
}

/** Applies the server's rule on the device, so that the flag agrees with the running totals. */
export function findDiscrepancy(totals: Totals, tolerancePct: number): Discrepancy | undefined {
  if (findUntalliedDirection(totals)) return undefined;
  const unit = getComparedUnit(totals);
  const loaded = totals.load[unit];
  const difference = Big(totals.discharge[unit]).minus(loaded);
  if (difference.abs().times(100).lte(Big(loaded).times(tolerancePct))) return undefined;
  return {
    unit,
    difference: difference.toNumber(),
    differencePct: difference.times(100).div(loaded).toNumber(),
  };
}
