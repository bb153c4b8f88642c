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

export function choose(query: Query, corpus: Corpus, index: SearchIndex) {
  const noteAt = (id: number) => itemAt(corpus.notes, id - corpus.passages.length);
  const scoredPassages: Scored<BookEntry>[] = [];
  const scoredNotes: Scored<NoteEntry>[] = [];
  scoreTexts(query.concepts, index).forEach((score, id) => {
    const entry = corpus.passages[id];
    if (entry) scoredPassages.push({ entry, score: score * query.suits(entry) });
    else scoredNotes.push({ entry: noteAt(id), score });
  });
  const passages = best(scoredPassages, MAX_PASSAGES);

  const hasBooks = corpus.passages.length > 0;
  const ofSubjects = query.noted
    .flatMap((subject) => index.find(subjectTag(subject, 'note'), () => true).hits)
    .map(({ id }) => noteAt(id));
  // A sign's note names many gods in passing, and the books say more of each.
  const eligible = scoredNotes.filter(({ entry }) => entry.isTopic || !hasBooks);
  const onTopic = best(eligible, hasBooks ? 1 : MAX_PASSAGES)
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
