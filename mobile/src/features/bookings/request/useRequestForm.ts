import { useEffect, useEffectEvent } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormat } from '../../../i18n/useFormat';
import { useFieldSchemas, useZodForm } from '../../../ui/form';
import {
  getDefaultQuantity,
  getFreeTonnes,
  type BookingTarget,
  type BookingTerms,
  type CargoOrder,
} from './bookingTarget';

export interface RequestValues {
  cargoOrderId: string;
  quantityT: number;
  rate: string;
}

export type RequestFormTexts = Record<keyof RequestValues, string>;

export interface RequestFormSettings {
  target: BookingTarget;
  /** The choices for the cargo order. They include `initialOrder`. */
  orders: readonly CargoOrder[];
  initialOrder: CargoOrder;
  /** The voyage's or a quote's terms. If omitted, the user proposes a rate. */
  terms?: BookingTerms;
  /** A quoted quantity, which the user cannot change. */
  fixedQuantityT?: number;
}

export function useRequestForm({
  target,
  orders,
  initialOrder,
  terms,
  fixedQuantityT,
}: RequestFormSettings): {
  form: UseFormReturn<RequestFormTexts, unknown, RequestValues>;
  order: CargoOrder;
} {
  const { t } = useTranslation('bookings', { keyPrefix: 'request' });
  const format = useFormat();
  const fields = useFieldSchemas();
  const freeT = getFreeTonnes(target);
  const findOrder = (id: string): CargoOrder =>
    orders.find((candidate) => candidate.id === id) ?? initialOrder;
  const buildTexts = (order: CargoOrder): RequestFormTexts => ({
    cargoOrderId: order.id,
    quantityT: format.numberInput(fixedQuantityT ?? getDefaultQuantity(target, order)),
    rate: format.moneyInput(terms?.rate ?? order.targetRate),
  });

  const schema = z
    .object({
      cargoOrderId: fields.selection(),
      quantityT: fields.tonnes({
        max: freeT,
        maxMessage: t('overCapacity', { quantity: format.tonnes(freeT) }),
      }),
      rate: fields.money(),
    })
    .superRefine(({ cargoOrderId, quantityT }, context) => {
      const { remainingT } = findOrder(cargoOrderId);
      if (quantityT <= remainingT) return;
      const message = t('overOrder', { quantity: format.tonnes(remainingT) });
      context.addIssue({ code: 'custom', path: ['quantityT'], message });
    });
  const form = useZodForm(schema, buildTexts(initialOrder));
  const order = findOrder(useWatch({ control: form.control, name: 'cargoOrderId' }));

  // Each order has its own default quantity and rate.
  const resetToOrder = useEffectEvent(() => form.reset(buildTexts(order)));
  useEffect(() => resetToOrder(), [order.id]);

  return { form, order };
}
