import { useContext, type ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { MapMarker } from '../../platform/map';
import { InverseContext, MIN_TOUCH_TARGET, useTheme } from '../theme';

export const GLYPH_SIZE = MIN_TOUCH_TARGET;
const VIEW_BOX = `${-GLYPH_SIZE / 2} ${-GLYPH_SIZE / 2} ${GLYPH_SIZE} ${GLYPH_SIZE}`;
const ARROW_PATH = 'M0-13 8.5 10 0 5-8.5 10Z';

export function MarkerGlyph({ marker }: { marker: MapMarker }): ReactNode {
  const { colors, tones } = useTheme();
  const isInverse = useContext(InverseContext);
  const { variant, courseDeg, isHighlighted } = marker;
  const baseColor = variant === 'origin' ? colors.positiveMark : colors.primaryText;
  const color = isHighlighted ? tones.warning.text : baseColor;
  const isVessel = variant === 'vessel';
  const outline = { stroke: colors.onPrimary, strokeWidth: 2, strokeLinejoin: 'round' } as const;
  const waypointRing = { r: 4, fill: colors.card, stroke: color };
  return (
    <Svg width={GLYPH_SIZE} height={GLYPH_SIZE} viewBox={VIEW_BOX}>
      {(isVessel || isHighlighted) && <Circle r={20} fill={color} opacity={0.2} />}
      {isVessel && typeof courseDeg === 'number' ? (
        <Path
          {...outline}
          d={ARROW_PATH}
          fill={isInverse ? colors.onPrimary : color}
          transform={`rotate(${courseDeg})`}
        />
      ) : (
        <Circle
          {...outline}
          r={isVessel ? 8 : 5.5}
          fill={color}
          {...(variant === 'waypoint' && waypointRing)}
        />
      )}
    </Svg>
  );
}
