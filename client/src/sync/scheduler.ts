import { backoffMs } from '../backoff';
import type { Environment } from '../environment';

/** Long enough for a burst of edits to share a request. */
const SETTLE_MS = 300;
const POLL_MS = 60_000;

/** Decides when to sync, and never runs two rounds at once. `round` resolves to its success. */
export class Scheduler {
  private running: Promise<void> | undefined;
  private queued: Promise<void> | undefined;
  private cancelTimer: (() => void) | undefined;
  private isDueSoon = false;
  private failures = 0;
  private isStopped = false;

  constructor(
    private readonly round: () => Promise<boolean>,
    private readonly environment: Pick<Environment, 'clock' | 'random'>,
  ) {}

  /** Resolves after a round that began no earlier than this call, whatever its outcome. */
  now(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    if (!this.running) return (this.running = this.run());
    return (this.queued ??= this.running.then(() => {
      this.queued = undefined;
      return this.now();
    }));
  }

  /** Asks for a round after a write. It does not cut a backoff short. */
  soon() {
    if (this.isDueSoon) return;
    this.isDueSoon = true;
    if (!this.running && !this.failures) this.wait(SETTLE_MS);
  }

  stop() {
    this.isStopped = true;
    this.cancelTimer?.();
  }

  private async run() {
    this.cancelTimer?.();
    this.isDueSoon = false;
    this.failures = (await this.round()) ? 0 : this.failures + 1;
    this.running = undefined;
    if (this.failures) this.wait(backoffMs(this.failures, this.environment.random()));
    else this.wait(this.isDueSoon ? SETTLE_MS : POLL_MS);
  }

  private wait(delayMs: number) {
    this.cancelTimer?.();
    if (!this.isStopped)
      this.cancelTimer = this.environment.clock.after(delayMs, () => void this.now());
  }
}
