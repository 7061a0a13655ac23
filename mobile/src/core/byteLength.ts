const encoder = new TextEncoder();

/** Returns the length of `text` in UTF-8. */
export function getByteLength(text: string): number {
  return encoder.encode(text).length;
}
