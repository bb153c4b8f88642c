import { z } from 'zod';

import { clockTimeSchema, instantSchema } from '../calendar/instant';
import { birthDetailsSchema, type BirthDetails } from './birth-details';

export const profileSchema = birthDetailsSchema.extend({
  onboardedAt: instantSchema,
  firstLaunchAt: instantSchema,
  reminderEnabled: z.boolean(),
  reminderTime: clockTimeSchema,
  /** Whether the user has agreed to send questions to the AI provider. */
  aiConsent: z.boolean(),
});

export type Profile = z.infer<typeof profileSchema>;

/** The profile is made when onboarding ends, so no trial time passes before the user is told. */
export function newProfile(birth: BirthDetails, now: Date): Profile {
  return {
    ...birth,
    onboardedAt: now.toISOString(),
    firstLaunchAt: now.toISOString(),
    reminderEnabled: false,
    reminderTime: '08:00',
    aiConsent: false,
  };
}
