/** A question asks what a god did "teach", and the books say "taught". No stemmer joins the two. */
const FORMS = `become became, begin began begun, bind bound, blow blew, break broke broken,
bring brought, build built, burn burnt, buy bought, catch caught, child children, choose chose chosen,
come came, craftsman craftsmen, die died dies dying, draw drew drawn, drink drank, drive drove driven,
dwell dwelt, eat ate eaten, fall fell fallen, feed fed, fight fought, find found, fisherman fishermen,
flee fled, fly flew, foot feet, forbid forbade forbidden, grow grew grown, hang hung, hear heard,
hide hid hidden, hold held, keep kept, knife knives, lead led, lose lost, make made, man men,
mean meant, meet met, midwife midwives, pay paid, see saw seen, seek sought, sell sold, send sent,
shoot shot, sing sang sung, slay slew slain, sleep slept, speak spoke spoken, steal stole stolen,
strike struck, sweep swept, take took taken, teach taught, tear tore torn, throw threw thrown,
tooth teeth, wear wore worn, weep wept, wife wives, woman women, write wrote written`;

/** From an irregular form to the word that it is a form of. */
export const IRREGULAR_FORMS: ReadonlyMap<string, string> = new Map(
  FORMS.split(/,\s/).flatMap((group) => {
    const [word = '', ...forms] = group.split(' ');
    return forms.map((form) => [form, word]);
  }),
);
