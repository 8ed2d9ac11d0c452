import { kindAsPlanned } from '../../analysis/lift-day';
import { median } from '../../arithmetic';
import { addDays, datesIn, daysBetween, weekOf } from '../../calendar';
import { LONGEST_HARMLESS_GAP } from '../../coach/targets/returning';
import { timeOff } from '../../coach/wording/reasons';
import { maxBy } from '../../collections';
import { workoutIdOn } from '../../logbook/plan';
import { sessionsIn } from '../../logbook/sessions';
import { plannedDaysIn } from '../../program/schedule/streak';
import { formatNumber } from '../../wording/numbers';
import { periodBefore } from '../periods';
import { figure, say, sayAll, type Finding, type Slot } from '../prose/fact';
import { countIn, dateText, shareOf } from '../prose/figures';
import type { Study } from '../study/study';

const USUAL_OF_WEEKS = 8;
const FEWEST_WEEKS_FOR_A_HABIT = 4;

/** The sessions of each earlier week of the same sort, planned or imported, once there are enough such weeks to show a habit. */
export function usualWeeks(study: Study) {
  const { logbook, period } = study;
  const weeks = Array.from({ length: USUAL_OF_WEEKS }, (_, back) =>
    sessionsIn(logbook.history, weekOf(addDays(period.first, -7 * (back + 1)))),
  ).filter((sessions) => sessions.length > 0 && isOnPlan({ sessions }) === isOnPlan(study));
  return weeks.length >= FEWEST_WEEKS_FOR_A_HABIT ? weeks : [];
}

/** Imported sessions were not trained under this app's schedule. */
export const isOnPlan = ({ sessions }: Pick<Study, 'sessions'>) =>
  sessions.some(({ session }) => session.workoutId !== undefined);

/** The workouts due in the period, one for each planned day. */
const workoutsDue = (study: Study) =>
  isOnPlan(study)
    ? datesIn(study.period).flatMap((date) => workoutIdOn(study.logbook, date) ?? [])
    : [];

function untrainedWorkouts(study: Study): Slot[] {
  return [...new Set(workoutsDue(study))]
    .filter((id) => !study.sessions.some(({ session }) => session.workoutId === id))
    .flatMap((id) => study.logbook.tables.workout.get(id) ?? [])
    .map(({ name }) => ({ kind: 'workout', text: name, isVerbatim: true }));
}

export function plannedSessions(study: Study) {
  if (!isOnPlan(study)) return 0;
  return study.period.kind === 'week'
    ? plannedDaysIn(study.logbook, study.period)
    : workoutsDue(study).length;
}

const timesOf = (count: number) =>
  figure('count', ['once', 'twice'][count - 1] ?? `${count} times`);

function shortOfPlan(study: Study): Finding | undefined {
  const [done, planned] = [study.sessions.length, plannedSessions(study)];
  if (done >= planned) return undefined;
  const trained = say`you trained ${shareOf(done, planned, 'planned session')}`;
  const left = untrainedWorkouts(study);
  return {
    weight: 75 - 50 * (done / planned),
    fact: left.length > 0 ? say`${trained} and left out ${sayAll(left)}` : trained,
    headline: {
      fact: say`you missed ${countIn(planned - done, 'planned session')}`,
      tone: 'bad',
    },
  };
}

function offHabit(study: Study): Finding | undefined {
  const usual = median(usualWeeks(study).map((sessions) => sessions.length));
  const done = study.sessions.length;
  if (usual === undefined || plannedSessions(study) > 0 || Math.abs(done - usual) < 2)
    return undefined;
  const count = timesOf(done);
  const fact = say`you trained ${count} against ${figure('usual', `your usual ${formatNumber(usual)}`)}`;
  return done > usual
    ? { weight: 20, fact }
    : { weight: 45, fact, headline: { fact: say`you trained only ${count}`, tone: 'bad' } };
}

export const weeklyAttendance = (study: Study) => shortOfPlan(study) ?? offHabit(study);

/** Nothing where the log began in that month, or later. */
export function sessionsOfMonthBefore({ logbook: { history }, period }: Study) {
  const before = periodBefore(period);
  const began = history.sessions[0]?.session.date ?? period.first;
  return began < addDays(before.first, 7) ? sessionsIn(history, before) : undefined;
}

export function monthlyAttendance(study: Study) {
  const [done, planned] = [study.sessions.length, plannedSessions(study)];
  if (done === planned) return say`you trained ${shareOf(done, planned, 'planned session')}`;
  if (planned > 0)
    return (
      shortOfPlan(study)?.fact ??
      say`you trained ${timesOf(done)} against ${figure('planned', `${planned} planned`)}`
    );
  const perWeek = formatNumber((7 * done) / datesIn(study.period).length, 1);
  const before = sessionsOfMonthBefore(study)?.length;
  const against = !!before && say`, against ${figure('before', `${before} the month before`)}`;
  return say`you trained ${timesOf(done)}, or ${figure('amount', `${perWeek} a week`)}${against}`;
}

export function layoffBefore(study: Study): Finding | undefined {
  const dates = study.logbook.history.sessions
    .slice(-study.sessions.length - 1)
    .map(({ session }) => session.date);
  const gaps = dates.slice(1).map((back, index) => ({ left: dates[index] ?? back, back }));
  const gap = maxBy(gaps, ({ left, back }) => daysBetween(left, back));
  const days = gap ? daysBetween(gap.left, gap.back) : 0;
  if (!gap || days <= LONGEST_HARMLESS_GAP) return undefined;
  const between = figure(
    'date',
    `between ${dateText(gap.left, study.period)} and ${dateText(gap.back, study.period)}`,
  );
  return {
    weight: 85,
    fact: say`nothing was logged ${between}, and loads from before a break are a poor yardstick`,
    headline: {
      fact: say`you came back after ${figure('span', timeOff(days))} off`,
      tone: 'neutral',
    },
  };
}

export const reducedSessions = ({ sessions }: Study) =>
  sessions.filter(({ performances }) =>
    performances.some(({ entry }) => kindAsPlanned(entry) === 'reduced'),
  );

export const deloadSessions = ({ sessions }: Study) =>
  sessions.filter(({ session }) =>
    session.entries.some(({ adjustments }) => adjustments?.includes('deload')),
  );

export function reducedDays(study: Study): Finding | undefined {
  const [deloads, reduced] = [deloadSessions(study).length, reducedSessions(study).length];
  const share = (count: number) => shareOf(count, study.sessions.length, 'session');
  if (reduced === 0) return undefined;
  if (deloads === 0) {
    const fact = say`you took a reduced day in ${share(reduced)}`;
    return {
      weight: 15,
      fact: say`${fact}, which is not a decline`,
      headline: { fact, tone: 'neutral' },
    };
  }
  return {
    weight: 2 * deloads >= study.sessions.length ? 95 : 40,
    fact: say`the deload covered ${share(deloads)}, and its loads are not a decline`,
    headline: { fact: say`you deloaded in ${share(deloads)}`, tone: 'neutral' },
  };
}

export function abandoned({ sessions }: Study): Finding | undefined {
  const partial = sessions.filter(({ session }) => session.status === 'partial').length;
  if (partial === 0) return undefined;
  return { weight: 28, fact: say`you ended ${shareOf(partial, sessions.length, 'session')} early` };
}
