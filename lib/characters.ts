/** Every length limit counts code points, so an emoji is not two characters. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

/** The text, cut with an ellipsis if it has more than `limit` characters. */
export function shorten(text: string, limit: number): string {
  const characters = Array.from(text);
  if (characters.length <= limit) return text;
  const kept = characters.slice(0, limit - 1).join('');
  return `${kept.trimEnd()}…`;
}

export function hasAtMost(limit: number, text: string): boolean {
  // A text never has more code points than UTF-16 units, so most need no counting.
  return text.length <= limit || characterCount(text) <= limit;
}
