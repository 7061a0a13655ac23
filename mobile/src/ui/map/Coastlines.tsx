import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { COASTLINE_UNITS_PER_DEGREE, type Viewport } from '../../core/map/viewport';
import rings from './coastlines.generated.json';
import { useMapColors } from './mapColors';

const WORLD_OFFSETS_DEG = [-360, 0, 360];

/** Draws the land that is visible in `viewport`, repeating the world across the antimeridian. */
export const Coastlines = memo(function Coastlines({
  viewport,
}: {
  viewport: Viewport;
}): ReactNode {
  const { land, coast } = useMapColors();
  const { center, scale, width, height } = viewport;
  const unitScale = scale / COASTLINE_UNITS_PER_DEGREE;
  const originY = height / 2 - center[1] * scale;
  return WORLD_OFFSETS_DEG.map((offset) => {
    const originX = width / 2 + (offset - center[0]) * scale;
    const visibleRings = rings.filter(
      ({ bounds: [west = 0, north = 0, east = 0, south = 0] }) =>
        originX + east * unitScale > 0 &&
        originX + west * unitScale < width &&
        originY + south * unitScale > 0 &&
        originY + north * unitScale < height,
    );
    if (visibleRings.length === 0) return null;
    return (
      <Path
        key={offset}
        d={visibleRings.map(({ path }) => path).join('')}
        transform={`translate(${originX} ${originY}) scale(${unitScale})`}
        fill={land}
        fillRule="evenodd"
        stroke={coast}
        strokeWidth={0.6 / unitScale}
        strokeLinejoin="round"
      />
    );
  });
});
