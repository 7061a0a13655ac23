import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { convertToInstants, convertToWallClock } from '../../core/timeZone';
import { useFormat } from '../../i18n/useFormat';
import { usePlatform } from '../../platform/PlatformContext';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { FieldFrame } from './FieldFrame';
import { FieldRow } from './FieldRow';
import { PickerButton } from './PickerButton';
import type { FieldProps } from './types';
import { useFieldFocus } from './useFieldFocus';

interface DateTimeFieldProps<TValues extends FieldValues> extends FieldProps<TValues> {
  /** The IANA zone in which the time is entered and shown. Default: the device's. */
  timeZone?: string;
}

/** Its value is an RFC 3339 instant. In an empty field, the part that is not picked is the current one. */
export function DateTimeField<TValues extends FieldValues>({
  control,
  name,
  label,
  hint,
  disabled,
  timeZone,
}: DateTimeFieldProps<TValues>): ReactNode {
  const { t } = useTranslation('fields');
  const format = useFormat();
  const { DateTimeDialog } = usePlatform();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const frameRef = useFieldFocus(ref);
  const [openMode, setOpenMode] = useState<'date' | 'time' | null>(null);
  const [skippedTimeError, setSkippedTimeError] = useState<string>();

  const instant: string = value || new Date().toISOString();
  const wallClock = convertToWallClock(instant, timeZone);
  const [date = '', time = ''] = wallClock.split('T');
  const offset = format.utcOffset(instant, timeZone);
  const candidates = value ? convertToInstants(wallClock, timeZone) : [];
  const isRepeatedTime = candidates.length > 1;
  const zoneHint = t(timeZone ? 'dateTime.portTime' : 'dateTime.deviceTime', { offset });
  const error = skippedTimeError ?? fieldState.error?.message;

  function handlePick(pickedValue: string): void {
    const [newDate, newTime] = openMode === 'date' ? [pickedValue, time] : [date, pickedValue];
    const [newInstant] = convertToInstants(`${newDate}T${newTime}`, timeZone);
    setOpenMode(null);
    setSkippedTimeError(newInstant ? undefined : t('errors.skippedTime', { time: newTime }));
    if (newInstant) onChange(newInstant);
  }

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      error={error}
      hint={isRepeatedTime ? t('dateTime.repeatedTime', { time }) : (hint ?? zoneHint)}
      footer={
        isRepeatedTime && (
          <ChipRow wrap>
            {candidates.map((candidate) => (
              <Chip
                key={candidate}
                role="radio"
                label={`${time} ${format.utcOffset(candidate, timeZone)}`}
                selected={format.utcOffset(candidate, timeZone) === offset}
                disabled={disabled}
                onPress={() => onChange(candidate)}
              />
            ))}
          </ChipRow>
        )
      }
    >
      <FieldRow>
        <PickerButton
          label={label}
          text={value && format.date(date, { showWeekday: true })}
          placeholder={t('dateTime.datePlaceholder')}
          icon={Calendar}
          error={error}
          disabled={disabled}
          onPress={() => setOpenMode('date')}
        />
        <PickerButton
          label={t('dateTime.timeLabel', { label })}
          text={value && time}
          placeholder={t('dateTime.timePlaceholder')}
          icon={Clock}
          error={error}
          disabled={disabled}
          onPress={() => setOpenMode('time')}
        />
      </FieldRow>
      {openMode && (
        <DateTimeDialog
          mode={openMode}
          title={label}
          initialValue={openMode === 'date' ? date : time}
          onPick={handlePick}
          onCancel={() => setOpenMode(null)}
        />
      )}
    </FieldFrame>
  );
}
