import type { Pair } from '../calendar/pair';

export interface Inquiry {
  question: string;
  today: Pair;
  birth: Pair | null;
  /** The question before this one in the conversation. */
  previous: string | null;
}
