/** Every key that the app stores. A change here needs a new format and a migration. */
import { z } from 'zod';

import { conversationSchema, type Conversation } from '../ask/conversation';
import { practiceEntrySchema, type PracticeEntry } from '../practice/entry';
import { profileSchema, type Profile } from '../profile/profile';
import { passageSchema, type Passage } from '../search/passage';
import { entitlementCacheSchema, type EntitlementCache } from '../subscription/entitlement';
import type { Database, Slot } from './database';

const PRACTICE = 'practice/';
const CONVERSATION = 'conversation/';

// Compiled, because Star and an export validate a lifetime of these at once.
const practiceYearSchema = z.compile(z.array(practiceEntrySchema));
const storedConversationSchema = z.compile(conversationSchema);

export const profileSlot: Slot<Profile> = { key: 'profile', schema: profileSchema };

export const entitlementSlot: Slot<EntitlementCache> = {
  key: 'entitlement',
  schema: entitlementCacheSchema,
};

export function practiceSlot(year: string): Slot<PracticeEntry[]> {
  return { key: PRACTICE + year, schema: practiceYearSchema };
}

/** The key starts with the time, so the keys alone list the conversations in order. */
export function conversationKey({ createdAt, id }: Conversation): string {
  return `${CONVERSATION}${createdAt}/${id}`;
}

export function conversationIdIn(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1);
}

export function conversationSlot(key: string): Slot<Conversation> {
  return { key, schema: storedConversationSchema };
}

export function passageSlot(id: string): Slot<Passage> {
  return { key: `passage/${id}`, schema: passageSchema };
}

/** Oldest first. */
export async function practiceYears(database: Database): Promise<string[]> {
  const keys = await database.keysStartingWith(PRACTICE);
  return keys.map((key) => key.slice(PRACTICE.length));
}

/** Newest first. */
export async function conversationKeys(database: Database): Promise<string[]> {
  const keys = await database.keysStartingWith(CONVERSATION);
  return keys.reverse();
}

export function savePassages(database: Database, passages: Passage[]): Promise<void> {
  return database.addMissing(passages.map((passage) => [passageSlot(passage.id), passage]));
}
