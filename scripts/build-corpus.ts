import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { buildForDev, buildForRelease } from './corpus/build';
import { CorpusError } from './corpus/corpus-error';
import { listSentences } from './corpus/list-sentences';
import { shelfOf } from './corpus/load-books';
import { SOURCES } from './corpus/sources';

// Someone is waiting for the dev server, and it can start without the books.
const DEV_PATIENCE_MS = 4_000;
const RELEASE_PATIENCE_MS = 30_000;

async function run(): Promise<string> {
  const { values } = parseArgs({
    options: { dev: { type: 'boolean' }, sentences: { type: 'string' } },
  });
  const root = join(__dirname, '..');
  const build = {
    root,
    sources: SOURCES,
    shelf: shelfOf(root, process.env.BOOKS_DIR),
    patienceMs: values.dev ? DEV_PATIENCE_MS : RELEASE_PATIENCE_MS,
  };
  if (values.sentences !== undefined) return listSentences(build, values.sentences);
  return values.dev ? buildForDev(build) : buildForRelease(build);
}

run().then(
  // An abandoned attempt to connect would keep the process alive for ten seconds.
  (report) => process.stdout.write(`${report}\n`, () => process.exit(0)),
  (error: unknown) => {
    console.error(error instanceof CorpusError ? error.message : error);
    process.exitCode = 1;
  },
);
