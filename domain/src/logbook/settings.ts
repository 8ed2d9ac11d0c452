import { momentAt } from '../calendar';
import { loadGrid } from '../loads/loadable';
import { barFor } from '../loads/plates';
import { DEFAULT_DISPLAY, STANDARD_RACKS } from '../schema/defaults';
import type { Exercise } from '../schema/exercise';
import type { WithTables } from './logbook';

export const profileOf = ({ tables }: WithTables) => tables.profile.get('profile');

/** The athlete's date at an instant. */
export const dateFor = (logbook: WithTables, at: number) =>
  momentAt(at, profileOf(logbook)?.timeZone ?? 'UTC').date;

export const displayOf = ({ tables }: WithTables) =>
  tables.display.get('display') ?? DEFAULT_DISPLAY;

export const unitOf = (logbook: WithTables) => displayOf(logbook).weightUnit;

export function rackOf(logbook: WithTables) {
  const unit = unitOf(logbook);
  return logbook.tables.rack.get(unit) ?? STANDARD_RACKS[unit];
}

export const ownStepKgOf = ({ tables }: WithTables, exerciseId: string) =>
  tables.exerciseSetting.get(exerciseId)?.stepKg;

export const ownBarKgOf = ({ tables }: WithTables, exerciseId: string) =>
  tables.exerciseSetting.get(exerciseId)?.barKg;

/** In the athlete's unit. Nothing for an exercise that is not loaded with plates. */
export const barOf = (logbook: WithTables, exercise: Exercise) =>
  barFor(exercise, rackOf(logbook), ownBarKgOf(logbook, exercise.id));

export const gridOf = (logbook: WithTables, exercise: Exercise) =>
  loadGrid(exercise, rackOf(logbook), logbook.tables.exerciseSetting.get(exercise.id));
