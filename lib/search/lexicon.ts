import type { Corpus } from './corpus';
import { openDayNames, type DayNames } from './day-names';
import { openIndex, type SearchIndex } from './search-index';
import { openGods, openReasons, openVocabulary, type Vocabulary } from './vocabulary';

/** The index and the word lists. Opening them is most of the first search's time. */
export interface Lexicon {
  index: SearchIndex;
  vocabulary: Vocabulary;
  gods: Vocabulary;
  reasons: Vocabulary;
  dayNames: DayNames;
  names: Set<string>;
}

export function openLexicon(corpus: Corpus): Lexicon {
  return {
    index: openIndex(corpus.index),
    vocabulary: openVocabulary(),
    gods: openGods(),
    reasons: openReasons(),
    dayNames: openDayNames(),
    names: new Set(corpus.names),
  };
}
