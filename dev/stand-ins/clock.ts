import type { Switches } from '../switches';

/** Runs at the real pace from wherever it is set. */
export function createClock(switches: Switches) {
  return {
    now: () => new Date(Date.now() + switches.getState().clockOffsetMs),
    set: (now: Date) => switches.setState({ clockOffsetMs: now.getTime() - Date.now() }),
  };
}
