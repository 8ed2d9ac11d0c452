import { isWithin } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import { pastDecisions, type Outcome, type PastDecision } from '../../coach/past-decisions';
import type { LiftOffer } from '../../schema/decision';
import { figure, ranked, say, type Fact } from '../fact';
import { dateOf, liftName, setsOf, shareText } from '../figures';
import type { Study } from '../study';

const INTERVENTIONS: Partial<Record<LiftOffer['kind'], Fact>> = {
  rebuild: say`a reset`,
  moreSets: say`shorter sets`,
  extraVolume: say`extra sets`,
  addSets: say`extra sets`,
  variation: say`a variation`,
  stepBack: say`a step back`,
  moreRest: say`longer rest`,
  harder: say`a harder variation`,
};

const STEPS: readonly LiftOffer['kind'][] = ['increase', 'moreReps', 'nearestLoadable', 'twoSteps'];

const ENDINGS: Record<Exclude<Outcome, 'declined'>, Fact> = {
  untried: say`it is still untested`,
  running: say`it is still under way`,
  completed: say`you completed it`,
  missed: say`you fell short again`,
  stalled: say`it stalled again`,
  newBest: say`a new best came`,
  fatigued: say`it was stopped for fatigue`,
  expired: say`it ran its time without a clear result`,
  layoff: say`a break ended it`,
  planEdited: say`a change of plan ended it`,
};

const MOST_INTERVENTIONS = 3;
const FEWEST_STEPS = 3;

/** Answers given in the period, and earlier ones that ran into it. */
function decisionsIn({ logbook, period }: Study) {
  return [...logbook.tables.plannedExercise.values()]
    .flatMap((planned) => pastDecisions(logbook, planned, period.last))
    .filter(
      ({ decision, outcome, on }) => outcome === 'running' || isWithin(on ?? decision.date, period),
    );
}

function interventionFinding(study: Study, { decision, outcome, sets }: PastDecision) {
  const what = INTERVENTIONS[decision.offer.kind];
  if (!what || outcome === 'declined') return undefined;
  const exercise = exerciseOf(study.logbook, decision.offer.exerciseId);
  const isMain = study.mainLifts.some((lift) => lift.exercise.id === exercise.id);
  const result =
    sets && !decision.offer.otherExerciseId && say`, with ${setsOf(sets, study, exercise)}`;
  return {
    exerciseId: exercise.id,
    weight: (isMain ? 2 : 0) + (sets ? 1 : 0) + (decision.offer.kind === 'moreRest' ? 0 : 3),
    fact: say`${liftName(exercise)} took ${what} on ${dateOf(decision.date, study)}, and ${ENDINGS[outcome]}${result}`,
  };
}

function stepsFact(decisions: readonly PastDecision[]) {
  const tried = decisions.filter(
    ({ decision, outcome }) =>
      STEPS.includes(decision.offer.kind) && (outcome === 'completed' || outcome === 'missed'),
  );
  if (tried.length < FEWEST_STEPS) return [];
  const made = tried.filter(({ outcome }) => outcome === 'completed').length;
  return [
    say`you completed ${figure('coverage', shareText(made, tried.length, 'accepted increase'))} at the first attempt`,
  ];
}

/** What was changed on the coach's advice, and what came next: in order of time, not of cause. */
export function changesOf(study: Study) {
  const decisions = decisionsIn(study);
  const interventions = ranked(decisions.map((each) => interventionFinding(study, each)));
  return [
    ...interventions.slice(0, MOST_INTERVENTIONS).map(({ fact }) => fact),
    ...stepsFact(decisions),
  ];
}
