import { citedPassageIds, type Conversation } from '../ask/conversation';
import { groupByYear, withNewEntries, type PracticeEntry } from '../practice/entry';
import { isSameBirthDetails, NO_BIRTH_DETAILS } from '../profile/birth-details';
import { UnreadableValueError, type Database } from '../storage/database';
import {
  conversationIdIn,
  conversationKey,
  conversationKeys,
  conversationSlot,
  practiceSlot,
  profileSlot,
  savePassages,
} from '../storage/slots';
import type { Backup } from './backup-file';
import { mergeConversation, mergeProfile } from './merge';

export interface ImportSummary {
  days: number;
  /** Conversations that are new to the phone or gained messages. */
  conversations: number;
  birthDetails: boolean;
  /** Parts left out because the phone's own copy is damaged, and is never written over. */
  skipped: number;
}

/** Merges a valid backup into storage. Each step only adds, so it is safe to run again. */
export async function importBackup(database: Database, backup: Backup, now: Date) {
  const summary: ImportSummary = { days: 0, conversations: 0, birthDetails: false, skipped: 0 };

  function skipIfUnreadable(error: unknown) {
    if (!(error instanceof UnreadableValueError)) throw error;
    summary.skipped += 1;
  }

  function importYear(year: string, entries: PracticeEntry[]) {
    return database.update(practiceSlot(year), (saved) => {
      const onPhone = saved ?? [];
      const merged = withNewEntries(onPhone, entries);
      summary.days += merged.length - onPhone.length;
      return merged;
    });
  }

  function importKnownConversation(key: string, conversation: Conversation) {
    return database.update(conversationSlot(key), (onPhone) => {
      const merged = onPhone && mergeConversation(onPhone, conversation);
      if (merged !== onPhone) summary.conversations += 1;
      return merged;
    });
  }

  async function importConversations() {
    const keys = await conversationKeys(database);
    const keyById = new Map(keys.map((key) => [conversationIdIn(key), key]));
    const added: Conversation[] = [];
    for (const conversation of backup.conversations) {
      const key = keyById.get(conversation.id);
      if (key) await importKnownConversation(key, conversation).catch(skipIfUnreadable);
      else added.push(conversation);
    }
    await database.addMissing(added.map((each) => [conversationSlot(conversationKey(each)), each]));
    summary.conversations += added.length;
  }

  function importProfile() {
    return database.update(profileSlot, (onPhone) => {
      const merged = mergeProfile(onPhone, backup.profile, now);
      summary.birthDetails = !isSameBirthDetails(merged, onPhone ?? NO_BIRTH_DETAILS);
      return merged;
    });
  }

  for (const [year, entries] of groupByYear(backup.practice)) {
    await importYear(year, entries).catch(skipIfUnreadable);
  }
  const cited = new Set(backup.conversations.flatMap(citedPassageIds));
  const passages = backup.passages.filter(({ id }) => cited.has(id));
  await savePassages(database, passages);
  await importConversations();
  // Last, because a profile ends onboarding: an interrupted import returns to its Import button.
  await importProfile().catch(skipIfUnreadable);
  return summary;
}
