import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { CorpusError } from './corpus-error';
import { download } from './download';
import { sha256 } from './hash';
import type { BookFile } from './read-book';
import type { Source } from './source';
import { writeWhole } from './write-whole';

export interface Shelf {
  folder: string;
  /** Whether a book that the folder lacks is downloaded into it. */
  downloads: boolean;
}

type LoadedBooks = { kind: 'loaded'; files: BookFile[] } | { kind: 'unavailable'; reason: string };

export function shelfOf(root: string, booksDir: string | undefined): Shelf {
  return booksDir
    ? { folder: booksDir, downloads: false }
    : { folder: join(root, '.books'), downloads: true };
}

function verify({ source, bytes }: BookFile, origin: string) {
  const actual = sha256(bytes);
  if (actual === source.sha256) return;
  throw new CorpusError(
    `Wrong checksum for ${origin}: expected SHA-256 ${source.sha256}, found ${actual}.`,
  );
}

/** All of the books or none. A wrong checksum throws, even where another book is missing. */
export async function loadBooks(
  sources: Source[],
  { folder, downloads }: Shelf,
  patienceMs: number,
): Promise<LoadedBooks> {
  const files: BookFile[] = [];
  let reason: string | null = null;

  for (const source of sources) {
    const name = `${source.id}.html`;
    const path = join(folder, name);
    if (existsSync(path)) {
      const file = { source, bytes: await readFile(path) };
      verify(file, path);
      files.push(file);
    } else if (!downloads) {
      reason ??= `${name} is not in ${folder}`;
    } else if (reason === null) {
      const result = await download(source.url, patienceMs);
      if (result.kind === 'failed') {
        reason = `${name} could not be downloaded (${result.reason})`;
        continue;
      }
      const file = { source, bytes: result.bytes };
      verify(file, source.url);
      await writeWhole(path, file.bytes);
      files.push(file);
    }
  }
  return reason === null ? { kind: 'loaded', files } : { kind: 'unavailable', reason };
}
