import { z } from 'zod';

import numbers from '../../assets/guide/numbers.json';
import signs from '../../assets/guide/signs.json';
import topics from '../../assets/guide/topics.json';
import { itemAt } from '../item-at';
import type { PageReference } from './books';
import { citation, pageReferenceSchema } from './citation';

/** A note of the guide. It keeps two voices apart: the books' and Citlali's own. */
export interface GuideNote {
  id: string;
  title: string;
  /** What the books say, in our words. Each claim is whole sentences. */
  record: { text: string; sources: PageReference[] }[];
  /** Citlali's own reading, and any modern matter that the books do not know. */
  reading: string;
}

function parseNotes(notes: unknown[]): GuideNote[] {
  const claim = z.object({
    text: z.string().endsWith('.'),
    sources: z.array(pageReferenceSchema).min(1),
  });
  const note = z.object({
    id: z.string(),
    title: z.string(),
    record: z.array(claim).min(1),
    reading: z.string(),
  });
  return z.array(note).parse(notes);
}

export function guideNotes(): GuideNote[] {
  return parseNotes([...signs, ...numbers, ...topics]);
}

export function signNote(signIndex: number): GuideNote {
  return itemAt(parseNotes(signs), signIndex);
}

export function numberNote(number: number): GuideNote {
  return itemAt(parseNotes(numbers), number - 1);
}

export function topicNotes(): GuideNote[] {
  return parseNotes(topics);
}

export function noteById(id: string): GuideNote | undefined {
  return guideNotes().find((note) => note.id === id);
}

/** The note as plain text, as it is searched and as the model reads it. */
export function noteText({ record, reading }: GuideNote): string {
  const claims = record.map(
    ({ text, sources }) => `${text.replace(/\.$/, '')} (${citation(sources)}).`,
  );
  return `The record: ${claims.join(' ')}\n\nCitlali’s reading: ${reading}`;
}
