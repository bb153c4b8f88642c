import { newConversation, withExchange, type Conversation } from '../lib/ask/conversation';
import { SUGGESTED_QUESTIONS } from '../lib/ask/suggestions';
import { BACKUP_APP, BACKUP_FORMAT, type Backup } from '../lib/backup/backup-file';
import { pairForDate } from '../lib/calendar/count';
import { addDays, type IsoDate } from '../lib/calendar/date';
import { itemAt } from '../lib/item-at';
import { entryForChoice, scenarioFor } from '../lib/practice/scenarios';
import { range } from '../lib/range';
import type { Passage } from '../lib/search/passage';

/** About as long as a real answer. */
const SAMPLE_ANSWER = 'This is a sample answer, which no model wrote. It’s here to fill a page. '
  .repeat(9)
  .trim();

/** Favours an aspect on some days, so that the star's arms differ. */
function leaningChoice(date: IsoDate): number {
  const pair = pairForDate(date);
  const favourite = ['wisdom', 'renewal', 'wisdom', 'wisdom'][pair.number];
  const index = scenarioFor(pair).choices.findIndex(({ aspect }) => aspect === favourite);
  return index === -1 ? pair.countDay % 3 : index;
}

interface SampleHistory {
  /** The history ends on the day before this one. */
  today: IsoDate;
  days: number;
  /** How many of the last days have a conversation of one question. */
  conversations?: number;
  /** The answers cite these in turn. */
  passages?: Passage[];
  newId(): string;
}

/** A made-up practice in the shape of a backup, ready to import. */
export function sampleHistory({
  today,
  days,
  conversations = 0,
  passages = [],
  newId,
}: SampleHistory): Backup {
  const newestFirst = range(days).flatMap((day) => addDays(today, -1 - day) ?? []);
  const noonOf = (date: IsoDate) => `${date}T12:00:00.000Z`;

  function conversationOn(date: IsoDate, index: number): Conversation {
    const createdAt = noonOf(date);
    const text = itemAt(SUGGESTED_QUESTIONS, index % SUGGESTED_QUESTIONS.length);
    const question = { id: newId(), text, createdAt };
    const cited = passages[index % passages.length];
    const answer = {
      id: newId(),
      text: SAMPLE_ANSWER,
      citations: cited ? [{ passageId: cited.id }] : [],
      createdAt,
    };
    return withExchange(
      newConversation(newId(), question),
      { status: 'sent', question, answer },
      createdAt,
    );
  }

  return {
    app: BACKUP_APP,
    format: BACKUP_FORMAT,
    exportedAt: noonOf(today),
    profile: null,
    practice: newestFirst.map((localDate) =>
      entryForChoice({
        id: newId(),
        localDate,
        choiceIndex: leaningChoice(localDate),
        createdAt: noonOf(localDate),
      }),
    ),
    conversations: newestFirst.slice(0, conversations).map(conversationOn),
    passages,
  };
}
