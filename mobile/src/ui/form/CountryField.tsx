import { type ReactNode, useMemo } from 'react';
import type { FieldValues } from 'react-hook-form';

import { COUNTRY_CODES } from '../../core/countries';
import { useFormat } from '../../i18n/useFormat';
import type { PickerOptions } from './PickerField';
import { SelectField } from './SelectField';
import type { FieldProps } from './types';

/** Its value is an ISO 3166-1 alpha-2 code. */
export function CountryField<TValues extends FieldValues>(
  props: FieldProps<TValues> & PickerOptions,
): ReactNode {
  const format = useFormat();
  const options = useMemo(() => {
    const collator = new Intl.Collator(format.language);
    return COUNTRY_CODES.map((code) => ({ value: code, label: format.country(code) })).sort(
      (first, second) => collator.compare(first.label, second.label),
    );
  }, [format]);
  return <SelectField {...props} options={options} />;
}
