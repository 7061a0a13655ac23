import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../ui';
import { RouteMap } from '../maps';
import type { TrackedVoyage } from './queries';
import type { LiveTracking } from './useLiveTracking';
import { useMapContent } from './useMapContent';

/** The left part stays free for the card's text. */
const INSETS = { top: 18, right: 24, bottom: 18, left: 200 };

/** Fills a hero card with the voyage's live chart. */
export function TrackingBackdrop({
  voyage,
  live,
}: {
  voyage: TrackedVoyage;
  live: LiveTracking;
}): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const { lines, markers } = useMapContent(voyage, live);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <RouteMap
        variant="backdrop"
        insets={INSETS}
        lines={lines.filter(({ variant }) => variant !== 'muted')}
        markers={markers.map((marker) => ({ ...marker, label: undefined }))}
        style={StyleSheet.absoluteFill}
      />
      <Svg width={INSETS.left} height="100%" style={StyleSheet.absoluteFill}>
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
