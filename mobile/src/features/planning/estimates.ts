import Big from 'big.js';

import { roundMoney } from '../../core/money';
import type { Bunkers } from './queries';

const HOURS_PER_DAY = 24;

/** Tonnes of CO2 per tonne of fuel. */
const CO2_FACTORS: Record<Bunkers['fuelType'], number> = {
  heavy_fuel_oil: 3.114,
  light_fuel_oil: 3.151,
  gas_oil: 3.206,
  lng: 2.75,
};

export const FUEL_TYPES = Object.keys(CO2_FACTORS) as Bunkers['fuelType'][];

export interface FuelEstimate {
  fuelT: number;
  co2T: number;
  /** Negative when the bunker is short. */
  bunkerLeftT: number | null;
  cost: string | null;
}

export function computeDurationH(distanceNm: number, speedKn: number): number {
  return distanceNm / speedKn;
}

/** Returns null without a daily consumption. */
export function estimateFuel(durationH: number, bunkers: Bunkers): FuelEstimate | null {
  const { fuelTPerDay, fuelType, bunkerOnBoardT, bunkerPricePerT } = bunkers;
  if (fuelTPerDay === null) return null;
  const fuelT = (durationH / HOURS_PER_DAY) * fuelTPerDay;
  return {
    fuelT,
    co2T: fuelT * CO2_FACTORS[fuelType],
    bunkerLeftT: bunkerOnBoardT === null ? null : bunkerOnBoardT - fuelT,
    cost: bunkerPricePerT === null ? null : roundMoney(new Big(bunkerPricePerT).times(fuelT)),
  };
}
