import type { Corpus } from '../search/corpus';

export function loadCorpus(): Corpus {
  // An import would be evaluated at launch, and would fail the checks until the file is built.
  return require('../../assets/corpus/corpus.json');
}
