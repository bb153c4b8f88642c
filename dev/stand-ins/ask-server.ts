import type { AskRequest, AskResponse } from '../../lib/ask/protocol';
import { GUIDE_WORK } from '../../lib/ask/protocol';
import type { AskServer } from '../../lib/services';
import type { Switches } from '../switches';

const DELAY_MS = 4000;
const LONGER_THAN_THE_APP_WAITS_MS = 60_000;

function wait(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, ms);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('Aborted'));
    });
  });
}

/** Cites the first passage, and the first from a book, so that both kinds of card can be seen. */
function cannedAnswer({ passages }: AskRequest): AskResponse {
  const firstFromBook = passages.find(({ work }) => work !== GUIDE_WORK);
  const cited = passages.filter((passage, index) => index === 0 || passage === firstFromBook);
  const found =
    cited.length > 0
      ? 'The passages below were really found for your question.'
      : 'No passage covers your question.';
  return {
    text: `This is a stand-in answer, written by no model. ${found}`,
    citations: cited.map(({ id }) => ({ passageId: id })),
    refusal: false,
  };
}

export function createAskServer(switches: Switches): AskServer {
  function connect() {
    const { network, answers } = switches.getState();
    if (network === 'offline' || answers === 'network error') throw new Error('Network Error');
    if (answers === '429') throw new Error('Request failed with status code 429');
  }

  return {
    async ask(request, signal) {
      connect();
      const { answers } = switches.getState();
      if (answers === 'delay') await wait(DELAY_MS, signal);
      if (answers === 'timeout') await wait(LONGER_THAN_THE_APP_WAITS_MS, signal);
      if (answers === 'malformed') return '<html>Sign in to this Wi-Fi network</html>';
      if (answers === 'refusal')
        return { text: 'I can’t help with that.', citations: [], refusal: true };
      return cannedAnswer(request);
    },
    report: async () => connect(),
  };
}
