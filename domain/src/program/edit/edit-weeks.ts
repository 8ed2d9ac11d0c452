import type { Logbook } from '../../logbook/logbook';
import { activeProgramOf, programIdOf } from '../../logbook/plan';
import type { PlannedExercise } from '../../schema/plan';
import { MAX_WEEKS } from '../../schema/program';
import type { Change } from '../../schema/records';

type Weeks = NonNullable<PlannedExercise['weeks']>;

/** Rearranges the program's weeks and every entry's sets for them alike. */
function rearranged(
  logbook: Logbook,
  arrange: <Week>(weeks: Week[], blank: Week) => Week[],
): Change[] {
  const program = activeProgramOf(logbook);
  const weeks = arrange(program.weeks, {});
  if (weeks.length < 1 || weeks.length > MAX_WEEKS) return [];
  const entries = [...logbook.tables.plannedExercise.values()].flatMap((planned) => {
    const workout = logbook.tables.workout.get(planned.workoutId);
    if (!planned.weeks || !workout || programIdOf(workout) !== program.id) return [];
    const own: Weeks = program.weeks.map((_, week) => planned.weeks?.[week] ?? null);
    return { ...planned, weeks: arrange(own, null) };
  });
  return [{ ...program, weeks }, ...entries];
}

/** In the new week every exercise has its usual sets. */
export const addWeek = (logbook: Logbook) =>
  rearranged(logbook, (weeks, blank) => [...weeks, blank]);

export const duplicateWeek = (logbook: Logbook, week: number) =>
  rearranged(logbook, (weeks) => [...weeks.slice(0, week + 1), ...weeks.slice(week)]);

export const removeWeek = (logbook: Logbook, week: number) =>
  rearranged(logbook, (weeks) => weeks.filter((_, place) => place !== week));

/** An exercise with no sets of its own for that week is halved and lightened. */
export function setDeloadWeek(logbook: Logbook, week: number, deload: boolean): Change[] {
  const program = activeProgramOf(logbook);
  const weeks = program.weeks.map((own, place) => (place === week ? { ...own, deload } : own));
  return [{ ...program, weeks }];
}
