import { useContext } from 'react';

import type { MapLine } from '../../platform/map';
import { InverseContext, useTheme } from '../theme';

export interface MapColors {
  water: string;
  land: string;
  coast: string;
  lines: Record<MapLine['variant'], string>;
}

const LIGHT_SURFACE = { water: '#DCE8F1', land: '#F8F7F3', coast: '#C9D6E0' };
const DARK_SURFACE = { water: '#101923', land: '#27303C', coast: '#343F4D' };

export function useMapColors(): MapColors {
  const { colors, isDark } = useTheme();
  const isInverse = useContext(InverseContext);
  const land = colors.mutedSurface;
  const pageSurface = isDark ? DARK_SURFACE : LIGHT_SURFACE;
  return {
    ...(isInverse ? { water: colors.background, land, coast: land } : pageSurface),
    lines: { solid: colors.primaryText, dotted: colors.primaryText, muted: '#8791A080' },
  };
}
