import { signIn } from '@tracker/client/account';
import { commit, whenSaved } from '@tracker/client/commit';
import { memoryStorage, memoryTokenStore } from '@tracker/client/memory';
import { selectLogbook, selectPhase, selectSyncStatus } from '@tracker/client/selectors';
import { createClient } from '@tracker/client/store';
import { syncNow } from '@tracker/client/sync/commands';
import { createBackend } from '@tracker/tools/sync-simulation/backend';
import { Timeline } from '@tracker/tools/sync-simulation/timeline';
import { expect, onTestFinished } from 'vitest';
import { onEachDatabase } from '../../server/test/databases';

export const NOW = Date.UTC(2027, 0, 6, 12);
export const ADA = 'ada@example.com';

const never = () => new Promise<never>(() => undefined);

/** The real client, on storage and a network that a test can break. */
class TestDevice {
  values = new Map<string, string>();
  tokenStore = memoryTokenStore();
  cachedFiles = ['export.zip'];
  requests = [];
  errors: Error[] = [];
  bytesWritten = 0;
  skewMs = 0;
  isOffline = false;
  isFull = false;
  /** The app is killed once it has written this many more keys. */
  writesLeft = Infinity;
  /** Stands between the client and the server. `pass` hands the request on. */
  intercept = (_request, pass) => pass();
  client;
  private runs = 0;

  constructor(
    private readonly id: string,
    private readonly world,
  ) {}

  get state() {
    return this.client.store.getState();
  }
  get logbook() {
    return selectLogbook(this.state);
  }
  get phase() {
    return selectPhase(this.state);
  }
  get status() {
    return selectSyncStatus(this.state);
  }
  get pushes() {
    return this.requests.filter(({ url }) => url === '/sync').map(({ body }) => JSON.parse(body));
  }

  dispatch(action) {
    return this.client.store.dispatch(action);
  }

  /** Waits for a thunk, letting time pass if it needs to. */
  run(thunk) {
    return this.world.timeline.until(this.dispatch(thunk));
  }

  /** Kills the app if it is running, and starts it. */
  async launch(overrides = {}) {
    const run = ++this.runs;
    const isAlive = () => run === this.runs && this.writesLeft > 0;
    const { timeline, backend } = this.world;
    const inTurn = (write) => async (items) => {
      for (const item of items) {
        if (!isAlive()) await never();
        write(item);
        this.writesLeft--;
      }
    };
    this.writesLeft = Infinity;
    this.client = createClient({
      storage: {
        ...memoryStorage(this.values),
        multiRemove: inTurn((key) => this.values.delete(key)),
        multiSet: inTurn(([key, value]) => {
          if (this.isFull) throw new Error('database or disk is full');
          this.bytesWritten += Buffer.byteLength(key + value);
          this.values.set(key, value);
        }),
        ...overrides,
      },
      tokenStore: this.tokenStore,
      eraseFiles: async () => (this.cachedFiles = []),
      apiUrl: '',
      fetch: (url, request) =>
        new Promise((resolve, reject) => {
          request.signal.addEventListener('abort', reject);
          timeline.after(0, async () => {
            if (!isAlive()) return;
            this.requests.push({ url, ...request, at: timeline.now() });
            if (this.isOffline) return reject(new TypeError('Network request failed'));
            let passed;
            const pass = (changed = request) => (passed = backend.answer(url, changed));
            (async () => this.intercept({ url, ...request }, pass))().then(resolve, reject);
            await passed;
          });
        }),
      clock: {
        now: () => timeline.now() + this.skewMs,
        after: (delayMs, task) => timeline.after(delayMs, () => isAlive() && task()),
      },
      newId: () => this.id,
      random: () => 0.5,
      reportError: (error) => this.errors.push(error),
    });
    await this.client.start();
    return this;
  }

  async signIn(email = ADA) {
    expect(await this.run(signIn(email, '000000'))).toEqual({ ok: true });
    await this.sync();
    return this;
  }

  /** Commits records and lists of records, and waits until they are saved. */
  async save(...changes) {
    this.dispatch(commit(changes.flat()));
    expect(await this.dispatch(whenSaved())).toBe(true);
  }

  async sync() {
    await this.run(syncNow());
    await this.world.timeline.advance(0);
  }
}

/** The real server, with time that stands still until `pass` is called. */
export async function createWorld(database?: string, now = NOW) {
  const timeline = new Timeline(now);
  const backend = await createBackend(timeline.now, database);
  onTestFinished(backend.close);
  let devices = 0;
  const newDevice = () => new TestDevice(`device-${++devices}`, { timeline, backend });
  return {
    backend,
    newDevice,
    pass: (durationMs: number) => timeline.advance(durationMs),
    signedIn: async (email = ADA) => (await newDevice().launch()).signIn(email),
    onServer: async (type: string, email = ADA) =>
      (await backend.recordsOf(email)).filter((record) => record.type === type),
  };
}

/** A phone and a tablet of one athlete, which both hold `records`. */
async function twoDevicesIn(world, records) {
  const phone = await world.signedIn();
  await phone.save(...records);
  await phone.sync();
  const tablet = await world.signedIn();
  await world.pass(1_000);
  async function syncBoth() {
    for (const device of [phone, tablet]) device.isOffline = false;
    for (const device of [phone, tablet, phone]) await device.sync();
  }
  return { ...world, phone, tablet, syncBoth };
}

export const twoDevices = async (...records) => twoDevicesIn(await createWorld(), records);

/** Runs a suite on SQLite, and on PostgreSQL where there is one. */
export const inEachWorld = (suite) =>
  onEachDatabase((newDatabase) => {
    const newWorld = async () => createWorld(await newDatabase());
    suite({
      createWorld: newWorld,
      twoDevices: async (...records) => twoDevicesIn(await newWorld(), records),
    });
  });

export const aWorkout = (id: string, name = 'Upper A') => ({ type: 'workout', id, name });
export const workouts = (count: number) =>
  Array.from({ length: count }, (_, index) => aWorkout(`w${index}`));
export const nameOf = (device, id: string) => device.logbook.tables.workout.get(id)?.name;
