import { z } from 'zod';

const utcSchema = z.iso.datetime({ precision: 3 });

/**
 * A moment as `Date.toISOString` writes it. Such strings sort and compare in time order. Other ISO
 * spellings are brought to that one, since a tool that re-indents a backup may rewrite them.
 */
export const instantSchema = z.union([
  utcSchema,
  z.iso
    .datetime({ offset: true })
    .transform((text) => new Date(text).toISOString())
    .pipe(utcSchema),
]);

/** A time of day as HH:mm. */
export const clockTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });
