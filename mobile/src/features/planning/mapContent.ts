import type { MapLine, MapMarker } from '../maps';
import { listPorts, type Leg } from './legs';

/** With `selectedIndex`, the other legs are dotted. */
export function buildLegLines(legs: readonly Leg[], selectedIndex?: number): MapLine[] {
  return legs.map(({ waypoints }, index) => ({
    key: `leg-${index}`,
    waypoints,
    variant: index === (selectedIndex ?? index) ? 'solid' : 'dotted',
  }));
}

export function buildPortMarkers(legs: readonly Leg[]): MapMarker[] {
  return listPorts(legs).map(({ name, lat, lon }, index) => ({
    key: `port-${index}`,
    variant: index === 0 ? 'origin' : 'destination',
    position: [lat, lon],
    label: name,
  }));
}
