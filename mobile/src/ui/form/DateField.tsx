import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { convertToCalendarDate } from '../../core/timeZone';
import { useFormat } from '../../i18n/useFormat';
import { usePlatform } from '../../platform/PlatformContext';
import { PickerField, type PickerOptions } from './PickerField';
import type { FieldProps } from './types';

interface DateFieldProps<TValues extends FieldValues> extends FieldProps<TValues>, PickerOptions {
  minimumDate?: string;
  maximumDate?: string;
  onPick?: (date: string) => void;
}

function clampDate(date: string, minimumDate?: string, maximumDate?: string): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** Its value and limits are `YYYY-MM-DD` calendar dates. */
export function DateField<TValues extends FieldValues>({
  minimumDate,
  maximumDate,
  onPick,
  ...fieldProps
}: DateFieldProps<TValues>): ReactNode {
  const { t } = useTranslation('fields');
  const format = useFormat();
  const { DateTimeDialog } = usePlatform();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const [isOpen, setIsOpen] = useState(false);
  const date: string = field.value;
  return (
    <>
      <PickerField
        placeholder={t('dateTime.datePlaceholder')}
        {...fieldProps}
        icon={Calendar}
        text={date && format.date(date, { showYear: true })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          mode="date"
          title={fieldProps.label}
          initialValue={clampDate(
            date || convertToCalendarDate(new Date()),
            minimumDate,
            maximumDate,
          )}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onPick={(pickedDate) => {
            setIsOpen(false);
            field.onChange(pickedDate);
            onPick?.(pickedDate);
          }}
        />
      )}
    </>
  );
}
