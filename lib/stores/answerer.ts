import {
  historyBefore,
  type Conversation,
  type Exchange,
  type Question,
} from '../ask/conversation';
import { sentPassageSchema } from '../ask/protocol';
import type { Requests } from '../ask/requests';
import { pairForDate } from '../calendar/count';
import { localDateAt, type IsoDate } from '../calendar/date';
import type { Pair } from '../calendar/pair';
import type { Library } from '../search/library';
import type { Services } from '../services';
import type { Database } from '../storage/database';
import { savePassages } from '../storage/slots';
import type { ProfileStore } from './profile-store';

interface Dependencies extends Pick<Services, 'clock' | 'newId'> {
  database: Database;
  profile: ProfileStore;
  requests: Requests;
  library(): Library;
}

export type Answerer = (conversation: Conversation, question: Question) => Promise<Exchange>;

function pairToSend(date: IsoDate): Pair {
  const { number, signIndex } = pairForDate(date);
  return { number, signIndex };
}

/** Finds passages for a question, asks the server, and stores the passages that it cites. */
export function createAnswerer({
  clock,
  newId,
  database,
  profile,
  requests,
  library,
}: Dependencies): Answerer {
  return async (conversation, question) => {
    const user = profile.getState().profile;
    if (!user?.aiConsent) return { status: 'failed', question, failure: { kind: 'unavailable' } };

    const today = pairToSend(localDateAt(clock.now()));
    const birth = user.birthDate ? pairToSend(user.birthDate) : null;
    const history = historyBefore(conversation, question);
    const previous = history.findLast(({ role }) => role === 'user')?.text ?? null;
    const passages = library().search({ question: question.text, today, birth, previous });

    const reply = await requests.ask({
      question: question.text,
      todayPair: today,
      birthPair: birth,
      history,
      passages: passages.map((passage) => sentPassageSchema.parse(passage)),
    });
    if (reply.status === 'failed') return { status: 'failed', question, failure: reply.failure };

    const cited = passages.filter(({ id }) => reply.passageIds.includes(id));
    await savePassages(database, cited);
    const answer = {
      id: newId(),
      text: reply.text,
      citations: reply.passageIds.map((passageId) => ({ passageId })),
      createdAt: clock.now().toISOString(),
    };
    return { status: 'sent', question, answer };
  };
}
