import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import SQLite from 'better-sqlite3';
import { expect, it } from 'vitest';
import { newSqlite } from '../../test/databases';
import { aWorkout, NOW, post, serveHosted, signIn } from '../../test/harness';
import { eventually } from '../../test/reports';
import { deleteAccount } from '../auth/deletion';

/** Accounts whose records were written and rewritten in turn, so that they share pages that split. */
async function crowded() {
  const database = await newSqlite();
  const server = await serveHosted({ database });
  const athletes = [];
  for (let at = 0; at < 8; at++) {
    const [email, mark] = [`athlete${at}@example.com`, `Secret of ${at}`];
    const device = await signIn(server, email);
    await post(server, '/auth/email', { email });
    athletes.push({ ...device, mark, traces: [email, mark, device.userId] });
  }
  for (let round = 0; round < 30; round++)
    await Promise.all(
      athletes.map(({ push, mark }) =>
        push(
          ...Array.from({ length: 20 }, (_, at) =>
            aWorkout(`w${(at * 7 + round * 13) % 150}`, {
              name: mark,
              padding: 'x'.repeat((at * 37 + round * 101) % 400),
              updatedAt: NOW + round,
            }),
          ),
        ),
      ),
    );

  function readable({ traces }) {
    const folder = dirname(database);
    const files = readdirSync(folder).map((name) => readFileSync(join(folder, name)));
    return traces.filter((trace) => files.some((bytes) => bytes.includes(trace)));
  }
  return { database, server, athletes, readable };
}

it('leaves nothing of deleted accounts in the files of a running server', async () => {
  const { athletes, readable } = await crowded();
  const [kept, ...leaving] = athletes;
  for (const athlete of leaving) {
    expect(readable(athlete)).toEqual(athlete.traces);
    await athlete.call('DELETE', '/account');
  }
  await eventually(() => expect(leaving.flatMap(readable)).toEqual([]));
  expect(await kept.pullAll()).toHaveLength(150);
});

it('scrubs once a backup has stopped reading, and answers meanwhile', async () => {
  const { database, athletes, readable } = await crowded();
  const backup = new SQLite(database).exec('begin; select count(*) from records');
  expect((await athletes[0].call('DELETE', '/account')).statusCode).toBe(204);
  expect(readable(athletes[0])).not.toEqual([]);
  backup.close();
  await eventually(() => expect(readable(athletes[0])).toEqual([]));
});

it('scrubs at its start what the last server did not get to', async () => {
  const { database, server, athletes, readable } = await crowded();
  for (const { userId } of athletes) await deleteAccount(server, userId);
  await serveHosted({ database });
  expect(athletes.flatMap(readable)).toEqual([]);
});
