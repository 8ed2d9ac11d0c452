import { setImmediate as settle } from 'node:timers/promises';
import { firstIndexWhere } from '@tracker/domain/collections';

interface Event {
  at: number;
  task: () => unknown;
}

/** Time that passes only when told to, and runs what is due one thing after another. */
export class Timeline {
  private events: Event[] = [];

  constructor(private time: number) {}

  readonly now = () => this.time;

  readonly after = (delayMs: number, task: () => unknown) => {
    const event = { at: this.time + delayMs, task };
    this.events.splice(
      firstIndexWhere(this.events, ({ at }) => at > event.at),
      0,
      event,
    );
    return () => {
      this.events = this.events.filter((other) => other !== event);
    };
  };

  async advance(durationMs: number) {
    const end = this.time + durationMs;
    await settle();
    while (this.events[0] && this.events[0].at <= end) await this.runNext();
    this.time = end;
  }

  /** Lets time pass until the promise settles. */
  async until<Result>(promise: Promise<Result>) {
    let isPending = true;
    const settled = () => (isPending = false);
    promise.then(settled, settled);
    await settle();
    while (isPending) await this.runNext();
    return promise;
  }

  private async runNext() {
    const event = this.events.shift();
    if (!event) throw new Error('Waiting for something that nothing will bring about');
    this.time = event.at;
    await event.task();
    await settle();
  }
}
