import type { Moment } from '../calendar';
import { applyChanges } from '../logbook/apply';
import { findSession } from '../logbook/find';
import type { Logbook, LoggedSession } from '../logbook/logbook';
import { unitOf } from '../logbook/settings';
import type { Change } from '../schema/records';
import type { SetLog } from '../schema/session';
import { carryOn } from './ending';
import { draftsAfter, type Drafts } from './sets/drafts';
import { validateSet } from './sets/sets';
import { settled } from './settle';

/** The one way by which the session's screen changes anything: what to commit, and what stays typed. */
export function revise(
  logbook: Logbook,
  logged: LoggedSession,
  drafts: Drafts,
  wanted: readonly Change[],
) {
  const { id } = logged.session;
  const changes = settled(logbook, id, wanted);
  const after = Object.keys(drafts).length > 0 && findSession(applyChanges(logbook, changes), id);
  return { changes, drafts: after ? draftsAfter(drafts, logged, after, unitOf(logbook)) : {} };
}

/** Validates an open row, or saves the correction of a lifted set. */
export const storeSet = (logged: LoggedSession, set: SetLog, moment: Moment): Change[] =>
  set.validated ? [set] : [...validateSet(logged, set, moment.at), ...carryOn(logged, moment)];
