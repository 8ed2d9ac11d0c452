import { isWithin } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import type { Exit } from '../../coach/remedies/course';
import { pastDecisions, type PastDecision } from '../../coach/offers/past-decisions';
import { otherName } from '../../coach/wording/offers';
import { compact, groupBy } from '../../collections';
import type { LiftOffer, Offer } from '../../schema/decision';
import { figure, ranked, say, sayAll, type Fact } from '../prose/fact';
import { dateOf, liftName, shareOf, withSets } from '../prose/figures';
import { contextOn, type Study } from '../study/study';

/** What happened to the lift, and a name for it that the lift's own follows. */
const INTERVENTIONS: Partial<Record<LiftOffer['kind'], { event: Fact; name: Fact }>> = {
  rebuild: { event: say`was reset`, name: say`the reset of` },
  moreSets: { event: say`went to shorter sets`, name: say`the shorter sets of` },
  extraVolume: { event: say`got extra sets`, name: say`the extra sets of` },
  addSets: { event: say`got extra sets`, name: say`the extra sets of` },
  variation: { event: say`went to another rep range`, name: say`the variation of` },
  stepBack: { event: say`stepped back`, name: say`the step back on` },
  moreRest: { event: say`got longer rest`, name: say`the longer rest on` },
  harder: { event: say`got harder`, name: say`the harder form of` },
};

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

const STEPS: readonly Offer['kind'][] = ['increase', 'moreReps', 'nearestLoadable', 'twoSteps'];
const MOST_OF_A_STAGE = 3;
const FEWEST_STEPS = 3;

/** Ordinary progression, which changes nothing about the program. */
export const isStep = ({ kind }: Offer) => STEPS.includes(kind);

/** Offers accepted in the period, and earlier ones that ran into it. */
const acceptedIn = ({ logbook, period }: Study) =>
  [...logbook.tables.plannedExercise.values()]
    .flatMap((planned) => pastDecisions(logbook, planned, period.last))
    .filter(({ outcome }) => outcome !== 'declined')
    .filter(
      ({ decision, outcome, on }) => outcome === 'running' || isWithin(on ?? decision.date, period),
    );

interface Intervention {
  /** One that is settled gets a sentence, and the others of a stage share one. */
  stage: 'settled' | 'expired' | 'running';
  name: Fact;
  /** That sentence, or else just the lift. */
  fact: Fact;
  /** Of those that share it, one is told. */
  key: string;
  weight: number;
}

/** `the extra sets of squat and leg curl and the reset of bench press`. */
function listed(interventions: readonly Intervention[]) {
  const alike = groupBy(interventions, ({ name }) => name.parts.join());
  return sayAll(
    [...alike.values()].map((own) => say`${own[0]?.name} ${sayAll(own.map(({ fact }) => fact))}`),
  );
}

function interventionOf(
  study: Study,
  { decision: { offer, date }, outcome, sets }: PastDecision,
): Intervention | undefined {
  const { kind, exerciseId, otherExerciseId = exerciseId } = offer;
  const words = INTERVENTIONS[kind];
  // Only extra sets are judged by their time running out.
  if (!words || outcome === 'declined' || (outcome === 'expired' && kind !== 'extraVolume'))
    return undefined;
  const lift = liftName(exerciseOf(study.logbook, exerciseId));
  const isMain = study.mainLifts.some(({ exercise }) => exercise.id === exerciseId);
  // Longer rest is so common that one lift stands for all.
  const isMinor = kind === 'moreRest';
  const rank = {
    name: words.name,
    key: isMinor ? kind : exerciseId,
    weight: (isMain ? 2 : 0) + (isMinor ? 0 : 3),
  };
  if (outcome === 'running' || outcome === 'untried')
    return { ...rank, stage: 'running', fact: say`${lift}` };
  if (outcome === 'expired') return { ...rank, stage: 'expired', fact: say`${lift}` };

  const other = otherName(offer);
  const event = other ? say`gave way to ${figure('other', other)}` : words.event;
  const context = contextOn(study, exerciseOf(study.logbook, otherExerciseId));
  const result = sets && say`, ${withSets(sets, context)}`;
  const fact = say`${lift} ${event} on ${dateOf(date, study.period)} and ${ENDINGS[outcome]}${result}`;
  return { ...rank, stage: 'settled', fact };
}

function stepsFact(accepted: readonly PastDecision[]) {
  const tried = accepted.filter(
    ({ decision, outcome }) => isStep(decision.offer) && outcome !== 'untried',
  );
  const made = tried.filter(({ outcome }) => outcome === 'completed').length;
  return (
    tried.length >= FEWEST_STEPS &&
    say`you completed ${shareOf(made, tried.length, 'accepted increase')} at the first attempt`
  );
}

/** What was changed on the coach's advice, one change a lift, and what came next: in order of time, not of cause. */
export function interventionFacts(study: Study) {
  const accepted = acceptedIn(study);
  const all = ranked(accepted.map((each) => interventionOf(study, each)));
  const told = all.filter(({ key }, place) => all.findIndex((each) => each.key === key) === place);
  const at = (wanted: Intervention['stage']) =>
    told.filter(({ stage }) => stage === wanted).slice(0, MOST_OF_A_STAGE);
  const [expired, running] = [at('expired'), at('running')];
  return compact([
    ...at('settled').map(({ fact }) => fact),
    expired.length > 0 && say`there was no new best during ${listed(expired)}`,
    running.length > 0 && say`it is too early to judge ${listed(running)}`,
    stepsFact(accepted),
  ]);
}
