function clampFraction(fraction: number, maximum: number): number {
  return Number.isNaN(fraction) ? 0 : Math.min(Math.max(fraction, 0), maximum);
}

/**
 * Lays `segments` end to end from `offset` and truncates them at 1. A negative or NaN fraction,
 * as from 0 / 0, counts as 0.
 */
export function fitSegments<Segment extends { fraction: number }>(
  segments: readonly Segment[],
  offset = 0,
): (Segment & { start: number })[] {
  let end = clampFraction(offset, 1);
  return segments.map((segment) => {
    const start = end;
    const fraction = clampFraction(segment.fraction, 1 - start);
    end += fraction;
    return { ...segment, start, fraction };
  });
}
