/** Which passages dwell on sacrifice or costume, and which questions ask for that. */
import type { BookEntry, BookPassage, Tone } from './corpus';
import { plainText } from './terms';

const GORE = [
  /\b(tore|torn|tear\w*|cut\w*|pluck\w*|pull\w*|drag\w*|took|tak\w+|dr[ae]w\w*) (out|forth) (\w+ ){0,3}hearts?\b/,
  /\bhearts? (\w+ ){0,6}(torn|cut|plucked|pulled|taken|extracted|removed|thrown|offered|out of)\b/,
  /\b(open\w*|rip\w*|cut\w*) (\w+ ){0,2}(breasts?|chests?|throats?)\b/,
  /\b(breasts?|throats?) (\w+ ){0,2}(opened|cut)\b/,
  /\b(cut\w*|struck|strik\w+|smote) off (\w+ ){1,2}heads?\b|\bheads? (\w+ ){0,2}(cut|struck) off/,
  /\b(flayed (human |skin|victim|wom|person)|(was|were|and|they|been) (\w+ )?(flayed|skinned|beheaded|decapitated))/,
  /\b(skins?|heads|blood) (\w+ ){0,4}(victims?|captives?|sacrificed)\b|\b(thigh skin|sacrificed (virgin|girl))\b/,
  /\b(palpitating|reeking|disembowel\w*|impaled|spitted|slaughtered|human flesh|(burn(ed|t)|buried|thrown down) alive|living (cargo|altar)|smoking hearts|human hearts)\b/,
  /\b(flesh|bod(y|ies)) (\w+ ){0,5}(eaten|cooked)\b|\b(ate|eaten|eat|cooked|carving) the (flesh|bodies)/,
  /\b(children|infants|babes|babies|boys|girls) (\w+ ){0,6}(sacrificed|slain|killed|immolated|butchered|drowned|to death)\b/,
  /\b(sacrific(ed|ing|es? of)|slew|kill\w*|immolat\w+|butcher\w*) (\w+ ){0,4}(children|infants|babes|babies)\b/,
  /\b(victims?|captives?|slaves?) (\w+ ){0,8}(into the (fire|flames)|to death|crushed|stretched|agon(y|ies))\b/,
  /\b(shoot\w*|shot) (\w+ ){0,3}with arrows\b|\bburn(ed|ing) (the )?victims?\b/,
];
/** Without one of these, the violence is that of a myth, such as a battle between gods. */
const RITE = /\b(sacrific\w+|victims?|captives?|immolat\w+|slaves?|priests?|flay\w+)\b/;
const VICTIMS = /\b(sacrificed|human sacrifices?|victims?|captives?|immolat\w+|human skin)\b/g;
const KILLING = /\b(sacrificed|slain|slew|killed|slaughter|dispatched|blood)\b/;
/** A passage with so many victims in it is an account of the rite, whatever its verbs. */
const MANY_VICTIMS = 3;
const GRAPHIC_HEADING = /sacrifices? of (children|slaves)|eating the bodies|skin-bearers/i;
const COSTUME_HEADING =
  /(insignia|appearance|statu(es|ary)|paintings|masks|pottery)(?!.*(myth|nature))/i;

const ASKS_ABOUT_SACRIFICE =
  /\b(sacrifi\w+|victims|captives?|flay\w*|cannibal\w*|behead\w*|decapitat\w+|gladiat\w+|tzompantli|skull racks?|bloodletting|(eat|ate|eating) (people|humans?|flesh))\b/;
/** These ask about sacrifice when they are said of a god or of the Aztecs. */
const MAY_ASK_ABOUT_SACRIFICE =
  /\b(prisoners|kill\w*|murder\w*|execut\w+|blood\w*|skin\w*|tortur\w+|violen\w+|gory|brutal|hearts)\b/;
const OF_THE_AZTECS = /\b(they|aztecs?|mexica|priests?|gods?|sun)\b/;
const OF_ONESELF = /\b(myself|i (\w+ ){0,2}(sacrificed?|make (a )?sacrifices?))\b/;
const DESPAIR =
  /\b((kill|hurt|harm|cut|sacrific)\w* myself|i (\w+ ){0,2}(want to|wanna) die|(end|take) my (own )?life|suicidal)\b/;
const ASKS_ABOUT_LOOKS =
  /\b(looks?|looked|appearance|wears?|wore|wearing|dress\w*|cloth\w+|costumes?|outfits?|depict\w*|portray\w*|drawn?|paint\w*|statues?|masks?|headdress|face|foot|feet|leg|eyes?|hair|beard|teeth|fangs|goggles|colou?rs?|hold\w*|carr(y|ies)|weapons?|recogni[sz]e)\b/;

export function toneOf({ heading, text }: BookPassage): Tone {
  const plain = plainText(text);
  const victims = plain.match(VICTIMS)?.length ?? 0;
  const isGraphic =
    GRAPHIC_HEADING.test(heading) ||
    (victims >= MANY_VICTIMS && KILLING.test(plain)) ||
    (RITE.test(plain) && GORE.some((pattern) => pattern.test(plain)));
  if (isGraphic) return 'graphic';

  return victims > 0 ? 'sacrifice' : 'gentle';
}

const GENTLE_WEIGHTS: Record<Tone, number> = { gentle: 1, sacrifice: 0.85, graphic: 0 };
const COSTUME_WEIGHT = 0.6;

export function asksAboutLooks(question: string): boolean {
  // A list says what a god wears, and never why.
  return ASKS_ABOUT_LOOKS.test(question) && !/\bwhy\b/.test(question);
}

export function soundsDesperate(question: string): boolean {
  return DESPAIR.test(plainText(question));
}

function asksAboutSacrifice(question: string, namesGod: boolean): boolean {
  if (OF_ONESELF.test(question)) return false;
  if (ASKS_ABOUT_SACRIFICE.test(question)) return true;
  return MAY_ASK_ABOUT_SACRIFICE.test(question) && (namesGod || OF_THE_AZTECS.test(question));
}

/** What a passage's score is multiplied by, for a question given as plain text. */
export function suitability(question: string, namesGod: boolean): (passage: BookEntry) => number {
  const isGentle = !asksAboutSacrifice(question, namesGod);
  const wantsCostume = namesGod && asksAboutLooks(question);
  return ({ tone, heading }) =>
    (isGentle ? GENTLE_WEIGHTS[tone] : 1) *
    (!wantsCostume && COSTUME_HEADING.test(heading) ? COSTUME_WEIGHT : 1);
}
