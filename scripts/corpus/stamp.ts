import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { sha256 } from './hash';
import { writeWhole } from './write-whole';

export const CORPUS_FILE = 'assets/corpus/corpus.json';
const STAMP_FILE = 'assets/corpus/stamp.txt';

/** The lock file is here because the index's format and stems come from libraries. */
const INPUTS = [
  'scripts/build-corpus.ts',
  'scripts/corpus',
  'lib/search',
  'lib/content',
  'lib/calendar',
  'assets/guide',
  'package-lock.json',
];

const CONTENTS = ['books and guide', 'guide only'] as const;
type Contents = (typeof CONTENTS)[number];

function checksums(root: string, name: string): string[] {
  const path = join(root, name);
  if (!existsSync(path)) return [];
  if (statSync(path).isFile()) return [`${name} ${sha256(readFileSync(path))}`];
  return readdirSync(path)
    .sort()
    .flatMap((child) => checksums(root, `${name}/${child}`));
}

export function hashInputs(root: string): string {
  return sha256(INPUTS.flatMap((name) => checksums(root, name)).join('\n'));
}

/** It covers the corpus itself, so that a deleted or altered one is never taken for fresh. */
function stampOf(root: string, inputs: string, contents: Contents): string {
  return [contents, inputs, ...checksums(root, CORPUS_FILE)].join('\n');
}

/** What the corpus holds, or null where it is missing or was made from other inputs. */
export function freshContents(root: string, inputs: string): Contents | null {
  const path = join(root, STAMP_FILE);
  if (!existsSync(path)) return null;
  const stamp = readFileSync(path, 'utf8');
  return CONTENTS.find((contents) => stamp === stampOf(root, inputs, contents)) ?? null;
}

export function writeStamp(root: string, inputs: string, contents: Contents): Promise<void> {
  return writeWhole(join(root, STAMP_FILE), stampOf(root, inputs, contents));
}
