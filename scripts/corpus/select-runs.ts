import { itemAt } from '../../lib/item-at';
import { CorpusError } from './corpus-error';
import { shortHash } from './hash';
import type { Sentence } from './read-sentences';
import { announces } from './sentence-ends';
import type { Omission, SentenceMark, Source } from './source';

function indexOf(sentences: Sentence[], { page, hash }: SentenceMark, { id }: Source): number {
  const index = sentences.findIndex(
    ({ pages, text }) => pages[0] === page && shortHash(text) === hash,
  );
  if (index < 0) throw new CorpusError(`No sentence ${hash} starts on p. ${page} of ${id}.`);
  return index;
}

function omittedBy(omission: Omission, sentences: Sentence[], source: Source): Sentence[] {
  const { page, hash, through = hash } = omission;
  const onward = sentences.slice(indexOf(sentences, omission, source));
  const last = onward.findIndex(({ text }) => shortHash(text) === through);
  if (last < 0) {
    throw new CorpusError(`No sentence ${through} follows ${hash} on p. ${page} of ${source.id}.`);
  }
  return onward.slice(0, last + 1);
}

/** The sentences that go into the corpus, in runs within which nothing is left out. */
export function selectRuns(sentences: Sentence[], source: Source): Sentence[][] {
  const { ranges, omissions, splits = [] } = source;
  const omitted = new Set(omissions.flatMap((omission) => omittedBy(omission, sentences, source)));
  const splitTopics = new Map(
    splits.map((split) => [itemAt(sentences, indexOf(sentences, split, source)), split.topic]),
  );

  const runs: Sentence[][] = [];
  let previous: Sentence | null = null;
  let splitTopic: string | undefined;

  for (const sentence of sentences) {
    const topicBefore = splitTopic;
    splitTopic = splitTopics.get(sentence) ?? (sentence.gap === '\n\n' ? undefined : splitTopic);

    const range = ranges.find(({ from, to }) =>
      sentence.pages.every((page) => page >= from && page <= to),
    );
    // What a sentence announces is part of it by now, unless that was a picture.
    if (!range || omitted.has(sentence) || announces(sentence.text)) {
      previous = null;
      continue;
    }

    if (previous?.chapter !== sentence.chapter || splitTopic !== topicBefore) runs.push([]);
    runs.at(-1)?.push({
      ...sentence,
      title: range.topic ?? sentence.title,
      topic: splitTopic ?? sentence.topic,
    });
    previous = sentence;
  }
  return runs;
}
