import { kindAsPlanned } from '../../analysis/lift-day';
import { wouldBeRecord } from '../../analysis/records';
import { exerciseOf } from '../../catalog/lookup';
import { maxBy } from '../../collections';
import type { Logbook, Performance } from '../../logbook/logbook';
import { plannedOf } from '../../logbook/plan';
import { askedOf } from '../../prescription/judge';
import { setTargetsOf, shareOfBase, targetAt } from '../../prescription/scheme';
import type { SetLog } from '../../schema/session';

/** The reps that an open set needs. */
export interface OpenSetAims {
  forRecord?: number;
  /** For the program's next step, and for each further step that its rule gives. */
  forSteps: number[];
}

/** No lifter is helped by a record that is further off than this. */
const MOST_REPS_OVER = 15;

/** Nothing for a row that is not an open set. */
export function openSetAims(
  logbook: Logbook,
  performance: Performance,
  row: SetLog,
): OpenSetAims | undefined {
  const { entry, sets } = performance;
  const asked = askedOf(entry);
  const target = asked && row.kind === 'work' ? targetAt(asked, row.index) : undefined;
  if (!asked || !target?.open) return undefined;
  const exercise = exerciseOf(logbook, entry.exerciseId);
  const earlier = sets.filter(({ id }) => id !== row.id);
  const forRecord = Array.from(
    { length: target.reps + MOST_REPS_OVER },
    (_, less) => less + 1,
  ).find((reps) => wouldBeRecord(logbook, exercise, { ...row, reps }, earlier));
  const planned = plannedOf(logbook, entry.plannedId);
  const open = setTargetsOf(asked).filter((each) => each.open);
  const decides = maxBy(open, (each) => shareOfBase(each) ?? 0) === target;
  const moves =
    planned && decides && planned.rule?.kind !== 'none' && kindAsPlanned(entry) !== 'reduced';
  if (!moves) return { forRecord, forSteps: [] };
  return {
    forRecord,
    forSteps: planned.rule?.kind === 'openSet' ? planned.rule.reps : [target.reps],
  };
}
