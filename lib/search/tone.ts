/** Which passages dwell on sacrifice or costume, and which questions ask for that. */
import type { BookPassage, Tone } from './corpus';
import { plainText } from './terms';

const GORE = new RegExp(
  [
    /\b(tore|torn|tear\w*|cut\w*|pluck\w*|pull\w*|drag\w*|took|tak\w+|dr[ae]w\w*|wrench\w*) (out|forth) (\w+ ){0,3}hearts?\b/,
    /\bhearts? (\w+ ){0,4}(torn|cut|plucked|pulled|taken|extracted|removed|thrown|offered)\b/,
    /\b(open\w*|rip\w*|cut\w*) (\w+ ){0,2}(breasts?|chests?|throats?)\b/,
    /\b(breasts?|throats?) (\w+ ){0,2}(opened|cut)\b/,
    /\b(cut\w*|struck|strik\w+|smote) off (\w+ ){1,2}heads?\b|\bheads? (\w+ ){0,2}(cut|struck) off/,
    /\b(were|was|then|and|they|being|been) (\w+ )?(flayed|skinned|beheaded|decapitated)\b/,
    /\b(flaying|palpitating|reeking|disembowel\w*|impaled|human flesh|burn(ed|t) alive)\b/,
    /\b(flesh|bod(y|ies)) (\w+ ){0,5}(eaten|cooked)\b|\b(ate|eaten|eat|cooked) the (flesh|bodies)/,
    /\b(children|infants|babes|babies|boys|girls) (\w+ ){0,6}(sacrificed|slain|killed|immolated|butchered|drowned|to death)\b/,
    /\b(sacrific\w+|slew|kill\w*|immolat\w+|butcher\w*) (\w+ ){0,4}(children|infants|babes|babies)\b/,
    /\b(victims?|captives?|slaves?) (\w+ ){0,8}(into the (fire|flames)|with arrows|to death)\b/,
  ]
    .map(({ source }) => source)
    .join('|'),
);
const RITUAL_KILLING = /\b(sacrific\w+|victims?|captives?|immolat\w+|slaves?|priests?|flay\w+)\b/;
const VICTIMS = /\b(sacrificed|human sacrifices?|victims?|immolat\w+|flayed|human skin)\b/;
const COSTUME_HEADING = /insignia|appearance|statu(es|ary)|wall-paintings|masks|pottery/i;

const ASKS_ABOUT_VIOLENCE =
  /\b(sacrifi\w+|victims?|captives?|prisoners?|kill\w*|murder\w*|execut\w+|blood\w*|flay\w*|skin\w*|cannibal\w*|behead\w*|decapitat\w+|tortur\w+|gladiat\w+|tzompantli|skull racks?|violen\w+|gory|brutal|hearts|(eat|ate|eating) (people|humans?|flesh))\b/;
const ASKS_ABOUT_LOOKS =
  /\b(looks?|looked|appearance|wears?|wore|wearing|dress\w*|cloth\w+|costumes?|outfits?|depict\w*|portray\w*|drawn?|paint\w*|statues?|masks?|headdress|face|foot|feet|leg|eyes?|hair|beard|teeth|fangs|goggles|colou?rs?|hold\w*|carr(y|ies)|weapons?|recogni[sz]e)\b/;

export function toneOf({ heading, text }: BookPassage): Tone {
  const plain = plainText(text);
  if (GORE.test(plain) && RITUAL_KILLING.test(plain)) return 'graphic';
  if (COSTUME_HEADING.test(heading)) return 'costume';
  return VICTIMS.test(plain) ? 'sacrifice' : 'plain';
}

/** What a passage's score is multiplied by, for a question given as plain text. */
export function toneWeights(question: string): Record<Tone, number> {
  const isAboutViolence = ASKS_ABOUT_VIOLENCE.test(question);
  return {
    plain: 1,
    costume: ASKS_ABOUT_LOOKS.test(question) ? 1 : 0.6,
    sacrifice: isAboutViolence ? 1 : 0.8,
    graphic: isAboutViolence ? 1 : 0,
  };
}
