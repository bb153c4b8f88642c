import { z } from 'zod';

import { pairSchema } from '../../lib/calendar/pair';

function isPattern(source: string): boolean {
  try {
    new RegExp(source);
    return true;
  } catch {
    return false;
  }
}

const questionSchema = z.object({
  id: z.string(),
  kind: z.string().default('other'),
  question: z.string(),
  today: pairSchema,
  birth: pairSchema.nullable().default(null),
  previous: z.string().nullable().default(null),
  /** Each is a book's id and a page, as in "spence-1923:360". With none, the books cannot answer. */
  pages: z.array(z.string()).default([]),
  evidence: z.array(z.string().refine(isPattern, 'must be a regular expression')).default([]),
});

export type Question = z.infer<typeof questionSchema>;

function parseLine(line: string): Question {
  const parsed = questionSchema.safeParse(JSON.parse(line));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  return parsed.data;
}

/** Reads JSON Lines, one question a line. */
export function parseQuestions(text: string): Question[] {
  return text.split('\n').flatMap((line, at) => {
    try {
      return line.trim() === '' ? [] : [parseLine(line)];
    } catch (cause) {
      const reason = cause instanceof Error ? cause.message : String(cause);
      throw new Error(`Line ${at + 1} is not a question: ${reason}`, { cause });
    }
  });
}
