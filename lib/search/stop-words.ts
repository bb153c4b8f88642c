const GRAMMAR = `a about after again all also am an and another any are as at be because been before
being between both but by can could d did didn do does doesn doing don dont during each either else
ever for from had has have having he her here hers herself him himself his how hows i if im in into
is isn it its itself ll m may me might more most much must my no nor not now of off on one ones only
or other our out over own re s shall she should so some such t than that thats the thee their them
themselves then there these they thine this those thou through thus thy to too under until unto up
upon us ve very was wasn we were what whats when where wheres whether which while who whom whos whose
why will with within would you your`;

/** How people frame a question. Every book is about the Aztecs, so their name tells nothing. */
const FRAMING = `actually ancient anyone anything aztec aztecs basically believe believed besides
connected considered describe exactly explain get gets give go goes going got happen happened happens
hello hey hi info information just kind know known like many mexica mexican mexicans ok okay please pls
really say says someone something sort stuff supposed tell thanks thing things think thought type use
used want work worked works`;

const SPANISH = `al como con cual cuales de del el en era es esta este fue la las los mi para por que
quien quienes se sobre son su un una y`;

export const STOP_WORDS: ReadonlySet<string> = new Set(
  [GRAMMAR, FRAMING, SPANISH].join(' ').split(/\s+/),
);
