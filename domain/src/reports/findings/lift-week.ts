import { median } from '../../arithmetic';
import { daysBetween } from '../../calendar';
import { isMiss, wasMade } from '../../coach/outing';
import { LONGEST_HARMLESS_GAP } from '../../coach/returning';
import { trendOf } from '../../coach/trend';
import { lastOf } from '../../collections';
import { isHarderLoad } from '../../history/bests';
import { estimatedOneRepMax, isRoughEstimate } from '../../history/one-rep-max';
import { isSameWeight } from '../../loads/units';
import { formatSet, formatWeight } from '../../wording/loads';
import { countOf, formatNumber } from '../../wording/numbers';
import { figure, say, type Finding } from '../fact';
import { dateOf, liftName, loadOf, loadText, setsOf, sizeText } from '../figures';
import { repsIn, weeklyBests, type Showing } from '../showing';
import { longViewOf, type LiftStudy, type Study } from '../study';
import { missedReps, plateauFinding, stallFinding } from './obstacles';
import { recordIn } from './records';

/** The one thing most worth saying about a lift's week. */
export interface LiftNews extends Finding {
  lift: LiftStudy;
  kind:
    | 'stall'
    | 'record'
    | 'miss'
    | 'gain'
    | 'dip'
    | 'plateau'
    | 'comeback'
    | 'baseline'
    | 'steady'
    | 'eased';
}

type Reader = (study: Study, lift: LiftStudy) => Finding | undefined;

const USUAL_OF_WEEKS = 4;
/** About the day-to-day scatter of a trained lifter's best set. */
const NOISE = 0.05;

const previousOf = ({ earlier }: LiftStudy) => lastOf(weeklyBests(earlier));

function usualStrengthOf({ earlier }: LiftStudy) {
  const recent = weeklyBests(earlier).slice(-USUAL_OF_WEEKS);
  return recent.length >= 3 ? median(recent.map(({ strength }) => strength)) : undefined;
}

const record: Reader = (study, lift) => {
  const found = recordIn(study, lift);
  if (!found) return undefined;
  const { kind, set, previous } = found;
  const { exercise } = lift;
  const [name, lifted] = [liftName(exercise), setsOf([set], study, exercise)];
  const before = figure(
    'before',
    `the old mark of ${formatSet(previous, study.unit, exercise.loading)}`,
  );
  const estimate =
    kind === 'oneRepMax' &&
    !isRoughEstimate(set) &&
    figure(
      'estimate',
      `an estimated 1RM of ${formatWeight(estimatedOneRepMax(set), study.unit, 1)}`,
    );
  const what = kind === 'load' ? say`a weight record` : say`a record`;
  return {
    weight: 80,
    fact: say`${name} set ${what} with ${lifted}${estimate && say`, ${estimate}`}, against ${before}`,
  };
};

const miss: Reader = (study, lift) => {
  const outing = lastOf(
    lift.showings.filter(({ isEased, outing: own }) => !isEased && own && isMiss(own)),
  )?.outing;
  if (!outing) return undefined;
  const { exercise } = lift;
  const later = lift.showings.find(
    (each) =>
      each.date > outing.date &&
      each.outing &&
      wasMade(each.outing) &&
      !isHarderLoad(outing.loadKg, each.outing.loadKg, exercise.loading),
  );
  if (later) return undefined;
  return {
    weight: 65,
    fact: say`${liftName(exercise)} fell short at ${loadOf(outing.loadKg, study, exercise)}, with ${missedReps(lift, outing)}`,
  };
};

function gainOver(previous: Showing, study: Study, { best, exercise }: LiftStudy) {
  const [from, to] = [previous.top.weightKg, best.top.weightKg];
  const name = liftName(exercise);
  if (isHarderLoad(to, from, exercise.loading)) {
    const change = figure(
      'change',
      `from ${loadText(from, study.unit, exercise)} to ${loadText(to, study.unit, exercise)}`,
    );
    if (best.outing)
      return wasMade(best.outing) && say`${name} went up ${change} with every set completed`;
    if (best.top.reps >= previous.top.reps)
      return say`${name} went up ${change} without losing a rep on the top set`;
    return (
      best.strength > previous.strength &&
      say`${name} went up ${change}, for ${figure('reps', countOf(best.top.reps, 'rep'))} on the top set`
    );
  }
  if (!isSameWeight(from, to)) return false;
  const load = loadOf(to, study, exercise);
  const onTop = best.top.reps - previous.top.reps;
  const inAll = best.sets.length === previous.sets.length ? repsIn(best) - repsIn(previous) : 0;
  if (inAll > 0) return say`${name} gained ${figure('reps', countOf(inAll, 'rep'))} at ${load}`;
  return (
    onTop > 0 &&
    inAll === 0 &&
    say`${name} gained ${figure('reps', countOf(onTop, 'rep'))} on the top set at ${load}`
  );
}

/** Getting back to the usual after a light week is no gain. */
const gain: Reader = (study, lift) => {
  const previous = previousOf(lift);
  if (!previous || lift.best.isEased || lift.best.strength < (usualStrengthOf(lift) ?? 0))
    return undefined;
  const fact = gainOver(previous, study, lift);
  return fact ? { weight: 60, fact } : undefined;
};

/** A lighter day that the plan asked for is no dip. */
const dip: Reader = (_, lift) => {
  const { best, exercise } = lift;
  const usual = usualStrengthOf(lift);
  const wasPlanned =
    best.isEased ||
    (best.outing &&
      !isHarderLoad(best.outing.target.weightKg, best.outing.loadKg, exercise.loading));
  if (!usual || wasPlanned || best.strength > usual * (1 - NOISE)) return undefined;
  const size = figure('change', `${formatNumber(100 * (1 - best.strength / usual))}%`);
  const isSecond = (previousOf(lift)?.strength ?? usual) <= usual * (1 - NOISE);
  const reading = isSecond
    ? say`as it also was the time before`
    : say`which a single week cannot make a trend`;
  return {
    weight: isSecond ? 70 : 50,
    fact: say`${liftName(exercise)} was ${size} below its usual estimated strength, ${reading}`,
  };
};

const comeback: Reader = (study, { history, showings, exercise }) => {
  const last = history[history.length - showings.length - 1]?.session.date;
  const days = last && showings[0] ? daysBetween(last, showings[0].date) : 0;
  if (!last || days <= 2 * LONGEST_HARMLESS_GAP) return undefined;
  return {
    weight: 40,
    fact: say`${liftName(exercise)} was trained for the first time since ${dateOf(last, study)}`,
  };
};

const baseline: Reader = (study, { history, showings, best, exercise }) =>
  history.length === showings.length
    ? {
        weight: 20,
        fact: say`${liftName(exercise)} is new to the log, and ${setsOf([best.top], study, exercise)} is its baseline`,
      }
    : undefined;

const eased: Reader = (study, { best, exercise }) =>
  best.isEased
    ? {
        weight: 25,
        fact: say`${liftName(exercise)} was eased on purpose to ${loadOf(best.top.weightKg, study, exercise)}, which is not a decline`,
      }
    : undefined;

/** A quiet week is best read against the longer trend. */
const steady: Reader = (study, { history, gear, exercise }) => {
  const trend = trendOf(history, longViewOf(study.period), gear);
  if (!trend || trend.direction === 'unclear') return undefined;
  const change = figure('change', `${sizeText(trend)} over 12 weeks`);
  const name = liftName(exercise);
  return {
    weight: 30,
    fact:
      trend.direction === 'rising'
        ? say`${name} is still up ${change}`
        : say`${name} is down ${change}`,
  };
};

const READERS: [LiftNews['kind'], Reader][] = [
  ['stall', stallFinding],
  ['record', record],
  ['miss', miss],
  ['eased', eased],
  ['comeback', comeback],
  ['gain', gain],
  ['dip', dip],
  ['plateau', plateauFinding],
  ['baseline', baseline],
  ['steady', steady],
];

export function newsOf(study: Study, lift: LiftStudy): LiftNews | undefined {
  for (const [kind, read] of READERS) {
    const finding = read(study, lift);
    if (finding) return { ...finding, kind, lift };
  }
  return undefined;
}
