import type { Stroke } from '../../platform/signature';

const MAX_COORDINATE = 1000;
// Below the server's limit of 2,000, because each stroke keeps its first point.
const TARGET_POINT_COUNT = 1500;

export function getBounds(
  strokes: readonly Stroke[],
): Record<'x' | 'y' | 'width' | 'height', number> {
  const xValues = strokes.flat().map(([x = 0]) => x);
  const yValues = strokes.flat().map(([, y = 0]) => y);
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Fits `strokes` into the API's integer grid and point limit, keeping their proportions. */
export function normalizeSignature(strokes: readonly Stroke[]): Stroke[] {
  const step = Math.ceil(strokes.flat().length / TARGET_POINT_COUNT);
  const sampled = strokes.map((stroke) => stroke.filter((_, index) => index % step === 0));
  const bounds = getBounds(sampled);
  const scale = MAX_COORDINATE / Math.max(bounds.width, bounds.height, 1);
  return sampled.map((stroke) =>
    stroke.map(([x = 0, y = 0]) => [
      Math.round((x - bounds.x) * scale),
      Math.round((y - bounds.y) * scale),
    ]),
  );
}
