import { SUGGESTED_QUESTIONS } from '../lib/ask/suggestions';
import { useStores } from './app-context';
import { openTab } from './open-tab';

/** Opens Ask with a question ready to send, unless the user has typed one of their own. */
export function useAskAbout() {
  const { chat } = useStores();
  return (question: string) => {
    const { draft, setDraft, startNew } = chat.getState();
    if (draft.trim() === '' || SUGGESTED_QUESTIONS.includes(draft)) {
      startNew();
      setDraft(question);
    }
    openTab('/ask');
  };
}
