/** Fills the four places from the scored passages and notes. */
import { MAX_PASSAGES } from '../ask/protocol';
import { itemAt } from '../item-at';
import type { Concept } from './concepts';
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

function best<Entry>(scored: Scored<Entry>[]): Scored<Entry>[] {
  return scored
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_PASSAGES);
}

function firstOf<Entry>(entries: Entry[], count: number): Entry[] {
  return [...new Set(entries)].slice(0, count);
}

function noteAt(id: number, { notes, passages }: Corpus): NoteEntry {
  return itemAt(notes, id - passages.length);
}

function rank(concepts: Concept[], { suits }: Query, corpus: Corpus, index: SearchIndex) {
  const passages: Scored<BookEntry>[] = [];
  const notes: Scored<NoteEntry>[] = [];
  scoreTexts(concepts, index).forEach((score, id) => {
    const entry = corpus.passages[id];
    if (entry) passages.push({ entry, score: score * suits(entry) });
    else notes.push({ entry: noteAt(id, corpus), score });
  });
  const bestPassages = best(passages);
  const bar = NOTE_BAR * (bestPassages[0]?.score ?? 0);
  return {
    passages: bestPassages.map(({ entry }) => entry),
    notes: best(notes)
      .filter(({ score }) => score >= bar)
      .map(({ entry }) => entry),
  };
}

export function choose(query: Query, corpus: Corpus, index: SearchIndex) {
  const ranked = rank(query.concepts, query, corpus, index);
  const ofSubjects = query.noted
    .flatMap((subject) => index.find(subjectTag(subject, 'note'), () => true).hits)
    .map(({ id }) => noteAt(id, corpus));
  if (corpus.passages.length === 0) {
    return { notes: firstOf([...ofSubjects, ...ranked.notes], MAX_PASSAGES), passages: [] };
  }

  // A sign's note names many gods in passing, and the books say more of each.
  const onTopic = ranked.notes.filter(({ isTopic }) => isTopic).slice(0, 1);
  const notes = firstOf([...ofSubjects, ...onTopic], MAX_NOTES_BESIDE_BOOKS);
  const reserved = rank(query.reserved, query, corpus, index).passages.slice(0, 1);
  const passages = [...ranked.passages.slice(0, 1), ...reserved, ...ranked.passages];
  return { notes, passages: firstOf(passages, MAX_PASSAGES - notes.length) };
}
