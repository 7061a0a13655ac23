import { computeDurationH, estimateFuel } from './estimates';

const BUNKERS = {
  fuelTPerDay: 24,
  fuelType: 'heavy_fuel_oil',
  bunkerOnBoardT: 300,
  bunkerPricePerT: '585.55',
  currency: 'USD',
} as const;

test('derives fuel, bunker left and cost from distance and speed', () => {
  expect(estimateFuel(computeDurationH(2880, 12), BUNKERS)).toMatchObject({
    fuelT: 240,
    bunkerLeftT: 60,
    cost: '140532.00',
  });
});

test.each([
  ['heavy_fuel_oil', 747.36],
  ['light_fuel_oil', 756.24],
  ['gas_oil', 769.44],
  ['lng', 660],
] as const)('240 t of %s emit %d t of CO2', (fuelType, expectedCo2T) => {
  expect(estimateFuel(240, { ...BUNKERS, fuelType })?.co2T).toBeCloseTo(expectedCo2T);
});

test('an empty tank is a shortage, and an unknown one is not', () => {
  expect(estimateFuel(240, { ...BUNKERS, bunkerOnBoardT: 0 })?.bunkerLeftT).toBe(-240);
  expect(estimateFuel(240, { ...BUNKERS, bunkerOnBoardT: null })?.bunkerLeftT).toBeNull();
});
