import { ROTTERDAM, SANTOS } from '../../../test/ports';
import { computeLegsDistanceNm, insertWaypoint, type Leg } from './legs';

function buildEquatorLeg(...longitudes: number[]): Leg {
  return { from: SANTOS, to: ROTTERDAM, waypoints: longitudes.map((lon) => [0, lon]) };
}

test('measures across the antimeridian', () => {
  expect(computeLegsDistanceNm([buildEquatorLeg(179, -179)])).toBeCloseTo(120.1, 1);
});

test.each([
  [175, 1],
  [-179, 2],
  [160, 1],
  [-150, 3],
])('inserts longitude %d at index %d, between the ports', (lon, expectedIndex) => {
  const { waypoints } = insertWaypoint(buildEquatorLeg(170, 178, -175, -170), [1, lon]);

  expect(waypoints[expectedIndex]).toEqual([1, lon]);
});
