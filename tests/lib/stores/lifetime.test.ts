/** @jest-environment ./tests/support/time-zone-environment.js */
import * as fc from 'fast-check';

import { entriesIn } from '../../../lib/stores/practice-store';
import { SEEDED } from '../../support/arbitraries';
import {
  backupOf,
  holdBack,
  HOUR,
  launchStores,
  onboardedPhone,
  passTime,
} from '../../support/phone';

const ZONES = ['America/Los_Angeles', 'America/Santiago', 'Asia/Tokyo', 'Pacific/Kiritimati'];

/**
 * Each step acts on the real stores, and notes in `confirmed` what the user was told is saved:
 * the first choice for each date, and the answer to each question.
 */
const steps = {
  async choose({ stores, confirmed }, choiceIndex) {
    const { today } = stores().day.getState();
    const outcome = await stores().practice.getState().choose(today, choiceIndex);
    if (outcome === 'saved') confirmed.noteChoice(today, choiceIndex);
  },

  async ask({ phone, stores, confirmed }, answers) {
    phone.switches.setState({ answers });
    await stores().chat.getState().send('Who is Tlaloc?');
    confirmed.noteAnswers(stores().chat.getState().conversation?.exchanges ?? []);
  },

  async askAndCrash({ phone, app, stores }) {
    const answer = holdBack(phone.askServer, 'ask');
    const sending = stores().chat.getState().send('Who is Tlaloc?');
    await Promise.race([answer.called, sending]);
    await app.getState().launch();
    answer.release(null);
    await sending;
    phone.askServer.ask.mockRestore();
  },

  async import({ phone, stores, confirmed }, days) {
    const backup = backupOf(phone, { days, conversations: 1 });
    phone.files.toPick = JSON.stringify(backup);
    const summary = await stores().backup.getState().importFile();
    for (const { localDate, choiceIndex } of backup.practice) {
      if (summary) confirmed.noteChoice(localDate, choiceIndex);
      else confirmed.noteUnconfirmedChoice(localDate, choiceIndex);
    }
    if (summary) confirmed.noteAnswers(backup.conversations[0].exchanges);
  },

  newConversation: ({ stores }) => stores().chat.getState().startNew(),
  moveClock: ({ phone }, hours) => passTime(phone, hours * HOUR),
  fly: (_run, zone) => setTimeZone(zone),
  foreground: ({ stores }) => stores().refresh(),
  failWrite: ({ disk }, after) => (disk.writesBeforeFailure = after),
  restart: ({ app }) => app.getState().launch(),
};

const step = (name, argument = fc.constant(null)) => fc.tuple(fc.constant(name), argument);
const anyStep = fc.oneof(
  step('choose', fc.nat(2)),
  step('ask', fc.constantFrom('answer', 'answer', '429', 'refusal')),
  step('askAndCrash'),
  step('import', fc.integer({ min: 1, max: 6 })),
  step('newConversation'),
  step('moveClock', fc.integer({ min: -48, max: 72 })),
  step('fly', fc.constantFrom(...ZONES)),
  step('foreground'),
  step('failWrite', fc.nat(3)),
  step('restart'),
);

function createModel() {
  /** By date, the choices that may stand: one, or more if an interrupted import came first. */
  const possible = new Map();
  const dates = new Set();
  const answers = new Map();

  function noteUnconfirmedChoice(date, choiceIndex) {
    if (!dates.has(date)) possible.set(date, [...(possible.get(date) ?? []), choiceIndex]);
  }
  function noteChoice(date, choiceIndex) {
    noteUnconfirmedChoice(date, choiceIndex);
    dates.add(date);
  }
  function noteAnswers(exchanges) {
    for (const exchange of exchanges) {
      const { id } = exchange.question;
      if (exchange.status === 'sent' && !answers.has(id)) answers.set(id, exchange);
    }
  }
  return { possible, dates, answers, noteChoice, noteUnconfirmedChoice, noteAnswers };
}

function failingOnce(storage) {
  const disk = { writesBeforeFailure: Infinity };
  const { multiSet } = storage;
  storage.multiSet = (pairs) => {
    disk.writesBeforeFailure -= 1;
    return disk.writesBeforeFailure === -1
      ? Promise.reject(new Error('Disk full'))
      : multiSet(pairs);
  };
  return disk;
}

async function readEverything({ practice, conversations, chat }) {
  await practice.getState().loadHistory();
  await conversations.getState().load();
  await conversations.getState().loadMore();
  const exchanges = [];
  for (const { key } of conversations.getState().listed) {
    await chat.getState().open(key);
    exchanges.push(...chat.getState().conversation.exchanges);
  }
  return { entries: entriesIn(practice.getState().years), exchanges };
}

test('nothing that the user saw confirmed is ever lost or changed', async () => {
  const live = async (sequence) => {
    setTimeZone(ZONES[0]);
    const phone = await onboardedPhone({ at: '2025-12-31T20:00' });
    const disk = failingOnce(phone.storage);
    const { app } = await launchStores(phone);
    const confirmed = createModel();
    const run = { phone, disk, app, confirmed, stores: () => app.getState().stores };
    for (const [name, argument] of sequence) await steps[name](run, argument);

    const { entries, exchanges } = await readEverything(await app.getState().launch());
    const dates = entries.map(({ localDate }) => localDate);
    expect(dates).toEqual([...new Set([...dates, ...confirmed.dates])]);
    for (const { localDate, choiceIndex } of entries) {
      expect(confirmed.possible.get(localDate)).toContain(choiceIndex);
    }
    expect(exchanges).toEqual(expect.arrayContaining([...confirmed.answers.values()]));
  };
  await fc.assert(fc.asyncProperty(fc.array(anyStep, { maxLength: 60, size: 'max' }), live), {
    ...SEEDED,
    numRuns: 50,
  });
});
