import { median } from '../../arithmetic';
import { addDays, datesIn, daysBetween, weekOf } from '../../calendar';
import { LONGEST_HARMLESS_GAP } from '../../coach/returning';
import { timeOff } from '../../coach/wording/reasons';
import { maxBy } from '../../collections';
import { sessionsIn } from '../../history/sessions';
import { plannedDaysIn } from '../../history/streak';
import type { LoggedSession } from '../../logbook/logbook';
import { workoutIdOn } from '../../logbook/plan';
import { REDUCED_DAYS } from '../../logbook/reduced';
import { countOf, formatNumber } from '../../wording/numbers';
import { figure, say, sayAll, type Finding, type Slot } from '../fact';
import { dateText, shareText } from '../figures';
import type { Study } from '../study';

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
const isOnPlan = ({ sessions }: Pick<Study, 'sessions'>) =>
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
  const trained = say`you trained ${figure('coverage', shareText(done, planned, 'planned session'))}`;
  const left = untrainedWorkouts(study);
  return {
    weight: 75 - 50 * (done / planned),
    fact: left.length > 0 ? say`${trained} and left out ${sayAll(left)}` : trained,
    headline: {
      fact: say`you missed ${figure('count', countOf(planned - done, 'planned session'))}`,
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

export function monthlyAttendance(study: Study): Finding {
  const { sessions, period } = study;
  const planned = plannedSessions(study);
  const perWeek = (7 * sessions.length) / datesIn(period).length;
  const count = timesOf(sessions.length);
  if (planned === 0)
    return {
      weight: 20,
      fact: say`you trained ${count}, or ${figure('amount', `${formatNumber(perWeek, 1)} a week`)}`,
    };
  const met =
    sessions.length === planned
      ? say`you trained ${figure('coverage', shareText(planned, planned, 'planned session'))}`
      : say`you trained ${count} against ${figure('planned', `${planned} planned`)}`;
  return shortOfPlan(study) ?? { weight: 20, fact: met };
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
    `between ${dateText(gap.left, study)} and ${dateText(gap.back, study)}`,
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

const hadDay =
  (kinds: readonly string[]) =>
  ({ session }: LoggedSession) =>
    session.entries.some(({ adjustments = [] }) =>
      adjustments.some((kind) => kinds.includes(kind)),
    );

export const reducedSessions = ({ sessions }: Study) => sessions.filter(hadDay(REDUCED_DAYS));

export function reducedDays(study: Study): Finding | undefined {
  const { sessions } = study;
  const deloads = sessions.filter(hadDay(['deload']));
  const reduced = reducedSessions(study);
  if (reduced.length === 0) return undefined;
  const share = (some: readonly unknown[]) =>
    figure('coverage', shareText(some.length, sessions.length, 'session'));
  if (deloads.length === 0)
    return {
      weight: 30,
      fact: say`you took a reduced day in ${share(reduced)}, which the trends do not count`,
    };
  const fact = say`you deloaded in ${share(deloads)}`;
  return {
    weight: 2 * deloads.length >= sessions.length ? 95 : 40,
    fact: say`the deload covered ${share(deloads)}, and its loads are not a decline`,
    headline: { fact, tone: 'neutral' },
  };
}

export function abandoned({ sessions }: Study): Finding | undefined {
  const partial = sessions.filter(({ session }) => session.status === 'partial').length;
  if (partial === 0) return undefined;
  return {
    weight: 28,
    fact: say`you ended ${figure('coverage', shareText(partial, sessions.length, 'session'))} early`,
  };
}
