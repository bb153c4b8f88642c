export const PREDICTION_NOTE =
  'Citlali is for reflection, not prediction. No sign can tell you what will happen.';

const ASKS_FOR_AN_OUTCOME = [
  /\b(will|won'?t|shall|should (i|we)|\w+'ll)\b/,
  /\b(going to|gonna|what will happen|in store)\b/,
  /\b(predict\w*|forecast|foretell|horoscope|fortune|future|destiny|destined|fate|doomed)\b/,
  /\b(un)?luck(y|iest)?\b/,
  /\b(good|bad|best|right|auspicious) (day|time|date|week|for (me|my|us|our))\b/,
  /\b(voy a|vamos a|va a pasar|suerte|futuro|destino|buen d[ií]a para)\b/,
];

const FORETELLS = [
  /\b(will|won't|shall|\w+'ll)\b/,
  /\b(is|are|you're) (going|likely|destined|fated|bound) to\b/,
  /\byour (future|fate|destiny|fortune|luck)\b/,
  /\byou (can|should|may) expect\b/,
  /\b(vas a|tu (futuro|destino|suerte))\b/,
];

function matchesAny(patterns: RegExp[], text: string): boolean {
  const plain = text.normalize().toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ');
  return patterns.some((pattern) => pattern.test(plain));
}

/** The rule knows English and a little Spanish. It errs towards showing the note. */
export function needsPredictionNote(question: string, answer: string): boolean {
  return matchesAny(ASKS_FOR_AN_OUTCOME, question) || matchesAny(FORETELLS, answer);
}
