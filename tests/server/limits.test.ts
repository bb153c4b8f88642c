import { ANSWER, failure, REQUEST, startServer } from './harness';

const BEHIND_PROXY = { TRUSTED_PROXIES: '127.0.0.1/32' };
// Addresses reserved for documentation. They appear only in a header.
const ANA = '192.0.2.1';
const BEN = '192.0.2.2';
const CRUZ = '192.0.2.3';
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Stops the clock that the limits read, so a slow machine cannot outlast a minute. */
function setClock(ms: number) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2026, 0, 1) + ms);
}

beforeEach(() => setClock(0));
afterEach(() => jest.restoreAllMocks());

describe.each([
  { route: '/ask', prefix: 'ASK', valid: REQUEST, ok: 200 },
  { route: '/report', prefix: 'REPORT', valid: { text: ANSWER }, ok: 204 },
])('$route', ({ route, prefix, valid, ok }) => {
  const perMinute = `${prefix}_LIMIT_PER_MINUTE`;
  const perDay = `${prefix}_LIMIT_PER_DAY`;
  const overall = `${prefix}_LIMIT_OVERALL_PER_DAY`;

  /** Gives a function that posts once for each caller, in turn, and returns the statuses. */
  async function serve(settings: Record<string, string>) {
    const server = await startServer({ settings: { ...BEHIND_PROXY, ...settings } });
    return async (callers: string[], body: unknown = valid) => {
      const statuses = [];
      for (const caller of callers) {
        const { status } = await server.post(route, body, { 'x-forwarded-for': caller });
        statuses.push(status);
      }
      return statuses;
    };
  }

  test.each([perMinute, perDay])('%s stops one caller and not the next', async (limit) => {
    const postFrom = await serve({ [limit]: '2' });

    expect(await postFrom([ANA, ANA, ANA, BEN])).toEqual([ok, ok, 429, ok]);
  });

  test('the overall limit stops everyone', async () => {
    const postFrom = await serve({ [overall]: '2' });

    expect(await postFrom([ANA, BEN, CRUZ])).toEqual([ok, ok, 429]);
  });

  test.each([
    [perMinute, MINUTE_MS - 1, 429],
    [perMinute, MINUTE_MS, ok],
    [perDay, DAY_MS - 1, 429],
    [perDay, DAY_MS, ok],
    [overall, DAY_MS - 1, 429],
    [overall, DAY_MS, ok],
  ])('with %s used up, a request %d ms later gets %d', async (limit, laterMs, status) => {
    const postFrom = await serve({ [limit]: '1' });
    await postFrom([ANA]);

    setClock(laterMs);

    expect(await postFrom([ANA])).toEqual([status]);
  });

  test('invalid requests count towards the caller’s minute', async () => {
    const postFrom = await serve({ [perMinute]: '1' });

    expect(await postFrom([ANA, ANA], '{')).toEqual([400, 429]);
  });

  test('invalid requests leave the overall budget alone', async () => {
    const postFrom = await serve({ [overall]: '1' });
    await postFrom([ANA, ANA], {});

    expect(await postFrom([BEN])).toEqual([ok]);
  });

  test.each([perMinute, perDay])(
    'requests over %s leave the overall budget alone',
    async (limit) => {
      const postFrom = await serve({ [limit]: '1', [overall]: '2' });

      expect(await postFrom([ANA, ANA, ANA, BEN])).toEqual([ok, 429, 429, ok]);
    },
  );

  test('IPv6 addresses in one /64 are one caller', async () => {
    const postFrom = await serve({ [perMinute]: '1' });
    const callers = ['2001:db8:0:1::1', '2001:DB8:0:1:ffff::2', '2001:db8:0:2::1'];

    expect(await postFrom(callers)).toEqual([ok, 429, ok]);
  });

  test('IPV6_PREFIX_LENGTH widens what counts as one caller', async () => {
    const postFrom = await serve({ [perMinute]: '1', IPV6_PREFIX_LENGTH: '56' });

    expect(await postFrom(['2001:db8:0:1::1', '2001:db8:0:2::1'])).toEqual([ok, 429]);
  });

  test('an IPv4 address written as IPv6 is the same caller', async () => {
    const postFrom = await serve({ [perMinute]: '1' });

    expect(await postFrom([ANA, `::ffff:${ANA}`, `::ffff:${BEN}`])).toEqual([ok, 429, ok]);
  });

  test.each(['', '198.51.100.0/24'])(
    'a forwarded address is ignored when TRUSTED_PROXIES is "%s"',
    async (proxies) => {
      const postFrom = await serve({ [perMinute]: '1', TRUSTED_PROXIES: proxies });

      expect(await postFrom([ANA, BEN])).toEqual([ok, 429]);
    },
  );

  test('only the address that the trusted proxy added is believed', async () => {
    const postFrom = await serve({ [perMinute]: '1' });

    expect(await postFrom([`${BEN}, ${ANA}`, `${CRUZ}, ${ANA}`])).toEqual([ok, 429]);
  });

  test('a limited caller is told when to come back', async () => {
    const server = await startServer({ settings: { [perMinute]: '1' } });
    await server.post(route, valid);

    const { headers } = await server.post(route, valid);

    expect(headers.get('retry-after')).toBe('60');
  });
});

test('the client rejects a limited question', async () => {
  const server = await startServer({ settings: { ASK_LIMIT_PER_DAY: '1' } });
  await server.ask();

  await expect(server.ask()).rejects.toMatchObject(failure(429, 'rate_limited'));
});

test('questions sent at once cannot overdraw the budget', async () => {
  const server = await startServer({ settings: { ASK_LIMIT_OVERALL_PER_DAY: '3' } });

  await Promise.allSettled(Array.from({ length: 8 }, () => server.ask()));

  expect(server.modelCalls).toHaveLength(3);
});

test('a caller who is out of questions can still report an answer', async () => {
  const server = await startServer({
    settings: { ASK_LIMIT_PER_MINUTE: '1', ASK_LIMIT_PER_DAY: '1' },
  });
  await server.ask();

  await expect(server.report()).resolves.toBeUndefined();
});
