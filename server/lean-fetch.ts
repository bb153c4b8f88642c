import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';

interface Received {
  head: IncomingMessage;
  body: string;
}

function exchange(url: URL, init: RequestInit): Promise<Received> {
  return new Promise((resolve, reject) => {
    const { request } = url.protocol === 'https:' ? https : http;
    const outgoing = request(url, {
      method: init.method,
      headers: Object.fromEntries(new Headers(init.headers)),
      signal: init.signal ?? undefined,
    });
    outgoing.on('error', reject);
    outgoing.on('response', (incoming) => {
      const chunks: Buffer[] = [];
      incoming.on('error', reject);
      incoming.on('data', (chunk: Buffer) => chunks.push(chunk));
      incoming.on('end', () => resolve({ head: incoming, body: Buffer.concat(chunks).toString() }));
    });
    outgoing.end(init.body);
  });
}

/**
 * As much of `fetch` as the SDK needs to post JSON and read a whole reply: no streaming and no
 * redirects. Node's own `fetch` is the largest cost, in time and memory, of a burst of questions.
 */
export async function leanFetch(
  url: string | URL | Request,
  init: RequestInit = {},
): Promise<Response> {
  const { head, body } = await exchange(new URL(String(url)), init);
  const headers = new Headers();
  for (const [name, value] of Object.entries(head.headers)) headers.set(name, String(value));
  return new Response(body, { status: head.statusCode, headers });
}
