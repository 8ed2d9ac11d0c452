import { weightChangeIn } from '../../analysis/weight-change';
import { clamp, mean } from '../../arithmetic';
import { datesIn, type DateRange, type LocalDate } from '../../calendar';
import { compact, lastOf, memoize } from '../../collections';
import { bodyWeightOn, weighInsIn } from '../../logbook/body-weight';
import { unitOf } from '../../logbook/settings';
import { GOAL_OFFSET_KCAL, nutritionGoalOn } from '../../nutrition/goals';
import { totalsOn } from '../../nutrition/totals';
import type { ReportAction, ReportRow } from '../../schema/report';
import { formatBodyWeight, formatWeight } from '../../wording/loads';
import { countOf, formatNumber } from '../../wording/numbers';
import { sentenceCase } from '../../wording/text';
import { mealsReadFor } from '../periods';
import type { Study } from '../study';
import { wordDate } from '../wording';
import type { Finding } from './finding';

/** Water and meals swing a weigh-in by more than a week's true change. */
const LEAST_WEIGH_INS = 4;
/** A day with less than this share of its calories was logged only in part. */
const FULL_DAY_SHARE = 0.5;
/** With fewer days logged, an average tells more of which days were logged than of what was eaten. */
const LEAST_SHARE_LOGGED = 0.75;
/** The usual figure for a kilogram of body weight. */
const KCAL_PER_KG = 7700;
/** A smaller change is within the estimate's error, and a larger one is better made in two steps. */
const CHANGE_KCAL = { least: 150, most: 300, rounding: 50 };
/** A share of body weight a week. Up to this, the pace of a cut is the athlete's own affair. */
const FASTEST_CUT = 0.01;
/** No report takes a goal under this. */
const LOWEST_GOAL_KCAL = 1500;

/** The line through the last weeks' weigh-ins, and its words. */
export const weightTrendOf = memoize((study: Study) => {
  const weighIns = weighInsIn(study.logbook, mealsReadFor(study.period));
  const change = weighIns.length < LEAST_WEIGH_INS ? undefined : weightChangeIn(weighIns);
  if (!change) return undefined;

  const { direction, weeklyKg } = change;
  const rate =
    direction === 'flat'
      ? 'No clear change'
      : `${sentenceCase(direction)} ${formatWeight(Math.abs(weeklyKg), unitOf(study.logbook), 1)} a week`;
  const line = `${rate} over ${countOf(weighIns.length, 'weigh-in')} since ${wordDate(weighIns[0]?.id ?? '', study)}`;
  return { ...change, line };
});

/** Averages over the days that were logged in full. The other days are unknown, not zero. */
function intakeIn({ logbook }: Study, range: DateRange) {
  const dates = datesIn(range);
  const goals = nutritionGoalOn(logbook, range.last);
  const full = dates
    .flatMap((date) => totalsOn(logbook, date) ?? [])
    .filter(({ kcal }) => kcal >= FULL_DAY_SHARE * (goals?.kcal ?? 0));
  const [kcal, proteinG = 0] = [
    mean(full.map((day) => day.kcal)),
    mean(full.map((day) => day.proteinG)),
  ];
  const coverage = `${full.length} of ${dates.length} days logged`;
  return kcal === undefined
    ? undefined
    : { kcal, proteinG, goals, coverage, share: full.length / dates.length };
}

const rounded = (kcal: number) => CHANGE_KCAL.rounding * Math.round(kcal / CHANGE_KCAL.rounding);

/** The calories, as this athlete logs them, at which weight holds. */
export function maintenanceOf(study: Study) {
  const [trend, intake] = [weightTrendOf(study), intakeIn(study, mealsReadFor(study.period))];
  if (!trend || !intake || intake.share < LEAST_SHARE_LOGGED) return undefined;
  const kcal = rounded(intake.kcal - (trend.weeklyKg / 7) * KCAL_PER_KG);
  const line = `Your weight would hold at about ${formatNumber(kcal)} kcal a day`;
  return {
    kcal,
    line,
    basis: [`${formatNumber(intake.kcal)} kcal a day, with ${intake.coverage}`, trend.line],
  };
}

/** Nothing while an earlier change of the goal is still too new to show in the weight. */
export function calorieAction(study: Study, today: LocalDate): ReportAction | undefined {
  const { logbook, goal, period } = study;
  const [maintenance, from] = [maintenanceOf(study), nutritionGoalOn(logbook, today)?.kcal];
  const isNew = [...logbook.tables.nutritionGoal.keys()].some(
    (id) => id > mealsReadFor(period).first,
  );
  if (!maintenance || !from || isNew) return undefined;
  const weeklyLossKg = (7 * (maintenance.kcal - from)) / KCAL_PER_KG;
  const isSoundCut =
    goal === 'fatLoss' && weeklyLossKg <= FASTEST_CUT * (bodyWeightOn(logbook, today) ?? 0);
  const change = maintenance.kcal + GOAL_OFFSET_KCAL[goal] - from;
  const to = rounded(from + clamp(change, -CHANGE_KCAL.most, CHANGE_KCAL.most));
  if (Math.abs(change) < CHANGE_KCAL.least || (to < from && to < LOWEST_GOAL_KCAL))
    return undefined;
  if (to > from && isSoundCut) return undefined;
  return {
    title: `${to > from ? 'Raise' : 'Lower'} your calorie goal`,
    lines: [`${formatNumber(to)} kcal, from ${formatNumber(from)}`, maintenance.line],
    calories: { from, to },
  };
}

export function weightOffGoal(study: Study): Finding | undefined {
  const trend = weightTrendOf(study);
  if (!trend) return undefined;
  const headline =
    study.goal === 'fatLoss'
      ? trend.direction !== 'down' && 'Body weight is not falling'
      : trend.isFastLoss && 'Body weight is falling';
  return headline
    ? { kind: 'weightOffGoal', headline, evidence: [{ name: 'Body weight', lines: [trend.line] }] }
    : undefined;
}

function weightRow(study: Study): ReportRow | undefined {
  const last = lastOf(weighInsIn(study.logbook, study.period));
  const reading =
    last &&
    `${formatBodyWeight(last.weightKg, unitOf(study.logbook))} on ${wordDate(last.id, study)}`;
  return reading
    ? { name: 'Body weight', lines: compact([reading, weightTrendOf(study)?.line]) }
    : undefined;
}

function foodRow(study: Study): ReportRow | undefined {
  const intake = intakeIn(study, study.span);
  if (!intake) return undefined;
  const { kcal, proteinG, goals, coverage } = intake;
  const against = (goal: number | undefined) => (goal ? `, goal ${formatNumber(goal)}` : '');
  return {
    name: `Food, ${coverage}`,
    lines: compact([
      `${formatNumber(kcal)} kcal a day${against(goals?.kcal)}`,
      `${formatNumber(proteinG)} g of protein${against(goals?.proteinG)}`,
      maintenanceOf(study)?.line,
    ]),
  };
}

export function bodyRows(study: Study) {
  const weight = weightRow(study);
  return {
    rows: compact([foodRow(study), weight]),
    hasWeightTrend: !!weight && !!weightTrendOf(study),
  };
}
