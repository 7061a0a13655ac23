/** Web Mercator. World coordinates are in degrees of longitude, with y growing southwards. */
import type { Waypoint } from '../distance';
import { wrapLongitude } from './geodesic';

export type Point = readonly [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Viewport extends Size {
  center: Point;
  /** Screen points per degree of longitude. */
  scale: number;
  /** Screen points from the centre to the middle of the area within the insets. */
  contentOffsetX: number;
}

export const COASTLINE_UNITS_PER_DEGREE = 20;
const MAX_LATITUDE = 85;
const MIN_SCALE = 0.5;
const MAX_SCALE = 400;
/** A single position is shown with about 10° around it. */
const MAX_FITTED_SCALE = 40;
const GOOGLE_SCALE_AT_ZOOM_0 = 256 / 360;
const RADIANS_PER_DEGREE = Math.PI / 180;

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function projectToWorld([lat, lon]: Waypoint): Point {
  const latRadians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return [lon, -Math.asinh(Math.tan(latRadians)) / RADIANS_PER_DEGREE];
}

export function unprojectFromWorld([x, y]: Point): Waypoint {
  return [Math.atan(Math.sinh(-y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE, wrapLongitude(x)];
}

/** Returns the narrowest `[west, east]` that contains `longitudes`. East may exceed 180°. */
function findLongitudeRange(longitudes: number[]): [number, number] {
  const sorted = longitudes.map((lon) => wrapLongitude(lon)).sort((a, b) => a - b);
  return sorted
    .map((west, index): [number, number] => [west, (sorted.at(index - 1) ?? west) + (index && 360)])
    .reduce((best, range) => (range[1] - range[0] < best[1] - best[0] ? range : best));
}

/** Returns the viewport that shows `positions` within `insets`, or the world if there are none. */
export function fitViewport(positions: readonly Waypoint[], size: Size, insets: Insets): Viewport {
  const frame = { ...size, contentOffsetX: (insets.left - insets.right) / 2 };
  if (positions.length === 0) return { ...frame, center: [0, -20], scale: size.width / 360 };
  const [west, east] = findLongitudeRange(positions.map(([, lon]) => lon));
  const ys = positions.map((position) => projectToWorld(position)[1]);
  const [north, south] = [Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(
    Math.max(1, size.width - insets.left - insets.right) / (east - west),
    Math.max(1, size.height - insets.top - insets.bottom) / (south - north),
    MAX_FITTED_SCALE,
  );
  const centerX = (west + east) / 2 - frame.contentOffsetX / scale;
  const centerY = (north + south + (insets.bottom - insets.top) / scale) / 2;
  return { ...frame, center: [wrapLongitude(centerX), centerY], scale };
}

/** Projects a line with continuous longitudes onto the world copy nearest to the content. */
export function projectLine(line: readonly Waypoint[], viewport: Viewport): Point[] {
  const { center, scale, width, height, contentOffsetX } = viewport;
  const longitudes = line.map(([, lon]) => lon);
  const middleLon = (Math.min(...longitudes) + Math.max(...longitudes)) / 2;
  const contentLon = center[0] + contentOffsetX / scale;
  const offsetX = wrapLongitude(middleLon, contentLon) - middleLon - center[0];
  return line
    .map(projectToWorld)
    .map(([x, y]) => [width / 2 + (x + offsetX) * scale, height / 2 + (y - center[1]) * scale]);
}

export function projectPosition(position: Waypoint, viewport: Viewport): Point {
  return projectLine([position], viewport)[0] ?? [0, 0];
}

export function unprojectPoint([x, y]: Point, viewport: Viewport): Waypoint {
  const { center, scale, width, height } = viewport;
  return unprojectFromWorld([
    center[0] + (x - width / 2) / scale,
    center[1] + (y - height / 2) / scale,
  ]);
}

/** Moves the content by `offset` screen points. */
export function panViewport(viewport: Viewport, [offsetX, offsetY]: Point): Viewport {
  const { center, scale } = viewport;
  const centerY = clamp(center[1] - offsetY / scale, -180, 180);
  return { ...viewport, center: [wrapLongitude(center[0] - offsetX / scale), centerY] };
}

export function zoomViewport(viewport: Viewport, factor: number): Viewport {
  return { ...viewport, scale: clamp(viewport.scale * factor, MIN_SCALE, MAX_SCALE) };
}

export function convertScaleToZoom(scale: number): number {
  return Math.log2(scale / GOOGLE_SCALE_AT_ZOOM_0);
}

export function convertZoomToScale(zoom: number): number {
  return GOOGLE_SCALE_AT_ZOOM_0 * 2 ** zoom;
}
