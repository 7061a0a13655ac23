import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Formatter } from '../../../core/format/formatter';
import { useFormat } from '../../../i18n/useFormat';
import { useFieldSchemas, useZodForm, type FieldSchemas } from '../../../ui/form';
import { VESSEL_TYPES } from '../../market';
import type { Vessel } from '../queries';

export const METRE_UNITS = ['m'];

const MIN_BUILT_YEAR = 1850;
/** A vessel can be registered while it is on order. */
const MAX_YEARS_AHEAD = 5;

function createVesselSchema(fields: FieldSchemas) {
  const metres = fields.optional(fields.number({ maxDecimals: 2, units: METRE_UNITS }));
  const maxBuiltYear = new Date().getFullYear() + MAX_YEARS_AHEAD;
  return z.object({
    name: fields.text(120),
    imo: fields.imo(),
    type: fields.choice(VESSEL_TYPES),
    dwt: fields.tonnes(),
    builtYear: fields.optional(fields.year(MIN_BUILT_YEAR, maxBuiltYear)),
    loa: metres,
    beam: metres,
    draft: metres,
    flag: fields.optional(fields.selection()),
    listed: z.boolean(),
    holds: z.array(z.object({ number: z.number(), capacityT: fields.tonnes() })),
    availability: z.array(
      z.object({ openPort: fields.selection(), fromDate: fields.date(), toDate: fields.date() }),
    ),
  });
}

type VesselSchema = ReturnType<typeof createVesselSchema>;
type VesselValues = z.input<VesselSchema>;
export type VesselFormControl = Control<VesselValues, unknown, z.output<VesselSchema>>;

/** The server gives a vessel without holds one hold of its deadweight, and keeps them equal. */
function hasDefaultHold({ holds, dwt }: Vessel): boolean {
  return holds.length === 1 && holds[0]?.number === 1 && holds[0].capacityT === dwt;
}

function getDefaultValues(vessel: Vessel | undefined, format: Formatter): VesselValues {
  const holds = vessel && !hasDefaultHold(vessel) ? vessel.holds : [];
  return {
    name: vessel?.name ?? '',
    imo: vessel?.imo ?? '',
    type: vessel?.type ?? '',
    dwt: format.numberInput(vessel?.dwt),
    builtYear: String(vessel?.builtYear ?? ''),
    loa: format.numberInput(vessel?.loa),
    beam: format.numberInput(vessel?.beam),
    draft: format.numberInput(vessel?.draft),
    flag: vessel?.flag ?? '',
    listed: vessel?.listed ?? false,
    holds: holds.map(({ number, capacityT }) => ({
      number,
      capacityT: format.numberInput(capacityT),
    })),
    availability: (vessel?.availability ?? []).map(({ openPort, fromDate, toDate }) => ({
      openPort,
      fromDate,
      toDate,
    })),
  };
}

export function useVesselForm(
  vessel?: Vessel,
): UseFormReturn<VesselValues, unknown, z.output<VesselSchema>> {
  return useZodForm(createVesselSchema(useFieldSchemas()), getDefaultValues(vessel, useFormat()));
}
