import { cacheAfterCheck, decideEntitlement } from '../../../lib/subscription/entitlement';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const now = new Date('2026-06-01T12:00:00Z');
const ago = (ms) => new Date(now.getTime() - ms).toISOString();

const ACTIVE = { status: 'active', expiresAt: null };
const NONE = { status: 'none' };
const UNREACHABLE = { status: 'unreachable' };
const cached = (status, age) => ({
  status,
  checkedAt: ago(age),
  trialEndsAt: ago(23 * DAY),
  expiresAt: null,
});

// prettier-ignore
const CASES = [
  // name                                       first launch  store        cache                            result
  ['a subscriber',                              30 * DAY,     ACTIVE,      null,                            'active'],
  ['a subscriber during the trial',             DAY,          ACTIVE,      null,                            'active'],
  ['a subscriber cached as expired',            30 * DAY,     ACTIVE,      cached('expired', HOUR),         'active'],
  ['the first moment',                          0,            NONE,        null,                            'trial'],
  ['the last moment of day 7',                  7 * DAY - 1,  NONE,        null,                            'trial'],
  ['exactly 7 days',                            7 * DAY,      NONE,        null,                            'expired'],
  ['the trial, offline',                        DAY,          UNREACHABLE, null,                            'trial'],
  ['the trial, before the store answers',       DAY,          null,        null,                            'trial'],
  ['offline, checked just now',                 30 * DAY,     UNREACHABLE, cached('active', 0),             'grace'],
  ['offline, checked exactly 72 hours ago',     30 * DAY,     UNREACHABLE, cached('active', 72 * HOUR),     'grace'],
  ['offline, checked just over 72 hours ago',   30 * DAY,     UNREACHABLE, cached('active', 72 * HOUR + 1), 'expired'],
  ['offline, clock set back before the check',  30 * DAY,     UNREACHABLE, cached('active', -1),            'expired'],
  ['offline, cached as a trial that has ended', 8 * DAY,      UNREACHABLE, cached('trial', 2 * DAY),        'expired'],
  ['offline, cached as expired',                30 * DAY,     UNREACHABLE, cached('expired', HOUR),         'expired'],
  ['offline, nothing cached',                   30 * DAY,     UNREACHABLE, null,                            'expired'],
  ['expired, clock set back into the trial',    DAY,          NONE,        cached('expired', -7 * DAY),     'expired'],
  ['lapsed, though cached as active',           30 * DAY,     NONE,        cached('active', HOUR),          'expired'],
  ['no answer yet, cached as active',           30 * DAY,     null,        cached('active', HOUR),          'grace'],
  ['no answer yet, nothing cached',             30 * DAY,     null,        null,                            'checking'],
];

test.each(CASES)('%s', (_name, sinceFirstLaunch, answer, cache, status) => {
  expect(
    decideEntitlement({ now, firstLaunchAt: ago(sinceFirstLaunch), answer, cache }).status,
  ).toBe(status);
});

test.each([
  [0, 7],
  [DAY, 6],
  [7 * DAY - 1, 1],
  [-30 * DAY, 7],
])('%i ms after the first launch, %i trial days are left', (age, daysLeft) => {
  expect(decideEntitlement({ now, firstLaunchAt: ago(age), answer: NONE, cache: null })).toEqual({
    status: 'trial',
    daysLeft,
  });
});

test('the cache keeps the trial running when the profile cannot be read', () => {
  const cache = { ...cached('trial', HOUR), trialEndsAt: ago(-DAY) };
  expect(decideEntitlement({ now, firstLaunchAt: null, answer: NONE, cache }).status).toBe('trial');
});

test.each(['trial', 'active', 'expired'])(
  'a failed check never moves checkedAt of “%s”',
  (status) => {
    const cache = cached(status, DAY);
    const after = cacheAfterCheck({
      now,
      firstLaunchAt: ago(30 * DAY),
      answer: UNREACHABLE,
      cache,
    });
    expect(after.checkedAt).toBe(cache.checkedAt);
  },
);
