/** Latitude and longitude in decimal degrees. */
export type Waypoint = readonly [lat: number, lon: number];

export const EARTH_RADIUS_NM = 3440.065;
const RADIANS_PER_DEGREE = Math.PI / 180;

function computeHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** Returns the great-circle distance in nautical miles. */
export function computeDistanceNm([fromLat, fromLon]: Waypoint, [toLat, toLon]: Waypoint): number {
  const cosineProduct =
    Math.cos(fromLat * RADIANS_PER_DEGREE) * Math.cos(toLat * RADIANS_PER_DEGREE);
  const haversine =
    computeHaversine(toLat - fromLat) + cosineProduct * computeHaversine(toLon - fromLon);
  // Rounding can push the haversine of antipodal points above 1.
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the great-circle sum over consecutive `waypoints` in nautical miles. */
export function computeRouteDistanceNm(waypoints: readonly Waypoint[]): number {
  return waypoints.reduce(
    (sum, waypoint, index) => sum + computeDistanceNm(waypoints[index - 1] ?? waypoint, waypoint),
    0,
  );
}
