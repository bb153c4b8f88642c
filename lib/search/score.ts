import { termsOfConcept, type Concept } from './concepts';
import type { SearchIndex } from './search-index';

const SYNONYM_WEIGHT = 0.9;

/** BM25's inverse document frequency. */
function rarity(matches: number, { size }: SearchIndex): number {
  return Math.log(1 + (size - matches + 0.5) / (matches + 0.5));
}

function scoreConcept(concept: Concept, index: SearchIndex): Map<number, number> {
  const found = termsOfConcept(concept).map((term) => ({ term, hits: index.find(term) }));
  const matches = new Set(found.flatMap(({ hits }) => hits.map(({ id }) => id))).size;
  const scores = new Map<number, number>();
  for (const { term, hits } of found) {
    // A rare synonym of a common idea is worth no more than the idea.
    const share =
      term === concept.term
        ? 1
        : (SYNONYM_WEIGHT * rarity(matches, index)) / rarity(hits.length, index);
    for (const { id, score } of hits) scores.set(id, Math.max(scores.get(id) ?? 0, score * share));
  }
  return scores;
}

/** The score of every text that matches any of the concepts, by its position in the index. */
export function scoreTexts(concepts: Concept[], index: SearchIndex): Map<number, number> {
  const totals = new Map<number, { score: number; covered: number }>();
  for (const concept of concepts) {
    scoreConcept(concept, index).forEach((score, id) => {
      const total = totals.get(id) ?? { score: 0, covered: 0 };
      total.score += score * concept.weight;
      total.covered += concept.weight;
      totals.set(id, total);
    });
  }
  // Matching more of the question beats repeating one word of it.
  const scores = new Map<number, number>();
  totals.forEach(({ score, covered }, id) => scores.set(id, score * Math.sqrt(covered)));
  return scores;
}
