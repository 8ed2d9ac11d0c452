import { mean } from '../../arithmetic';
import { datesIn, dayNumber, isWithin, type DateRange } from '../../calendar';
import { LOW_READINESS, readinessScore } from '../../coach/readiness';
import { weighInsOf } from '../../history/body-weight';
import { nutritionGoalOn } from '../../nutrition/goals';
import { totalsOn, type Macros } from '../../nutrition/totals';
import type { WeighIn } from '../../schema/nutrition';
import { formatWeight } from '../../wording/loads';
import { countOf, formatNumber } from '../../wording/numbers';
import { figure, say, type Fact } from '../fact';
import { shareText } from '../figures';
import { periodBefore } from '../periods';
import type { Study } from '../study';

/** A day with less than this share of its calories logged was logged only in part. */
const FULL_DAY_SHARE = 0.5;
/** With fewer days logged, an average tells more of which days were logged than of the month. */
const LEAST_SHARE_LOGGED = 0.5;
export const NEAR_GOAL = 0.05;
/** Less than this is within what water and meals do to a weigh-in. */
const LEAST_WEIGHT_CHANGE_KG = 0.3;
const TREND = { weighInsEachSide: 2, days: 10 };

export function readinessFact({ sessions }: Study): Fact | undefined {
  const scores = sessions.flatMap(({ session }) =>
    session.readiness ? readinessScore(session.readiness) : [],
  );
  const average = mean(scores);
  if (average === undefined) return undefined;
  const amount = figure('amount', `${formatNumber(average, 1)} of 15`);
  const coverage = figure('coverage', shareText(scores.length, sessions.length, 'session'));
  const lows = scores.filter((score) => score <= LOW_READINESS).length;
  const low =
    lows > 0 && scores.length > 1 && say`, and was low on ${figure('count', countOf(lows, 'day'))}`;
  return say`readiness ${scores.length > 1 ? say`averaged` : say`was`} ${amount}, answered before ${coverage}${low}`;
}

const weighInsIn = ({ logbook }: Study, range: DateRange) =>
  weighInsOf(logbook).filter(({ id }) => isWithin(id, range));

const averageKg = (weighIns: readonly { weightKg: number }[]) =>
  mean(weighIns.map(({ weightKg }) => weightKg));

export function weekWeightFact(study: Study): Fact | undefined {
  const own = weighInsIn(study, study.period);
  const [now, before] = [averageKg(own), averageKg(weighInsIn(study, periodBefore(study.period)))];
  if (now === undefined) return undefined;
  const amount = figure('amount', formatWeight(now, study.unit, 1));
  const count = figure('coverage', countOf(own.length, 'weigh-in'));
  const level =
    own.length > 1
      ? say`body weight averaged ${amount} over ${count}`
      : say`body weight was ${amount} at ${count}`;
  if (before === undefined) return level;
  if (Math.abs(now - before) < LEAST_WEIGHT_CHANGE_KG)
    return say`${level}, about the same as the week before`;
  const change = figure('change', formatWeight(Math.abs(now - before), study.unit, 1));
  return say`${level}, ${now > before ? say`up` : say`down`} ${change} on the week before`;
}

function changeBetween(early: readonly WeighIn[], late: readonly WeighIn[]) {
  const midDay = (some: readonly WeighIn[]) => mean(some.map(({ id }) => dayNumber(id))) ?? 0;
  const days = midDay(late) - midDay(early);
  if (Math.min(early.length, late.length) < TREND.weighInsEachSide || days < TREND.days)
    return undefined;
  const changeKg = (averageKg(late) ?? 0) - (averageKg(early) ?? 0);
  const direction =
    Math.abs(changeKg) < LEAST_WEIGHT_CHANGE_KG ? 'flat' : changeKg > 0 ? 'up' : 'down';
  return { direction, weeklyKg: (7 * Math.abs(changeKg)) / days } as const;
}

/** Between averages, which no single morning can swing. A slow drift shows only against the month before. */
export function weightTrendOf(study: Study) {
  const own = weighInsIn(study, study.period);
  const half = Math.floor(own.length / 2);
  const within = changeBetween(own.slice(0, half), own.slice(own.length - half));
  const drift = changeBetween(weighInsIn(study, periodBefore(study.period)), own);
  const trend = within && within.direction !== 'flat' ? within : (drift ?? within);
  return trend && { ...trend, averageKg: averageKg(own) ?? 0 };
}

export function monthWeightFact(study: Study): Fact {
  const trend = weightTrendOf(study);
  const logged = weighInsIn(study, study.period).length;
  const count = figure('coverage', logged === 0 ? 'no weigh-ins' : countOf(logged, 'weigh-in'));
  if (!trend) return say`the trend of your body weight is unknown, with ${count}`;
  const amount = figure('amount', formatWeight(trend.averageKg, study.unit, 1));
  if (trend.direction === 'flat') return say`body weight held at about ${amount} over ${count}`;
  const rate = figure('change', `${formatWeight(trend.weeklyKg, study.unit, 2)} a week`);
  return say`body weight ${trend.direction === 'up' ? say`rose` : say`fell`} by about ${rate}, averaging ${amount} over ${count}`;
}

/** Averages over the days that were logged in full. The other days are unknown, not zero. */
export function intakeIn({ logbook }: Study, range: DateRange) {
  const goal = nutritionGoalOn(logbook, range.last);
  const dates = datesIn(range);
  const logged = dates.flatMap((date) => totalsOn(logbook, date) ?? []);
  const full = logged.filter(({ kcal }) => kcal >= FULL_DAY_SHARE * (goal?.kcal ?? 0));
  const partial = logged.length - full.length;
  return {
    goal,
    hasEntries: logged.length > 0,
    isWellLogged: full.length >= LEAST_SHARE_LOGGED * dates.length,
    coverage: `${full.length} of ${dates.length} days logged${partial > 0 ? ' in full' : ''}`,
    averageOf: (macro: keyof Macros) => mean(full.map((day) => day[macro])),
  };
}

export function loggedAgainstGoal(study: Study, macro: keyof Macros) {
  const { goal, averageOf, isWellLogged } = intakeIn(study, study.period);
  const average = averageOf(macro);
  return goal && isWellLogged && average !== undefined ? { average, goal: goal[macro] } : undefined;
}

const MACROS = {
  proteinG: { name: say`protein`, unit: 'g' },
  kcal: { name: say`intake`, unit: 'kcal' },
};

export function intakeFact(study: Study, macro: keyof typeof MACROS): Fact {
  const { goal, coverage, averageOf } = intakeIn(study, study.period);
  const { name, unit } = MACROS[macro];
  const [average, days] = [averageOf(macro), figure('coverage', coverage)];
  if (average === undefined) return say`${name} is unknown, with ${days}`;
  const amount = figure('amount', `${formatNumber(average)} ${unit} a day`);
  if (!goal) return say`${name} averaged ${amount}, with ${days}`;
  const gap = average / goal[macro] - 1;
  const side = Math.abs(gap) <= NEAR_GOAL ? say`close to` : gap > 0 ? say`above` : say`below`;
  return say`${name} averaged ${amount}, ${side} ${figure('goal', `your goal of ${formatNumber(goal[macro])} ${unit}`)}, with ${days}`;
}
