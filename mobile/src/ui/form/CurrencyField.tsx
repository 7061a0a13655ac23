import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '../../core/money';
import type { PickerOptions } from './PickerField';
import { SelectField } from './SelectField';
import type { FieldProps } from './types';

export function CurrencyField<TValues extends FieldValues>(
  props: FieldProps<TValues> & PickerOptions,
): ReactNode {
  const { t } = useTranslation('fields');
  const options = CURRENCIES.map((code) => ({
    value: code,
    label: code,
    description: t(`currencies.${code}`),
  }));
  return <SelectField {...props} options={options} />;
}
