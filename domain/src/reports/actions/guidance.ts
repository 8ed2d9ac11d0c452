import type { PlannedLift } from '../../coach/planned-lift';
import { outlookOf } from '../../coach/rules/outlook';
import { progressesByReps, steppedWeight } from '../../coach/rules/progression';
import type { LiftTargets } from '../../coach/targets/lift-targets';
import { wordGoals } from '../../coach/wording/day';
import { inSentence, load, sentenceCase, type WordingContext } from '../../coach/wording/phrases';
import { wordReason } from '../../coach/wording/reasons';
import { compact } from '../../collections';
import { unitOf } from '../../logbook/settings';
import { setCountOf, topIndexOf, topRepsOf } from '../../prescription/scheme';
import type { Prescription } from '../../schema/prescription';
import type { ReportAction } from '../../schema/report';
import { countOf } from '../../wording/numbers';
import { nextSessionOf, voiceFor, type Candidate, type Present, type Upcoming } from './upcoming';

/** What the plan already holds, so there is nothing to apply. */
export function guidance(
  present: Present,
  targets: LiftTargets,
  title: string,
  reasons: string[],
): ReportAction {
  const { planned, exercise, prescription, sets } = targets;
  const weightKg = targets.sets[topIndexOf(prescription)]?.weightKg ?? 0;
  const isUneven = new Set(sets.map(({ goalReps }) => goalReps)).size > 1;
  const work = compact([
    weightKg > 0 && load(weightKg, voiceFor(present, exercise.id)),
    `${isUneven ? 'aiming for ' : ''}${wordGoals(targets, unitOf(present.logbook))}`,
  ]);
  return {
    title,
    lines: [sentenceCase(work.join(', ')), ...reasons],
    aim: { plannedId: planned.id, exerciseId: exercise.id, target: prescription },
  };
}

/** What completing the plan earns. */
const prizeFor = (
  { setup }: PlannedLift,
  { baseKg: weightKg }: Prescription,
  context: WordingContext,
) =>
  progressesByReps(weightKg, setup)
    ? 'a higher target'
    : load(steppedWeight(weightKg, setup), context);

const wordTerms = (
  plan: Prescription,
  prize: string,
  sets = setCountOf(plan),
  reps = topRepsOf(plan),
) => `${sets > 1 ? `All ${sets * reps} reps earn` : `A set of ${reps} earns`} ${prize}`;

/** Where the last session left no result to go by, the lift's history says what to expect. */
function forecastFor(lift: PlannedLift, { prescription }: LiftTargets) {
  const outlook = outlookOf(lift, prescription);
  return outlook && `Likely ${countOf(outlook.reps, 'rep')} in the first set`;
}

export function guidanceCandidate(present: Present, upcoming: Upcoming): Candidate {
  const { lift, targets } = nextSessionOf(present, upcoming);
  const { reason, exercise, change, prescription, sets } = targets;
  const context = voiceFor(present, exercise.id);
  const name = inSentence(exercise.name);
  const why = wordReason(reason, context);
  const prize = prizeFor(lift, prescription, context);
  const advise = (weight: number, title: string, lines = [why]) => ({
    kind: reason.kind,
    weight,
    action: guidance(present, targets, title, lines),
  });
  switch (reason.kind) {
    case 'firstTime':
    case 'estimate':
    case 'recalibrating':
      return advise(0, `Find your weight on ${name}`);
    case 'eased':
      return advise(30, `Keep ${name} light`);
    case 'layoff':
    case 'catchingUp':
      return advise(20, `Ease back into ${name}`);
    case 'rebuilding':
      return advise(35, `Keep rebuilding ${name}`);
    case 'oneMoreRep':
    case 'twoMoreReps':
    case 'buildingReps': {
      const isPastTarget = sets.some(({ goalReps, target }) => goalReps > target.reps);
      return advise(25, `Add a rep to ${name}`, [
        isPastTarget ? why : wordTerms(prescription, prize),
      ]);
    }
    case 'extraVolume':
      return advise(18, `Keep the extra sets of ${name}`);
    case 'earned':
    case 'lastTime':
      if (reason.kind === 'earned' && change === 'up') return advise(22, `Step up on ${name}`);
      return advise(15, `Work toward ${prize} on ${name}`, [forecastFor(lift, targets) ?? why]);
    default:
      return advise(30, `Stay the course on ${name}`);
  }
}
