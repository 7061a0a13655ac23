/** Builds the coastlines of the app and the server pages: `npx tsx dev/scripts/buildCoastlines.ts`. */
import { geoMercator, geoPath } from 'd3-geo';
import { readFileSync, writeFileSync } from 'node:fs';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';

import { COASTLINE_UNITS_PER_DEGREE, type Point } from '../../mobile/src/core/map/viewport';

const SOURCE_PATH = 'node_modules/world-atlas/land-50m.json';
const APP_OUTPUT_PATH = 'mobile/src/ui/map/coastlines.generated.json';
const SERVER_OUTPUT_PATH = 'backend/keelway/static/coastlines.svg';
const HALF_WORLD_UNITS = 180 * COASTLINE_UNITS_PER_DEGREE;
/** The simplification tolerance in coastline units. It grows towards the poles. */
const BASE_TOLERANCE = 0.7;

function projectLandRings(): Point[][] {
  const topology = JSON.parse(readFileSync(SOURCE_PATH, 'utf8')) as Topology;
  if (!topology.objects.land) throw new Error(`${SOURCE_PATH} has no object "land"`);
  const rings: Point[][] = [];
  const projection = geoMercator()
    .scale(HALF_WORLD_UNITS / Math.PI)
    .translate([0, 0]);
  geoPath(projection, {
    moveTo: (x, y) => rings.push([[x, y]]),
    lineTo: (x, y) => rings.at(-1)?.push([x, y]),
    beginPath() {},
    closePath() {},
    arc() {},
  })(feature(topology, topology.objects.land));
  return rings;
}

function computeDeviation([x, y]: Point, [startX, startY]: Point, [endX, endY]: Point): number {
  const length = Math.hypot(endX - startX, endY - startY);
  if (length === 0) return Math.hypot(x - startX, y - startY);
  return Math.abs((endX - startX) * (y - startY) - (endY - startY) * (x - startX)) / length;
}

/** Douglas-Peucker simplification. The result omits the last point. */
function simplifyLine(points: Point[]): Point[] {
  const [start, end] = [points[0], points.at(-1)];
  if (!start || !end) return [];
  const deviations = points.map((point) => computeDeviation(point, start, end));
  const maxDeviation = Math.max(...deviations);
  const tolerance = BASE_TOLERANCE * (1 + (4 * (start[1] / HALF_WORLD_UNITS)) ** 4 / 3);
  if (maxDeviation <= Math.min(tolerance, 12)) return [start];
  const index = deviations.indexOf(maxDeviation);
  return [...simplifyLine(points.slice(0, index + 1)), ...simplifyLine(points.slice(index))];
}

function encodeRing(ring: Point[]): { bounds: number[]; path: string } {
  const xs = ring.map(([x]) => Math.round(x));
  const ys = ring.map(([, y]) => Math.round(y));
  const steps = xs
    .slice(1)
    .map((x, index) => `${x - (xs[index] ?? 0)} ${(ys[index + 1] ?? 0) - (ys[index] ?? 0)}`)
    .filter((step) => step !== '0 0');
  return {
    bounds: [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)],
    path: `M${xs[0]} ${ys[0]}l${steps.join(' ')}z`.replaceAll(' -', '-'),
  };
}

const rings = projectLandRings()
  .map((ring) => simplifyLine([...ring, ...ring.slice(0, 1)]))
  .filter((ring) => ring.length > 3)
  .map(encodeRing);
const landPath = rings.map(({ path }) => path).join('');
writeFileSync(APP_OUTPUT_PATH, JSON.stringify(rings));
writeFileSync(
  SERVER_OUTPUT_PATH,
  `<svg xmlns="http://www.w3.org/2000/svg"><path id="land" fill-rule="evenodd" vector-effect="non-scaling-stroke" d="${landPath}"/></svg>\n`,
);
