import { z } from 'zod';

import { sentPassageSchema } from '../ask/protocol';

/** The `book` of a passage that is one of Citlali's own notes and not a quotation. */
export const GUIDE = 'guide';

/** Cited passages are stored on the phone, so `book` stays open to books that a release drops. */
export const passageSchema = sentPassageSchema.extend({ book: z.string().max(80) });

export type Passage = z.infer<typeof passageSchema>;
