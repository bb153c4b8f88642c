import { withExchange, type Conversation } from '../ask/conversation';
import { NO_BIRTH_DETAILS } from '../profile/birth-details';
import { newProfile, type Profile } from '../profile/profile';
import type { Backup } from './backup-file';

/** The phone's profile, with its gaps filled from the backup and the earlier first launch. */
export function mergeProfile(
  onPhone: Profile | null,
  inBackup: Backup['profile'],
  now: Date,
): Profile {
  const profile = onPhone ?? newProfile(NO_BIRTH_DETAILS, now);
  if (inBackup === null) return profile;

  // The time and place of one birth must not be attached to the date of another.
  const isSameBirth = profile.birthDate === null || profile.birthDate === inBackup.birthDate;
  const birth = isSameBirth ? inBackup : NO_BIRTH_DETAILS;
  return {
    ...profile,
    birthDate: profile.birthDate ?? birth.birthDate,
    birthTime: profile.birthTime ?? birth.birthTime,
    birthPlaceLabel: profile.birthPlaceLabel ?? birth.birthPlaceLabel,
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
