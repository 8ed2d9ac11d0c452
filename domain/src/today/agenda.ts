import type { LocalDate } from '../calendar';
import type { Logbook } from '../logbook/logbook';
import { workoutsOf } from '../logbook/plan';
import { scheduleStatus } from '../program/schedule/schedule-status';
import type { ScheduledWorkout } from '../program/schedule/upcoming';
import type { Session } from '../schema/session';

/** What leads Today when no session is open. */
export interface Agenda {
  /** The workout whose exercises are listed: today's, or else the next. */
  shown?: ScheduledWorkout;
  /** Whether that workout is the one for today, rather than a look ahead. */
  isDue: boolean;
  /** The session that has already made the day. */
  finished?: Session;
  /** A workout whose day passed without it. On a rest day it is the one shown. */
  missed?: ScheduledWorkout;
}

/** The schedule's word on today, unless the athlete has chosen a workout, which any day allows. */
export function agendaOf(logbook: Logbook, today: LocalDate, chosenId?: string): Agenda {
  const chosen = workoutsOf(logbook).find(({ id }) => id === chosenId);
  if (chosen) return { shown: { workout: chosen, date: today }, isDue: true };

  const status = scheduleStatus(logbook, today);
  switch (status.kind) {
    case 'planned':
      return {
        shown: { workout: status.workout, date: today },
        isDue: true,
        missed: status.missed,
      };
    case 'missed':
      return {
        shown: { workout: status.missed.workout, date: today },
        isDue: false,
        missed: status.missed,
      };
    case 'done':
      return { shown: status.next, isDue: false, finished: status.session };
    case 'rest':
      return { shown: status.next, isDue: false };
  }
}
