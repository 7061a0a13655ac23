import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/useFormat';

const MINUTES_PER_DAY = 24 * 60;

/** Formats seconds to the minute. `format.duration` drops the minutes from one day on. */
export function useExactDuration(): (seconds: number) => string {
  const { t } = useTranslation('laytime');
  const format = useFormat();
  return (seconds) => {
    const minuteCount = Math.round(seconds / 60);
    const minutes = minuteCount % 60;
    if (minuteCount < MINUTES_PER_DAY || minutes === 0) return format.duration(minuteCount / 60);
    return t('duration', {
      daysAndHours: format.duration(Math.floor(minuteCount / 60)),
      minutes: format.duration(minutes / 60),
    });
  };
}
