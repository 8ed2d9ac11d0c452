import { median, sum } from '../../arithmetic';
import { daysBetween } from '../../calendar';
import { isMiss, wasAdjusted, wasMade } from '../../coach/outing';
import { LONGEST_HARMLESS_GAP } from '../../coach/returning';
import { lastOf } from '../../collections';
import { isHarderLoad } from '../../history/bests';
import { REDUCED_DAYS } from '../../logbook/reduced';
import { isSameWeight } from '../../loads/units';
import type { Adjustment } from '../../schema/session';
import { countOf, formatNumber } from '../../wording/numbers';
import { figure, say, type Fact } from '../fact';
import { atLoad, dateOf, loadText, setsOf } from '../figures';
import { repsIn, weeklyBests, type Showing } from '../showing';
import type { LiftStudy, Study } from '../study';
import type { LiftNews, Reader } from './news';
import { missBefore, missedReps, plateauIn, plateauNews, stallNews } from './obstacles';
import { LARGEST_BELIEVABLE_GAIN, recordIn, recordNews } from './records';

const USUAL_OF_WEEKS = { most: 4, least: 3 };
/** About the day-to-day scatter of a trained lifter's best set. */
const NOISE = 0.05;
/** Top sets that differ by more reps than this belong to different kinds of day. */
const COMPARABLE_REPS = 4;
const SHORTEST_RUN = 3;

const previousOf = ({ earlier }: LiftStudy) => lastOf(weeklyBests(earlier));

function usualStrengthOf({ earlier }: LiftStudy) {
  const recent = weeklyBests(earlier).slice(-USUAL_OF_WEEKS.most);
  return recent.length >= USUAL_OF_WEEKS.least
    ? median(recent.map(({ strength }) => strength))
    : undefined;
}

/** A miss that was made good later in the week is no news. */
const miss: Reader = (study, lift) => {
  const { showings, exercise } = lift;
  const outings = showings.flatMap(({ isEased, outing }) => (outing && !isEased ? [outing] : []));
  const missed = lastOf(outings.filter(isMiss));
  const isMadeGood = outings.some(
    (each) =>
      missed &&
      each.date > missed.date &&
      wasMade(each) &&
      !isHarderLoad(missed.loadKg, each.loadKg, exercise.loading),
  );
  if (!missed || isMadeGood) return undefined;
  const record = recordIn(study, lift);
  return {
    weight: 65,
    verb: say`fell short`,
    detail: say`with ${missedReps(missed)}${atLoad(missed.loadKg, study, exercise)}`,
    context:
      record?.kind === 'oneRepMax'
        ? say`though ${setsOf([record.set], study, exercise)} was a record`
        : missBefore(lift, missed),
  };
};

function gainOver(previous: Showing, study: Study, { best, exercise }: LiftStudy) {
  const [from, to] = [previous.top, best.top];
  if (isHarderLoad(to.weightKg, from.weightKg, exercise.loading)) {
    const holds = best.outing
      ? wasMade(best.outing)
      : best.strength > previous.strength && from.reps - to.reps <= COMPARABLE_REPS;
    const [before, after] = [from, to].map(({ weightKg }) =>
      loadText(weightKg, study.unit, exercise),
    );
    return holds && say`${figure('change', `from ${before} to ${after}`)}`;
  }
  const isSameWork =
    best.sets.length === previous.sets.length &&
    [...best.sets, ...previous.sets].every(({ weightKg }) => isSameWeight(weightKg, to.weightKg));
  const reps = isSameWork ? repsIn(best) - repsIn(previous) : to.reps - from.reps;
  const where = isSameWork || best.sets.length === 1 ? '' : ' on the top set';
  const load = atLoad(to.weightKg, study, exercise);
  return (
    isSameWeight(from.weightKg, to.weightKg) &&
    reps > 0 &&
    say`by ${figure('reps', countOf(reps, 'rep') + where)}${load}`
  );
}

function risingRun({ earlier, best }: LiftStudy) {
  const weeks = [...weeklyBests(earlier), best].map(({ strength }) => strength).reverse();
  return weeks.findIndex((strength, back) => strength <= (weeks[back + 1] ?? strength));
}

const leap: Reader = (study, { earlier, best, exercise }) => {
  const strongest = Math.max(...earlier.map(({ strength }) => strength));
  const isLeap =
    earlier.length >= USUAL_OF_WEEKS.least && best.strength > LARGEST_BELIEVABLE_GAIN * strongest;
  if (!isLeap || exercise.loading !== 'external') return undefined;
  const detail = say`with ${setsOf([best.top], study, exercise)}`;
  return {
    weight: 48,
    verb: say`was far above its recent sessions`,
    detail,
    context: say`which is worth checking in the log`,
  };
};

/** Getting back to the usual after a light week is no gain. */
const gain: Reader = (study, lift) => {
  const previous = previousOf(lift);
  const { strength } = lift.best;
  const isTelling =
    previous &&
    strength >= (usualStrengthOf(lift) ?? 0) &&
    strength <= LARGEST_BELIEVABLE_GAIN * previous.strength;
  const detail = isTelling && gainOver(previous, study, lift);
  if (!detail) return undefined;
  const verb = say`went up`;
  const plateau = plateauIn(study, lift);
  if (plateau)
    return {
      weight: 45,
      verb,
      detail,
      context: say`though it has had no new best since ${dateOf(plateau.since, study)}`,
    };
  const run = risingRun(lift);
  return {
    weight: 60,
    verb,
    detail,
    context:
      run >= SHORTEST_RUN && say`and has now risen ${figure('count', `${run} times running`)}`,
  };
};

/** A lighter day that the plan asked for is no dip. */
const dip: Reader = (_, lift) => {
  const { outing, strength } = lift.best;
  const usual = usualStrengthOf(lift);
  const wasPlanned =
    outing && !isHarderLoad(outing.target.weightKg, outing.loadKg, lift.exercise.loading);
  if (!usual || wasPlanned || strength > usual * (1 - NOISE)) return undefined;
  const previous = previousOf(lift)?.strength ?? usual;
  // Better than last time is on the way back, and a collapse is another machine or kind of day.
  if (strength > previous || LARGEST_BELIEVABLE_GAIN ** 2 * strength < usual) return undefined;
  const isSecond = previous <= usual * (1 - NOISE);
  return {
    weight: isSecond ? 70 : 50,
    verb: say`was below its usual estimated strength`,
    detail: say`by ${figure('change', `${formatNumber(100 * (1 - strength / usual))}%`)}`,
    context: isSecond ? say`for the second time running` : say`but a single week is not a trend`,
  };
};

const comeback: Reader = (study, { history, showings: [first], showings }) => {
  const last = history[history.length - showings.length - 1]?.session.date;
  if (!last || !first || daysBetween(last, first.date) <= 2 * LONGEST_HARMLESS_GAP)
    return undefined;
  return {
    weight: 40,
    verb: say`was trained for the first time`,
    detail: say`since ${dateOf(last, study)}`,
  };
};

const baseline: Reader = (study, { history, showings, best, exercise }) =>
  history.length === showings.length
    ? {
        weight: 20,
        verb: say`set its baseline`,
        detail: say`with ${setsOf([best.top], study, exercise)}`,
      }
    : undefined;

const easedBy =
  (adjustments: readonly Adjustment[], weight: number, verb: Fact): Reader =>
  (study, { best: { isEased, outing, sets }, exercise }) =>
    isEased && outing && wasAdjusted(outing, ...adjustments)
      ? {
          weight,
          verb,
          detail: say`with ${setsOf(sets, study, exercise)}`,
          context: say`which is not a decline`,
        }
      : undefined;

/** Reps within a range are neither a miss nor yet an increase. */
const steady: Reader = (study, { best: { outing, top }, exercise }) => {
  if (outing?.verdict !== 'inRange' || !isSameWeight(outing.loadKg, top.weightKg)) return undefined;
  const left =
    outing.target.sets * outing.target.reps -
    sum(outing.sets.map(({ reps }) => Math.min(reps, outing.target.reps)));
  const detail = say`with ${figure('reps', `${countOf(left, 'rep')} to go`)}${atLoad(outing.loadKg, study, exercise)}`;
  return { weight: 30, verb: say`stayed within its rep range`, detail };
};

/** In order of what a coach would mention first. */
const READERS: [LiftNews['kind'], Reader][] = [
  ['stall', stallNews],
  ['miss', miss],
  ['record', recordNews],
  ['return', easedBy(['return'], 60, say`is easing back in`)],
  ['rebuild', easedBy(['rebuild'], 42, say`is rebuilding`)],
  ['eased', easedBy(REDUCED_DAYS, 25, say`had a reduced day`)],
  ['comeback', comeback],
  ['leap', leap],
  ['gain', gain],
  ['dip', dip],
  ['plateau', plateauNews],
  ['baseline', baseline],
  ['steady', steady],
];

/** The one thing most worth saying about a lift's week. */
export function newsOf(study: Study, lift: LiftStudy): LiftNews | undefined {
  for (const [kind, read] of READERS) {
    const reading = read(study, lift);
    if (reading) return { ...reading, kind, lift };
  }
  return undefined;
}
