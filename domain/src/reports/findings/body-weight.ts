import { mean } from '../../arithmetic';
import { addDays, dayNumber, isWithin, weekOf, type DateRange } from '../../calendar';
import { weighInsOf } from '../../logbook/body-weight';
import { unitOf } from '../../logbook/settings';
import type { WeighIn } from '../../schema/nutrition';
import { formatWeight } from '../../wording/loads';
import { countOf } from '../../wording/numbers';
import { periodBefore } from '../periods';
import { figure, say, type Finding } from '../prose/fact';
import type { Study } from '../study/study';

/** Less than this is within what water and meals do to a weigh-in. */
const LEAST_CHANGE_KG = 0.3;
const STANDSTILL_WEEKS = 3;
const TREND_NEEDS = { weighInsEachSide: 2, days: 10 };

const weighInsIn = ({ logbook }: Study, range: DateRange) =>
  weighInsOf(logbook).filter(({ id }) => isWithin(id, range));

const averageKg = (weighIns: readonly WeighIn[]) => mean(weighIns.map(({ weightKg }) => weightKg));

const weightText = (kg: number, { logbook }: Study, decimals = 1) =>
  formatWeight(kg, unitOf(logbook), decimals);

const directionOf = (changeKg: number): 'up' | 'down' | 'flat' =>
  Math.abs(changeKg) < LEAST_CHANGE_KG ? 'flat' : changeKg > 0 ? 'up' : 'down';

export function weekWeightFact(study: Study) {
  const own = weighInsIn(study, study.period);
  const [now, before] = [averageKg(own), averageKg(weighInsIn(study, periodBefore(study.period)))];
  if (now === undefined) return undefined;
  const amount = figure('amount', weightText(now, study));
  const level =
    own.length > 1
      ? say`body weight averaged ${amount} over ${figure('coverage', countOf(own.length, 'weigh-in'))}`
      : say`body weight was ${amount} at ${figure('coverage', 'the only weigh-in')}`;
  if (before === undefined) return level;
  const direction = directionOf(now - before);
  if (direction === 'flat') return say`${level}, about the same as the week before`;
  const change = figure('change', weightText(Math.abs(now - before), study));
  return say`${level}, ${direction === 'up' ? say`up` : say`down`} ${change} on the week before`;
}

/** On a fat-loss goal, a weight that is no lower than some weeks ago. */
export function weightStandstill(study: Study): Finding | undefined {
  const then = weekOf(addDays(study.period.first, -7 * STANDSTILL_WEEKS));
  const [now, before] = [study.period, then].map((week) => averageKg(weighInsIn(study, week)));
  if (study.goal !== 'fatLoss' || !now || !before || directionOf(now - before) === 'down')
    return undefined;
  const fact = say`body weight has not fallen in ${figure('span', `${STANDSTILL_WEEKS} weeks`)}`;
  return {
    weight: 68,
    fact: say`${fact}, from ${figure('before', `${weightText(before, study)} then`)}`,
    headline: { fact, tone: 'bad' },
  };
}

function changeBetween(early: readonly WeighIn[], late: readonly WeighIn[]) {
  const midDay = (some: readonly WeighIn[]) => mean(some.map(({ id }) => dayNumber(id))) ?? 0;
  const days = midDay(late) - midDay(early);
  if (Math.min(early.length, late.length) < TREND_NEEDS.weighInsEachSide || days < TREND_NEEDS.days)
    return undefined;
  const changeKg = (averageKg(late) ?? 0) - (averageKg(early) ?? 0);
  return { direction: directionOf(changeKg), weeklyKg: (7 * Math.abs(changeKg)) / days };
}

/** Between averages, which no single morning can swing. A slow drift shows only against the month before. */
export function weightTrendOf(study: Study) {
  const own = weighInsIn(study, study.period);
  const half = Math.floor(own.length / 2);
  const within = changeBetween(own.slice(0, half), own.slice(own.length - half));
  const drift = changeBetween(weighInsIn(study, periodBefore(study.period)), own);
  return within && within.direction !== 'flat' ? within : (drift ?? within);
}

export function monthWeightFact(study: Study) {
  const [trend, own] = [weightTrendOf(study), weighInsIn(study, study.period)];
  const count = figure('coverage', own.length ? countOf(own.length, 'weigh-in') : 'no weigh-ins');
  if (!trend) return say`the trend of your body weight is unknown, with ${count}`;
  const amount = figure('amount', weightText(averageKg(own) ?? 0, study));
  if (trend.direction === 'flat') return say`body weight held at about ${amount} over ${count}`;
  const rate = figure('change', `${weightText(trend.weeklyKg, study, 2)} a week`);
  return say`body weight ${trend.direction === 'up' ? say`rose` : say`fell`} by about ${rate}, averaging ${amount} over ${count}`;
}
