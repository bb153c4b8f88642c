import { create } from 'axios';

import type { AskServer } from '../services';

/**
 * The caller's signal is the only time limit: on Android, axios reports its own timeout as
 * ERR_NETWORK, which cannot be told from being offline.
 */
export function createAskServer(baseUrl: string): AskServer {
  // React Native keeps and sends cookies by default, and one set by a proxy would be an identifier.
  const client = create({ baseURL: baseUrl, withCredentials: false });

  return {
    async ask(request, signal) {
      const response = await client.post<unknown>('/ask', request, { signal });
      return response.data;
    },
    async report(request, signal) {
      await client.post('/report', request, { signal });
    },
  };
}
