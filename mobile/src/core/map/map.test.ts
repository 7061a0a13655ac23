import { computeDistanceNm, computeRouteDistanceNm, type Waypoint } from '../distance';
import { buildGeodesicLine } from './geodesic';
import { fitViewport, projectLine, projectPosition, unprojectPoint } from './viewport';

const YOKOHAMA: Waypoint = [35.4, 139.7];
const VANCOUVER: Waypoint = [49.3, -123.1];
const SIZE = { width: 358, height: 300 };
const INSETS = { top: 20, right: 20, bottom: 20, left: 20 };
const pacificLine = buildGeodesicLine([YOKOHAMA, VANCOUVER]);

test('a geodesic line follows the great circle', () => {
  expect(Math.max(...pacificLine.map(([lat]) => lat))).toBeGreaterThan(54);
  expect(computeRouteDistanceNm(pacificLine)).toBeCloseTo(computeDistanceNm(YOKOHAMA, VANCOUVER));
});

test('longitudes stay continuous across the antimeridian in both directions', () => {
  expect(pacificLine.at(-1)?.[1]).toBeCloseTo(236.9);
  expect(buildGeodesicLine([VANCOUVER, YOKOHAMA]).at(-1)?.[1]).toBeCloseTo(-220.3);
});

test('the camera of a Pacific crossing is centred on the Pacific', () => {
  expect(fitViewport(pacificLine, SIZE, INSETS).center[0]).toBeCloseTo(-171.7);
});

test('a fitted line spans the area within the insets, and its markers meet its ends', () => {
  const viewport = fitViewport(pacificLine, SIZE, { ...INSETS, left: 180 });
  const points = projectLine(pacificLine, viewport);

  expect(points[0][0]).toBeCloseTo(180);
  expect(points.at(-1)?.[0]).toBeCloseTo(338);
  expect(projectPosition(VANCOUVER, viewport)[0]).toBeCloseTo(338);
});

test('a marker more than 180° from the centre stays within the insets', () => {
  const qingdao: Waypoint = [36.1, 120.3];
  const viewport = fitViewport([[-25.5, -48.5], [-35, 20], qingdao], SIZE, {
    ...INSETS,
    left: 200,
  });

  expect(projectPosition(qingdao, viewport)[0]).toBeCloseTo(338);
});

test('a single position is centred at a finite scale', () => {
  expect(projectPosition(YOKOHAMA, fitViewport([YOKOHAMA], SIZE, INSETS))).toEqual([179, 150]);
});

test('a pressed point beyond the antimeridian has a valid longitude', () => {
  const viewport = fitViewport(pacificLine, SIZE, INSETS);
  const [lat, lon] = unprojectPoint(projectPosition(YOKOHAMA, viewport), viewport);

  expect(lat).toBeCloseTo(35.4);
  expect(lon).toBeCloseTo(139.7);
});
