import { itemAt } from '../../lib/item-at';
import type { Sentence } from './read-sentences';

const MIN_WORDS = 60;
const MAX_WORDS = 200;
const IDEAL_WORDS = 130;

/** What each flaw costs, on a scale where 30 words off the ideal length cost 9 and 60 cost 36. */
const COST = {
  lostWord: 100,
  crossedSubtitle: 150,
  startInList: 60,
  startInParagraph: 20,
  startThatPointsBack: 15,
};

const POINTS_BACK =
  /^([([]|(he|she|it|they|his|her|its|their|thus|but|and|for|so|hence|(\w+ )?(this|these|such))\b)/i;

function countWords(text: string): number {
  return text.split(/\s+/).filter((piece) => /[\p{L}\d]/u.test(piece)).length;
}

function costOfStart({ gap, text }: Sentence): number {
  const place = { '\n\n': 0, '\n': COST.startInList, ' ': COST.startInParagraph }[gap];
  return place + (POINTS_BACK.test(text) ? COST.startThatPointsBack : 0);
}

interface Division {
  cost: number;
  passages: Sentence[][];
}

/**
 * Divides a run into passages at the least total cost, as a typesetter breaks lines. Filling each
 * passage in turn would strand the run's last sentences under the minimum.
 */
export function divideRun(run: Sentence[]): Sentence[][] {
  const lengths = run.map(({ text }) => countWords(text));
  // best[n] is the cheapest division of the first n sentences.
  const best: Division[] = [{ cost: 0, passages: [] }];

  for (let end = 1; end <= run.length; end++) {
    const without = itemAt(best, end - 1);
    let choice = { ...without, cost: without.cost + itemAt(lengths, end - 1) * COST.lostWord };
    let words = 0;
    let crossings = 0;
    let { subtitle } = itemAt(run, end - 1);

    for (let start = end - 1; start >= 0; start--) {
      const first = itemAt(run, start);
      words += itemAt(lengths, start);
      if (first.subtitle !== subtitle) {
        // A subtitle inside a passage is quoted with it.
        words += countWords(subtitle);
        crossings += COST.crossedSubtitle;
        subtitle = first.subtitle;
      }
      if (words > MAX_WORDS) break;
      if (words < MIN_WORDS) continue;

      const before = itemAt(best, start);
      const cost = before.cost + ((words - IDEAL_WORDS) / 10) ** 2 + crossings + costOfStart(first);
      if (cost < choice.cost) {
        choice = { cost, passages: [...before.passages, run.slice(start, end)] };
      }
    }
    best.push(choice);
  }
  return itemAt(best, run.length).passages;
}
