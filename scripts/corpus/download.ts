import { clearTimeout, setTimeout } from 'node:timers';

type Download = { kind: 'done'; bytes: Uint8Array } | { kind: 'failed'; reason: string };

/** Gives up on silence and not on total time, so a slow connection still finishes. */
export async function download(url: string, patienceMs: number): Promise<Download> {
  const silence = new AbortController();
  const timer = setTimeout(() => silence.abort(), patienceMs);
  try {
    const response = await fetch(url, { signal: silence.signal });
    if (!response.ok || !response.body) {
      await response.body?.cancel();
      return { kind: 'failed', reason: `HTTP ${response.status}` };
    }

    const reader = response.body.getReader();
    const chunks: Uint8Array[] = [];
    for (;;) {
      timer.refresh();
      const { done, value } = await reader.read();
      if (done) return { kind: 'done', bytes: Buffer.concat(chunks) };
      chunks.push(value);
    }
  } catch (error) {
    if (silence.signal.aborted) {
      return { kind: 'failed', reason: `no answer for ${patienceMs / 1000} s` };
    }
    // The error from fetch says only that it failed. Its cause says why.
    const cause = error instanceof Error ? (error.cause ?? error) : error;
    return { kind: 'failed', reason: String(cause).replace(/\s+/g, ' ') };
  } finally {
    clearTimeout(timer);
  }
}
