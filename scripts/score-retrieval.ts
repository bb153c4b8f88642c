import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { CORPUS_FILE } from './corpus/stamp';
import { parseQuestions } from './retrieval/questions';
import { readFullCorpus } from './retrieval/read-corpus';
import { jsonLines, scoreTable } from './retrieval/report';

function run(): string {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [file] = positionals;
  if (file === undefined || positionals.length > 1) {
    throw new Error('Usage: npm run score:retrieval -- FILE [--json]');
  }
  // npm runs a script from the project's root, and tells it where the user was.
  const questions = parseQuestions(readFileSync(resolve(process.env.INIT_CWD ?? '', file), 'utf8'));
  const corpus = readFullCorpus(join(__dirname, '..', CORPUS_FILE));
  return values.json ? jsonLines(corpus, questions) : scoreTable(corpus, questions);
}

try {
  console.log(run());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
