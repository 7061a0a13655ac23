import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera,
  type LatLng,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Waypoint } from '../../core/distance';
import { buildGeodesicLine, wrapLongitude } from '../../core/map/geodesic';
import {
  convertScaleToZoom,
  convertZoomToScale,
  projectToWorld,
  unprojectFromWorld,
  type Viewport,
} from '../../core/map/viewport';
import { layoutLabels, type LabelAnchor } from '../../ui/map/labelLayout';
import { useMapColors } from '../../ui/map/mapColors';
import { MarkerGlyph } from '../../ui/map/MarkerGlyph';
import { MarkerLabel } from '../../ui/map/MarkerLabel';
import type { MapMarker, MapSurfaceProps } from '../map';
import { reportError } from './reportError';

const STROKE_WIDTHS = { solid: 3, dotted: 2, muted: 1 };
const DASH_PATTERN = [6, 10];
const METRES_PER_DEGREE = 111_320;
/** Bounds the number of dashes, which iOS computes for the whole line at any zoom. */
const MIN_METRES_PER_POINT = 250;
const Z_INDEXES = { waypoint: 1, origin: 2, destination: 2, vessel: 3 };
/** Google draws a marker's view into a bitmap. Redrawing it continuously drains the battery. */
const MARKER_REDRAW_MS = 500;

function convertToLatLng([latitude, longitude]: Waypoint): LatLng {
  return { latitude, longitude: wrapLongitude(longitude) };
}

function convertToWaypoint({ latitude, longitude }: LatLng): Waypoint {
  return [latitude, longitude];
}

// `fitToCoordinates` ignores the antimeridian, so the camera comes from the viewport.
function convertToCamera({ center, scale }: Viewport): Camera {
  const zoom = convertScaleToZoom(scale);
  return { center: convertToLatLng(unprojectFromWorld(center)), zoom, heading: 0, pitch: 0 };
}

/** Google's iOS SDK reads the lengths in metres. */
function computeDashPattern({ scale }: Viewport): number[] {
  if (Platform.OS === 'android') return DASH_PATTERN;
  const metresPerPoint = Math.max(MIN_METRES_PER_POINT, METRES_PER_DEGREE / scale);
  return DASH_PATTERN.map((length) => length * metresPerPoint);
}

function GoogleMarker({
  marker,
  labelAnchor,
}: {
  marker: MapMarker;
  labelAnchor: LabelAnchor | undefined;
}): ReactNode {
  const appearance = [
    marker.label,
    marker.courseDeg,
    marker.isHighlighted,
    useMapColors().land,
  ].join();
  const [drawnAppearance, setDrawnAppearance] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearance(appearance), MARKER_REDRAW_MS);
    return () => clearTimeout(timer);
  }, [appearance]);
  const sharedProps = {
    coordinate: convertToLatLng(marker.position),
    tracksViewChanges: drawnAppearance !== appearance,
  };
  return (
    <>
      {labelAnchor && (
        <Marker {...sharedProps} tappable={false} anchor={labelAnchor}>
          <MarkerLabel marker={marker} />
        </Marker>
      )}
      <Marker
        {...sharedProps}
        stopPropagation
        anchor={{ x: 0.5, y: 0.5 }}
        zIndex={Z_INDEXES[marker.variant]}
        accessibilityLabel={marker.accessibilityLabel}
        draggable={marker.onDragEnd !== undefined}
        onPress={() => marker.onPress?.()}
        onDragEnd={({ nativeEvent }) =>
          marker.onDragEnd?.(convertToWaypoint(nativeEvent.coordinate))
        }
      >
        <MarkerGlyph marker={marker} />
      </Marker>
    </>
  );
}

export function GoogleMap(props: MapSurfaceProps): ReactNode {
  const { lines, markers, viewport, isFitted, isInteractive, onViewportChange, onPress } = props;
  const colors = useMapColors();
  const labelAnchors = layoutLabels(props);
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!isReady || !isFitted) return;
    if (isMotionReduced) map.current?.setCamera(convertToCamera(viewport));
    else map.current?.animateCamera(convertToCamera(viewport));
  }, [isReady, isFitted, isMotionReduced, viewport]);

  async function publishCamera(): Promise<void> {
    const camera = await map.current?.getCamera();
    if (camera?.zoom === undefined) return;
    const center = projectToWorld(convertToWaypoint(camera.center));
    onViewportChange({ ...viewport, center, scale: convertZoomToScale(camera.zoom) });
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={convertToCamera(viewport)}
      customMapStyle={[
        { elementType: 'geometry', stylers: [{ color: colors.land }] },
        { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
        { elementType: 'labels', stylers: [{ visibility: 'off' }] },
        { featureType: 'road', stylers: [{ visibility: 'off' }] },
      ]}
      scrollEnabled={isInteractive || !isFitted}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(_region, { isGesture }) => {
        if (isGesture) publishCamera().catch(reportError);
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          onPress?.(convertToWaypoint(nativeEvent.coordinate));
      }}
    >
      {lines.map(({ key, waypoints, variant }) => (
        <Polyline
          key={key}
          strokeWidth={STROKE_WIDTHS[variant]}
          lineDashPattern={variant === 'dotted' ? computeDashPattern(viewport) : undefined}
          geodesic
          coordinates={buildGeodesicLine(waypoints).map(convertToLatLng)}
          strokeColor={colors.lines[variant]}
        />
      ))}
      {markers.map((marker) => (
        <GoogleMarker key={marker.key} marker={marker} labelAnchor={labelAnchors.get(marker.key)} />
      ))}
    </MapView>
  );
}
