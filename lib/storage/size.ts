/** Android cannot read back a value over about 2 MB, so none is written at half of that. */
export const MAX_VALUE_BYTES = 1_000_000;

export function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}
