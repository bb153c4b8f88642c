import { useEffect, useState } from 'react';

import { useApp } from './app-context';

type Price = { status: 'loading' } | { status: 'unavailable' } | { status: 'known'; text: string };

export function usePrice() {
  const { billing } = useApp().services;
  const [price, setPrice] = useState<Price>({ status: 'loading' });

  useEffect(() => {
    if (price.status !== 'loading') return;
    void billing.getPrice().then((text) => {
      setPrice(text === null ? { status: 'unavailable' } : { status: 'known', text });
    });
  }, [billing, price.status]);

  return { price, askAgain: () => setPrice({ status: 'loading' }) };
}
