import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { buildGeodesicLine } from '../../core/map/geodesic';
import { panViewport, projectLine, unprojectPoint } from '../../core/map/viewport';
import type { MapSurfaceProps } from '../../platform/map';
import { ChartMarker } from './ChartMarker';
import { Coastlines } from './Coastlines';
import { layoutLabels } from './labelLayout';
import { useMapColors } from './mapColors';
import { useDrag } from './useDrag';

const LINE_STYLES = {
  solid: { strokeWidth: 3 },
  dotted: { strokeWidth: 2.2, strokeDasharray: '1.5 5.5' },
  muted: { strokeWidth: 1 },
};

/** A map of bundled coastlines. It needs neither a key nor a connection. */
export function ChartMap(props: MapSurfaceProps): ReactNode {
  const { lines, markers, isInteractive, onViewportChange, onPress } = props;
  const colors = useMapColors();
  const { offset, handlers } = useDrag({
    onPress: onPress && ((point) => onPress(unprojectPoint(point, props.viewport))),
    onDragEnd: isInteractive
      ? (dragOffset) => onViewportChange(panViewport(props.viewport, dragOffset))
      : undefined,
  });
  const viewport = useMemo(() => panViewport(props.viewport, offset), [props.viewport, offset]);
  // A drag keeps the layout until it ends.
  const labelAnchors = useMemo(
    () => layoutLabels({ lines, markers, viewport: props.viewport }),
    [lines, markers, props.viewport],
  );
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.water }]}>
      <View {...handlers} aria-hidden style={styles.canvas}>
        <Svg width={viewport.width} height={viewport.height}>
          <Coastlines viewport={viewport} />
          {lines.map(({ key, waypoints, variant }) => (
            <Polyline
              key={key}
              {...LINE_STYLES[variant]}
              points={projectLine(buildGeodesicLine(waypoints), viewport).join(' ')}
              fill="none"
              stroke={colors.lines[variant]}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      {markers.map((marker) => (
        <ChartMarker
          key={marker.key}
          marker={marker}
          viewport={viewport}
          labelAnchor={labelAnchors.get(marker.key)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, pointerEvents: 'box-only' } });
