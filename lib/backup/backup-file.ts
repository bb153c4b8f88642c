import { z } from 'zod';

import { conversationSchema } from '../ask/conversation';
import { pairForDate } from '../calendar/count';
import { instantSchema } from '../calendar/instant';
import { practiceEntrySchema, type PracticeEntry } from '../practice/entry';
import { profileSchema } from '../profile/profile';
import { passageSchema } from '../search/passage';
import { fitsInOneValue } from '../storage/database';

export const BACKUP_APP = 'citlali';
export const BACKUP_FORMAT = 1;
export const MAX_BACKUP_MEGABYTES = 64;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** Consent and the permission to remind are given on one phone, and do not travel. */
export const backupProfileSchema = profileSchema.omit({ aiConsent: true, reminderEnabled: true });

const oursSchema = z.object({ app: z.literal(BACKUP_APP) });
const newerSchema = z.object({ format: z.int().gt(BACKUP_FORMAT) });

const backupSchema = oursSchema.extend({
  format: z.literal(BACKUP_FORMAT),
  exportedAt: instantSchema,
  profile: backupProfileSchema.nullable(),
  practice: z.array(practiceEntrySchema),
  conversations: z.array(conversationSchema.refine(fitsInOneValue)),
  passages: z.array(passageSchema),
});

export type Backup = z.infer<typeof backupSchema>;

export type FileProblem =
  | { status: 'empty' | 'not-a-backup' | 'incomplete' | 'newer-format' }
  | { status: 'damaged'; where: string };

function hasPairOfItsDate({ localDate, number, signIndex, countDay }: PracticeEntry): boolean {
  const pair = pairForDate(localDate);
  return pair.number === number && pair.signIndex === signIndex && pair.countDay === countDay;
}

function firstRepeated(values: string[]): string | undefined {
  const seen = new Set<string>();
  for (const value of values) {
    if (seen.has(value)) return value;
    seen.add(value);
  }
  return undefined;
}

/** Names a place where a well-formed backup contradicts itself or the count. */
function findContradiction({ practice, conversations }: Backup): string | null {
  const misdated = practice.find((entry) => !hasPairOfItsDate(entry));
  if (misdated) return `the wrong sign for ${misdated.localDate}`;
  const repeatedDate = firstRepeated(practice.map(({ localDate }) => localDate));
  if (repeatedDate) return `two choices for ${repeatedDate}`;
  return firstRepeated(conversations.map(({ id }) => id)) ? 'one conversation twice' : null;
}

/** Checks the whole of a backup file's text, and names the cause if it cannot be imported. */
export function readBackup(fileText: string): { status: 'valid'; backup: Backup } | FileProblem {
  // Trimming also removes a byte-order mark.
  const text = fileText.trim();
  if (text === '') return { status: 'empty' };

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    const isOurs = text.startsWith('{') && text.includes(`"${BACKUP_APP}"`);
    return { status: isOurs ? 'incomplete' : 'not-a-backup' };
  }

  if (!oursSchema.safeParse(json).success) return { status: 'not-a-backup' };
  if (newerSchema.safeParse(json).success) return { status: 'newer-format' };

  const parsed = z.compile(backupSchema).safeParse(json);
  if (!parsed.success) {
    return { status: 'damaged', where: `a bad value at ${parsed.error.issues[0]?.path.join('.')}` };
  }
  const where = findContradiction(parsed.data);
  return where ? { status: 'damaged', where } : { status: 'valid', backup: parsed.data };
}
