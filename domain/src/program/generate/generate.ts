import { LEADING_PLACES } from '../../analysis/main-lifts';
import type { LocalDate } from '../../calendar';
import { applyChanges } from '../../logbook/apply';
import type { Logbook } from '../../logbook/logbook';
import type { Profile } from '../../schema/athlete';
import type { Change } from '../../schema/records';
import { startingTargets } from '../edit/edit-exercises';
import { startProgram } from '../edit/programs';
import { GOAL_LABELS } from '../labels';
import { chooseExercises } from './choose-exercises';
import { schemeFor } from './schemes';
import { splitFor } from './splits';

/** Stores the profile and starts a program fitted to it on `date`. The old one is saved. */
export function generateProgram(
  before: Logbook,
  profile: Profile,
  date: LocalDate,
  programId: string,
): Change[] {
  const logbook = applyChanges(before, [profile]);
  const templates = splitFor(profile.daysPerWeek);
  const week = chooseExercises(logbook, profile, templates);
  const workouts = templates.map(({ name, weekday }, index) => ({
    name,
    weekdays: [weekday],
    exercises: (week[index] ?? []).map((exercise, place) => ({
      exerciseId: exercise.id,
      ...startingTargets(logbook, exercise, schemeFor(exercise, profile, place < LEADING_PLACES)),
    })),
  }));
  const name = `${GOAL_LABELS[profile.goal]}, ${profile.daysPerWeek} days`;
  return [profile, ...startProgram(logbook, { id: programId, name, workouts }, date)];
}
