export interface Position {
  lat: number;
  lon: number;
}

const MAX_TEXT_LENGTH = 64;
const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Degrees, optionally followed by minutes and seconds. */
const ANGLE = String.raw`${NUMBER}(?:[°\s-]+${NUMBER}(?:['\s-]+${NUMBER})?)?[°'"\s]*`;
const SIGNED_DEGREES = String.raw`([+-]?${NUMBER})°?`;

const HEMISPHERE_PATTERNS = [
  new RegExp(String.raw`^(${ANGLE}[NS])[\s,;/]*(${ANGLE}[EW])$`),
  new RegExp(String.raw`^([NS]\s*${ANGLE})[,;/]?\s*([EW]\s*${ANGLE})$`),
];
const DECIMAL_PATTERNS = [
  new RegExp(String.raw`^${SIGNED_DEGREES}(?:\s*[;/]\s*|\s*,?\s+)${SIGNED_DEGREES}$`),
  // A bare comma separates the coordinates only if it cannot be a decimal comma.
  /^([+-]?\d+\.\d+),([+-]?\d+\.\d+)$/,
];

function parseDecimalDegrees(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Returns signed degrees, or NaN if the minutes or seconds of `text` are malformed. */
function parseHemisphereAngle(text: string): number {
  const components = (text.match(new RegExp(NUMBER, 'g')) ?? []).map(parseDecimalDegrees);
  const [degrees = NaN, minutes = 0, seconds = 0] = components;
  const isValid = minutes < 60 && seconds < 60 && components.slice(0, -1).every(Number.isInteger);
  if (!isValid) return NaN;
  return (/[SW]/.test(text) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function matchCoordinates(text: string, patterns: RegExp[]): string[] | undefined {
  return patterns
    .map((pattern) => pattern.exec(text))
    .find(Boolean)
    ?.slice(1);
}

/**
 * Parses latitude then longitude, as decimal degrees or as degrees, minutes and seconds with
 * hemisphere letters. Returns null if `text` is malformed or out of range.
 */
export function parsePosition(text: string): Position | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const normalizedText = text
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´]/g, "'")
    .replace(/[″“”]/g, '"')
    .replace(/[−–]/g, '-')
    .normalize('NFKC')
    .trim()
    .toUpperCase();
  const [lat = NaN, lon = NaN] =
    matchCoordinates(normalizedText, HEMISPHERE_PATTERNS)?.map(parseHemisphereAngle) ??
    matchCoordinates(normalizedText, DECIMAL_PATTERNS)?.map(parseDecimalDegrees) ??
    [];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
