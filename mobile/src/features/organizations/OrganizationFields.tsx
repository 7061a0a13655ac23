import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schema } from '../../core/api/types';
import {
  ChoiceChipsField,
  CountryField,
  TextField,
  useFieldSchemas,
  useZodForm,
} from '../../ui/form';

const ORGANIZATION_TYPES = [
  'shipper',
  'owner',
  'operator',
  'broker',
] as const satisfies Schema<'OrganizationType'>[];

type FormValues = Record<'name' | 'type' | 'country', string>;
type OrganizationForm = UseFormReturn<FormValues, unknown, Schema<'OrganizationRequest'>>;

export function useOrganizationForm({
  name = '',
  type = '',
  country = '',
}: Partial<FormValues> = {}): OrganizationForm {
  const fields = useFieldSchemas();
  const schema = z.object({
    name: fields.text(120),
    type: fields.choice(ORGANIZATION_TYPES),
    country: fields.selection(),
  });
  return useZodForm(schema, { name, type, country });
}

interface OrganizationFieldsProps {
  control: OrganizationForm['control'];
  /** Disables the name and the country. */
  isIdentityLocked?: boolean;
}

export function OrganizationFields({
  control,
  isIdentityLocked,
}: OrganizationFieldsProps): ReactNode {
  const { t } = useTranslation('organizations');
  const selectedType = useWatch({ control, name: 'type' });
  const describedType = ORGANIZATION_TYPES.find((type) => type === selectedType);
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('setup.name')}
        autoCapitalize="words"
        autoComplete="organization"
        disabled={isIdentityLocked}
      />
      <ChoiceChipsField
        control={control}
        name="type"
        label={t('setup.type')}
        options={ORGANIZATION_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        hint={describedType && t(`typeDescriptions.${describedType}`)}
      />
      <CountryField
        control={control}
        name="country"
        label={t('setup.country')}
        disabled={isIdentityLocked}
      />
    </>
  );
}
