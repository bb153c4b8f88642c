import { useEffect, useState } from 'react';

import { useApp, useStores } from './app-context';

type Price = { status: 'loading' } | { status: 'unavailable' } | { status: 'known'; text: string };

export function usePrice() {
  const { billing } = useApp().services;
  const { subscription } = useStores();
  const [price, setPrice] = useState<Price>({ status: 'loading' });

  useEffect(() => {
    if (price.status !== 'loading') return;
    void billing.getPrice().then((text) => {
      setPrice(text === null ? { status: 'unavailable' } : { status: 'known', text });
    });
  }, [billing, price.status]);

  function askAgain() {
    setPrice({ status: 'loading' });
    // A store that gave no price may also have failed to say that the user is subscribed.
    void subscription.getState().checkQuietly();
  }

  return { price, askAgain };
}
