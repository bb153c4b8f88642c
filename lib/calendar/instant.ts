import { z } from 'zod';

/** A moment as `Date.toISOString` writes it. Such strings sort and compare in time order. */
export const instantSchema = z.iso.datetime({ precision: 3 });

/** A time of day as HH:mm. */
export const clockTimeSchema = z.iso.time({ precision: z.TimePrecision.Minute });
