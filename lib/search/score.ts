import { termsOfConcept, type Concept } from './concepts';
import type { SearchIndex } from './search-index';

const SYNONYM_WEIGHT = 0.9;
/** Two words for one idea are better than one, though not as good as two ideas. */
const FURTHER_TERM_WEIGHT = 0.75;

/** BM25's inverse document frequency. */
function rarity(matches: number, { size }: SearchIndex): number {
  return Math.log(1 + (size - matches + 0.5) / (matches + 0.5));
}

function scoreConcept(
  concept: Concept,
  index: SearchIndex,
  isCandidate: (id: number) => boolean,
): Map<number, number> {
  const found = termsOfConcept(concept).map((term) => ({ term, ...index.find(term, isCandidate) }));
  const inAll = Math.min(
    index.size,
    found.reduce((sum, { matches }) => sum + matches, 0),
  );
  const scores = new Map<number, number>();
  for (const { term, hits, matches } of found) {
    // A rare synonym of a common idea is worth no more than the idea.
    const share =
      term === concept.term ? 1 : (SYNONYM_WEIGHT * rarity(inAll, index)) / rarity(matches, index);
    for (const hit of hits) {
      const known = scores.get(hit.id) ?? 0;
      const score = hit.score * share;
      scores.set(hit.id, Math.max(known, score) + FURTHER_TERM_WEIGHT * Math.min(known, score));
    }
  }
  return scores;
}

/** The score of every text that matches the concepts at all, by its position in the index. */
export function scoreTexts(concepts: Concept[], index: SearchIndex): Map<number, number> {
  const totals = new Map<number, { score: number; covered: number }>();
  function add(concept: Concept, isCandidate: (id: number) => boolean) {
    scoreConcept(concept, index, isCandidate).forEach((score, id) => {
      const total = totals.get(id) ?? { score: 0, covered: 0 };
      total.score += score * concept.weight;
      total.covered += concept.weight;
      totals.set(id, total);
    });
  }

  for (const concept of concepts) if (!concept.isSupporting) add(concept, () => true);
  const isOpen = totals.size === 0;
  for (const concept of concepts)
    if (concept.isSupporting) add(concept, (id) => isOpen || totals.has(id));

  // Matching more of the question beats repeating one word of it.
  const scores = new Map<number, number>();
  totals.forEach(({ score, covered }, id) => scores.set(id, score * Math.sqrt(covered)));
  return scores;
}
