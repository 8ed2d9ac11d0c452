import type { LiftTargets } from '../../coach/lift-targets';
import { outlookOf } from '../../coach/outlook';
import type { PlannedLift } from '../../coach/planned-lift';
import { progressesByReps, steppedWeight } from '../../coach/progression';
import { wordGoals } from '../../coach/wording/day';
import { wordReason } from '../../coach/wording/reasons';
import {
  inSentence,
  load,
  percentChance,
  sentenceCase,
  type Voice,
} from '../../coach/wording/voice';
import type { ReportAction } from '../../schema/report';
import { nextSessionOf, voiceFor, type Candidate, type Present, type Upcoming } from './upcoming';

/** What the plan already holds, so there is nothing to apply. */
export function guidance(
  present: Present,
  targets: LiftTargets,
  title: string,
  reason: string,
): ReportAction {
  const { planned, exercise, prescription, sets } = targets;
  const weight = sentenceCase(load(prescription.weightKg, voiceFor(present, exercise.loading)));
  const goalReps = Math.max(...sets.map((set) => set.goalReps));
  const isUneven = sets.some((set) => set.goalReps < goalReps);
  return {
    title,
    lines: [`${weight}, ${isUneven ? 'aiming for ' : ''}${wordGoals(targets)}`, reason],
    aim: {
      plannedId: planned.id,
      exerciseId: exercise.id,
      target: prescription,
      ...(goalReps > prescription.reps && { goalReps }),
    },
  };
}

function prizeFor(
  { gear }: PlannedLift,
  { prescription: { sets, reps, weightKg } }: LiftTargets,
  voice: Voice,
) {
  const prize = progressesByReps(weightKg, gear)
    ? 'a higher target'
    : load(steppedWeight(weightKg, gear), voice);
  return `${sets > 1 ? `All ${sets * reps} reps earn` : `A set of ${reps} earns`} ${prize}`;
}

/** Where the last session left no result to go by, the lift's history gives the odds. */
function oddsFor(lift: PlannedLift, { prescription }: LiftTargets) {
  const outlook = outlookOf(lift, prescription);
  return outlook && `${percentChance(outlook.chance)} chance on the first set`;
}

export function guidanceCandidate(present: Present, upcoming: Upcoming): Candidate {
  const { lift, targets } = nextSessionOf(present, upcoming);
  const { reason, exercise, change, sets } = targets;
  const voice = voiceFor(present, exercise.loading);
  const name = inSentence(exercise.name);
  const why = wordReason(reason, voice);
  const advise = (weight: number, title: string, line = why) => ({
    kind: reason.kind,
    weight,
    action: guidance(present, targets, title, line),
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
      const isPastTarget = sets.some(({ goalReps, targetReps }) => goalReps > targetReps);
      return advise(
        25,
        `Add a rep to ${name}`,
        isPastTarget ? why : prizeFor(lift, targets, voice),
      );
    }
    case 'extraVolume':
      return advise(18, `Keep the extra sets of ${name}`);
    case 'earned':
    case 'lastTime':
      if (reason.kind === 'earned' && change === 'up') return advise(22, `Step up on ${name}`);
      return advise(
        15,
        exercise.name,
        [oddsFor(lift, targets) ?? why, prizeFor(lift, targets, voice)].join('. '),
      );
    default:
      return advise(30, `Stay the course on ${name}`);
  }
}
