import type { LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import type { Logbook } from '../logbook/logbook';
import { plannedExercisesOf } from '../logbook/plan';
import { setCountOf } from '../prescription/scheme';
import { schemeIn } from '../prescription/weeks';
import type { Muscle } from '../schema/exercise';
import { programPlaceOn, turnsIn } from './schedule/place';
import { trainingDaysOf } from './schedule/upcoming';

/** The turns of the program's present week, and how often each comes in seven days. */
export function weeklyTurnsOn(logbook: Logbook, date: LocalDate) {
  const { program, round } = programPlaceOn(logbook, date);
  const turns = turnsIn(logbook, program, round.week, date);
  // Four workouts in order on three days a week each come round less than weekly.
  return { round, turns, timesAWeek: trainingDaysOf(logbook, date) / turns.length };
}

/** The sets planned for seven days in the program's present week, each counted for its primary muscle. */
export function weeklySetsByMuscle(logbook: Logbook, date: LocalDate) {
  const { round, turns, timesAWeek } = weeklyTurnsOn(logbook, date);
  const totals = new Map<Muscle, number>();
  for (const planned of turns.flatMap(({ id }) => plannedExercisesOf(logbook, id))) {
    const { muscle } = exerciseOf(logbook, planned.exerciseId);
    const sets = timesAWeek * setCountOf({ scheme: schemeIn(planned, round.week) });
    if (sets) totals.set(muscle, (totals.get(muscle) ?? 0) + sets);
  }
  return totals;
}
