import { z } from 'zod';

import { CURRENCIES, DEFAULT_DEPOSIT_PCT, MAX_DEPOSIT_PCT } from '../../core/money';
import { useFormat } from '../../i18n/useFormat';
import { useFieldSchemas, useZodForm } from '../../ui/form';
import { createItineraryShape, getItineraryDefaults } from '../itinerary';
import { laytimeTermsSchema } from '../laytime';
import { useOrganization } from '../session';
import type { Voyage } from './queries';

export interface VoyageFormOptions {
  /** The voyage to edit or to duplicate. */
  source?: Voyage;
  isEditing: boolean;
  /** Preselects a vessel when there is no `source`. */
  vesselId?: string;
}

export function useVoyageForm({ source, isEditing, vesselId = '' }: VoyageFormOptions) {
  const fields = useFieldSchemas();
  const format = useFormat();
  const { defaultCurrency } = useOrganization();
  const schema = z.object({
    vesselId: fields.selection(),
    ...createItineraryShape(fields),
    capacityT: fields.tonnes(),
    ratePerT: fields.money(),
    currency: fields.choice(CURRENCIES),
    depositPct: fields.number({ min: 0, max: MAX_DEPOSIT_PCT, maxDecimals: 2 }),
    laytimeTerms: laytimeTermsSchema,
  });
  return useZodForm(schema, {
    vesselId: source?.vesselId ?? vesselId,
    ...getItineraryDefaults(source, isEditing),
    capacityT: format.numberInput(source?.capacityT),
    ratePerT: format.moneyInput(source?.ratePerT),
    currency: source?.currency ?? defaultCurrency,
    depositPct: format.numberInput(source?.depositPct ?? DEFAULT_DEPOSIT_PCT),
    laytimeTerms: source?.laytimeTerms ?? null,
  });
}
