import { applyChanges } from '@tracker/domain/logbook/apply';
import { EMPTY_LOGBOOK } from '@tracker/domain/logbook/logbook';
import { isTombstone, type AnyRecord, type Change } from '@tracker/domain/schema/records';

/** A logbook that is written to, and the records that it has come to hold. */
export class Ledger {
  logbook = EMPTY_LOGBOOK;
  private readonly held = new Map<string, AnyRecord>();

  commit(changes: readonly Change[]) {
    this.logbook = applyChanges(this.logbook, changes);
    for (const change of changes) {
      const key = `${change.type} ${change.id}`;
      if (isTombstone(change)) this.held.delete(key);
      else this.held.set(key, change);
    }
  }

  get records() {
    return [...this.held.values()];
  }
}
