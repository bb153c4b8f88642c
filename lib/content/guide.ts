import { z } from 'zod';

import numbers from '../../assets/guide/numbers.json';
import signs from '../../assets/guide/signs.json';
import topics from '../../assets/guide/topics.json';
import { itemAt } from '../item-at';
import { citation, pageReferenceSchema } from './citation';

const claimSchema = z.object({
  text: z.string().endsWith('.'),
  sources: z.array(pageReferenceSchema).min(1),
});

const noteSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** What the books say, in our words. Each claim is whole sentences. */
  record: z.array(claimSchema).min(1),
  /** Citlali's own reading, and any modern matter that the books do not know. */
  reading: z.string(),
});

/** A note of the guide. It keeps two voices apart: the books' and Citlali's own. */
export type GuideNote = z.infer<typeof noteSchema>;

export function guideNotes(): GuideNote[] {
  return [...signs, ...numbers, ...topics].map((note) => noteSchema.parse(note));
}

export function signNote(signIndex: number): GuideNote {
  return noteSchema.parse(itemAt(signs, signIndex));
}

export function numberNote(number: number): GuideNote {
  return noteSchema.parse(itemAt(numbers, number - 1));
}

export function topicNotes(): GuideNote[] {
  return topics.map((note) => noteSchema.parse(note));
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
