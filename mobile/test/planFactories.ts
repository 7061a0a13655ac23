import type { Plan } from '../src/features/planning/queries';
import { ROTTERDAM, SANTOS } from './ports';

/** A saved plan from Santos to Rotterdam with one waypoint between them. */
export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    voyageId: 'voyage-1',
    version: 1,
    isRouteSuggested: false,
    legs: [
      {
        fromPort: SANTOS.code,
        toPort: ROTTERDAM.code,
        fromPortDetails: SANTOS,
        toPortDetails: ROTTERDAM,
        waypoints: [
          [SANTOS.lat, SANTOS.lon],
          [10, -25],
          [ROTTERDAM.lat, ROTTERDAM.lon],
        ],
      },
    ],
    avoidSuez: false,
    avoidPanama: false,
    speedKn: 12,
    distanceNm: 5300,
    durationH: 441.67,
    bunkers: {
      fuelTPerDay: 24,
      fuelType: 'heavy_fuel_oil',
      bunkerOnBoardT: 600,
      bunkerPricePerT: '500.00',
      currency: 'USD',
    },
    allowedActions: ['edit'],
    ...overrides,
  };
}
