/** An RFC 3339 string with an offset, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Zones of the port list that an older phone lacks, each with a name that has the same offsets. */
const FALLBACK_TIME_ZONES: Partial<Record<string, string>> = {
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createNumericFormat(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  } catch (error) {
    // Hermes takes its zones from the operating system.
    const fallbackTimeZone = FALLBACK_TIME_ZONES[timeZone];
    if (!fallbackTimeZone) throw error;
    return createNumericFormat(fallbackTimeZone);
  }
}

function getNumericFormat(timeZone: string): Intl.DateTimeFormat {
  const format = formatsByTimeZone.get(timeZone) ?? createNumericFormat(timeZone);
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/**
 * Returns the minutes east of UTC at `instant` in the IANA `timeZone` (default: the device's).
 * dayjs's timezone plugin is unusable here: it passes a localized string to `new Date`, which
 * Hermes cannot parse.
 */
export function getUtcOffsetMinutes(instant: Instant, timeZone?: string): number {
  const date = new Date(instant);
  if (timeZone === undefined) return 0 - date.getTimezoneOffset();
  const text = getNumericFormat(timeZone).format(date);
  const fields = (text.match(/\d+/g) ?? []).map(Number);
  if (fields.length !== 5) throw new Error(`Expected 5 date-time fields in "${text}"`);
  const [month, day, year, hour, minute] = fields as [number, number, number, number, number];
  // With hour12 off, some engines print midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / MINUTE_MS - Math.floor(date.getTime() / MINUTE_MS);
}

/** Returns `YYYY-MM-DDTHH:mm` at `instant` in `timeZone` (default: the device's). */
export function convertToWallClock(instant: Instant, timeZone?: string): string {
  const offsetMs = getUtcOffsetMinutes(instant, timeZone) * MINUTE_MS;
  return new Date(new Date(instant).getTime() + offsetMs).toISOString().slice(0, 16);
}

/** Returns `YYYY-MM-DD` at `instant` in `timeZone` (default: the device's). */
export function convertToCalendarDate(instant: Instant, timeZone?: string): string {
  return convertToWallClock(instant, timeZone).slice(0, 10);
}

/**
 * Returns the UTC instants, earliest first, at which clocks in `timeZone` show `wallClock`
 * (`YYYY-MM-DDTHH:mm`): none in a daylight-saving gap, two in a repeated hour, otherwise one.
 */
export function convertToInstants(wallClock: string, timeZone?: string): string[] {
  const wallClockMs = Date.parse(`${wallClock}:00Z`);
  const offsets = new Set(
    [-DAY_MS, DAY_MS].map((shiftMs) => getUtcOffsetMinutes(wallClockMs + shiftMs, timeZone)),
  );
  return [...offsets]
    .map((offsetMinutes) => new Date(wallClockMs - offsetMinutes * MINUTE_MS).toISOString())
    .filter((instant) => convertToWallClock(instant, timeZone) === wallClock);
}
