import { DAY_MS, MINUTE_MS } from '@tracker/domain/calendar';
import { expect, it } from 'vitest';
import { onEachDatabase } from '../../test/databases';
import { deviceOf, NOW, post, serve, serveHosted, signIn } from '../../test/harness';
import { CODE_MINUTES, MAX_LIVE_CODES } from './codes';
import { QUOTAS } from './quotas';

const email = 'ada@example.com';

const ask = (server, address = email, more = {}) =>
  post(server, '/auth/email', { email: address }, more);
const verify = async (server, code, address = email, more = {}) =>
  (await post(server, '/auth/verify', { email: address, code }, more)).statusCode;
// These addresses are only labels on injected requests.
const network = (number) => ({ remoteAddress: `198.51.100.${number}` });
const times = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

onEachDatabase((newDatabase) => {
  async function withCodeSent() {
    const server = await serveHosted({ database: await newDatabase() });
    await ask(server);
    return { server, code: server.codes.get(email) };
  }

  it('takes a code once, even when it is sent several times together', async () => {
    const { server, code } = await withCodeSent();
    expect((await times(4, () => verify(server, code))).sort()).toEqual([200, 400, 400, 400]);
  });

  it("refuses the local code, another address's code, and every code once one is used", async () => {
    const { server, code } = await withCodeSent();
    expect(await verify(server, '000000')).toBe(400);
    expect(await verify(server, code, 'bob@example.com')).toBe(400);
    await ask(server);
    expect(await verify(server, code)).toBe(200);
    expect(await verify(server, server.codes.get(email))).toBe(400);
  });

  it('lets a code expire', async () => {
    const { server, code } = await withCodeSent();
    server.clock.set(NOW + CODE_MINUTES * MINUTE_MS);
    expect(await verify(server, code)).toBe(400);
  });

  it.each([
    [QUOTAS.guessesPerAsker.max - 1, 200],
    [QUOTAS.guessesPerAsker.max, 429],
  ])('answers the right code after %i wrong ones with %i', async (wrong, status) => {
    const { server, code } = await withCodeSent();
    await times(wrong, () => verify(server, '000000'));
    expect(await verify(server, code)).toBe(status);
  });

  it('counts the codes for an address across servers, and sends again after the wait', async () => {
    const database = await newDatabase();
    const servers = [await serveHosted({ database }), await serveHosted({ database })];
    const { max, windowMs } = QUOTAS.codesPerAsker;
    for (let turn = 0; turn < max; turn++) {
      expect((await ask(servers[turn % 2])).statusCode).toBe(204);
    }
    const refused = await ask(servers[1]);
    expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '900']);
    expect(refused.json()).toEqual({ message: 'Too many tries. Try again in 15 min' });

    servers[1].clock.set(NOW + windowMs);
    expect((await ask(servers[1])).statusCode).toBe(204);
  });

  it("lets the owner in after a stranger's requests and guesses", async () => {
    const { server, code } = await withCodeSent();
    await times(20, () => ask(server, email, network(1)));
    await times(20, () => verify(server, '000000', email, network(1)));
    expect(await verify(server, code, email, network(2))).toBe(200);

    await ask(server);
    expect(server.codes.get(email)).toMatch(/^\d{6}$/);
    expect(await verify(server, server.codes.get(email))).toBe(200);
  });

  it('bounds the mail and the guesses that many networks aim at an address, and lets its owner in', async () => {
    const server = await serveHosted({ database: await newDatabase() });
    const inbox = new Set();
    for (let number = 0; number < 3 * MAX_LIVE_CODES; number++) {
      await ask(server, email, network(number));
      inbox.add(server.codes.get(email));
    }
    expect(inbox.size).toBe(MAX_LIVE_CODES);

    const guesses = await times(40, (number) =>
      post(server, '/auth/verify', { email, code: '000000' }, network(number)),
    );
    const lookedAt = guesses.filter((answer) => /wrong or has expired/.test(answer.body));
    expect(lookedAt.length * inbox.size).toBe(QUOTAS.shortCodeGuesses.max);
    expect(await verify(server, server.codes.get(email))).toBe(400);

    await ask(server);
    const long = server.codes.get(email);
    await times(40, (number) => verify(server, '0'.repeat(12), email, network(number)));
    expect([long.length, await verify(server, long)]).toEqual([12, 200]);

    server.clock.set(NOW + DAY_MS);
    await ask(server);
    expect(server.codes.get(email)).toHaveLength(6);
  });

  it('neither uses up codes nor spoils the delivered one while mail is down', async () => {
    const { server, code } = await withCodeSent();
    const { sendCode } = server.access;
    server.access.sendCode = () => Promise.reject(new Error('Connection refused'));
    for (let turn = 0; turn <= QUOTAS.codesPerNetwork.max; turn++)
      expect((await ask(server)).statusCode).toBe(502);
    expect(await verify(server, code)).toBe(200);

    server.access.sendCode = sendCode;
    expect((await ask(server)).statusCode).toBe(204);
  });

  it('keeps neither a limit nor a code from a time when the clock was ahead', async () => {
    const server = await serveHosted({ database: await newDatabase() });
    server.clock.set(NOW + 365 * DAY_MS);
    await times(20, () => ask(server));
    server.clock.set(NOW);
    expect(await verify(server, server.codes.get(email))).toBe(400);
    expect((await ask(server)).statusCode).toBe(204);
  });

  it('opens one account for an address, whatever its case and spaces', async () => {
    const server = await serve({ database: await newDatabase() });
    const devices = await Promise.all([signIn(server), signIn(server, ' Ada@Example.COM ')]);
    expect(devices[0].userId).toBe(devices[1].userId);
    expect(devices[0].token).not.toBe(devices[1].token);
  });

  it('stores neither tokens nor codes', async () => {
    const server = await serveHosted({ database: await newDatabase() });
    const { token } = await signIn(server);
    await ask(server);
    const hashesIn = (table) => server.db.selectFrom(table).select('hash').execute();
    const stored = [...(await hashesIn('tokens')), ...(await hashesIn('sign_in_codes'))];
    expect(stored).toEqual(Array(2).fill({ hash: expect.stringMatching(/^[0-9a-f]{64}$/) }));
    expect(JSON.stringify(stored)).not.toContain(token);
  });

  it('does not let a token from the local code open a hosted server', async () => {
    const database = await newDatabase();
    const trial = await signIn(await serve({ database }));
    const onHosted = deviceOf(await serveHosted({ database }), trial);
    expect((await onHosted.call('GET', '/sync')).statusCode).toBe(401);
  });
});

it('takes only 000000 in local mode, and says what is wrong with an address', async () => {
  const server = await serve();
  expect(await verify(server, '123456')).toBe(400);
  expect((await ask(server, 'ada@example.com\r\nBcc: bob@example.com')).json()).toEqual({
    message: 'Enter an email address',
  });
});

it('caps the codes for an address in a day', async () => {
  const server = await serveHosted();
  const statuses = [];
  for (let turn = 0; turn <= QUOTAS.dailyCodesPerAsker.max; turn++) {
    server.clock.set(NOW + turn * QUOTAS.codesPerAsker.windowMs);
    statuses.push((await ask(server)).statusCode);
  }
  expect(statuses.indexOf(429)).toBe(QUOTAS.dailyCodesPerAsker.max);
});

it('caps the guesses from one network', async () => {
  const server = await serveHosted();
  await times(QUOTAS.guessesPerNetwork.max, (index) =>
    verify(server, '123456', `${index}${email}`),
  );
  expect(await verify(server, '123456')).toBe(429);
});

const forwardedFor = (chain) => ({ headers: { 'x-forwarded-for': chain } });

it.each([
  [
    'ignores X-Forwarded-For without a trusted proxy',
    undefined,
    (n) => forwardedFor(`192.0.2.${n}`),
    1,
  ],
  [
    'tells callers apart behind a trusted proxy',
    'loopback',
    (n) => forwardedFor(`192.0.2.${n}`),
    0,
  ],
  [
    "believes only the proxy's own entry",
    'loopback',
    (n) => forwardedFor(`192.0.2.${n}, 198.51.100.1`),
    1,
  ],
  ['counts an IPv6 /64 as one', undefined, (n) => ({ remoteAddress: `2001:db8::${n}` }), 1],
  [
    'tells mapped IPv4 addresses apart',
    undefined,
    (n) => ({ remoteAddress: `::ffff:192.0.2.${n}` }),
    0,
  ],
])('%s', async (_, trustProxy, from, refusals) => {
  const server = await serveHosted({ trustProxy });
  const answers = await times(QUOTAS.codesPerNetwork.max + 1, (n) =>
    ask(server, `${n}${email}`, from(n)),
  );
  expect(answers.filter(({ statusCode }) => statusCode === 429)).toHaveLength(refusals);
});

it.each([
  [
    'X-Forwarded-For came from outside TRUST_PROXY',
    { ...network(1), ...forwardedFor('192.0.2.1') },
  ],
  ['The proxy sent no X-Forwarded-For', {}],
])('logs once that %s', async (fault, from) => {
  const lines = [];
  const log = { level: 'warn', stream: { write: (line) => lines.push(JSON.parse(line).msg) } };
  const server = await serveHosted({ trustProxy: 'loopback', log });
  await ask(server, email, forwardedFor('192.0.2.1'));
  await ask(server, email, network(1));
  expect(lines).toEqual([]);
  await times(2, () => ask(server, email, from));
  expect(lines).toEqual([expect.stringContaining(fault)]);
});
