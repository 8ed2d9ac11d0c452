import { addDays, datesIn, type LocalDate } from '../../calendar';
import { adviceNow, type Advice } from '../../coach/advice';
import { dayTargets } from '../../coach/day-targets';
import { deloadAdvice } from '../../coach/deload';
import type { ExerciseTargets } from '../../coach/exercise-targets';
import { gearOf } from '../../coach/gear';
import { progressesByReps, steppedWeight } from '../../coach/progression';
import { wordOutlook } from '../../coach/wording/advice';
import { wordFatigue, wordGoals } from '../../coach/wording/day';
import { offerDetail, offerLabel, offerTitle } from '../../coach/wording/offers';
import { wordReason } from '../../coach/wording/reasons';
import { inSentence, load, sentenceCase, type Voice } from '../../coach/wording/voice';
import type { Logbook } from '../../logbook/logbook';
import { workoutOn } from '../../logbook/plan';
import { unitOf } from '../../logbook/settings';
import { isMainLift } from '../../program/volume';
import type { LiftOffer } from '../../schema/decision';
import type { Exercise } from '../../schema/exercise';
import type { ReportAction } from '../../schema/report';
import { countOf } from '../../wording/numbers';

/** The athlete's present, which is what advice must fit, however old the period. */
export interface Present {
  logbook: Logbook;
  today: LocalDate;
}

/** A planned exercise's next session, as Today will show it. */
export interface Upcoming {
  targets: ExerciseTargets;
  advice: Advice;
}

export interface Candidate {
  action: ReportAction;
  weight: number;
}

const MAIN_LIFT_BONUS = 25;

export const voiceFor = (
  { logbook, today }: Present,
  { loading }: Pick<Exercise, 'loading'>,
): Voice => ({
  unit: unitOf(logbook),
  loading,
  today,
});

export function upcomingOf({ logbook, today }: Present): Upcoming[] {
  const dates = new Map<string, LocalDate>();
  for (const date of datesIn({ first: today, last: addDays(today, 6) })) {
    const workout = workoutOn(logbook, date);
    if (workout && !dates.has(workout.id)) dates.set(workout.id, date);
  }
  return [...dates]
    .flatMap(
      ([workoutId, date]) => dayTargets(logbook, workoutId, date, { coaching: true }).exercises,
    )
    .map((targets) => ({ targets, advice: adviceNow(logbook, targets.planned, today) }));
}

export function deloadCandidate(present: Present): Candidate | undefined {
  const advice = deloadAdvice(present.logbook, present.today);
  if (advice?.state !== 'waiting' || !advice.fatigue) return undefined;
  const { offer, fatigue } = advice;
  const detail = offerDetail(offer, voiceFor(present, { loading: 'external' }));
  return {
    weight: 100,
    action: { title: offerTitle(offer, ''), lines: [detail, wordFatigue(fatigue)], offer },
  };
}

export function offerAction(
  offer: LiftOffer,
  exercise: Exercise,
  voice: Voice,
  reasons: string[],
): ReportAction {
  const { plannedId, exerciseId, otherExerciseId = exerciseId, next } = offer;
  return {
    title: offerTitle(offer, exercise.name),
    lines: [offerDetail(offer, voice), ...reasons],
    aim: { plannedId, exerciseId: otherExerciseId, target: next },
    offer,
  };
}

/** The standard suggestion leads here as on every screen, with the coach's alternative beside it. */
function waitingOffer(present: Present, advice: Advice): Candidate | undefined {
  const { state, suggestion, alternative, alternativeReason, exercise, status, outlook } = advice;
  const offer = suggestion ?? alternative;
  if (state !== 'waiting' || !offer) return undefined;
  const voice = voiceFor(present, exercise);
  const why = wordReason(suggestion ? advice.reason : (alternativeReason ?? advice.reason), voice);
  if (!suggestion) {
    const weight = status.kind === 'stalled' ? 70 : status.kind === 'plateau' ? 36 : 45;
    return { weight, action: offerAction(offer, exercise, voice, [why]) };
  }
  if (!alternative || !alternativeReason)
    return {
      weight: 40,
      action: offerAction(offer, exercise, voice, [
        outlook ? `${why}. ${wordOutlook(advice)} next` : why,
      ]),
    };
  const other = `Or ${inSentence(offerLabel(alternative, voice))}: ${inSentence(wordReason(alternativeReason, voice))}`;
  return {
    weight: 38,
    action: { ...offerAction(offer, exercise, voice, [why, other]), alternative },
  };
}

/** What the plan already holds, so there is nothing to apply. */
export function guidance(
  present: Present,
  targets: ExerciseTargets,
  title: string,
  reason: string,
): ReportAction {
  const { planned, exercise, prescription } = targets;
  const weight = sentenceCase(load(prescription.weightKg, voiceFor(present, exercise)));
  return {
    title,
    lines: [
      `${weight}, ${wordGoals(targets).includes('×') ? '' : 'aiming for '}${wordGoals(targets)}`,
      reason,
    ],
    aim: { plannedId: planned.id, exerciseId: exercise.id, target: prescription },
  };
}

function prizeFor(
  present: Present,
  { exercise, prescription: { weightKg, reps } }: ExerciseTargets,
) {
  const gear = gearOf(present.logbook, exercise.id, present.today);
  const prize = progressesByReps(weightKg, gear)
    ? 'raises the target'
    : `earns ${load(steppedWeight(weightKg, gear), voiceFor(present, exercise))}`;
  return `${countOf(reps, 'rep')} on every set ${prize}`;
}

function standingPlan(present: Present, { targets }: Upcoming): Candidate | undefined {
  const { reason, exercise, change } = targets;
  const name = inSentence(exercise.name);
  const why = wordReason(reason, voiceFor(present, exercise));
  const advise = (weight: number, title: string, line = why) => ({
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
    case 'buildingReps': {
      const isPastTarget = targets.sets.some(({ goalReps, targetReps }) => goalReps > targetReps);
      return advise(25, `Add a rep to ${name}`, isPastTarget ? why : prizeFor(present, targets));
    }
    case 'extraVolume':
      return advise(18, `Keep the extra sets of ${name}`);
    case 'earned':
    case 'lastTime':
      return change === 'up'
        ? advise(22, `Step up on ${name}`)
        : advise(15, `Earn the next step on ${name}`, prizeFor(present, targets));
    default:
      return advise(30, `Stay the course on ${name}`);
  }
}

export function liftCandidate(present: Present, upcoming: Upcoming): Candidate | undefined {
  const found = waitingOffer(present, upcoming.advice) ?? standingPlan(present, upcoming);
  const bonus = isMainLift(present.logbook, upcoming.targets.planned) ? MAIN_LIFT_BONUS : 0;
  return found && { ...found, weight: found.weight + bonus };
}
