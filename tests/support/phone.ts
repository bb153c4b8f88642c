import { sampleHistory } from '../../dev/sample-history';
import { createMemoryPhone } from '../../dev/stand-ins/memory-phone';
import { localDateAt } from '../../lib/calendar/date';
import { NO_BIRTH_DETAILS } from '../../lib/profile/birth-details';
import { createAppStore } from '../../lib/stores/app-store';
import { createStores } from '../../lib/stores/create-stores';
import { sampleCorpus } from './sample-corpus';

/** 6 Xochitl */
export const TODAY = '2026-01-02';
export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

let corpus;

/** A phone on which Citlali has never run. */
export function newPhone(localTime = `${TODAY}T09:00`) {
  const phone = createMemoryPhone(() => (corpus ??= sampleCorpus()));
  phone.clock.set(new Date(localTime));
  return phone;
}

/** The real stores over a phone, for arranging what an earlier run left on it. */
export function storesOn(phone) {
  return createStores(phone, new AbortController().signal);
}

export async function onboardedPhone({ at = undefined, ...changes } = {}) {
  const phone = newPhone(at);
  const profile = storesOn(phone).profile.getState();
  await profile.finishOnboarding(NO_BIRTH_DETAILS);
  await profile.change({ aiConsent: true, ...changes });
  return phone;
}

/** Starts the app without its screens. */
export async function launchStores(phone) {
  const app = createAppStore(phone);
  return { ...(await app.getState().launch()), app };
}

export function passTime(phone, ms) {
  phone.clock.set(new Date(phone.clock.now().getTime() + ms));
}

export function backupOf(phone, options) {
  return sampleHistory({ today: localDateAt(phone.clock.now()), newId: phone.newId, ...options });
}

export function importInto(phone, backup) {
  phone.files.toPick = typeof backup === 'string' ? backup : JSON.stringify(backup);
  const store = storesOn(phone).backup;
  return store
    .getState()
    .importFile()
    .then((summary) => ({ summary, problem: store.getState().problem }));
}

export async function exportFrom(phone) {
  await storesOn(phone).backup.getState().exportFile();
  return phone.files.shared;
}

export function stored(phone, key) {
  return JSON.parse(phone.values.get(key)).data;
}

export function storedKeys(phone, prefix) {
  return [...phone.values.keys()].filter((key) => key.startsWith(prefix)).sort();
}

export function storedEntries(phone) {
  return storedKeys(phone, 'practice/').flatMap((key) => stored(phone, key));
}

/** Makes a service's method wait until the test releases it with a result. */
export function holdBack(service, method) {
  let release;
  let noteCall;
  const result = new Promise((resolve) => (release = resolve));
  const called = new Promise((resolve) => (noteCall = resolve));
  jest.spyOn(service, method).mockImplementationOnce((...args) => {
    noteCall(args);
    return result;
  });
  return { called, release };
}

/** Lets everything that is not waiting for the test run to its end. */
export function settle() {
  return new Promise((resolve) => setImmediate(resolve));
}
