/** What a question asks about a sign, a number or a trecena. */

export type Facet = 'direction' | 'luck' | 'patron' | 'meaning' | 'name';

/** The more particular come first: "does my sign mean good luck" is about luck. */
const FACET_WORDS: readonly [Facet, RegExp][] = [
  [
    'direction',
    /^(directions?|direccion|compass|cardinal|face|points?|way|east|west|north|south)$/,
  ],
  [
    'luck',
    /^(luck|(un)?lucky|good|bad|(in)?auspicious|(un)?fortunate|favou?rable|cursed|omen|worr(y|ied)|watch|careful|beware|positive|negative|suerte)$/,
  ],
  [
    'patron',
    /^(patr(on|ons|ono)|gods?|goddess|deity|deities|dios|lord|rul(es?|er|ed|ing)|rige|governs?|presid\w+|charge|watch(es|ing)|protect(s|or)?|guardian|honou?r|pray|worship|belongs?|whose)$/,
  ],
  [
    'meaning',
    /^(means?|meaning|signifi\w+|symbol\w*|represents?|stands?|vibes?|energy|mood|theme|special|important|personality|character|traits?|strengths?|weakness(es)?|person|people|message|lesson|reflect|focus|expect|store|advice|reading|forecast|essence|sum|summary|deal|associated)$/,
  ],
  ['name', /^(name|called|word|nahuatl|english|translat\w+|pronounce|animal)$/],
];

export function isFacetWord(word: string): boolean {
  return FACET_WORDS.some(([, pattern]) => pattern.test(word));
}

export function facetAsked(words: string[]): Facet {
  const asked = FACET_WORDS.find(([, pattern]) => words.some((word) => pattern.test(word)));
  return asked?.[0] ?? 'meaning';
}
