import { lastOf, maxBy, runsOf } from '../../collections';
import type { LoggedSession, Performance } from '../../logbook/logbook';
import type { SetLog } from '../../schema/session';
import { latestSetOf, pendingRowsOf, roundsDone } from '../sets/rows';
import { isUntimed } from '../times';

const hasWorkLeft = (performance: Performance) => pendingRowsOf(performance).length > 0;

const isAtDrop = (performance: Performance) => pendingRowsOf(performance)[0]?.kind === 'drop';

/** The exercises in order, with those of a superset together. */
const blocksOf = ({ performances }: LoggedSession) =>
  runsOf(performances, (_, block) => lastOf(block)?.entry.linkedToNext);

const holds = (block: readonly Performance[], entryKey: string | undefined) =>
  block.some(({ entry }) => entry.key === entryKey);

/** The others in an exercise's superset. */
export const partnersOf = (logged: LoggedSession, entryKey: string) =>
  (blocksOf(logged).find((block) => holds(block, entryKey)) ?? []).filter(
    ({ entry }) => entry.key !== entryKey && !entry.skipped,
  );

/**
 * The exercise to do after the given one, by default after the latest set. In a superset that is
 * the one furthest behind, once any drop set is done. What was passed over comes round again at the end.
 */
export function nextExercise(logged: LoggedSession, afterKey = latestSetOf(logged)?.entryKey) {
  const blocks = blocksOf(logged);
  const from = Math.max(
    0,
    blocks.findIndex((block) => holds(block, afterKey)),
  );
  const block = [...blocks.slice(from), ...blocks.slice(0, from)].find((own) =>
    own.some(hasWorkLeft),
  );
  const open = (block ?? []).filter(hasWorkLeft);
  return open.find(isAtDrop) ?? maxBy(open, (performance) => -roundsDone(performance));
}

/** The rest that follows `set`, just validated: none before a drop, in a superset's round, or at the end. */
export function restSecAfter(logged: LoggedSession, set: SetLog) {
  const next = nextExercise(logged, set.entryKey);
  if (!next || isUntimed(logged.session)) return 0;
  if (next.entry.key === set.entryKey && isAtDrop(next)) return 0;
  const done = partnersOf(logged, next.entry.key).find(({ entry }) => entry.key === set.entryKey);
  return done && roundsDone(next) < roundsDone(done) ? 0 : set.restSec;
}
