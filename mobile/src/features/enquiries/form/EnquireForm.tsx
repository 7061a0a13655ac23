import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormat } from '../../../i18n/useFormat';
import { Card, CardHeader, Price, VerifiedName } from '../../../ui';
import { FormScreen, SelectField, TextField, useFieldSchemas, useZodForm } from '../../../ui/form';
import type { BookingTarget } from '../../bookings';
import type { CargoOrderListItem } from '../../cargo';
import { PortRoute } from '../../ports';
import { useStartEnquiry } from '../queries';
import { buildMessageValues, describeOrder } from './describeOrder';
import { useOpenThread } from './useOpenThread';

interface EnquireFormProps {
  target: BookingTarget;
  orders: CargoOrderListItem[];
  cargoOrderId?: string;
}

/** Only `cargoOrderId` preselects an order, because an enquiry shows its order to the carrier. */
export function EnquireForm({
  target: { vessel, voyage, carrier },
  orders,
  cargoOrderId,
}: EnquireFormProps): ReactNode {
  const { t } = useTranslation('enquiries', { keyPrefix: 'form' });
  const format = useFormat();
  const fields = useFieldSchemas();
  const startEnquiry = useStartEnquiry();
  const openThread = useOpenThread();
  const findOrder = (id?: string) => orders.find((order) => order.id === id);
  const suggestText = (order?: CargoOrderListItem): string =>
    order
      ? t('cargoQuestion', buildMessageValues(order, format))
      : t('vesselQuestion', { vessel: vessel.name });

  const initialOrder = findOrder(cargoOrderId);
  const form = useZodForm(
    z.object({ cargoOrderId: fields.optional(fields.selection()), text: fields.text() }),
    {
      cargoOrderId: initialOrder?.id ?? '',
      text: suggestText(initialOrder),
    },
  );
  const { control } = form;
  const suggestedText = suggestText(findOrder(useWatch({ control, name: 'cargoOrderId' })));
  const applySuggestion = useEffectEvent(() => {
    if (form.getValues('text') === form.formState.defaultValues?.text)
      form.resetField('text', { defaultValue: suggestedText });
  });
  useEffect(() => applySuggestion(), [suggestedText]);

  const listing = voyage ? { voyageId: voyage.id } : { vesselId: vessel.id };
  return (
    <FormScreen
      form={form}
      title={t('enquireTitle')}
      submitLabel={t('enquireSubmit')}
      onSubmit={(values) => startEnquiry.mutateAsync({ ...listing, ...values })}
      onSuccess={openThread}
    >
      <Card gap="md">
        <CardHeader
          title={vessel.name}
          subtitle={<VerifiedName name={carrier.name} verified={carrier.isVerified} />}
          trailing={
            voyage && (
              <Price
                value={format.rate(voyage.ratePerT, voyage.currency)}
                caption={format.dateRange(voyage.laycanStart, voyage.laycanEnd)}
              />
            )
          }
        />
        {voyage && (
          <PortRoute
            from={voyage.loadPortDetails}
            to={voyage.dischargePortDetails}
            distanceNm={voyage.distanceNm}
          />
        )}
      </Card>
      <SelectField
        control={control}
        name="cargoOrderId"
        label={t('cargo')}
        hint={t('cargoHint', { name: carrier.name })}
        placeholder={t('noCargo')}
        emptyMessage={t('noOrders')}
        options={orders.map((order) => ({ value: order.id, ...describeOrder(order, format) }))}
        isClearable
      />
      <TextField control={control} name="text" label={t('message')} multiline />
    </FormScreen>
  );
}
