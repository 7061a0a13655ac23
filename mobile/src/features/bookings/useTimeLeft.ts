import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;

/** Returns the time until `deadline`, such as "41 hours", or null once it has passed. */
export function useTimeLeft(deadline: string): string | null {
  const { t } = useTranslation('bookings');
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  const minutes = Math.ceil((Date.parse(deadline) - now) / MINUTE_MS);
  if (minutes <= 0) return null;
  return minutes < MINUTES_PER_HOUR
    ? t('deadline.minutes', { count: minutes })
    : t('deadline.hours', { count: Math.floor(minutes / MINUTES_PER_HOUR) });
}
