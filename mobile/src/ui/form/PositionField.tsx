import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatPosition } from '../../core/format/position';
import { parsePosition } from '../../core/parse/position';
import { TextField } from './TextField';
import type { FieldProps } from './types';

/** Takes latitude and longitude in one input, and shows below it how they were understood. */
export function PositionField<TValues extends FieldValues>(props: FieldProps<TValues>): ReactNode {
  const { t } = useTranslation('fields');
  const position = parsePosition(useWatch({ control: props.control, name: props.name }));
  return (
    <TextField
      {...props}
      hint={position ? formatPosition(position) : (props.hint ?? t('positionHint'))}
      placeholder={t('positionPlaceholder')}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
