import vectors from '../../../test-vectors/rules.json';
import { computeRouteDistanceNm } from './distance';

test.each(vectors.greatCircle)('$waypoints is $expectedNm nm', ({ waypoints, expectedNm }) => {
  expect(computeRouteDistanceNm(waypoints)).toBeCloseTo(expectedNm, 1);
});

test('a route without waypoints has no length', () => {
  expect(computeRouteDistanceNm([])).toBe(0);
});
