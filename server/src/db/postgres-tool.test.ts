import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { TLSSocket } from 'node:tls';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { runToEnd } from '../../test/command';
import { onPostgres, tempFolder } from '../../test/databases';
import { backUp, markRestored } from './backup';

const SELF_SIGNED = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout key -out crt';
const ignore = () => undefined;

/** Puts TLS, with a certificate for `localhost` that nobody vouches for, in front of a database. */
async function behindTls(database) {
  const folder = tempFolder();
  execFileSync('openssl', SELF_SIGNED.split(' '), { cwd: folder, stdio: 'ignore' });
  const [key, cert] = ['key', 'crt'].map((name) => readFileSync(join(folder, name)));
  const { host, port } = new pg.Client(database);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const front = createServer((socket) =>
    socket.on('error', ignore).once('data', (request) => {
      const asksForTls = request.length === 8;
      if (!asksForTls) return socket.destroy();
      socket.write('S');
      const secure = new TLSSocket(socket, { isServer: true, key, cert });
      return pipeline(secure, connect(target), secure, ignore);
    }),
  ).listen(0, '127.0.0.1');
  await once(front, 'listening');
  onTestFinished(() => void front.close());

  const authority = join(folder, 'crt');
  const urlWith = (query, hostname = 'localhost') =>
    Object.assign(new URL(database), {
      hostname,
      port: front.address().port,
      search: query.replace('CA', authority),
    }).href;
  return { urlWith, authority, file: join(folder, 'backup') };
}

const works = (attempt) =>
  attempt.then(
    () => true,
    () => false,
  );

onPostgres((newDatabase) => {
  it('backs up by exactly the URLs that it serves by', async () => {
    const { urlWith, file } = await behindTls(await newDatabase());
    for (const [at, [isGood, query, hostname]] of [
      [true, 'sslmode=no-verify'],
      [true, 'ssl=no-verify'],
      [true, 'sslmode=require&uselibpqcompat=true&statement_timeout=9000'],
      [true, 'sslmode=verify-full&sslrootcert=CA'],
      [true, 'sslmode=verify-ca&sslrootcert=CA&uselibpqcompat=true', '127.0.0.1'],
      [false, 'sslmode=require'],
      [false, 'ssl=true'],
      [false, ''],
    ].entries()) {
      const url = urlWith(query, hostname);
      const outcomes = [await works(markRestored(url)), await works(backUp(url, file + at))];
      expect(outcomes, query).toEqual([isGood, isGood]);
    }
  });

  it('backs up from a database whose authority only Node knows', async () => {
    const { urlWith, authority, file } = await behindTls(await newDatabase());
    const settings = {
      DATABASE_URL: urlWith('sslmode=verify-full'),
      NODE_EXTRA_CA_CERTS: authority,
    };
    expect(await runToEnd(['backup', file], settings)).toEqual({ status: 0, errors: '' });
  });
});
