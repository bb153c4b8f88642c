import { withExchange, type Conversation } from '../ask/conversation';
import { localDateAt, type IsoDate } from '../calendar/date';
import {
  birthProblems,
  NO_BIRTH_DETAILS,
  tidyBirthDetails,
  type BirthDetails,
} from '../profile/birth-details';
import { newProfile, type Profile } from '../profile/profile';
import type { Backup } from './backup-file';

/** The time and place of one birth are never attached to the date of another. */
function mergeBirth(onPhone: BirthDetails, inBackup: BirthDetails, today: IsoDate): BirthDetails {
  const isUsable = inBackup.birthDate !== null && !birthProblems(inBackup, today).birthDate;
  if (onPhone.birthDate === null && isUsable) return tidyBirthDetails(inBackup);
  if (onPhone.birthDate !== inBackup.birthDate) return onPhone;
  return {
    birthDate: onPhone.birthDate,
    birthTime: onPhone.birthTime ?? inBackup.birthTime,
    birthPlaceLabel: onPhone.birthPlaceLabel ?? inBackup.birthPlaceLabel,
  };
}

/** The phone's profile, with its gaps filled from the backup and the earlier first launch. */
export function mergeProfile(
  onPhone: Profile | null,
  inBackup: Backup['profile'],
  now: Date,
): Profile {
  const profile = onPhone ?? newProfile(NO_BIRTH_DETAILS, now);
  if (inBackup === null) return profile;

  return {
    ...profile,
    ...mergeBirth(profile, inBackup, localDateAt(now)),
    reminderTime: (onPhone ?? inBackup).reminderTime,
    firstLaunchAt:
      inBackup.firstLaunchAt < profile.firstLaunchAt
        ? inBackup.firstLaunchAt
        : profile.firstLaunchAt,
  };
}

/**
 * Adds the questions that the phone lacks, and answers to those that it holds unanswered.
 * Returns `onPhone` itself if there is nothing to add.
 */
export function mergeConversation(onPhone: Conversation, inBackup: Conversation): Conversation {
  const statuses = new Map(onPhone.exchanges.map(({ question, status }) => [question.id, status]));
  const updatedAt = inBackup.updatedAt > onPhone.updatedAt ? inBackup.updatedAt : onPhone.updatedAt;

  let merged = onPhone;
  for (const exchange of inBackup.exchanges) {
    const statusOnPhone = statuses.get(exchange.question.id);
    const bringsAnswer = exchange.status === 'sent' && statusOnPhone !== 'sent';
    if (statusOnPhone === undefined || bringsAnswer) {
      merged = withExchange(merged, exchange, updatedAt);
    }
  }
  return merged;
}
