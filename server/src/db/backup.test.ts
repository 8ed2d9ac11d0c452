import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { onEachDatabase, tempFolder } from '../../test/databases';
import { aWorkout, deviceOf, serve, signIn } from '../../test/harness';
import { backUp, restore } from './backup';

onEachDatabase((newDatabase) => {
  async function backedUpWhileRunning() {
    const database = await newDatabase();
    const phone = await signIn(await serve({ database }));
    await phone.push(aWorkout('before'));
    const file = join(tempFolder(), 'backup');
    await backUp(database, file);
    await phone.push(aWorkout('after'));
    return { database, phone, file };
  }

  it('restores a backup under a new epoch, so that an old cursor skips nothing', async () => {
    const { phone, file } = await backedUpWhileRunning();
    const { epoch, cursor } = await phone.pull();
    const database = await newDatabase();
    await restore(database, file);

    const restored = deviceOf(await serve({ database }), phone);
    await restored.push(aWorkout('since'));
    const page = await restored.pull(cursor);
    expect(page.epoch).not.toBe(epoch);
    expect(page.records).toEqual([aWorkout('before'), aWorkout('since')]);
  });

  it('keeps a backup private, and writes over neither a backup nor a database', async () => {
    const { database, phone, file } = await backedUpWhileRunning();
    expect(statSync(file).mode & 0o077).toBe(0);
    const saved = readFileSync(file);
    await expect(backUp(database, file)).rejects.toThrow(/exists/);
    await expect(restore(database, file)).rejects.toThrow(/exists/);
    expect(readFileSync(file).equals(saved)).toBe(true);
    expect(await phone.pullAll()).toHaveLength(2);
  });

  it.each(['', 'Not a backup'])('refuses to restore a file that holds "%s"', async (content) => {
    const file = join(tempFolder(), 'backup');
    writeFileSync(file, content);
    await expect(restore(await newDatabase(), file)).rejects.toThrow(
      /not a|too short|valid archive/,
    );
  });
});
