import type { LocalDate } from '../calendar';
import { compareText, firstIndexWhere, lastOf, memoize } from '../collections';
import type { Schedule, ScheduleDay } from '../schema/plan';
import type { Tables, WithTables } from './logbook';

export const NO_DAYS = Array.from({ length: 7 }, () => null);
const NO_WEEK: Schedule = { type: 'schedule', id: '', days: NO_DAYS };

const dateOf = (record: Schedule | ScheduleDay) =>
  record.type === 'schedule' ? record.id : record.date;

function weekAfter(week: Schedule, record: Schedule | ScheduleDay): Schedule | undefined {
  if (record.type === 'schedule') return record.starter && week !== NO_WEEK ? undefined : record;
  if (record.programId !== week.programId) return undefined;
  const days = week.days.map((held, weekday) =>
    weekday === record.weekday ? record.workoutId : held,
  );
  return { ...week, id: record.date, days };
}

/** The week after each change, oldest first. On one date, single days are set after the whole week. */
const weeksOf = memoize((schedules: Tables['schedule']) =>
  memoize((days: Tables['scheduleDay']) => {
    const records = [...schedules.values(), ...days.values()].sort(
      (a, b) => compareText(dateOf(a), dateOf(b)) || compareText(a.type, b.type),
    );
    const weeks: Schedule[] = [];
    for (const record of records) {
      const week = weekAfter(lastOf(weeks) ?? NO_WEEK, record);
      if (week) weeks.push(week);
    }
    return weeks;
  }),
);

/** The schedule that stood on `date`, with the days that had been set since it began. */
export function plannedWeekOn({ tables }: WithTables, date: LocalDate) {
  const weeks = weeksOf(tables.schedule)(tables.scheduleDay);
  return weeks[firstIndexWhere(weeks, ({ id }) => id > date) - 1] ?? NO_WEEK;
}

export const trainingWeekdays = (week: readonly (string | null)[]) =>
  week.flatMap((id, weekday) => (id === null ? [] : weekday));
