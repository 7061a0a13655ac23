import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../core/api/types';
import type { ScreenProps } from '../../../navigation/routes';
import { ForbiddenScreen, QueryScreen, showToast } from '../../../ui';
import {
  ChoiceChipsField,
  CountryField,
  FieldRow,
  FormScreen,
  NumberField,
  SwitchField,
  TextField,
  TonnesField,
} from '../../../ui/form';
import { PermissionGuard } from '../../session';
import { useCreateVessel, useUpdateVessel, useVessel, type Vessel } from '../queries';
import { useVesselTypeOptions } from '../vesselTypes';
import { AvailabilityEditor } from './AvailabilityEditor';
import { HoldsEditor } from './HoldsEditor';
import { METRE_UNITS, useVesselForm } from './useVesselForm';

const DIMENSIONS = ['loa', 'beam', 'draft'] as const;

interface VesselFormProps {
  title: string;
  vessel?: Vessel;
  onSubmit: (body: Schema<'VesselRequest'>) => Promise<Vessel>;
}

function VesselForm({ title, vessel, onSubmit }: VesselFormProps): ReactNode {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const typeOptions = useVesselTypeOptions();
  const form = useVesselForm(vessel);
  const { control } = form;

  function handleSaved({ name }: Vessel): void {
    showToast({ message: t('form.saved', { name }) });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={t('form.save')}
      onSubmit={onSubmit}
      onSuccess={handleSaved}
    >
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField control={control} name="imo" label={t('fields.imo')} inputMode="numeric" />
      <ChoiceChipsField
        control={control}
        name="type"
        label={t('fields.type')}
        options={typeOptions}
      />
      <FieldRow>
        <TonnesField control={control} name="dwt" label={t('fields.dwt')} />
        <TextField
          control={control}
          name="builtYear"
          label={t('fields.builtYear')}
          inputMode="numeric"
        />
      </FieldRow>
      <FieldRow>
        {DIMENSIONS.map((name) => (
          <NumberField
            key={name}
            control={control}
            name={name}
            label={t(`fields.${name}`)}
            unit={t('form.metresUnit')}
            typedUnits={METRE_UNITS}
          />
        ))}
      </FieldRow>
      <CountryField control={control} name="flag" label={t('fields.flag')} isClearable />
      <SwitchField
        control={control}
        name="listed"
        label={t('fields.listed')}
        hint={t('form.listedHint')}
      />
      <AvailabilityEditor
        control={control}
        initialPorts={vessel?.availability.map((window) => window.openPortDetails) ?? []}
      />
      <HoldsEditor control={control} />
    </FormScreen>
  );
}

function AddVessel(): ReactNode {
  const { t } = useTranslation('fleet');
  const createVessel = useCreateVessel();
  return (
    <PermissionGuard permission="trade" title={t('add')}>
      <VesselForm title={t('add')} onSubmit={createVessel.mutateAsync} />
    </PermissionGuard>
  );
}

function EditVessel({ vesselId }: { vesselId: string }): ReactNode {
  const { t } = useTranslation('fleet');
  const updateVessel = useUpdateVessel(vesselId);
  const title = t('form.editTitle');
  return (
    <QueryScreen query={useVessel(vesselId)} title={title}>
      {(vessel) =>
        vessel.allowedActions.includes('edit') ? (
          <VesselForm title={title} vessel={vessel} onSubmit={updateVessel.mutateAsync} />
        ) : (
          <ForbiddenScreen title={title} />
        )
      }
    </QueryScreen>
  );
}

export function VesselFormScreen({ route }: ScreenProps<'VesselForm'>): ReactNode {
  const vesselId = route.params?.vesselId;
  return vesselId ? <EditVessel vesselId={vesselId} /> : <AddVessel />;
}
