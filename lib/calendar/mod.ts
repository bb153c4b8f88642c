/** The remainder, never negative, so that every cycle also runs backwards from its anchor. */
export function mod(value: number, length: number): number {
  return ((value % length) + length) % length;
}
