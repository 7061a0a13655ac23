import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormat } from '../../i18n/useFormat';
import { useFieldSchemas, useZodForm, type FieldSchemas } from '../../ui/form';
import { DEFAULT_RADIUS_NM } from './filterGroups';
import { PACKAGINGS, VESSEL_TYPES, type MarketFilters } from './types';

function isOrdered(min: number | null, max: number | null): boolean {
  return min === null || max === null || min <= max;
}

function createFilterSchema(fields: FieldSchemas, rangeMessage: string) {
  const port = fields.optional(fields.selection());
  const date = fields.optional(fields.date());
  const tonnes = fields.optional(fields.tonnes());
  return z
    .object({
      nearPort: port,
      radiusNm: z.string().transform(Number),
      loadPort: port,
      dischargePort: port,
      dateFrom: date,
      dateTo: date,
      vesselType: fields.optional(fields.choice(VESSEL_TYPES)),
      packaging: fields.optional(fields.choice(PACKAGINGS)),
      minDwt: tonnes,
      maxDwt: tonnes,
      minQuantityT: tonnes,
      maxQuantityT: tonnes,
    })
    .refine(({ minDwt, maxDwt }) => isOrdered(minDwt, maxDwt), {
      path: ['maxDwt'],
      error: rangeMessage,
    })
    .refine(({ minQuantityT, maxQuantityT }) => isOrdered(minQuantityT, maxQuantityT), {
      path: ['maxQuantityT'],
      error: rangeMessage,
    });
}

type FilterSchema = ReturnType<typeof createFilterSchema>;
export type FilterForm = UseFormReturn<z.input<FilterSchema>, unknown, z.output<FilterSchema>>;

export function useFilterForm(filters: MarketFilters): FilterForm {
  const { t } = useTranslation('market');
  const format = useFormat();
  return useZodForm(createFilterSchema(useFieldSchemas(), t('filters.belowMinimum')), {
    nearPort: filters.nearPort ?? '',
    radiusNm: String(filters.radiusNm ?? DEFAULT_RADIUS_NM),
    loadPort: filters.loadPort ?? '',
    dischargePort: filters.dischargePort ?? '',
    dateFrom: filters.dateFrom ?? '',
    dateTo: filters.dateTo ?? '',
    vesselType: filters.vesselType ?? '',
    packaging: filters.packaging ?? '',
    minDwt: format.numberInput(filters.minDwt),
    maxDwt: format.numberInput(filters.maxDwt),
    minQuantityT: format.numberInput(filters.minQuantityT),
    maxQuantityT: format.numberInput(filters.maxQuantityT),
  });
}
