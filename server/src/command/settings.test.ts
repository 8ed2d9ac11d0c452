import { expect, it } from 'vitest';
import { hostedSettings, localSettings } from './settings';

const MAIL = { SMTP_URL: 'smtp://127.0.0.1:2525', MAIL_FROM: 'gym@example.com' };
const DATABASE_URL = 'postgresql://localhost/tracker';

it('keeps local mode off the hosted database', () => {
  expect(localSettings({ DATABASE_URL, PORT: '' }, '/data')).toMatchObject({
    port: 3000,
    database: '/data/tracker.sqlite',
  });
  expect(hostedSettings({ ...MAIL, DATABASE_URL }, '/data').database).toBe(DATABASE_URL);
});

it('reads DATA_DIR from where the command was typed', () => {
  const settings = localSettings({ DATA_DIR: 'mine', INIT_CWD: '/home/ada', PORT: '0' }, '/data');
  expect(settings).toMatchObject({ port: 0, database: '/home/ada/mine/tracker.sqlite' });
});

it.each([
  [{}, 'loopback'],
  [{ HOST: '127.0.0.1' }, 'loopback'],
  [{ HOST: '0.0.0.0', TRUST_PROXY: '172.18.0.0/16' }, '172.18.0.0/16'],
  [{ HOST: '0.0.0.0', TRUST_PROXY: 'none' }, undefined],
])('with %o believes the proxy %s', (env, proxy) => {
  expect(hostedSettings({ ...MAIL, ...env }, '/data').trustProxy).toBe(proxy);
});

it.each([
  [{ SMTP_URL: '', MAIL_FROM: '' }, /^SMTP_URL must be set.*\nMAIL_FROM must be set/],
  [{ PORT: 'eighty' }, /^PORT must be a whole number/],
  [
    { DATABASE_URL: 'mysql://ada:secret@localhost' },
    /^DATABASE_URL must be a postgresql:\/\/ address$/,
  ],
  [{ MODEL_URL: 'http://127.0.0.1:8080/v1' }, /^MODEL_NAME must be set/],
  [{ HOST: '0.0.0.0' }, /^TRUST_PROXY must be set together with HOST/],
  [{ MODEL_URL: 'http://ada:secret@127.0.0.1' }, /^MODEL_URL must hold no [^@]* MODEL_KEY$/],
  [{ MODEL_URL: 'http://127.0.0.1/v1?key=secret' }, /^MODEL_URL must hold no [^=]* MODEL_KEY$/],
  [{ MODEL_KEY: 'two\nlines' }, /^MODEL_KEY must be one word of plain characters$/],
  [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY must list/],
])('refuses to host with %o', (env, message) => {
  expect(() => hostedSettings({ ...MAIL, ...env }, '/data')).toThrow(message);
});
