import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapMarker } from '../../platform/map';
import { Text } from '../Text';
import { radius, spacing, useTheme } from '../theme';
import { getLabelGap } from './labelLayout';
import { useMapColors } from './mapColors';

/** Larger text would exceed the size that `layoutLabels` estimates, and leave the map. */
const MAX_FONT_SCALE = 1.15;

/** Its padding clears the glyph, so any edge can be anchored at the position. */
export function MarkerLabel({ marker }: { marker: MapMarker }): ReactNode {
  const { colors, tones } = useTheme();
  const { land } = useMapColors();
  const isVessel = marker.variant === 'vessel';
  const vesselTint = marker.isHighlighted ? tones.warning.tint : colors.card;
  return (
    <View style={{ padding: getLabelGap(marker) }}>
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
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {marker.label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  vessel: { borderRadius: radius.full, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  port: { borderRadius: spacing.xs, paddingHorizontal: 3 },
});
