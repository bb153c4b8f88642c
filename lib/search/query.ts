/** Puts together what to search for: the question, and the context that it points at. */
import { calendarConcepts, patronConcepts } from './calendar-concepts';
import { saysNothingElse } from './calendar-question';
import {
  anyOf,
  isMajor,
  pairConcepts,
  supportedBy,
  termsOfConcept,
  type Concept,
} from './concepts';
import type { BookEntry } from './corpus';
import { definitionTag } from './definitions';
import { facetAsked, type Facet } from './facets';
import { followUp } from './follow-up';
import type { Inquiry } from './inquiry';
import type { Lexicon } from './lexicon';
import { readQuestion, type Reading } from './reading';
import type { Subject } from './subject';
import { asksAboutLooks, suitability } from './tone';

export interface Query {
  concepts: Concept[];
  /** A second search, whose best passage is sure of a place. */
  reserved: Concept[];
  /** The subjects whose notes come first, whatever they score. */
  noted: Subject[];
  /** What a passage's score is multiplied by. */
  suits(passage: BookEntry): number;
}

/** For a sign beside a question of its own: "is today good for a wedding?" is about weddings. */
const BACKGROUND_WEIGHT = 0.4;
/** For what the question implies: a god's name from his office, or his office from his name. */
const IMPLIED_WEIGHT = 0.6;

const ASKS_WHY = /\b(why|purpose|reasons?|point of|por que)\b/;
const ASKS_FOR_A_GOD = /\b(god|goddess|deity|patron|dios|diosa|pray|worship)\b/;
/** Beside a name, these terms still ask no more than who it is. */
const ASKS_WHO =
  /^(god|goddess|deiti|dio|diosa|mean|import|role|domain|famou|associ|repres|symbol|rule)$/;

function aboutCalendar({ plain, subjects, rest, concepts }: Reading): Omit<Query, 'suits'> {
  const facet = facetAsked(rest.map(({ typed }) => typed));
  // The reason for a patron or a direction lies in what the sign means.
  const facets = new Set<Facet>(ASKS_WHY.test(plain) ? [facet, 'meaning'] : [facet]);
  const ofSubjects = [...facets].flatMap((each) => calendarConcepts(subjects, each, 1));
  const signs = subjects.filter(({ kind }) => kind === 'sign');
  const foremost = signs.length > 0 ? signs : subjects;

  const others = rest.filter((word) => !saysNothingElse(word)).map(({ term }) => term);
  if (others.length === 0) {
    const isOfWholeDay = signs.length === 1 && (facet === 'meaning' || facet === 'luck');
    return { concepts: ofSubjects, reserved: [], noted: isOfWholeDay ? subjects : foremost };
  }

  const own = concepts.filter(({ term }) => term === null || others.includes(term));
  const asked = facet === 'patron' ? [...patronConcepts(subjects), ...own] : own;
  const background = calendarConcepts(subjects, facet, BACKGROUND_WEIGHT);
  return {
    concepts: [...asked, ...pairConcepts(asked), ...background],
    reserved: ofSubjects,
    noted: foremost,
  };
}

/** "The rain god" is as good as his name. */
function godsMeant({ plain, concepts, names }: Reading, { gods, vocabulary }: Lexicon): string[] {
  if (names.length > 0 || !ASKS_FOR_A_GOD.test(plain)) return [];
  const meant = concepts.flatMap(({ term }) => gods.get(term ?? '') ?? []);
  return meant.flatMap((name) => vocabulary.get(name) ?? [name]);
}

function officesOf(names: Concept[], { gods }: Lexicon): string[] {
  const terms = names.flatMap(termsOfConcept);
  return [...gods]
    .filter(([, holders]) => holders.some((name) => terms.includes(name)))
    .map(([office]) => office);
}

/** A reason is given in other words than the thing itself. */
function reasonsFor({ plain, rest }: Reading, { reasons }: Lexicon): string[] {
  if (!ASKS_WHY.test(plain)) return [];
  return rest.flatMap(({ term }) => reasons.get(term) ?? []);
}

function aboutAnything(reading: Reading, lexicon: Lexicon): Concept[] {
  const { concepts, names } = reading;
  const gods = godsMeant(reading, lexicon);
  const stated = [
    ...concepts,
    ...pairConcepts(concepts),
    anyOf(gods, IMPLIED_WEIGHT),
    supportedBy(reasonsFor(reading, lexicon), 1),
  ];

  const asked = concepts.filter(
    (concept) => isMajor(concept) && !ASKS_WHO.test(concept.term ?? ''),
  );
  const wantsDefinition = asked.length === 1 || asked.length === names.length || gods.length > 0;
  if (!wantsDefinition || asksAboutLooks(reading.plain)) return stated;
  const toDefine = [...asked.map(termsOfConcept), gods];
  return [
    ...stated,
    ...toDefine.map((terms) => anyOf(terms.map(definitionTag), 1)),
    supportedBy(officesOf(names, lexicon), IMPLIED_WEIGHT),
  ];
}

export function readQuery(inquiry: Inquiry, lexicon: Lexicon): Query {
  const { question, previous } = inquiry;
  const alone = readQuestion(question, inquiry, lexicon);
  const reading =
    previous === null ? alone : followUp(alone, readQuestion(previous, inquiry, lexicon), lexicon);
  const namesGod = reading.names.length + godsMeant(reading, lexicon).length > 0;
  const suits = suitability(reading.plain, namesGod);
  if (reading.subjects.length > 0) return { ...aboutCalendar(reading), suits };
  return { concepts: aboutAnything(reading, lexicon), reserved: [], noted: [], suits };
}
