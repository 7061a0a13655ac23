import { useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { CURRENCIES } from '../../../core/money';
import { useFormat } from '../../../i18n/useFormat';
import { useFieldSchemas, useZodForm, type FieldSchemas } from '../../../ui/form';
import { computeDurationH, estimateFuel, FUEL_TYPES, type FuelEstimate } from '../estimates';
import { computeLegsDistanceNm, getLegs, type Leg } from '../legs';
import type { Plan } from '../queries';

const MAX_TONNES = 10_000_000;

export interface Route {
  legs: Leg[];
  avoidSuez: boolean;
  avoidPanama: boolean;
}

function createPlanSchema(fields: FieldSchemas) {
  return z.object({
    route: z.custom<Route>(),
    speedKn: fields.number({ min: 1, max: 60, maxDecimals: 1 }),
    fuelTPerDay: fields.optional(fields.tonnes({ max: MAX_TONNES })),
    fuelType: fields.choice(FUEL_TYPES),
    bunkerOnBoardT: fields.optional(fields.tonnes({ min: 0, max: MAX_TONNES })),
    bunkerPricePerT: fields.optional(fields.money()),
    currency: fields.choice(CURRENCIES),
  });
}

type PlanSchema = ReturnType<typeof createPlanSchema>;
export type PlanForm = UseFormReturn<z.input<PlanSchema>, unknown, z.output<PlanSchema>>;
export type PlanControl = Control<z.input<PlanSchema>, unknown, z.output<PlanSchema>>;

export function usePlanForm(plan: Plan): PlanForm {
  const format = useFormat();
  const { avoidSuez, avoidPanama, bunkers } = plan;
  return useZodForm(createPlanSchema(useFieldSchemas()), {
    route: { legs: getLegs(plan), avoidSuez, avoidPanama },
    speedKn: format.numberInput(plan.speedKn),
    fuelTPerDay: format.numberInput(bunkers?.fuelTPerDay),
    fuelType: bunkers?.fuelType ?? '',
    bunkerOnBoardT: format.numberInput(bunkers?.bunkerOnBoardT),
    bunkerPricePerT: format.moneyInput(bunkers?.bunkerPricePerT),
    currency: bunkers?.currency ?? '',
  });
}

export interface LiveEstimates {
  distanceNm: number;
  durationH: number | null;
  fuel: FuelEstimate | null;
  currency: string;
}

/** Computes the figures from what is typed. An invalid field counts as empty. */
export function useLiveEstimates(control: PlanControl): LiveEstimates {
  const { shape } = createPlanSchema(useFieldSchemas());
  const [route, speed, fuelPerDay, fuelType, onBoard, price, currency] = useWatch({
    control,
    name: [
      'route',
      'speedKn',
      'fuelTPerDay',
      'fuelType',
      'bunkerOnBoardT',
      'bunkerPricePerT',
      'currency',
    ],
  });
  const distanceNm = computeLegsDistanceNm(route.legs);
  const speedKn = shape.speedKn.safeParse(speed).data;
  if (speedKn === undefined) return { distanceNm, durationH: null, fuel: null, currency };
  const durationH = computeDurationH(distanceNm, speedKn);
  const fuel = estimateFuel(durationH, {
    fuelTPerDay: shape.fuelTPerDay.safeParse(fuelPerDay).data ?? null,
    fuelType: shape.fuelType.parse(fuelType),
    bunkerOnBoardT: shape.bunkerOnBoardT.safeParse(onBoard).data ?? null,
    bunkerPricePerT: shape.bunkerPricePerT.safeParse(price).data ?? null,
    currency: shape.currency.parse(currency),
  });
  return { distanceNm, durationH, fuel, currency };
}
