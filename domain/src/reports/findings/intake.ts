import { mean } from '../../arithmetic';
import { datesIn, type DateRange } from '../../calendar';
import { nutritionGoalOn } from '../../nutrition/goals';
import { totalsOn } from '../../nutrition/totals';
import { formatNumber } from '../../wording/numbers';
import { figure, say } from '../prose/fact';
import type { Study } from '../study/study';

/** A day with less than this share of its calories logged was logged only in part. */
const FULL_DAY_SHARE = 0.5;
/** With fewer days logged, an average tells more of which days were logged than of the month. */
const LEAST_SHARE_LOGGED = 0.5;
const NEAR_GOAL = 0.05;

const MACROS = {
  proteinG: { name: say`protein`, unit: 'g' },
  kcal: { name: say`intake`, unit: 'kcal' },
};
const SIDES = { near: say`close to`, above: say`above`, below: say`below` };

type Macro = keyof typeof MACROS;

/** Averages over the days that were logged in full. The other days are unknown, not zero. */
export function intakeIn({ logbook }: Study, range: DateRange) {
  const goals = nutritionGoalOn(logbook, range.last);
  const dates = datesIn(range);
  const logged = dates.flatMap((date) => totalsOn(logbook, date) ?? []);
  const full = logged.filter(({ kcal }) => kcal >= FULL_DAY_SHARE * (goals?.kcal ?? 0));
  return {
    goals,
    hasEntries: logged.length > 0,
    isWellLogged: full.length >= LEAST_SHARE_LOGGED * dates.length,
    coverage: `${full.length} of ${dates.length} days logged${full.length < logged.length ? ' in full' : ''}`,
    averageOf: (macro: Macro) => mean(full.map((day) => day[macro])),
  };
}

const sideOf = (average: number, goal: number): keyof typeof SIDES =>
  Math.abs(average / goal - 1) <= NEAR_GOAL ? 'near' : average > goal ? 'above' : 'below';

/** Nothing unless enough was logged to advise on. */
export function againstGoal(study: Study, macro: Macro) {
  const { goals, averageOf, isWellLogged } = intakeIn(study, study.period);
  const average = averageOf(macro);
  if (!goals || !isWellLogged || average === undefined) return undefined;
  const gap = `${formatNumber(Math.abs(average - goals[macro]))} ${MACROS[macro].unit}`;
  return { side: sideOf(average, goals[macro]), gap };
}

/** `protein averaged 140 g a day, below your goal of 160 g, with 4 of 7 days logged`. */
export function intakeFact(study: Study, macros: readonly Macro[]) {
  const { goals, coverage, averageOf } = intakeIn(study, study.period);
  const days = say`with ${figure('coverage', coverage)}`;
  const [first, second] = macros.flatMap((macro) => {
    const [{ name, unit }, average] = [MACROS[macro], averageOf(macro)];
    if (average === undefined) return [];
    const level = say`${name} averaged ${figure('amount', `${formatNumber(average)} ${unit} a day`)}`;
    if (!goals) return level;
    const goal = figure('goal', `your goal of ${formatNumber(goals[macro])} ${unit}`);
    return say`${level}, ${SIDES[sideOf(average, goals[macro])]} ${goal}`;
  });
  if (!first) return say`${MACROS[macros[0] ?? 'kcal'].name} is unknown, ${days}`;
  return say`${first}, ${second && say`and ${second}, `}${days}`;
}
