/** Fills the four places from the scored passages and notes. */
import { MAX_PASSAGES } from '../ask/protocol';
import { itemAt } from '../item-at';
import type { BookEntry, Corpus, NoteEntry } from './corpus';
import type { Query } from './query';
import { scoreTexts } from './score';
import type { SearchIndex } from './search-index';
import { subjectTag } from './subject';

const MAX_NOTES_BESIDE_BOOKS = 2;
/** A note on the topic needs this share of the best passage's score to take a book's place. */
const NOTE_BAR = 0.8;
/** What is left of a passage's score for each better one from the same section. */
const REPEAT_WEIGHT = 0.9;
const SHORTLIST = 20;

interface Scored<Entry> {
  entry: Entry;
  score: number;
}

function best<Entry>(scored: Scored<Entry>[], count: number): Scored<Entry>[] {
  return scored
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, count);
}

function varied(ranked: Scored<BookEntry>[]): Scored<BookEntry>[] {
  return ranked.map(({ entry, score }, at) => {
    const repeats = ranked.slice(0, at).filter((other) => other.entry.heading === entry.heading);
    return { entry, score: score * REPEAT_WEIGHT ** repeats.length };
  });
}

export function choose(query: Query, corpus: Corpus, index: SearchIndex) {
  const noteAt = (id: number) => itemAt(corpus.notes, id - corpus.passages.length);
  const scoredPassages: Scored<BookEntry>[] = [];
  const scoredNotes: Scored<NoteEntry>[] = [];
  scoreTexts(query.concepts, index).forEach((score, id) => {
    const entry = corpus.passages[id];
    if (entry) scoredPassages.push({ entry, score: score * query.suits(entry) });
    else scoredNotes.push({ entry: noteAt(id), score });
  });
  const passages = best(varied(best(scoredPassages, SHORTLIST)), MAX_PASSAGES);

  const hasBooks = corpus.passages.length > 0;
  const ofSubjects = query.subjects
    .flatMap((subject) => index.find(subjectTag(subject, 'note')))
    .map(({ id }) => noteAt(id));
  const onTopic = best(scoredNotes, hasBooks ? 1 : MAX_PASSAGES)
    .filter(({ score }) => score >= NOTE_BAR * (passages[0]?.score ?? 0))
    .map(({ entry }) => entry);
  const notes = [...new Set([...ofSubjects, ...onTopic])].slice(
    0,
    hasBooks ? MAX_NOTES_BESIDE_BOOKS : MAX_PASSAGES,
  );
  return {
    notes,
    passages: passages.slice(0, MAX_PASSAGES - notes.length).map(({ entry }) => entry),
  };
}
