import { computeDistanceNm, EARTH_RADIUS_NM, type Waypoint } from '../distance';

const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_STEP_NM = 100;

/** Returns the equivalent of `lon` that is within 180° of `referenceLon`. */
export function wrapLongitude(lon: number, referenceLon = 0): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

function convertToVector([lat, lon]: Waypoint): [number, number, number] {
  const [latRadians, lonRadians] = [lat * RADIANS_PER_DEGREE, lon * RADIANS_PER_DEGREE];
  const radius = Math.cos(latRadians);
  return [radius * Math.cos(lonRadians), radius * Math.sin(lonRadians), Math.sin(latRadians)];
}

function interpolateGreatCircle(start: Waypoint, end: Waypoint, fraction: number): Waypoint {
  const angle = computeDistanceNm(start, end) / EARTH_RADIUS_NM;
  const [startWeight, endWeight] = [Math.sin((1 - fraction) * angle), Math.sin(fraction * angle)];
  const [startX, startY, startZ] = convertToVector(start);
  const [endX, endY, endZ] = convertToVector(end);
  const x = startWeight * startX + endWeight * endX;
  const y = startWeight * startY + endWeight * endY;
  const z = startWeight * startZ + endWeight * endZ;
  return [
    Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    Math.atan2(y, x) / RADIANS_PER_DEGREE,
  ];
}

/**
 * Returns points along the great circles between `waypoints`. Longitudes are continuous, so they
 * exceed ±180° after a crossing of the antimeridian.
 */
export function buildGeodesicLine(waypoints: readonly Waypoint[]): Waypoint[] {
  const line: Waypoint[] = [];
  for (const end of waypoints) {
    const start = line.at(-1) ?? end;
    const stepCount = Math.max(1, Math.ceil(computeDistanceNm(start, end) / MAX_STEP_NM));
    for (let step = 1; step <= stepCount; step++) {
      const [lat, lon] =
        step === stepCount ? end : interpolateGreatCircle(start, end, step / stepCount);
      line.push([lat, wrapLongitude(lon, line.at(-1)?.[1] ?? lon)]);
    }
  }
  return line;
}
