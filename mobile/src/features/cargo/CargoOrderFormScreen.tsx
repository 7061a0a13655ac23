import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../core/api/types';
import type { RootStackParamList, ScreenProps } from '../../navigation/routes';
import { Notice, QueryScreen } from '../../ui';
import {
  ChoiceChipsField,
  CurrencyField,
  FieldRow,
  FormScreen,
  MoneyField,
  SwitchField,
  TextField,
  TonnesField,
} from '../../ui/form';
import { ItineraryFields, publishDraft } from '../itinerary';
import { PACKAGINGS } from '../market';
import { PermissionGuard } from '../session';
import { useVoyage } from '../voyages';
import { useCargoOrder, useCargoOrderCommand, useSaveCargoOrder, type CargoOrder } from './queries';
import { useCargoOrderForm, type CargoOrderFormOptions } from './useCargoOrderForm';

function CargoOrderForm({
  title,
  ...options
}: CargoOrderFormOptions & { title: string }): ReactNode {
  const { t } = useTranslation(['cargo', 'market']);
  const navigation = useNavigation<ScreenProps<'CargoOrderForm'>['navigation']>();
  const { source, isEditing, isForBooking, voyage } = options;
  const editedOrder = isEditing ? source : undefined;
  const form = useCargoOrderForm(options);
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const save = useSaveCargoOrder(editedOrder?.id);
  const open = useCargoOrderCommand('open');
  const isDraft = !editedOrder || editedOrder.status === 'draft';
  const isFixed = editedOrder?.isRouteFixed;
  const draftSubmitLabel = t(isForBooking ? 'form.continueToBooking' : 'actions.open');
  const saveDraft = { label: t('form.saveDraft'), onSubmit: save.mutateAsync };

  async function saveAndOpen(values: Schema<'CargoOrderRequest'>): Promise<CargoOrder> {
    return publishDraft(await save.mutateAsync(values), open);
  }

  function leaveForm({ id: cargoOrderId, status }: CargoOrder): void {
    // The booking request selects the new order itself.
    if (isEditing || (isForBooking && status === 'open')) navigation.goBack();
    else navigation.replace('CargoOrder', { cargoOrderId });
  }

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={voyage && t('form.forVessel', { vessel: voyage.vessel.name })}
      submitLabel={isDraft ? draftSubmitLabel : t('form.saveChanges')}
      onSubmit={isDraft ? saveAndOpen : save.mutateAsync}
      secondarySubmit={isDraft && !isForBooking ? saveDraft : undefined}
      onSuccess={leaveForm}
    >
      {isFixed && <Notice lead={t('form.fixedLead')} message={t('form.fixed')} />}
      <TextField
        control={control}
        name="commodity"
        label={t('form.commodity')}
        placeholder={t('form.commodityExample')}
        disabled={isFixed}
      />
      <TonnesField control={control} name="quantityT" label={t('form.quantity')} />
      <ChoiceChipsField
        control={control}
        name="packaging"
        label={t('form.packaging')}
        options={PACKAGINGS.map((value) => ({ value, label: t(`market:packagings.${value}`) }))}
        disabled={isFixed}
      />
      <ItineraryFields control={control} source={source ?? voyage} arePortsFixed={isFixed} />
      <FieldRow>
        <MoneyField
          control={control}
          name="targetRate"
          label={t('form.targetRate')}
          hint={t('form.optional')}
          currency={currency}
          isRate
        />
        <CurrencyField control={control} name="currency" label={t('form.currency')} />
      </FieldRow>
      <SwitchField
        control={control}
        name="isOnMarket"
        label={t('actions.reopen')}
        hint={t('form.marketHint')}
      />
    </FormScreen>
  );
}

type LoaderProps = NonNullable<RootStackParamList['CargoOrderForm']> & { title: string };

function CargoOrderFormLoader(props: LoaderProps): ReactNode {
  const { title, cargoOrderId, duplicateOfId, voyageId, vesselId } = props;
  const sourceId = cargoOrderId ?? duplicateOfId;
  const sourceQuery = useCargoOrder(sourceId ?? '');
  const voyageQuery = useVoyage(voyageId ?? '');
  const isEditing = cargoOrderId !== undefined;

  if (sourceId) {
    return (
      <QueryScreen query={sourceQuery} title={title}>
        {(source) => <CargoOrderForm title={title} isEditing={isEditing} source={source} />}
      </QueryScreen>
    );
  }
  if (!voyageId) return <CargoOrderForm title={title} isForBooking={vesselId !== undefined} />;
  return (
    <QueryScreen query={voyageQuery} title={title}>
      {(voyage) => <CargoOrderForm title={title} isForBooking voyage={voyage} />}
    </QueryScreen>
  );
}

export function CargoOrderFormScreen({ route }: ScreenProps<'CargoOrderForm'>): ReactNode {
  const { t } = useTranslation('cargo');
  const title = t(route.params?.cargoOrderId ? 'form.editTitle' : 'form.newTitle');
  return (
    <PermissionGuard permission="trade" title={title}>
      <CargoOrderFormLoader {...route.params} title={title} />
    </PermissionGuard>
  );
}
