import { readLift } from '../../analysis/lift-log';
import { mainLiftsOn } from '../../analysis/main-lifts';
import type { LocalDate } from '../../calendar';
import { applyChanges } from '../../logbook/apply';
import type { Logbook } from '../../logbook/logbook';
import { planOf } from '../../logbook/plan';
import { startProgram } from '../../program/edit/programs';
import type { Routine } from '../../program/from-log/routine';
import type { PlannedExercise } from '../../schema/plan';
import { adviceNow } from '../offers/advice';
import { offerTitle } from '../wording/offers';
import { wordingContextOf } from '../wording/phrases';
import { wordReason } from '../wording/reasons';
import { standingOf } from './standing';

const MOST_LIFTS = 4;

function firstChangeAmong(logbook: Logbook, entries: readonly PlannedExercise[], today: LocalDate) {
  for (const planned of entries) {
    const { alternative, alternativeReason, reason } = adviceNow(logbook, planned, today);
    if (!alternative) continue;
    const context = wordingContextOf(logbook, planned.exerciseId, today);
    return {
      title: offerTitle(alternative, context.exercise.name),
      evidence: wordReason(alternativeReason ?? reason, context),
    };
  }
  return undefined;
}

/**
 * What the log says before its routine is taken up: where the main lifts stand, and the first change
 * that the coach will offer, theirs before any other's. It is what their pages will say afterwards.
 */
export function reviewRoutine(before: Logbook, routine: Routine, today: LocalDate) {
  const logbook = applyChanges(before, startProgram(before, routine, today));
  const plan = planOf(logbook);
  const entriesOf = ({ id }: { id: string }) => plan.filter(({ exerciseId }) => exerciseId === id);
  const main = mainLiftsOn(logbook, routine.read.last)
    .filter((exercise) => entriesOf(exercise).length)
    .slice(0, MOST_LIFTS);
  return {
    lifts: main.map((exercise) => {
      const { line, state } = standingOf(readLift(logbook, exercise.id, today));
      return { exercise, line, isStuck: state === 'plateau' || state === 'falling' };
    }),
    change: firstChangeAmong(logbook, [...new Set([...main.flatMap(entriesOf), ...plan])], today),
  };
}
