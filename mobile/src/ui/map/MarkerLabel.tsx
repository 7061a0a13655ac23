import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { projectPosition, type Viewport } from '../../core/map/viewport';
import type { MapMarker } from '../../platform/map';
import { Text } from '../Text';
import { radius, spacing, useTheme } from '../theme';
import { useMapColors } from './mapColors';

/** A vessel's label is on its left and a port's on its right, if that side has this width. */
const LABEL_WIDTHS = { vessel: 140, port: 100 };
const COURSE_CLEARANCE = 40;
export const MAX_LABEL_HEIGHT = 120;

export function isLabelOnLeft({ position, variant }: MapMarker, viewport: Viewport): boolean {
  const [x] = projectPosition(position, viewport);
  return variant === 'vessel' ? x > LABEL_WIDTHS.vessel : x > viewport.width - LABEL_WIDTHS.port;
}

/** Moves the label of a vessel that heads east or west poleward, outside its great circle. */
function getCourseClearance({ courseDeg, position: [lat] }: MapMarker): ViewStyle {
  const axisDeg = (courseDeg ?? 0) % 180;
  if (axisDeg < 45 || axisDeg > 135) return {};
  return lat >= 0 ? { paddingBottom: COURSE_CLEARANCE } : { paddingTop: COURSE_CLEARANCE };
}

/** Its horizontal padding clears the glyph, so either edge can be anchored at the position. */
export function MarkerLabel({ marker }: { marker: MapMarker }): ReactNode {
  const { colors, tones } = useTheme();
  const { land } = useMapColors();
  const isVessel = marker.variant === 'vessel';
  const vesselTint = marker.isHighlighted ? tones.warning.tint : colors.card;
  return (
    <View style={isVessel ? [styles.vesselFrame, getCourseClearance(marker)] : styles.portFrame}>
      <View
        style={[
          isVessel ? styles.vessel : styles.port,
          { backgroundColor: isVessel ? vesselTint : `${land}CC` },
        ]}
      >
        <Text
          variant="footnote"
          weight="semibold"
          tone={marker.isHighlighted ? 'warning' : 'neutral'}
          numberOfLines={1}
        >
          {marker.label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  vesselFrame: { paddingHorizontal: spacing.xl },
  portFrame: { paddingHorizontal: spacing.sm },
  vessel: { borderRadius: radius.full, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  port: { borderRadius: spacing.xs, paddingHorizontal: 3 },
});
