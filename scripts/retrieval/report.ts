import type { Corpus } from '../../lib/search/corpus';
import type { Question } from './questions';
import { appRanker, overlapRanker, stockRanker, type Found, type Ranker } from './rankers';

/** A note of the guide lies on no page, so it never counts. */
export function answers({ book, pages, text }: Found, question: Question): boolean {
  const plain = text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return (
    pages.some((page) => question.pages.includes(`${book}:${page}`)) &&
    question.evidence.every((pattern) => new RegExp(pattern).test(plain))
  );
}

function hitsOf(rank: Ranker, questions: Question[]): Question[] {
  return questions.filter((question) => rank(question).some((found) => answers(found, question)));
}

function row(label: string, cells: (string | number)[]): string {
  return label.padEnd(12) + cells.map((cell) => String(cell).padStart(18)).join('');
}

export function scoreTable(corpus: Corpus, questions: Question[]): string {
  const answerable = questions.filter(({ pages }) => pages.length > 0);
  if (answerable.length === 0) return 'No question lists any pages, so there is nothing to score.';

  const hits = hitsOf(appRanker(corpus), answerable);
  const baselines = [overlapRanker, stockRanker].map((ranker) =>
    hitsOf(ranker(corpus), answerable),
  );
  const columns = [answerable, hits, ...baselines];
  const kinds = [...new Set(answerable.map(({ kind }) => kind))];
  const counts = (kind: string) =>
    columns.map((list) => list.filter((hit) => hit.kind === kind).length);
  const totals = columns.map(({ length }) => length);
  const rates = totals.map((total) => `${Math.round((100 * total) / answerable.length)}%`);
  const missed = answerable.filter((question) => !hits.includes(question));
  return [
    row('Kind', ['Answerable', 'Citlali', 'Keyword overlap', 'Stock MiniSearch']),
    ...kinds.map((kind) => row(kind, counts(kind))),
    row('All', totals),
    row('', rates),
    ...missed.map(({ id, question }) => `Missed ${id}: ${question}`),
  ].join('\n');
}

export function jsonLines(corpus: Corpus, questions: Question[]): string {
  const rank = appRanker(corpus);
  return questions
    .map((question) => JSON.stringify({ id: question.id, passages: rank(question) }))
    .join('\n');
}
