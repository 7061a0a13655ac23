import { useId, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../ui';
import { RouteMap } from '../maps';
import type { TrackedVoyage } from './queries';
import type { LiveTracking } from './useLiveTracking';
import { useMapContent } from './useMapContent';

/** Keeps the whole of a marker inside the card and clear of its text. */
const MARKER_MARGIN = 18;

/** Fills a hero card with the voyage's live chart. */
export function TrackingBackdrop({
  voyage,
  live,
  textWidth,
}: {
  voyage: TrackedVoyage;
  live: LiveTracking;
  /** The width at the card's left edge that the route leaves free. */
  textWidth: number;
}): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const { lines, markers } = useMapContent(voyage, live);
  const insets = useMemo(
    () => ({
      top: MARKER_MARGIN,
      right: MARKER_MARGIN,
      bottom: MARKER_MARGIN,
      left: textWidth + MARKER_MARGIN,
    }),
    [textWidth],
  );
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <RouteMap
        variant="backdrop"
        insets={insets}
        lines={lines.filter(({ variant }) => variant !== 'muted')}
        markers={markers.map((marker) => ({ ...marker, label: undefined }))}
        style={StyleSheet.absoluteFill}
      />
      <Svg width={textWidth} height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0.55} stopColor={colors.background} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { pointerEvents: 'none' } });
