import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import {
  useWatch,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { Notice, QueryView, Skeleton } from '../../ui';
import { SelectField } from '../../ui/form';
import { useAllItems, usePagedQuery } from '../session';

const PAGE_SIZE = 100;
const FIELD_HEIGHT = 72;

interface VesselFieldProps<TValues extends { vesselId: string }, TOutput extends FieldValues> {
  form: UseFormReturn<TValues, unknown, TOutput>;
  label: string;
  disabled?: boolean;
}

/** Sets the form's `vesselId` to a vessel of the fleet. An only vessel is preselected. */
export function VesselField<TValues extends { vesselId: string }, TOutput extends FieldValues>({
  form: { control, resetField },
  ...fieldProps
}: VesselFieldProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation(['voyages', 'fleet']);
  const format = useFormat();
  const navigation = useNavigation();
  // TypeScript cannot derive the paths of a type parameter from its constraint.
  const name = 'vesselId' as Path<TValues>;
  const vesselId: string = useWatch({ control, name });
  // The picker searches on the device, so it needs every page.
  const query = useAllItems(usePagedQuery('/api/v1/vessels', { query: { limit: PAGE_SIZE } }));
  const options = (query.data ?? []).map((vessel) => ({
    value: vessel.id,
    label: vessel.name,
    description: `${t(`fleet:types.${vessel.type}`)} · ${t('vessel.dwt', { dwt: format.number(vessel.dwt) })}`,
  }));

  const onlyVesselId = options.length === 1 ? options[0]?.value : undefined;
  useEffect(() => {
    if (vesselId || !onlyVesselId) return;
    // As a default value, it leaves the form without changes to discard.
    resetField(name, { defaultValue: onlyVesselId as PathValue<TValues, typeof name> });
  }, [name, onlyVesselId, resetField, vesselId]);

  return (
    <QueryView query={query} skeleton={<Skeleton height={FIELD_HEIGHT} />}>
      {() => (
        <>
          {options.length === 0 && (
            <Notice
              message={t('form.noVessels')}
              action={{
                label: t('form.addVessel'),
                onPress: () => navigation.navigate('VesselForm'),
              }}
            />
          )}
          <SelectField
            {...fieldProps}
            control={control}
            name={name}
            options={options}
            hint={options.find((option) => option.value === vesselId)?.description}
            placeholder={t('form.chooseVessel')}
            emptyMessage={t('form.noVessels')}
          />
        </>
      )}
    </QueryView>
  );
}
