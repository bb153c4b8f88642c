import { type Build, requireBooks } from './build';
import { CorpusError } from './corpus-error';
import { shortHash } from './hash';
import { sentencesOfBook } from './read-book';

/** The sentences that start on a page, given as BOOK:PAGE, each after the hash that names it. */
export async function listSentences(build: Build, reference: string): Promise<string> {
  const [, book, page] = /^(.+):(\d+)$/.exec(reference) ?? [];
  const source = build.sources.find(({ id }) => id === book);
  if (!source) {
    const ids = build.sources.map(({ id }) => id).join(', ');
    throw new CorpusError(`Name a page as BOOK:PAGE, where BOOK is one of ${ids}.`);
  }

  const files = await requireBooks({ ...build, sources: [source] });
  const sentences = files.flatMap(sentencesOfBook).filter(({ pages }) => pages[0] === Number(page));
  if (sentences.length === 0) throw new CorpusError(`No sentence starts on p. ${page} of ${book}.`);
  return sentences.map(({ text }) => `${shortHash(text)}  ${text}`).join('\n');
}
