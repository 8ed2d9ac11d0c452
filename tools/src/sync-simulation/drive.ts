import type { Storage } from '@tracker/client/environment';
import { memoryStorage } from '@tracker/client/memory';
import type { World } from './world';

/** A device's storage. Keys are written one by one in any order, as on iOS. */
export class Drive {
  readonly values = new Map<string, string>();
  isFull = false;
  /** The app is killed in place of the write that brings this to zero. */
  writesUntilKill = Infinity;

  constructor(private readonly world: World) {}

  /** Storage for one run of the app. Once that is killed, its calls never return. */
  mount(run: { wait(delayMs: number): Promise<void>; kill(): void }): Storage {
    const { dice, tally } = this.world;

    const eachInTurn = async <Item>(items: Item[], write: (item: Item) => void) => {
      for (const item of dice.shuffle(items)) {
        await run.wait(dice.between(0, 20));
        if (--this.writesUntilKill === 0) {
          tally['kills between two storage writes']++;
          run.kill();
          await run.wait(0);
        }
        write(item);
      }
    };

    return {
      ...memoryStorage(this.values),
      multiRemove: (keys) => eachInTurn(keys, (key) => this.values.delete(key)),
      multiSet: (pairs) =>
        eachInTurn(pairs, ([key, value]) => {
          if (!this.isFull) return void this.values.set(key, value);
          tally['writes refused by a full disk']++;
          throw new Error('The disk is full');
        }),
    };
  }

  corruptOneValue() {
    const { dice, tally } = this.world;
    const intact = [...this.values].filter(([key]) => /\/(shard\/|journal\/|head$)/.test(key));
    if (!intact.length) return;
    const [key, text] = dice.pick(intact);
    this.values.set(key, text.slice(0, dice.between(0, Math.max(0, text.length - 1))));
    tally['values corrupted']++;
  }
}
