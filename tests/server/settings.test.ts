import { readSettings } from '../../server/settings';

const KEY = { ASK_MODEL_API_KEY: 'made-up-key' };

test('with only a key, the server trusts no proxy and stops at 25 s', () => {
  expect(readSettings(KEY)).toMatchObject({ TRUSTED_PROXIES: [], ASK_DEADLINE_MS: 25_000 });
});

test('a blank variable takes its default', () => {
  expect(readSettings({ ...KEY, PORT: ' ' }).PORT).toBe(3000);
});

test('trusted proxies are a list of ranges of either family', () => {
  const settings = readSettings({ ...KEY, TRUSTED_PROXIES: '192.0.2.0/24, 2001:db8::/32' });

  expect(settings.TRUSTED_PROXIES).toEqual(['192.0.2.0/24', '2001:db8::/32']);
});

test.each([
  ['ASK_MODEL_API_KEY', undefined],
  ['ASK_MODEL_API_KEY', ' '],
  ['ASK_MODEL_BASE_URL', 'model.example'],
  ['PORT', '65536'],
  ['ASK_DEADLINE_MS', '30000'],
  ['ASK_LIMIT_PER_MINUTE', '0'],
  ['ASK_LIMIT_PER_DAY', 'many'],
  ['REPORT_LIMIT_OVERALL_PER_DAY', '1.5'],
  ['IPV6_PREFIX_LENGTH', '128'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '1'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['TRUSTED_PROXIES', '192.0.2.0/24,::/0'],
])('%s=%p is refused by name', (name, value) => {
  expect(() => readSettings({ ...KEY, [name]: value })).toThrow(`${name}:`);
});
