import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Question } from '../lib/ask/conversation';
import { useStores } from './app-context';
import { useProfile } from './use-profile';

/** The open conversation, with sending held back until the user has consented. */
export function useChat() {
  // Without the draft, so that typing does not render the whole conversation again.
  const chat = useStore(
    useStores().chat,
    useShallow(({ draft, ...rest }) => rest),
  );
  const hasConsent = useProfile().profile?.aiConsent === true;
  const [held, setHeld] = useState<{ send(): void } | null>(null);

  function withConsent(send: () => void) {
    Keyboard.dismiss();
    if (hasConsent) send();
    else setHeld({ send });
  }

  return {
    ...chat,
    waiting: chat.conversation?.exchanges.some(({ status }) => status === 'sending') ?? false,
    send: (text: string) => withConsent(() => chat.send(text)),
    retry: (question: Question) => withConsent(() => chat.retry(question)),
    needsConsent: held !== null,
    sendHeld() {
      held?.send();
      setHeld(null);
    },
    dropHeld: () => setHeld(null),
  };
}
