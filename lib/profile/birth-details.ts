import { z } from 'zod';

import { isoDateSchema, type IsoDate } from '../calendar/date';
import { formatDate } from '../calendar/format';
import { clockTimeSchema } from '../calendar/instant';
import { hasAtMost } from '../characters';

export const EARLIEST_BIRTH_DATE = '1900-01-01';
const MAX_PLACE_CHARACTERS = 60;

export const birthDetailsSchema = z.object({
  birthDate: isoDateSchema.nullable(),
  birthTime: clockTimeSchema.nullable(),
  birthPlaceLabel: z
    .string()
    .refine((place) => hasAtMost(MAX_PLACE_CHARACTERS, place))
    .nullable(),
});

export type BirthDetails = z.infer<typeof birthDetailsSchema>;
export type BirthProblems = Partial<Record<keyof BirthDetails, string>>;

export const NO_BIRTH_DETAILS: BirthDetails = {
  birthDate: null,
  birthTime: null,
  birthPlaceLabel: null,
};

/** Just the birth details, as they are saved: a blank place is no place. */
export function tidyBirthDetails({
  birthDate,
  birthTime,
  birthPlaceLabel,
}: BirthDetails): BirthDetails {
  return { birthDate, birthTime, birthPlaceLabel: birthPlaceLabel?.trim() || null };
}

export function birthProblems(details: BirthDetails, today: IsoDate): BirthProblems {
  const isValid = (field: keyof BirthDetails) =>
    birthDetailsSchema.shape[field].safeParse(details[field]).success;
  const { birthDate } = details;
  const problems: BirthProblems = {};

  if (!isValid('birthDate')) {
    problems.birthDate = 'That date is not in the calendar.';
  } else if (birthDate !== null && birthDate > today) {
    problems.birthDate = 'A birth date cannot be in the future.';
  } else if (birthDate !== null && birthDate < EARLIEST_BIRTH_DATE) {
    problems.birthDate = `Choose a date from ${formatDate(EARLIEST_BIRTH_DATE)} on.`;
  }
  if (!isValid('birthTime')) problems.birthTime = 'That is not a time of day.';
  if (!isValid('birthPlaceLabel')) {
    problems.birthPlaceLabel = `Keep the place to ${MAX_PLACE_CHARACTERS} characters.`;
  }
  return problems;
}

export function isSameBirthDetails(a: BirthDetails, b: BirthDetails): boolean {
  return (
    a.birthDate === b.birthDate &&
    a.birthTime === b.birthTime &&
    a.birthPlaceLabel === b.birthPlaceLabel
  );
}
