/** The drawing's coordinate space. The bow points right. */
export const VIEW_WIDTH = 330;
export const VIEW_HEIGHT = 88;
export const DECK_Y = 40;
export const HOLD_TOP = 44;
export const HOLD_HEIGHT = 28;

const HOLD_GAP = 3;

export interface Span {
  x: number;
  width: number;
}

/** Divides `area` into `count` equal spans, ordered from the bow to the stern. */
export function divideSpan(area: Span, count: number): Span[] {
  const pitch = (area.width + HOLD_GAP) / count;
  const width = Math.max(pitch - HOLD_GAP, pitch / 2);
  return Array.from({ length: count }, (_, index) => ({
    x: area.x + (count - 1 - index) * pitch,
    width,
  }));
}
