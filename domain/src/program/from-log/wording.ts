import type { LocalDate } from '../../calendar';
import { formatShortDate, WEEKDAY_NAMES } from '../../wording/dates';
import { countOf } from '../../wording/numbers';
import type { Routine } from './routine';

export function wordRoutine({ cadence, workouts, read }: Routine, today: LocalDate) {
  const days = countOf(workouts.flatMap(({ weekdays }) => weekdays).length, 'day');
  const order = cadence === 'inOrder' && workouts.length > 1 ? ', in order' : '';
  return `${days} a week${order}, as you trained up to ${formatShortDate(read.last, today)}. Your present program stays saved.`;
}

/** `Mon, Thu`, or in order `Next` for the first. */
export function wordTurn({ cadence, workouts }: Routine, place: number) {
  if (cadence === 'inOrder') return place ? undefined : 'Next';
  return workouts[place]?.weekdays.map((day) => WEEKDAY_NAMES[day]?.slice(0, 3)).join(', ');
}
