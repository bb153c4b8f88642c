import { citedPassageIds, type Conversation } from '../ask/conversation';
import { foundValues, type Database } from '../storage/database';
import { byteLength } from '../storage/size';
import {
  conversationKeys,
  conversationSlot,
  passageSlot,
  practiceSlot,
  practiceYears,
  profileSlot,
} from '../storage/slots';
import {
  BACKUP_APP,
  BACKUP_FORMAT,
  backupProfileSchema,
  MAX_BACKUP_BYTES,
  type Backup,
} from './backup-file';

export interface ExportSummary {
  /** Stored values that could not be read, and so are not in the file. */
  unreadable: number;
  /** The oldest conversations, if with them the file would be too large to import. */
  conversationsLeftOut: number;
}

function firstThatFit(conversations: Conversation[], bytes: number): Conversation[] {
  const fitting: Conversation[] = [];
  let bytesLeft = bytes;
  for (const conversation of conversations) {
    bytesLeft -= byteLength(`${JSON.stringify(conversation)},`);
    if (bytesLeft < 0) break;
    fitting.push(conversation);
  }
  return fitting;
}

export async function exportBackup(
  database: Database,
  now: Date,
): Promise<{ text: string; summary: ExportSummary }> {
  const profile = await database.read(profileSlot);
  const years = await database.readAll((await practiceYears(database)).map(practiceSlot));
  const chats = await database.readAll((await conversationKeys(database)).map(conversationSlot));
  const newestFirst = foundValues(chats);
  const passageIds = new Set(newestFirst.flatMap(citedPassageIds));
  const passages = await database.readAll([...passageIds].map(passageSlot));

  const essentials: Backup = {
    app: BACKUP_APP,
    format: BACKUP_FORMAT,
    exportedAt: now.toISOString(),
    profile: profile.status === 'found' ? backupProfileSchema.parse(profile.value) : null,
    practice: foundValues(years).flat(),
    conversations: [],
    passages: foundValues(passages),
  };
  const room = MAX_BACKUP_BYTES - byteLength(JSON.stringify(essentials));
  const conversations = firstThatFit(newestFirst, room);

  const readings = [profile, ...years, ...chats, ...passages];
  return {
    text: JSON.stringify({ ...essentials, conversations }),
    summary: {
      unreadable: readings.filter(({ status }) => status === 'unreadable').length,
      conversationsLeftOut: newestFirst.length - conversations.length,
    },
  };
}
