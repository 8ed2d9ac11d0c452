import { isWithin } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import type { Exit } from '../../coach/courses/course';
import { pastDecisions, type PastDecision } from '../../coach/past-decisions';
import type { LiftOffer } from '../../schema/decision';
import { figure, ranked, say, sayAll, type Fact } from '../fact';
import { dateOf, liftName, setsOf, shareText } from '../figures';
import type { Study } from '../study';

const INTERVENTIONS: Partial<Record<LiftOffer['kind'], Fact>> = {
  rebuild: say`was reset`,
  moreSets: say`went to shorter sets`,
  extraVolume: say`got extra sets`,
  addSets: say`got extra sets`,
  variation: say`gave way to a variation`,
  stepBack: say`stepped back`,
  moreRest: say`got longer rest`,
  harder: say`gave way to a harder exercise`,
};

const STEPS: readonly LiftOffer['kind'][] = ['increase', 'moreReps', 'nearestLoadable', 'twoSteps'];

const ENDINGS: Record<Exclude<Exit, 'expired'>, Fact> = {
  completed: say`then completed every set`,
  missed: say`fell short again`,
  shortOfAim: say`did not reach its aim`,
  stalled: say`stalled again`,
  newBest: say`then reached a new best`,
  fatigued: say`was stopped for fatigue`,
  layoff: say`was interrupted by a break`,
  planEdited: say`was interrupted by a change of plan`,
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

/** In the order told. Those with a result get a sentence each, and the others share one. */
type Stage = 'settled' | 'expired' | 'running';

function interventionOf(study: Study, { decision, outcome, sets }: PastDecision) {
  const { kind, exerciseId, otherExerciseId } = decision.offer;
  const what = INTERVENTIONS[kind];
  if (!what || outcome === 'declined') return undefined;
  const exercise = exerciseOf(study.logbook, exerciseId);
  const isMain = study.mainLifts.some((lift) => lift.exercise.id === exerciseId);
  const [name, date] = [liftName(exercise), dateOf(decision.date, study)];
  const told = (stage: Stage, fact: Fact) => ({
    stage,
    fact,
    key: kind === 'moreRest' ? kind : exerciseId,
    weight: (isMain ? 2 : 0) + (kind === 'moreRest' ? 0 : 3),
  });
  if (outcome === 'running' || outcome === 'untried')
    return told('running', say`${name} since ${date}`);
  if (outcome === 'expired') return told('expired', say`${name} from ${date}`);
  const result = sets && !otherExerciseId && say`, with ${setsOf(sets, study, exercise)}`;
  return told('settled', say`${name} ${what} on ${date} and ${ENDINGS[outcome]}${result}`);
}

function stepsFact(decisions: readonly PastDecision[]) {
  const tried = decisions.filter(
    ({ decision, outcome }) =>
      STEPS.includes(decision.offer.kind) && outcome !== 'declined' && outcome !== 'untried',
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
  const all = ranked(decisions.map((each) => interventionOf(study, each)));
  // One for a lift. Longer rest is so common that one stands for all.
  const interventions = all.filter(
    ({ key }, place) => all.findIndex((other) => other.key === key) === place,
  );
  const factsOf = (wanted: Stage) =>
    interventions
      .filter(({ stage }) => stage === wanted)
      .slice(0, MOST_INTERVENTIONS)
      .map(({ fact }) => fact);
  const [expired, running] = [factsOf('expired'), factsOf('running')];
  return [
    ...factsOf('settled'),
    expired.length > 0 && say`the time allowed has run out for the change to ${sayAll(expired)}`,
    running.length > 0 && say`it is too early to judge the change to ${sayAll(running)}`,
    ...stepsFact(decisions),
  ];
}
