const IMO_PATTERN = /^(?:IMO\s*)?(\d{7})$/i;
const CHECK_WEIGHTS = [7, 6, 5, 4, 3, 2];

/** Returns the seven digits of `text`, or null if it is not a valid IMO number. */
export function normalizeImo(text: string): string | null {
  const digits = IMO_PATTERN.exec(text.trim())?.[1];
  if (digits === undefined || digits === '0000000') return null;
  const checksum = CHECK_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index]),
    0,
  );
  return checksum % 10 === Number(digits[6]) ? digits : null;
}
