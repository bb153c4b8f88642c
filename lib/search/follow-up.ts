/** Completes a question from the one before it, where it points back and only there. */
import { partsOf } from './calendar-question';
import { patronConcepts } from './calendar-concepts';
import { isMajor } from './concepts';
import type { Lexicon } from './lexicon';
import { withRest, type Reading } from './reading';

const SOMEONE = /\b(he|him|his|she|her|hers)\b/;
const SOMEONE_FIRST = /^(\w+ ){0,2}(he|she|his|her)\b/;
const SOMETHING = /\b(it|its|them|their|there|that|those|these|this|ones?)\b/;
/** Here the same words stand for nothing, or for the Aztecs. */
const EMPTY_PRONOUNS =
  /\b((is|was|are|were) there|there (is|was|are|were|s)|(is|was) it (true|ok|\w+ to|an? \w+ day)|it mean (that|if|when|to)|(true|believe|think|say|heard|read) that|they (\w+ ){1,3}their)\b/g;
const THIS_SIGN = /\bthis( an?( \w+)?)? (sign|number)\b/;
const CARRIES_ON = /^(and|but|so|also|then|what about|how about|y)\b|\b(more|else|next)$/;
const ASKED_ABOUT_SEVERAL = /\b(are|were|list)\b|\babout the \w+( \w+)?s$/;

/** From 0, for a question that stands alone, to 1. The more it says itself, the less it leans. */
function leaning({ plain, concepts, names }: Reading, before: Reading): number {
  const ideas = concepts.filter(isMajor).length;
  if (ideas === 0) return 1;
  if (names.length > 0) return SOMEONE_FIRST.test(plain) ? 1 : 0;
  if (SOMEONE.test(plain)) return 1;
  if (SOMETHING.test(plain.replace(EMPTY_PRONOUNS, ''))) return ideas <= 2 ? 1 : 0.3;
  if (/\bthey\b/.test(plain) && ASKED_ABOUT_SEVERAL.test(before.plain)) return 0.8 / ideas;
  if (CARRIES_ON.test(plain)) return 0.6;
  // "How long is the journey?" may be about the place just named.
  return /\bthe\b/.test(plain) && before.names.length > 0 ? 0.3 : 0;
}

/** "And Tlaloc?" or "what about mine?" asks the same of something else. */
function asksTheSame({ plain, subjects, concepts, names }: Reading): boolean {
  const hasTopic = subjects.length > 0 || names.length > 0;
  return CARRIES_ON.test(plain) && hasTopic && concepts.length === names.length;
}

function ofSameSubjects(now: Reading, { subjects }: Reading): Reading {
  if (SOMEONE.test(now.plain)) {
    const patrons = patronConcepts(subjects);
    return { ...now, concepts: [...patrons, ...now.concepts], names: [...patrons, ...now.names] };
  }
  const day = subjects.find((subject) => subject.kind === 'day');
  return { ...now, subjects: day ? partsOf(day, now.plain) : subjects };
}

export function followUp(now: Reading, before: Reading, lexicon: Lexicon): Reading {
  if (asksTheSame(now)) {
    const asking = before.rest.filter(({ term }) => !lexicon.names.has(term));
    return withRest(now, [...now.rest, ...asking], lexicon);
  }
  if (THIS_SIGN.test(now.plain) && before.subjects.length > 0) return ofSameSubjects(now, before);
  const weight = now.subjects.length > 0 ? 0 : leaning(now, before);
  if (weight === 0) return now;
  if (before.subjects.length > 0) return ofSameSubjects(now, before);

  const topic = before.names.length > 0 && now.concepts.length > 0 ? before.names : before.concepts;
  const carried = topic.map((concept) => ({
    ...concept,
    weight: concept.weight * weight,
    isSupporting: concept.isSupporting || weight < 0.5,
  }));
  return {
    ...now,
    // Only a sure follow-up to a question about sacrifice is about sacrifice too.
    plain: weight === 1 ? `${now.plain} ${before.plain}` : now.plain,
    concepts: [...carried, ...now.concepts],
    names: weight === 1 ? [...before.names, ...now.names] : now.names,
  };
}
