import { deepStrictEqual } from 'node:assert';
import { commit, whenSaved } from '@tracker/client/commit';
import { keyOf } from '@tracker/client/replica/entry';
import { selectLogbook } from '@tracker/client/selectors';
import { MINUTE_MS } from '@tracker/domain/calendar';
import { buildLogbook } from '@tracker/domain/logbook/apply';
import type { RecordKey } from '@tracker/domain/schema/records';
import type { SyncRecord } from '@tracker/domain/schema/sync';
import { createBackend } from './backend';
import { Device, EMAIL } from './device';
import { diceOf } from './dice';
import { randomEdit } from './edits';
import { Ledger } from './ledger';
import { Timeline } from './timeline';
import type { Tally, World } from './world';

const STEPS = 120;
const PAUSES_MS = [0, 0, 10, 50, 300, 1_000, 5_000, 40_000, 3 * MINUTE_MS];

const finderOf = (device: Device) => (key: RecordKey) => device.replica?.find(key)?.record;
const byKey = (records: SyncRecord[]) => new Map(records.map((record) => [keyOf(record), record]));

class Schedule {
  private readonly ledger = new Ledger();
  private readonly devices: Device[];
  /** Devices whose storage was corrupted, which hold everything again only after a pull. */
  private readonly corrupted = new Set<Device>();
  /** A record can outlive a corrupt device or a restored server, but not both at once. */
  private readonly disaster: 'corruption' | 'restore' | 'none';
  private restore: (() => Promise<void>) | undefined;
  private ids = 0;

  constructor(private readonly world: World) {
    this.devices = ['phone', 'tablet', 'browser'].map((name) => new Device(name, world));
    this.disaster = world.dice.pick(['corruption', 'restore', 'none'] as const);
  }

  async run() {
    const { dice, timeline, tally } = this.world;
    for (let step = 0; step < STEPS; step++) {
      await this.act(dice.pick(this.devices));
      await timeline.advance(dice.pick(PAUSES_MS));
    }
    await this.calmDown();
    await this.checkAgreement();
    tally['saved writes'] += this.ledger.savedWrites;
  }

  private async act(device: Device) {
    const { dice, backend } = this.world;
    if (!device.isRunning || device.phase === 'unreadable') return this.relaunch(device);
    if (device.phase === 'signedOut') return void device.signIn();

    const roll = dice.between(1, 100);
    if (roll <= 62) this.edit(device);
    else if (roll <= 74) void device.sync();
    else if (roll <= 81) device.isOffline = dice.chance(0.5);
    else if (roll <= 83) device.kill();
    else if (roll <= 90) device.drive.writesUntilKill = dice.between(1, 12);
    else if (roll <= 93) device.drive.isFull = dice.chance(0.4);
    else if (roll <= 95) device.jumpClock();
    else if (roll <= 96) await backend.revokeTokens();
    else await this.strike(device);
  }

  private async relaunch(device: Device) {
    if (device.isRunning) device.kill();
    device.drive.isFull = false;
    void device.launch();
    await this.world.timeline.advance(0);
    if (device.replica && !this.corrupted.has(device))
      this.ledger.check(`The relaunched ${device.name}`, finderOf(device), device.name);
  }

  private edit(device: Device) {
    const { dice, timeline } = this.world;
    const store = device.client?.store;
    if (!store || device.phase === 'firstPull') return;
    const logbook = selectLogbook(store.getState());
    const changes = randomEdit({
      logbook,
      dice,
      deviceId: device.name,
      newId: () => `s${this.ids++}`,
    });
    const at = device.isAdrift ? undefined : timeline.now();
    const noted = this.ledger.note(changes, finderOf(device), { device: device.name, at });
    store.dispatch(commit(noted.numbered));
    void store.dispatch(whenSaved()).then((isSaved) => (noted.commit.isSaved ||= isSaved));
  }

  private async strike(device: Device) {
    const { backend, tally } = this.world;
    if (this.disaster === 'corruption' && device.status?.unsent === 0) {
      device.kill();
      device.drive.corruptOneValue();
      device.isAdrift = true;
      this.corrupted.add(device);
    } else if (this.disaster === 'restore') {
      if (this.restore) tally['backups restored']++;
      await this.restore?.();
      this.restore = this.restore ? undefined : await backend.backUp();
    }
  }

  /** Faults end, and from then on the devices must find each other's writes unprompted. */
  private async calmDown() {
    const { timeline } = this.world;
    this.world.isCalm = true;
    for (const device of this.devices) {
      device.isOffline = false;
      device.drive.isFull = false;
      device.drive.writesUntilKill = Infinity;
      if (!device.isRunning || device.phase === 'unreadable') await this.relaunch(device);
    }
    await timeline.advance(3 * MINUTE_MS);
    for (const device of this.devices) if (device.phase === 'signedOut') void device.signIn();
    await timeline.advance(10 * MINUTE_MS);
  }

  private async checkAgreement() {
    const records = await this.world.backend.recordsOf(EMAIL);
    const held = byKey(records);
    this.ledger.check('The server', (key) => held.get(keyOf(key)));

    const compare = (device: Device, when: string) => {
      const own = device.replica?.records() ?? [];
      const differs = `The ${device.name} differs from the server ${when}`;
      deepStrictEqual(byKey(own), held, differs);
      deepStrictEqual(device.client?.store.getState().logbook, buildLogbook(records), differs);
      deepStrictEqual([device.status?.unsent, device.status?.refused], [0, []], differs);
    };
    for (const device of this.devices) {
      compare(device, 'at the end');
      device.isOffline = true;
      await this.world.timeline.advance(1_000);
      await this.relaunch(device);
      compare(device, 'when reopened offline');
    }
  }
}

/** Plays the schedule that `seed` stands for, and throws if a write is lost or a device differs. */
export async function runSchedule(seed: number, tally: Tally) {
  const timeline = new Timeline(Date.UTC(2027, 0, 6));
  const backend = await createBackend(timeline.now);
  try {
    await new Schedule({ dice: diceOf(seed), timeline, backend, tally, isCalm: false }).run();
  } finally {
    await backend.close();
  }
}
