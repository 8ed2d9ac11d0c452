import { backoffMs } from '../backoff';
import type { Environment } from '../environment';
import { faultOf } from '../fault';
import type { Disk, Update } from './disk';

/** Larger updates, such as pulled pages and imports, go straight to their shards. */
const MAX_STEP_ENTRIES = 300;

const join = (updates: readonly Update[]): Update => ({
  entries: updates.flatMap(({ entries }) => entries),
  shards: new Map(updates.flatMap(({ shards }) => Array.from(shards))),
  head: Object.assign({}, ...updates.map(({ head }) => head)),
});

/** How many updates from the front fit in one step of the journal. */
function countFitting(updates: readonly Update[]) {
  let entries = 0;
  const excess = updates.findIndex(
    (update) => (entries += update.entries.length) > MAX_STEP_ENTRIES,
  );
  return excess < 0 ? updates.length : excess;
}

/** Stores updates in order, and keeps trying when the disk refuses. */
export class Saver {
  private readonly waiting: Update[] = [];
  private running: Promise<boolean> | undefined;
  private cancelRetry: (() => void) | undefined;
  private failures = 0;
  private mayFold = true;
  private isClosed = false;

  constructor(
    private readonly disk: Disk,
    private readonly environment: Pick<Environment, 'clock' | 'random' | 'reportError'>,
    private readonly onFailingChanged: (isFailing: boolean) => void,
  ) {}

  /** `mayFold` is false while the athlete trains, when a write must stay small. */
  save(update: Update, mayFold: boolean) {
    this.waiting.push(update);
    this.mayFold = mayFold;
    void this.flush();
  }

  /** Resolves to whether everything given so far is stored. */
  flush() {
    return (this.running ??= this.run());
  }

  /** Makes a last try, and resolves once nothing more will be written. */
  async close() {
    await this.flush();
    this.isClosed = true;
    this.cancelRetry?.();
  }

  private async run() {
    this.cancelRetry?.();
    // Lets the rest of this tick's updates join the same write.
    await Promise.resolve();
    try {
      for (let write = this.nextWrite(); write; write = this.nextWrite()) await write;
      if (this.failures) this.onFailingChanged(false);
      this.failures = 0;
    } catch (error) {
      this.retryLater(error);
    }
    this.running = undefined;
    return !this.waiting.length;
  }

  /** Repair comes first, or a write could take the place of a damaged value and be removed with it. */
  private nextWrite() {
    const { disk, mayFold } = this;
    if (this.isClosed) return undefined;
    if (disk.needsRepair) return disk.repair();
    if (this.waiting.length || (mayFold && disk.hasLongJournal)) return this.writeUpdates();
    return mayFold && disk.hasUnsavedOutlines ? disk.saveOutlines() : undefined;
  }

  private async writeUpdates() {
    const fitting = countFitting(this.waiting);
    const [first] = this.waiting;
    if (fitting) await this.disk.append(join(this.waiting.slice(0, fitting)));
    else await this.disk.fold(first);
    if (first) this.waiting.splice(0, fitting || 1);
  }

  private retryLater(error: unknown) {
    if (this.isClosed) return;
    const { clock, random, reportError } = this.environment;
    if (++this.failures === 1) {
      reportError(faultOf('Saving failed', error));
      this.onFailingChanged(true);
    }
    this.cancelRetry = clock.after(backoffMs(this.failures, random()), () => void this.flush());
  }
}
