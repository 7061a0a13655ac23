import { type ReactNode, useState } from 'react';

import type { DateTimeDialogProps } from '../../../mobile/src/platform/adapters';
import { PickerDialog } from '../../../mobile/src/ui/form/PickerDialog';
import { CONTROL_HEIGHT, fonts, radius, spacing, useTheme } from '../../../mobile/src/ui/theme';

/** Stands in for the native pickers with the browser's date and time inputs. */
export function BrowserDateTimeDialog({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate = '9999-12-31',
  onPick,
  onCancel,
}: DateTimeDialogProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [draft, setDraft] = useState({ value: initialValue, isValid: true });
  return (
    <PickerDialog
      title={title}
      isDoneDisabled={!draft.isValid}
      onDone={() => onPick(draft.value)}
      onCancel={onCancel}
    >
      <input
        data-testid="date-time-input"
        aria-label={title}
        type={mode}
        required
        min={minimumDate}
        max={maximumDate}
        value={draft.value}
        onChange={({ target }) => setDraft({ value: target.value, isValid: target.validity.valid })}
        style={{
          height: CONTROL_HEIGHT,
          paddingInline: spacing.md,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radius.card,
          background: colors.card,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `15px ${fonts.regular}`,
        }}
      />
    </PickerDialog>
  );
}
