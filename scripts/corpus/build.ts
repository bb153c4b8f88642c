import { join } from 'node:path';

import { makeCorpus } from '../../lib/search/make-corpus';
import { CorpusError } from './corpus-error';
import { loadBooks, type Shelf } from './load-books';
import { type BookFile, readBook } from './read-book';
import type { Source } from './source';
import { CORPUS_FILE, freshContents, hashInputs, writeStamp } from './stamp';
import { writeWhole } from './write-whole';

export interface Build {
  root: string;
  sources: Source[];
  shelf: Shelf;
  /** How long a download may stay silent. */
  patienceMs: number;
}

async function writeCorpus(root: string, inputs: string, files: BookFile[]): Promise<string> {
  const passages = files.flatMap(readBook);
  await writeWhole(join(root, CORPUS_FILE), JSON.stringify(makeCorpus(passages)));
  await writeStamp(root, inputs, files.length > 0 ? 'books and guide' : 'guide only');
  return `Wrote ${CORPUS_FILE}: the guide and ${passages.length} passages from the books.`;
}

export async function requireBooks({ sources, shelf, patienceMs }: Build): Promise<BookFile[]> {
  const books = await loadBooks(sources, shelf, patienceMs);
  if (books.kind === 'loaded') return books.files;
  throw new CorpusError(
    `A book is missing: ${books.reason}. Set BOOKS_DIR to a folder that holds every book, ` +
      'or unset it and go online to download them.',
  );
}

/** Always builds, and only with every book. Resolves to the line to print. */
export async function buildForRelease(build: Build): Promise<string> {
  const inputs = hashInputs(build.root);
  return writeCorpus(build.root, inputs, await requireBooks(build));
}

/** Builds what is missing or stale, without the books if need be. Resolves to the line to print. */
export async function buildForDev({ root, sources, shelf, patienceMs }: Build): Promise<string> {
  const inputs = hashInputs(root);
  const fresh = freshContents(root, inputs);
  const isComplete = fresh === 'books and guide';

  // A complete corpus needs no download, but the books at hand are still verified.
  const downloads = shelf.downloads && !isComplete;
  const books = await loadBooks(sources, { ...shelf, downloads }, patienceMs);
  if (isComplete) return 'The corpus is up to date.';
  if (books.kind === 'loaded') return writeCorpus(root, inputs, books.files);

  if (fresh === null) await writeCorpus(root, inputs, []);
  return `The books are not available, so Ask runs on the guide alone: ${books.reason}.`;
}
