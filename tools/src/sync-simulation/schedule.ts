import { deepStrictEqual } from 'node:assert';
import { deleteAccount } from '@tracker/client/account';
import { commit, whenSaved } from '@tracker/client/commit';
import { keyOf } from '@tracker/client/replica/entry';
import { addDays, MINUTE_MS } from '@tracker/domain/calendar';
import { buildLogbook } from '@tracker/domain/logbook/apply';
import type { SyncRecord } from '@tracker/domain/schema/sync';
import { createBackend } from './backend';
import { Device, EMAIL } from './device';
import { diceOf } from './dice';
import { randomEdit } from './edits';
import { Ledger, type Holding } from './ledger';
import { Timeline } from './timeline';
import type { Tally, World } from './world';

const STEPS = 120;
const PAUSES_MS = [0, 0, 10, 50, 300, 1_000, 5_000, 40_000, 3 * MINUTE_MS];

const STEPS_A_DAY = 40;
const DISASTERS = ['corruption', 'restore', 'older restore', 'deletion', 'none'] as const;
type Disaster = (typeof DISASTERS)[number];

const byKey = (records: SyncRecord[]) => new Map(records.map((record) => [keyOf(record), record]));

class Schedule {
  private readonly ledger = new Ledger();
  private readonly devices: Device[];
  /** Devices whose storage was corrupted, which hold everything again only after a pull. */
  private readonly corrupted = new Set<Device>();
  /** A record can outlive a corrupt device or a restored server, but not both at once. */
  private restore: (() => Promise<void>) | undefined;
  private readonly userIds = new Set<string>();
  private ids = 0;
  private step = 0;

  constructor(
    private readonly world: World,
    private readonly disaster: Disaster,
  ) {
    this.devices = ['phone', 'tablet', 'browser'].map((name) => new Device(name, world));
  }

  async run() {
    const { dice, timeline, tally } = this.world;
    if (this.disaster === 'older restore') this.restore = await this.world.backend.backUp();
    for (; this.step < STEPS; this.step++) {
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
    if (device.phase === 'carryOver' && dice.chance(0.5)) return void device.carryOver();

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
    const { holding, name, userId } = device;
    if (holding && !this.corrupted.has(device))
      this.ledger.check(
        `The relaunched ${name}`,
        holding,
        (origin) => origin.device === name && origin.userId === userId && !origin.wasDropped,
      );
  }

  private edit(device: Device) {
    const { dice, timeline, tally } = this.world;
    const { client, holding, userId, name } = device;
    if (!client || !holding || !userId || device.phase === 'firstPull') return;
    const edit = randomEdit({
      logbook: holding.logbook,
      dice,
      deviceId: name,
      at: timeline.now(),
      today: addDays('2027-01-06', Math.floor(this.step / STEPS_A_DAY)),
      newId: () => `s${this.ids++}`,
    });
    const at = device.isAdrift ? undefined : timeline.now();
    const noted = this.ledger.note(edit, holding, { device: name, userId, at });
    this.userIds.add(userId);
    if ('read' in edit) tally['weekdays and settings set']++;
    if (noted.commit.deleted) tally['sessions deleted']++;
    client.store.dispatch(commit(noted.numbered));
    void client.store.dispatch(whenSaved()).then((isSaved) => (noted.commit.isSaved ||= isSaved));
  }

  private async strike(device: Device) {
    const { backend, tally } = this.world;
    if (this.disaster === 'corruption' && device.status?.unsent === 0) {
      device.kill();
      device.drive.corruptOneValue();
      device.isAdrift = true;
      this.corrupted.add(device);
    } else if (this.disaster === 'deletion') {
      if (this.world.dice.chance(0.4)) void device.client?.store.dispatch(deleteAccount());
    } else if (this.disaster.endsWith('restore')) {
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
    // A late request may still delete the account, and the next one has to be signed in to.
    for (const minutes of [11, 3, 3]) {
      await timeline.advance(minutes * MINUTE_MS);
      for (const device of this.devices) {
        if (device.phase === 'signedOut') void device.signIn();
        if (device.phase === 'carryOver') void device.carryOver();
      }
    }
    await timeline.advance(4 * MINUTE_MS);
  }

  private async checkServer(server: Holding) {
    const { backend, tally } = this.world;
    const deleted: string[] = [];
    for (const userId of this.userIds) if (await backend.wasDeleted(userId)) deleted.push(userId);
    tally['accounts deleted'] += deleted.length;

    const isOwed = ({ userId }: { userId: string }) => !deleted.includes(userId);
    this.ledger.check('The server', server, isOwed);
    tally['sets that outlived a deletion'] += this.ledger.checkUnseenSets(server, isOwed);
    this.ledger.checkAbsent(server, (origin) => !isOwed(origin));
    for (const { name, drive } of this.devices) {
      const stored = JSON.stringify([...drive.values]);
      if (deleted.some((userId) => stored.includes(userId)))
        throw new Error(`The ${name} still holds a deleted account`);
    }
  }

  private async checkAgreement() {
    const records = await this.world.backend.recordsOf(EMAIL);
    const [held, logbook] = [byKey(records), buildLogbook(records)];
    await this.checkServer({ find: (key) => held.get(keyOf(key)), logbook });

    const compare = (device: Device, when: string) => {
      const own = device.replica?.records().filter(({ updatedAt }) => updatedAt > 0) ?? [];
      const differs = `The ${device.name} differs from the server ${when}`;
      deepStrictEqual(byKey(own), held, differs);
      deepStrictEqual(device.holding?.logbook, logbook, differs);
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
    const world = { dice: diceOf(seed), timeline, backend, tally, isCalm: false };
    await new Schedule(world, DISASTERS[seed % DISASTERS.length] ?? 'none').run();
  } finally {
    await backend.close();
  }
}
