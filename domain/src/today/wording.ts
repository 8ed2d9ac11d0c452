import { daysBetween, type LocalDate } from '../calendar';
import type { DayTargets } from '../coach/targets/day-targets';
import type { ScheduledWorkout } from '../program/schedule/upcoming';
import { formatDate, formatMinutes } from '../wording/dates';
import { listOf } from '../wording/text';
import type { Agenda } from './agenda';

function when(date: LocalDate, today: LocalDate) {
  const days = daysBetween(today, date);
  if (Math.abs(days) === 1) return days > 0 ? 'tomorrow' : 'yesterday';
  return `${days === 7 ? 'next' : 'on'} ${formatDate(date, 'EEEE')}`;
}

const roughly = (minutes: number) => Math.max(5, 5 * Math.round(minutes / 5));

export const wordMissed = ({ date }: ScheduledWorkout, today: LocalDate) =>
  `Missed ${when(date, today)}`;

/** Today's title and the line under it. */
export function wordAgenda(
  { shown, isDue, finished, missed }: Agenda,
  day: DayTargets | undefined,
  today: LocalDate,
  /** The week of the program that the shown workout is in. */
  week?: string,
) {
  if (shown && isDue) {
    return {
      title: shown.workout.name,
      fact: day?.exercises.length
        ? `${week ? `${week}, about` : 'About'} ${formatMinutes(roughly(day.minutes))}`
        : 'No exercises yet',
    };
  }
  const title = finished
    ? `${finished.name} ${finished.status === 'completed' ? 'done' : 'ended'}`
    : 'Rest day';
  if (missed)
    return { title, fact: `${missed.workout.name} was missed ${when(missed.date, today)}` };
  return {
    title,
    fact: shown
      ? `Next is ${shown.workout.name}, ${when(shown.date, today)}${week ? `. ${week}` : ''}`
      : 'No workout is planned',
  };
}

export const wordDropped = ({ dropped }: DayTargets) =>
  `Left out for time: ${listOf(dropped.map(({ exercise }) => exercise.name))}`;
