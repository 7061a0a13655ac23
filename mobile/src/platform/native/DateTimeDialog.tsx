import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { PickerDialog } from '../../ui/form/PickerDialog';
import { useTheme } from '../../ui/theme';
import type { DateTimeDialogProps } from '../adapters';

/** Carries a time of day through the picker. No zone changed its offset on this date. */
const TIME_CARRIER_DATE = '2019-01-15';

// Values enter and leave the picker in the device's zone, so that zone cancels out.
function createPickerProps({ mode, initialValue, minimumDate, maximumDate }: DateTimeDialogProps) {
  const wallClock =
    mode === 'date' ? `${initialValue}T12:00` : `${TIME_CARRIER_DATE}T${initialValue}`;
  return {
    mode,
    value: dayjs(wallClock).toDate(),
    minimumDate: minimumDate ? dayjs(minimumDate).startOf('day').toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };
}

function formatPickedValue(date: Date, mode: DateTimeDialogProps['mode']): string {
  return dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

function AndroidDialog(props: DateTimeDialogProps): ReactNode {
  // The library reopens its dialog whenever a handler or the value changes, so the element is created once.
  const [picker] = useState(() => (
    <DateTimePicker
      {...createPickerProps(props)}
      is24Hour
      onValueChange={(_event, date) => props.onPick(formatPickedValue(date, props.mode))}
      onDismiss={props.onCancel}
    />
  ));
  return picker;
}

function IosDialog(props: DateTimeDialogProps): ReactNode {
  const { mode, title, onPick, onCancel } = props;
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const pickerProps = createPickerProps(props);
  const [date, setDate] = useState(pickerProps.value);
  return (
    <PickerDialog
      title={title}
      onCancel={onCancel}
      onDone={() => onPick(formatPickedValue(date, mode))}
    >
      <DateTimePicker
        {...pickerProps}
        value={date}
        display={mode === 'date' ? 'inline' : 'spinner'}
        // iOS takes the hour cycle from the locale, and en-GB has the 24-hour clock of ship's logs.
        locale={mode === 'date' ? i18n.language : 'en-GB'}
        accentColor={colors.primaryText}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
      />
    </PickerDialog>
  );
}

export function DateTimeDialog(props: DateTimeDialogProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosDialog {...props} />;
}
