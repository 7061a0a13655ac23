import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { buildGeodesicLine } from '../../core/map/geodesic';
import {
  fitViewport,
  zoomViewport,
  type Insets,
  type Size,
  type Viewport,
} from '../../core/map/viewport';
import type { MapSurfaceProps } from '../../platform/map';
import { usePlatform } from '../../platform/PlatformContext';
import { IconButton, radius, spacing, useTheme } from '../../ui';
import { ChartMap } from '../../ui/map/ChartMap';
import { useIsOnline } from '../session';

const DEFAULT_INSETS: Insets = { top: 28, right: 40, bottom: 28, left: 72 };

interface RouteMapProps extends Pick<MapSurfaceProps, 'lines' | 'markers' | 'onPress'> {
  /**
   * `card` lets the screen scroll until the user zooms, and `editor` always pans.
   * `backdrop` has no controls and always uses the bundled coastlines.
   */
  variant?: 'card' | 'editor' | 'backdrop';
  /** The margins around the fitted content. */
  insets?: Insets;
  /** Must give the map a height. */
  style: StyleProp<ViewStyle>;
}

/** Google Maps when it is available, else the bundled chart. The camera fits the content. */
export function RouteMap(props: RouteMapProps): ReactNode {
  const { lines, markers, onPress, variant = 'card', insets = DEFAULT_INSETS, style } = props;
  const { t } = useTranslation('tracking', { keyPrefix: 'map' });
  const { colors } = useTheme();
  const { OnlineMap } = usePlatform();
  const isOnline = useIsOnline();
  const [size, setSize] = useState<Size | null>(null);
  const [userViewport, setUserViewport] = useState<Viewport | null>(null);
  const viewport = useMemo(() => {
    if (!size) return null;
    if (userViewport) return { ...userViewport, ...size };
    const positions = lines.flatMap(({ waypoints }) => buildGeodesicLine(waypoints));
    return fitViewport([...positions, ...markers.map(({ position }) => position)], size, insets);
  }, [size, userViewport, lines, markers, insets]);

  const Surface = OnlineMap && isOnline && variant !== 'backdrop' ? OnlineMap : ChartMap;
  const zoomBy = (factor: number) => () =>
    setUserViewport(viewport && zoomViewport(viewport, factor));
  // The chart has no pinch gesture.
  const hasZoomButtons = Surface === ChartMap;
  const controls = [
    hasZoomButtons && { icon: Plus, label: t('zoomIn'), onPress: zoomBy(2) },
    hasZoomButtons &&
      (userViewport !== null || variant === 'editor') && {
        icon: Minus,
        label: t('zoomOut'),
        onPress: zoomBy(0.5),
      },
    userViewport !== null && {
      icon: LocateFixed,
      label: t('recenter'),
      onPress: () => setUserViewport(null),
    },
  ].filter((control) => control !== false);
  return (
    <View
      testID="route-map"
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen below the top one can be laid out with no size.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {viewport && (
        <Surface
          lines={lines.filter(({ waypoints }) => waypoints.length > 1)}
          markers={markers}
          viewport={viewport}
          isFitted={userViewport === null}
          isInteractive={variant === 'editor' || userViewport !== null}
          onViewportChange={setUserViewport}
          onPress={onPress}
        />
      )}
      {variant !== 'backdrop' && (
        <View style={styles.controls}>
          {controls.map((control) => (
            <View key={control.label} style={[styles.control, { backgroundColor: colors.card }]}>
              <IconButton variant="plain" {...control} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  controls: { position: 'absolute', top: spacing.md, left: spacing.md, gap: spacing.sm },
  control: { borderRadius: radius.full, boxShadow: '0 1px 4px #11141826' },
});
