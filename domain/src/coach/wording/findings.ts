import type { LiftFinding } from '../../analysis/diagnosis';
import { roundTo } from '../../arithmetic';
import { MUSCLE_LABELS } from '../../catalog/labels';
import { fromKg } from '../../loads/units';
import { countOf, formatNumber } from '../../wording/numbers';
import { load, type WordingContext } from './phrases';
const ORDINAL_ENDINGS = ['th', 'st', 'nd', 'rd'];

const ordinal = (count: number) =>
  `${count}${(count < 10 || count > 20 ? ORDINAL_ENDINGS[count % 10] : undefined) ?? 'th'}`;
const rpeText = (rpe: number) => formatNumber(rpe, 1);
const muscleOf = ({ exercise }: WordingContext) => MUSCLE_LABELS[exercise.muscle].toLowerCase();
const repRange = (least: number, most: number) =>
  least === most ? `${least}` : `${least} to ${most}`;

/** One line of the athlete's own numbers. */
export function wordFinding(finding: LiftFinding, context: WordingContext): string {
  switch (finding.cause) {
    case 'untried': {
      const { rpe, rpeBefore, days } = finding;
      if (rpe === undefined) return `Every rep made, ${days.length} times running`;
      return rpeBefore === undefined
        ? `Made at only RPE ${rpeText(rpe)}`
        : `RPE down from ${rpeText(rpeBefore)} to ${rpeText(rpe)}`;
    }
    case 'losingWeight':
      return finding.percentPerWeek === undefined
        ? 'While you aim to lose fat'
        : `Body weight down ${formatNumber(finding.percentPerWeek, 1)}% a week`;
    case 'overworked':
      return `RPE ${rpeText(finding.rpe)} on ${finding.weeklySets} sets a week`;
    case 'fading':
      return `Reps fade more, on ${finding.weeklySets} sets a week`;
    case 'rare':
      return `Trained ${countOf(finding.sessions, 'time')} in ${finding.weeks} weeks`;
    case 'late':
      return `Done ${ordinal(finding.place)} in its workout`;
    case 'fewSets':
      return `${countOf(finding.weeklySets, 'set')} a week for ${muscleOf(context)}`;
    case 'sameReps':
      return `Sets of ${repRange(finding.least, finding.most)} for ${finding.weeks} weeks`;
    case 'none':
      return 'The log shows no cause';
  }
}

/** The evidence in a sentence, and what its chart is of. */
function told(finding: LiftFinding, context: WordingContext): [text: string, chart: string] {
  const { unit } = context;
  const muscle = muscleOf(context);
  const stopped = 'This lift has stopped rising while';
  switch (finding.cause) {
    case 'untried': {
      const line = `${wordFinding(finding, context)}, at ${load(finding.days[0]?.top.weightKg ?? 0, context)}.`;
      const chart = finding.rpe === undefined ? 'Total at that weight' : 'RPE at that weight';
      return [`${line} That is no plateau: the next step has not been tried.`, chart];
    }
    case 'losingWeight': {
      const { percentPerWeek: rate } = finding;
      const loss =
        rate === undefined
          ? 'your goal is fat loss'
          : `your body weight fell by ${formatNumber(rate, 1)}% a week`;
      return [`${stopped} ${loss}. Keeping its strength is the success.`, `Body weight, ${unit}`];
    }
    case 'overworked':
      return [
        `${stopped} its last sets were at RPE ${rpeText(finding.rpe)}, on ${finding.weeklySets} sets a week for ${muscle}.`,
        'RPE of the last set',
      ];
    case 'fading':
      return [
        `${stopped} its last set lost ${formatNumber(finding.percent)}% of the first set’s reps, up from ${formatNumber(Math.max(0, finding.percentBefore))}%, on ${finding.weeklySets} sets a week for ${muscle}.`,
        'Reps lost by the last set, %',
      ];
    case 'rare':
      return [
        `${stopped} you trained it ${countOf(finding.sessions, 'time')} in ${finding.weeks} weeks.`,
        'Sessions each week',
      ];
    case 'late':
      return [
        `${stopped} it usually came ${ordinal(finding.place)} in its workout.`,
        'Place in the workout',
      ];
    case 'fewSets':
      return [
        `${stopped} a usual week had ${countOf(finding.weeklySets, 'set')} for ${muscle}, counting half where it only helps.`,
        `Sets each week for ${muscle}`,
      ];
    case 'sameReps':
      return [
        `${stopped} its top sets stayed at ${repRange(finding.least, finding.most)} reps for ${finding.weeks} weeks.`,
        'Reps in the top set',
      ];
    case 'none':
      return ['The log shows no cause that is left to try.', `Estimated 1RM, ${unit}`];
  }
}

/** For the lift's page: the sentence, and a chart in the athlete's unit. */
export function explainFinding(finding: LiftFinding, context: WordingContext) {
  const [text, name] = told(finding, context);
  const isWeight = finding.cause === 'losingWeight' || finding.cause === 'none';
  const points = finding.readings.map(({ date, value }) => ({
    date,
    value: isWeight ? fromKg(value, context.unit, 1) : roundTo(value, 1),
  }));
  return { text, name, points };
}
