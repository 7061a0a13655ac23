import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormat } from '../../../i18n/useFormat';
import { Card, CardHeader, VerifiedName } from '../../../ui';
import { FormScreen, SelectField, TextField, useFieldSchemas, useZodForm } from '../../../ui/form';
import type { CargoOrder } from '../../cargo';
import { PortRoute } from '../../ports';
import { getPagedItems, usePagedQuery } from '../../session';
import { VesselField } from '../../voyages';
import { useStartEnquiry } from '../queries';
import { buildMessageValues, describeItinerary, describeOrder } from './describeOrder';
import { useOpenThread } from './useOpenThread';

interface OfferFormProps {
  order: CargoOrder;
  initialVesselId?: string;
  initialVoyageId?: string;
}

export function OfferForm({
  order,
  initialVesselId = '',
  initialVoyageId = '',
}: OfferFormProps): ReactNode {
  const { t } = useTranslation('enquiries', { keyPrefix: 'form' });
  const format = useFormat();
  const fields = useFieldSchemas();
  const startEnquiry = useStartEnquiry();
  const openThread = useOpenThread();
  const form = useZodForm(
    z.object({
      vesselId: fields.selection(),
      voyageId: fields.optional(fields.selection()),
      text: fields.text(),
    }),
    {
      vesselId: initialVesselId,
      voyageId: initialVoyageId,
      text: t('offerText', buildMessageValues(order, format)),
    },
  );
  const { control } = form;
  const vesselId = useWatch({ control, name: 'vesselId' });
  const voyagesQuery = usePagedQuery('/api/v1/voyages', {
    query: { group: 'upcoming', vesselId, limit: 100 },
    enabled: vesselId !== '',
  });
  const voyageOptions = getPagedItems(voyagesQuery)
    .filter((voyage) => voyage.isOnMarket)
    .map((voyage) => ({
      value: voyage.id,
      label: describeItinerary(voyage, format),
      description: format.rate(voyage.ratePerT, voyage.currency),
    }));

  return (
    <FormScreen
      form={form}
      title={t('offerTitle')}
      submitLabel={t('offerSubmit')}
      isSubmitDisabled={voyagesQuery.isLoading}
      onSubmit={({ voyageId, text }) => {
        // `voyageId` keeps its value when the user switches to another vessel.
        const hasVoyage = voyageOptions.some(({ value }) => value === voyageId);
        return startEnquiry.mutateAsync({
          ...(hasVoyage ? { voyageId } : { vesselId }),
          cargoOrderId: order.id,
          text,
        });
      }}
      onSuccess={openThread}
    >
      <Card gap="md">
        <CardHeader
          title={describeOrder(order, format).label}
          subtitle={
            <VerifiedName name={order.organization.name} verified={order.organization.isVerified} />
          }
        />
        <PortRoute
          from={order.loadPortDetails}
          to={order.dischargePortDetails}
          distanceNm={order.distanceNm}
        />
      </Card>
      <VesselField form={form} label={t('vessel')} />
      {voyageOptions.length > 0 && (
        <SelectField
          control={control}
          name="voyageId"
          label={t('voyage')}
          placeholder={t('noVoyage')}
          options={voyageOptions}
          isClearable
        />
      )}
      <TextField control={control} name="text" label={t('message')} multiline />
    </FormScreen>
  );
}
