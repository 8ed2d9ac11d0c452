import { median } from '../../arithmetic';
import { addDays, mondayOf } from '../../calendar';
import { restIn } from '../../coach/remedies/circumstances';
import { compact, groupBy, lastOf } from '../../collections';
import { sessionsIn } from '../../logbook/sessions';
import { formatClock } from '../../wording/dates';
import { isOnPlan } from '../findings/attendance';
import { isHabit, skipsIn } from '../findings/skips';
import { weeksUpTo } from '../periods';
import { figure, say, sayAll, type Finding } from '../prose/fact';
import { dateOf, liftName, shareOf, withSets } from '../prose/figures';
import { leadersOf } from '../study/main-lifts';
import { studyOfLift, type Study } from '../study/study';
import { standingMissOf } from './lift-news';

// What the athlete did about the plan and the log, apart from how strong they were.

const HABIT_WEEKS = { read: 4, least: 3 };
const MOST_NAMES = 3;
/** Sets this close together were typed in afterwards. */
const LEAST_REAL_REST_SEC = 30;

export function skipped({ logbook, period, sessions }: Study): Finding | undefined {
  const own = skipsIn(logbook, sessions).slice(0, MOST_NAMES);
  if (own.length === 0) return undefined;
  const names = sayAll(own.map(({ exercise }) => liftName(exercise)));
  const lately = sessionsIn(logbook.history, weeksUpTo(period.last, HABIT_WEEKS.read));
  const habit = skipsIn(logbook, lately).find(
    (each) => own.length === 1 && each.exercise.id === own[0]?.exercise.id && isHabit(each),
  );
  const often = habit && say`, as in ${shareOf(habit.skips, habit.due, 'recent session')}`;
  return { weight: 26, fact: say`you skipped ${names}${often}` };
}

/** Without a plan, lifts that opened a session nearly every week and have now gone missing. */
export function leftOut(study: Study): Finding | undefined {
  if (isOnPlan(study)) return undefined;
  const { logbook, period } = study;
  const lately = sessionsIn(
    logbook.history,
    weeksUpTo(addDays(period.first, -1), HABIT_WEEKS.read),
  );
  const leads = lately.flatMap((logged) =>
    leadersOf(logbook, logged).map(({ exercise }) => ({ exercise, date: logged.session.date })),
  );
  const absent = [...groupBy(leads, ({ exercise }) => exercise.id).values()]
    .filter((own) => new Set(own.map(({ date }) => mondayOf(date))).size >= HABIT_WEEKS.least)
    .flatMap((own) => lastOf(own) ?? [])
    .filter(({ exercise }) => !studyOfLift(study, exercise.id))
    .slice(0, MOST_NAMES);
  if (absent.length === 0) return undefined;
  const names = sayAll(absent.map(({ exercise }) => liftName(exercise)));
  return { weight: 27, fact: say`you left out ${names}, which you train in most weeks` };
}

/** Beside a miss, and not as its cause. */
export function shortRest({ mainLifts }: Study): Finding | undefined {
  const facts = mainLifts.map((lift) => {
    const missed = standingMissOf(lift);
    if (!missed || restIn([missed]) !== 'short') return undefined;
    // The sets know of rest that was added on the day.
    const rested = missed.sets.slice(0, -1);
    const taken = median(compact(rested.map(({ restTakenSec }) => restTakenSec))) ?? 0;
    const due = Math.round(median(rested.map(({ restSec }) => restSec)) ?? 0);
    const planned = figure('planned', `the timer’s ${formatClock(due)}`);
    return (
      taken >= LEAST_REAL_REST_SEC &&
      say`rest on ${liftName(lift.exercise)} was about ${figure('amount', formatClock(Math.round(taken)))}, below ${planned}`
    );
  });
  const [fact] = compact(facts);
  return fact && { weight: 35, fact };
}

/** On a small lift without a plan, an odd set is more often another machine. */
export function mistyped({ lifts, mainLifts, period }: Study): Finding | undefined {
  const [first] = lifts.flatMap((lift) =>
    lift.showings.flatMap(({ slip, date, outing }) =>
      slip && (outing ?? mainLifts.includes(lift)) ? { lift, slip, date } : [],
    ),
  );
  if (!first) return undefined;
  const { lift, slip, date } = first;
  const day = dateOf(date, period);
  return {
    weight: 22,
    fact: say`${liftName(lift.exercise)} ${withSets([slip], lift.context)} on ${day} is unlike its other sessions, and is worth checking in the log`,
    headline: { fact: say`you logged an unusual set on ${day}`, tone: 'neutral' },
  };
}
