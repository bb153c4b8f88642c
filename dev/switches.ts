import { createStore } from 'zustand/vanilla';

/** How each stand-in can be told to behave. */
export const SWITCH_POSITIONS = {
  network: ['online', 'offline'],
  answers: ['answer', 'delay', 'timeout', '429', 'refusal', 'network error', 'malformed'],
  store: ['reachable', 'unreachable'],
  purchase: ['purchased', 'pending', 'refused', 'cancelled'],
  notifications: ['granted', 'denied'],
  writes: ['succeed', 'fail'],
  corpus: ['loads', 'crashes'],
} as const;

type SwitchName = keyof typeof SWITCH_POSITIONS;

type SwitchState = { [Name in SwitchName]: (typeof SWITCH_POSITIONS)[Name][number] } & {
  subscribed: boolean;
  clockOffsetMs: number;
};

export function createSwitches() {
  return createStore<SwitchState>(() => ({
    network: 'online',
    answers: 'answer',
    store: 'reachable',
    purchase: 'purchased',
    notifications: 'granted',
    writes: 'succeed',
    corpus: 'loads',
    subscribed: false,
    clockOffsetMs: 0,
  }));
}

export type Switches = ReturnType<typeof createSwitches>;
