/** How far a question leans on the one before it. */

export const SOMEONE = /\b(he|him|his|she|her|hers)\b/;
const SOMETHING = /\b(it|its|them|their|there|that|those|these|this|ones?)\b/;
/** Here the same words stand for nothing. */
const EMPTY_PRONOUNS =
  /\b((is|was|are|were) there|there (is|was|are|were|s)|(is|was) it (true|ok|bad|good|possible|an? \w+ day)( that)?|it mean (that|if|when|to))\b/g;
const CARRIES_ON = /^(and|but|so|also|then|what about|how about|y)\b|\b(more|else|next)$/;
const ASKED_ABOUT_SEVERAL = /\b(are|were|list)\b|\babout the \w+( \w+)?s$/;

/**
 * From 0, for a question that stands alone, to 1. Both questions are plain text, and `ideas` is the
 * number of things that the new one brings up itself.
 */
export function leaning(
  question: string,
  previous: string,
  ideas: number,
  hasName: boolean,
): number {
  if (ideas === 0) return 1;
  if (hasName) return /^(\w+ ){0,2}(he|she|his|her)\b/.test(question) ? 1 : 0;
  if (SOMEONE.test(question)) return 1;
  if (SOMETHING.test(question.replace(EMPTY_PRONOUNS, ''))) return ideas <= 2 ? 1 : 0.3;
  // "They" is mostly the Aztecs.
  if (/\bthey\b/.test(question) && ASKED_ABOUT_SEVERAL.test(previous))
    return ideas === 1 ? 0.8 : 0.4;
  return CARRIES_ON.test(question) ? 0.6 : 0;
}
