import { createHash } from 'node:crypto';

export function sha256(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Forty bits: enough to tell apart the few thousand sentences of one book. */
export function shortHash(text: string): string {
  return sha256(text).slice(0, 10);
}
