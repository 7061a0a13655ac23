import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../../core/api/types';
import { convertToCalendarDate } from '../../../core/timeZone';
import { useFormat } from '../../../i18n/useFormat';
import { usePlatform } from '../../../platform/PlatformContext';
import { Chip, ChipRow } from '../../../ui';
import { FieldFrame } from '../../../ui/form';
import type { TermsControl } from './termsForm';

const MAX_HOLIDAY_COUNT = 100;

interface HolidaysFieldProps {
  control: TermsControl;
  portCall: Schema<'PortCall'>;
}

export function HolidaysField({ control, portCall }: HolidaysFieldProps): ReactNode {
  const { t } = useTranslation('laytime', { keyPrefix: 'form' });
  const format = useFormat();
  const { DateTimeDialog } = usePlatform();
  const { value: holidays, onChange } = useController({
    control,
    name: `${portCall}.holidays`,
  }).field;
  const [isOpen, setIsOpen] = useState(false);
  const removeHoliday = (date: string) => onChange(holidays.filter((other) => other !== date));

  return (
    <FieldFrame label={t('holidays')}>
      <ChipRow wrap>
        {holidays.map((date) => (
          <Chip
            key={date}
            label={format.date(date, { showYear: true })}
            onPress={() => removeHoliday(date)}
            onRemove={() => removeHoliday(date)}
          />
        ))}
        <Chip
          icon={Plus}
          label={t('addHoliday')}
          disabled={holidays.length >= MAX_HOLIDAY_COUNT}
          onPress={() => setIsOpen(true)}
        />
      </ChipRow>
      {isOpen && (
        <DateTimeDialog
          mode="date"
          title={t('addHoliday')}
          initialValue={holidays.at(-1) ?? convertToCalendarDate(new Date())}
          onCancel={() => setIsOpen(false)}
          onPick={(date) => {
            setIsOpen(false);
            onChange([...new Set([...holidays, date])].sort());
          }}
        />
      )}
    </FieldFrame>
  );
}
