import { expect, it } from 'vitest';
import { post, serve } from '../../test/harness';
import { codeIn, startSmtp } from '../../test/smtp';
import { codeMailer } from './mail';

const email = 'ada@example.com';

const mailingThrough = (url, options = {}) =>
  serve({
    access: { mode: 'hosted', sendCode: codeMailer(url, 'Gym <gym@example.com>') },
    ...options,
  });

it('signs in with a code that arrived by SMTP over TLS', async () => {
  const { inbox, url } = await startSmtp();
  const server = await mailingThrough(url);
  expect((await post(server, '/auth/email', { email: ' ADA@example.com' })).statusCode).toBe(204);
  expect(inbox).toMatchObject([{ from: 'gym@example.com', to: [email], secure: true }]);
  const answer = await post(server, '/auth/verify', { email, code: codeIn(inbox[0]) });
  expect(Object.keys(answer.json())).toEqual(['token', 'userId']);
});

const WITHOUT_TLS = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true };

it.each([
  ['offers no TLS', WITHOUT_TLS],
  ['has a certificate that nobody vouches for', {}],
])('sends nothing to a server that %s', async (_, options) => {
  const { inbox, strictUrl } = await startSmtp(options);
  const answer = await post(await mailingThrough(strictUrl), '/auth/email', { email });
  expect([answer.statusCode, inbox]).toEqual([502, []]);
});

it('uses a plain relay when told to', async () => {
  const { inbox, strictUrl } = await startSmtp(WITHOUT_TLS);
  await post(await mailingThrough(`${strictUrl}?requireTLS=false`), '/auth/email', { email });
  expect(inbox).toMatchObject([{ to: [email], secure: false }]);
});

it('logs why mail failed, without the address that the mail server quoted', async () => {
  const { url } = await startSmtp({
    onRcptTo: ({ address }, _, done) => done(new Error(`No mailbox ${address}`)),
  });
  let log = '';
  const stream = { write: (line) => (log += line) };
  await post(await mailingThrough(url, { log: { level: 'info', stream } }), '/auth/email', {
    email,
  });
  expect(log).toContain('EENVELOPE');
  expect(log).not.toContain(email);
});
