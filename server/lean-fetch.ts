import { request } from 'undici';

/**
 * As much of `fetch` as the SDK needs to post JSON and read a whole reply: no streaming and no
 * redirects. Node's own `fetch` is the largest cost, in time and memory, of a burst of questions.
 */
export async function leanFetch(
  url: string | URL | Request,
  init?: RequestInit,
): Promise<Response> {
  const reply = await request(String(url), {
    method: 'POST',
    headers: new Headers(init?.headers),
    body: String(init?.body),
    signal: init?.signal,
  });
  const headers = Object.entries(reply.headers).map(([name, value]) => [name, String(value)]);
  return new Response(await reply.body.text(), {
    status: reply.statusCode,
    headers: Object.fromEntries(headers),
  });
}
