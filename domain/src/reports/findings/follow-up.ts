import { exerciseOf } from '../../catalog/lookup';
import { decisionOn } from '../../coach/answers';
import { isReduced } from '../../coach/outing';
import { floorOf } from '../../coach/prescription';
import { groupBy } from '../../collections';
import { isHarderLoad } from '../../history/bests';
import { isSameWeight } from '../../loads/units';
import type { Offer } from '../../schema/decision';
import type { Exercise } from '../../schema/exercise';
import type { ReportAction } from '../../schema/report';
import { countOf } from '../../wording/numbers';
import { figure, say, sayAll, type Fact } from '../fact';
import { atLoad, liftName, setsOf } from '../figures';
import { periodBefore } from '../periods';
import { actionsAdvisedFor } from '../record';
import type { Showing } from '../showing';
import type { LiftStudy, Study } from '../study';

type Aim = NonNullable<ReportAction['aim']>;

/** In the order told. Each opens a sentence that lists the lifts to which it happened. */
const OPENINGS = {
  made: say`you followed the advice and completed every rep on`,
  inRange: say`you followed the advice and stayed within the rep range on`,
  level: say`you completed the plan but not the extra rep on`,
  missed: say`you followed the advice but fell short on`,
  tried: say`you took the advised load on`,
  heavier: say`you went above the advised load on`,
  lighter: say`you trained below the advised load on`,
  overtaken: say`a break or a change of plan overtook the advice on`,
  declined: say`you turned down the advice on`,
  unapplied: say`you did not apply the change advised for`,
  untested: say`the advice is still untested on`,
};

interface Outcome {
  kind: keyof typeof OPENINGS;
  exercise: Exercise;
  detail?: Fact;
}

/** These change something besides the load, so lifting the load does not show that they were followed. */
const MUST_BE_APPLIED: readonly Offer['kind'][] = [
  'addSets',
  'extraVolume',
  'moreSets',
  'moreRest',
  'variation',
];

/** The first full day. Without targets there is no telling which day answered the advice, so the best does. */
function answerTo({ plannedId }: Aim, { showings, best }: LiftStudy) {
  const own = showings.filter(({ outing }) => outing?.performance.entry.plannedId === plannedId);
  if (own.length === 0) return best.outing ? undefined : best;
  return own.find(({ outing }) => outing && !isReduced(outing));
}

function resultAtLoad({ target, goalReps = 0 }: Aim, { sets, outing }: Showing): Outcome['kind'] {
  const hasAllSets =
    sets.length >= target.sets &&
    sets.every(({ weightKg }) => outing || isSameWeight(weightKg, target.weightKg));
  if (hasAllSets && sets.every(({ reps }) => reps >= target.reps))
    return sets.some(({ reps }) => reps >= goalReps) ? 'made' : 'level';
  if (!outing) return 'tried';
  if (sets.some(({ reps }) => reps < floorOf(target))) return 'missed';
  return hasAllSets ? 'inRange' : 'tried';
}

function outcomeOf(study: Study, { offer }: ReportAction, aim: Aim): Outcome {
  const exercise = exerciseOf(study.logbook, aim.exerciseId);
  const decision = offer && decisionOn(study.logbook, offer);
  if (decision?.answer === 'declined') return { kind: 'declined', exercise };
  if (offer && !decision && MUST_BE_APPLIED.includes(offer.kind))
    return {
      kind: 'unapplied',
      exercise: offer.kind === 'deload' ? exercise : exerciseOf(study.logbook, offer.exerciseId),
    };

  // The coach's alternative is advice too.
  const taken = decision?.offer.kind === 'deload' ? undefined : decision?.offer;
  const advised = { ...aim, target: taken?.next ?? aim.target };
  const lift = study.lifts.find((each) => each.exercise.id === aim.exerciseId);
  const showing = lift && answerTo(advised, lift);
  if (!showing) return { kind: 'untested', exercise };

  const [liftedKg, advisedKg] = [
    showing.outing?.loadKg ?? showing.top.weightKg,
    advised.target.weightKg,
  ];
  const detail = say` with ${setsOf(showing.sets, study, exercise)}`;
  const isOtherLoad = !isSameWeight(liftedKg, advisedKg);
  // An offer that was never answered left the old target standing, which is not following it.
  const wasPrescribed = showing.outing && isSameWeight(liftedKg, showing.outing.target.weightKg);
  const wasPassedOver =
    offer && !decision && offer.kind !== 'deload' && isSameWeight(liftedKg, offer.before.weightKg);
  if (isOtherLoad && wasPrescribed && !wasPassedOver) return { kind: 'overtaken', exercise };
  if (isOtherLoad)
    return {
      kind: isHarderLoad(liftedKg, advisedKg, exercise.loading) ? 'heavier' : 'lighter',
      exercise,
      detail,
    };
  const kind = resultAtLoad(advised, showing);
  return {
    kind,
    exercise,
    detail: kind === 'made' ? say`${atLoad(advisedKg, study, exercise)}` : detail,
  };
}

function deloadOutcome({ logbook, sessions }: Study, { offer }: ReportAction) {
  if (offer?.kind !== 'deload') return [];
  const eased = sessions.filter(({ session }) =>
    session.entries.some(({ adjustments }) => adjustments?.includes('deload')),
  );
  const count = (some: readonly unknown[]) => figure('count', countOf(some.length, 'session'));
  return decisionOn(logbook, offer)?.answer === 'accepted'
    ? [say`you followed the advice to deload, over ${count(eased)}`]
    : [say`you did not deload, and trained ${count(sessions)} as usual`];
}

/** Whether the last report's advice was followed and what came of it, and the lifts whose sets this gives. */
export function followUpOf(study: Study) {
  const actions = actionsAdvisedFor(study.logbook, periodBefore(study.period));
  const outcomes = actions.flatMap((action) =>
    action.aim ? [outcomeOf(study, action, action.aim)] : [],
  );
  const byKind = groupBy(outcomes, ({ kind }): string => kind);
  const facts = Object.entries(OPENINGS).flatMap(([kind, opening]) => {
    const lifts = byKind
      .get(kind)
      ?.map(({ exercise, detail }) => say`${liftName(exercise)}${detail}`);
    return lifts ? [say`${opening} ${sayAll(lifts)}`] : [];
  });
  return {
    facts: [...actions.flatMap((action) => deloadOutcome(study, action)), ...facts],
    exerciseIds: outcomes.filter(({ detail }) => detail).map(({ exercise }) => exercise.id),
  };
}
