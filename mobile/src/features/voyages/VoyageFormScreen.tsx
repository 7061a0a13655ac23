import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import type { ScreenProps } from '../../navigation/routes';
import { Notice, QueryScreen } from '../../ui';
import {
  CurrencyField,
  FieldRow,
  FormScreen,
  MoneyField,
  NumberField,
  TonnesField,
} from '../../ui/form';
import { ItineraryFields, publishDraft } from '../itinerary';
import { LaytimeTermsField } from '../laytime';
import { PermissionGuard } from '../session';
import { useSaveVoyage, useVoyage, useVoyageCommand, type Voyage } from './queries';
import { useVoyageForm, type VoyageFormOptions } from './useVoyageForm';
import { VesselField } from './VesselField';

function VoyageForm({ title, ...options }: VoyageFormOptions & { title: string }): ReactNode {
  const { t } = useTranslation('voyages', { keyPrefix: 'form' });
  const navigation = useNavigation<ScreenProps<'VoyageForm'>['navigation']>();
  const { source, isEditing } = options;
  const editedVoyage = isEditing ? source : undefined;
  const form = useVoyageForm(options);
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const save = useSaveVoyage(editedVoyage?.id);
  const publish = useVoyageCommand('publish');
  const isDraft = !editedVoyage || editedVoyage.status === 'draft';
  const isRouteFixed = editedVoyage?.isRouteFixed;

  async function saveAndPublish(values: Schema<'VoyageRequest'>): Promise<Voyage> {
    return publishDraft(await save.mutateAsync(values), publish);
  }

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={t(isDraft ? 'publish' : 'saveChanges')}
      onSubmit={isDraft ? saveAndPublish : save.mutateAsync}
      secondarySubmit={isDraft ? { label: t('saveDraft'), onSubmit: save.mutateAsync } : undefined}
      onSuccess={({ id }) =>
        isEditing ? navigation.goBack() : navigation.replace('Voyage', { voyageId: id })
      }
    >
      {isRouteFixed && <Notice lead={t('routeFixedLead')} message={t('routeFixed')} />}
      <VesselField form={form} label={t('vessel')} disabled={isRouteFixed} />
      <ItineraryFields control={control} source={source} arePortsFixed={isRouteFixed} />
      <FieldRow>
        <TonnesField control={control} name="capacityT" label={t('capacity')} />
        <NumberField control={control} name="depositPct" label={t('deposit')} unit="%" />
      </FieldRow>
      <FieldRow>
        <MoneyField
          control={control}
          name="ratePerT"
          label={t('rate')}
          currency={currency}
          isRate
        />
        <CurrencyField control={control} name="currency" label={t('currency')} />
      </FieldRow>
      <LaytimeTermsField control={control} name="laytimeTerms" currency={currency} />
    </FormScreen>
  );
}

export function VoyageFormScreen({ route }: ScreenProps<'VoyageForm'>): ReactNode {
  const { t } = useTranslation('voyages');
  const { voyageId, duplicateOfId, vesselId } = route.params ?? {};
  const sourceId = voyageId ?? duplicateOfId;
  const query = useVoyage(sourceId ?? '');
  const isEditing = voyageId !== undefined;
  const title = t(isEditing ? 'form.editTitle' : 'new');

  return (
    <PermissionGuard permission="trade" title={title}>
      {sourceId ? (
        <QueryScreen query={query} title={title}>
          {(source) => <VoyageForm title={title} isEditing={isEditing} source={source} />}
        </QueryScreen>
      ) : (
        <VoyageForm title={title} isEditing={false} vesselId={vesselId} />
      )}
    </PermissionGuard>
  );
}
