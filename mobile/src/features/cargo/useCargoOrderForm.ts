import { z } from 'zod';

import { CURRENCIES } from '../../core/money';
import { useFormat } from '../../i18n/useFormat';
import { useFieldSchemas, useZodForm } from '../../ui/form';
import { createItineraryShape, getItineraryDefaults } from '../itinerary';
import { PACKAGINGS } from '../market';
import { useOrganization } from '../session';
import type { Voyage } from '../voyages';
import type { CargoOrder } from './queries';

const MAX_COMMODITY_LENGTH = 120;

export interface CargoOrderFormOptions {
  /** The order to edit or to duplicate. */
  source?: CargoOrder;
  isEditing?: boolean;
  /** Whether a booking request opened the form. */
  isForBooking?: boolean;
  /** The voyage of that request, which gives the itinerary. */
  voyage?: Voyage;
}

export function useCargoOrderForm({
  source,
  isEditing = false,
  isForBooking,
  voyage,
}: CargoOrderFormOptions) {
  const fields = useFieldSchemas();
  const format = useFormat();
  const { defaultCurrency, verificationStatus } = useOrganization();
  const schema = z
    .object({
      commodity: fields.text(MAX_COMMODITY_LENGTH),
      quantityT: fields.tonnes(),
      packaging: fields.choice(PACKAGINGS),
      ...createItineraryShape(fields),
      targetRate: fields.optional(fields.money()),
      currency: fields.choice(CURRENCIES),
      isOnMarket: z.boolean(),
    })
    .transform(({ isOnMarket, ...values }) => ({
      ...values,
      visibility: isOnMarket ? ('market' as const) : ('private' as const),
    }));
  return useZodForm(schema, {
    commodity: source?.commodity ?? '',
    quantityT: format.numberInput(source?.quantityT),
    packaging: source?.packaging ?? '',
    ...getItineraryDefaults(source ?? voyage, isEditing),
    targetRate: format.moneyInput(source?.targetRate),
    currency: (source ?? voyage)?.currency ?? defaultCurrency,
    isOnMarket: source
      ? source.visibility === 'market'
      : !isForBooking && verificationStatus === 'verified',
  });
}
