import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';
import { ChoiceChipsField, DateRangeField, FieldRow, TonnesField } from '../../ui/form';
import { PortField } from '../ports';
import type { FilterGroup } from './filterGroups';
import { PACKAGINGS, VESSEL_TYPES } from './types';
import type { FilterForm } from './useFilterForm';

const RADII_NM = [100, 250, 500, 1000, 2000, 3000];

interface FilterFieldsProps {
  control: FilterForm['control'];
  group: FilterGroup;
}

export function FilterFields({ control, group }: FilterFieldsProps): ReactNode {
  const { t } = useTranslation('market');
  switch (group) {
    case 'nearPort':
    case 'loadPort':
    case 'dischargePort':
      return (
        <>
          <PortField
            control={control}
            name={group}
            label={t(`filters.fields.${group}`)}
            placeholder={t('filters.anyPort')}
            isClearable
          />
          {group === 'nearPort' && <RadiusField control={control} />}
        </>
      );
    case 'dates':
      return (
        <DateRangeField
          control={control}
          startName="dateFrom"
          endName="dateTo"
          startLabel={t('filters.fields.dateFrom')}
          endLabel={t('filters.fields.dateTo')}
          placeholder={t('filters.anyDate')}
          isClearable
        />
      );
    case 'vesselType':
    case 'packaging': {
      const options =
        group === 'vesselType'
          ? VESSEL_TYPES.map((value) => ({ value, label: t(`types.${value}`, { ns: 'fleet' }) }))
          : PACKAGINGS.map((value) => ({ value, label: t(`packagings.${value}`) }));
      return (
        <ChoiceChipsField
          control={control}
          name={group}
          label={t(`filters.fields.${group}`)}
          options={options}
          isClearable
        />
      );
    }
    case 'dwt':
      return (
        <FieldRow>
          <TonnesField control={control} name="minDwt" label={t('filters.fields.minDwt')} />
          <TonnesField control={control} name="maxDwt" label={t('filters.fields.maxDwt')} />
        </FieldRow>
      );
    case 'quantity':
      return (
        <FieldRow>
          <TonnesField
            control={control}
            name="minQuantityT"
            label={t('filters.fields.minQuantity')}
          />
          <TonnesField
            control={control}
            name="maxQuantityT"
            label={t('filters.fields.maxQuantity')}
          />
        </FieldRow>
      );
  }
}

function RadiusField({ control }: Pick<FilterFieldsProps, 'control'>): ReactNode {
  const { t } = useTranslation('market');
  const format = useFormat();
  const nearPort = useWatch({ control, name: 'nearPort' });
  if (!nearPort) return null;
  const options = RADII_NM.map((radiusNm) => ({
    value: String(radiusNm),
    label: format.distance(radiusNm),
  }));
  return (
    <ChoiceChipsField
      control={control}
      name="radiusNm"
      label={t('filters.fields.radius')}
      options={options}
    />
  );
}
