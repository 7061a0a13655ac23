import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { ListGroup } from '../ListGroup';
import { SwitchRow } from '../SwitchRow';
import { spacing } from '../theme';
import { FieldMessage } from './FieldMessage';
import type { FieldProps } from './types';
import { useFieldFocus } from './useFieldFocus';

export function SwitchField<TValues extends FieldValues>({
  control,
  name,
  label,
  hint,
  disabled,
}: FieldProps<TValues>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const frameRef = useFieldFocus(ref);
  return (
    <View ref={frameRef} collapsable={false} style={{ gap: spacing.sm }}>
      <ListGroup>
        <SwitchRow
          title={label}
          subtitle={hint}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
        />
      </ListGroup>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}
