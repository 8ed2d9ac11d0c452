import type { LocalDate } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import { maxBy } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import { activeProgramOf, plannedOf, planOf } from '../../logbook/plan';
import { setCountOf } from '../../prescription/scheme';
import { variesByWeek } from '../../prescription/weeks';
import { topWeightOf } from '../../prescription/weights';
import { isCountingDown } from '../../program/schedule/place';
import { workoutsAhead } from '../../program/schedule/schedule-status';
import type { LiftOffer } from '../../schema/decision';
import type { Muscle } from '../../schema/exercise';
import type { Prescription } from '../../schema/prescription';
import type { ReportAction } from '../../schema/report';
import { inSentence, sentenceCase } from '../../wording/text';
import { adviceNow, waitingAdvice, type Advice } from '../offers/advice';
import { advisedOffer } from '../offers/decide';
import { addSetsOffer, MOST_SETS_OF_A_LIFT } from '../offers/offers';
import { liftOn, type PlannedLift } from '../planned-lift';
import { deloadAdvice, deloadOn } from '../remedies/deload';
import { hasOwnRule, progressesByReps, steppedWeight } from '../rules/progression';
import { targetsForLift } from '../targets/lift-targets';
import { plannedDayOf } from '../targets/planned-day';
import { wordOutlook } from '../wording/advice';
import { wordFatigue, wordGoals } from '../wording/day';
import { offerDetail, offerLabel, offerTitle } from '../wording/offers';
import { fullWork, load, wordingContextOf } from '../wording/phrases';
import { wordReason } from '../wording/reasons';

/** The coach's next move on one plan entry, worded to stand in a list. */
interface Step {
  action: ReportAction;
  exerciseId: string;
  urgency: number;
  /** It takes an answer. Otherwise it is the next session as the plan has it. */
  isChange: boolean;
  /** It asks for less than the last session did. */
  isLighter: boolean;
}

const URGENCY = { stall: 4, remedy: 2, step: 1, plan: 0, none: -2 };
const LIGHTER: readonly LiftOffer['kind'][] = [
  'rebuild',
  'stepBack',
  'fewerSets',
  'restart',
  'lowerBase',
  'fitMax',
];
const EXTRA_SETS = 2;

function offerStep(
  logbook: Logbook,
  offer: LiftOffer,
  today: LocalDate,
  urgency: number,
  reasons: string[],
): Step {
  const { plannedId, exerciseId, otherExerciseId = exerciseId, next } = offer;
  const action = {
    title: offerTitle(offer, exerciseOf(logbook, exerciseId).name),
    lines: [offerDetail(offer, wordingContextOf(logbook, otherExerciseId, today)), ...reasons],
    aim: { plannedId, exerciseId: otherExerciseId, target: next },
    offer,
  };
  return { action, exerciseId, urgency, isChange: true, isLighter: LIGHTER.includes(offer.kind) };
}

/** The standard suggestion leads here as on every screen, unless it cannot be loaded. */
function waitingStep(logbook: Logbook, advice: Advice, today: LocalDate) {
  const { suggestion, alternative, exercise, status, outlook, reason } = advice;
  const context = wordingContextOf(logbook, exercise.id, today);
  const earned = `Last time: ${inSentence(wordReason(reason, context))}`;
  if (alternative?.kind === 'nearestLoadable')
    return offerStep(logbook, alternative, today, URGENCY.step, [earned]);
  const doubt = wordReason(advice.alternativeReason ?? reason, context);
  if (!suggestion || (suggestion.kind === 'weeklySets' && advisedOffer(advice) === alternative))
    return (
      alternative &&
      offerStep(
        logbook,
        alternative,
        today,
        status.kind === 'stalled' ? URGENCY.stall : URGENCY.remedy,
        [doubt],
      )
    );

  // Why to think twice matters more than how the step was earned.
  const reasons = alternative ? [doubt] : [outlook ? wordOutlook(advice, context) : earned];
  const step = offerStep(logbook, suggestion, today, URGENCY.step, reasons);
  if (alternative)
    step.action.alternative = { offer: alternative, label: offerLabel(alternative, context) };
  return step;
}

/** The weight that completing the plan earns, where the usual rule moves it by weight. */
function prizeOf({ planned, setup }: PlannedLift, day: Prescription) {
  const weightKg = topWeightOf(day, setup);
  if (hasOwnRule(planned) || variesByWeek(planned) || progressesByReps(weightKg, setup))
    return undefined;
  const prizeKg = steppedWeight(weightKg, setup);
  return setup.grid.holds(prizeKg) ? prizeKg : undefined;
}

/** The next session as Today will show it. */
function planStep(lift: PlannedLift): Step {
  const { logbook, planned, date: today } = lift;
  const targets = targetsForLift(lift, plannedDayOf(lift), true);
  const { exercise, prescription, sets, reason, adjustments } = targets;
  const context = wordingContextOf(logbook, exercise.id, today);
  const name = inSentence(exercise.name);
  const hasGoals = sets.some(({ goalReps, target }) => goalReps !== target.reps);
  const isEasing = adjustments.includes('return');
  // A program's weeks go up and down by design.
  const change = variesByWeek(planned) ? 'same' : targets.change;
  const prizeKg = adjustments.length === 0 ? prizeOf(lift, prescription) : undefined;
  const titles = {
    up: `Step up on ${name}`,
    same: prizeKg ? `Work toward ${load(prizeKg, context)} on ${name}` : `Next on ${name}`,
    down: `Go lighter on ${name}`,
  };
  const action = {
    title: isEasing ? `Ease back into ${name}` : titles[change],
    lines: [
      sentenceCase(fullWork(prescription, context)),
      hasGoals && !isEasing
        ? `Aim for ${wordGoals(targets, context.unit)}`
        : wordReason(reason, context),
    ],
    aim: { plannedId: planned.id, exerciseId: exercise.id, target: prescription },
  };
  return {
    action,
    exerciseId: exercise.id,
    urgency: isEasing || change !== 'same' ? URGENCY.plan : URGENCY.none,
    isChange: false,
    isLighter: change === 'down' && !isEasing,
  };
}

/** A lift's most pressing offer, or else its heaviest session of the coming week. Nothing outside the plan. */
export function nextStep(logbook: Logbook, exerciseId: string, today: LocalDate) {
  const entries = planOf(logbook).filter((planned) => planned.exerciseId === exerciseId);
  const offers = entries.flatMap((planned) => {
    const advice = waitingAdvice(logbook, planned, today);
    return (advice && waitingStep(logbook, advice, today)) ?? [];
  });
  const ahead = entries.length > 1 ? workoutsAhead(logbook, today, 7) : [];
  const coming = entries.filter(({ workoutId }) =>
    ahead.some(({ workout }) => workout.id === workoutId),
  );
  const heaviest = maxBy(
    (coming.length ? coming : entries).map((planned) => liftOn(logbook, planned, today)),
    ({ plan, setup }) => topWeightOf(plan, setup),
  );
  const step = maxBy(offers, ({ urgency }) => urgency) ?? (heaviest && planStep(heaviest));
  // A lift that is planned in several workouts is told apart by its workout.
  const workoutId = plannedOf(logbook, step?.action.aim?.plannedId)?.workoutId ?? '';
  if (step && entries.some((planned) => planned.workoutId !== workoutId))
    step.action.title += `, ${logbook.tables.workout.get(workoutId)?.name}`;
  return step;
}

export function deloadStep(logbook: Logbook, today: LocalDate) {
  const advice = deloadAdvice(logbook, today);
  if (advice?.state !== 'waiting' || !advice.fatigue) return undefined;
  const { offer, fatigue } = advice;
  const lines = [offerDetail(offer, wordingContextOf(logbook, '', today))];
  return { action: { title: offerTitle(offer, ''), lines, offer }, signs: wordFatigue(fatigue) };
}

/** Two more sets for a muscle, on a lift where they void no offer and muddy no remedy, return or peak. */
export function moreSetsStep(logbook: Logbook, muscle: Muscle, today: LocalDate, reportId: string) {
  if (deloadOn(logbook, today) || isCountingDown(activeProgramOf(logbook), today)) return undefined;
  const open = planOf(logbook)
    .filter(({ exerciseId }) => exerciseOf(logbook, exerciseId).muscle === muscle)
    .filter((planned) => !hasOwnRule(planned) && !variesByWeek(planned))
    .filter((planned) => setCountOf(planned) + EXTRA_SETS <= MOST_SETS_OF_A_LIFT)
    .map((planned) => adviceNow(logbook, planned, today))
    .filter(
      ({ state, status }) =>
        state !== 'waiting' &&
        (status.kind === 'progressing' || (status.kind === 'holding' && status.misses === 0)),
    );
  const host = open.find(({ exercise }) => !exercise.isCompound) ?? open[0];
  return (
    host &&
    offerStep(
      logbook,
      addSetsOffer(liftOn(logbook, host.planned, today), EXTRA_SETS, reportId),
      today,
      URGENCY.remedy,
      [],
    )
  );
}
