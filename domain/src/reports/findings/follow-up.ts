import { isMiss } from '../../analysis/judged-day';
import { fellShort } from '../../analysis/lift-day';
import { exerciseOf } from '../../catalog/lookup';
import { decisionOn } from '../../coach/offers/answers';
import { compact, groupBy } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import { setCountOf, topRepsOf } from '../../prescription/scheme';
import type { LiftOffer } from '../../schema/decision';
import type { Exercise } from '../../schema/exercise';
import type { Prescription } from '../../schema/prescription';
import type { ReportAction } from '../../schema/report';
import { periodBefore } from '../periods';
import { say, sayAll, type Fact } from '../prose/fact';
import { atLoad, countIn, liftName, withSets } from '../prose/figures';
import { adviceOn } from '../stored';
import { bestShowing, placeOf, type Showing } from '../study/showing';
import { studyOfLift, type LiftStudy, type Study } from '../study/study';
import { deloadSessions } from './attendance';

/** In the order told. Each opens a sentence that lists the lifts to which it happened. */
const OPENINGS = {
  made: say`you followed the advice and completed every rep on`,
  nearly: say`you followed the advice but did not reach every rep aimed for on`,
  missed: say`you followed the advice but fell short on`,
  tried: say`you began on the advice for`,
  heavier: say`you went above the advised load on`,
  lighter: say`you trained below the advised load on`,
  overtaken: say`the plan had changed by the time you trained`,
  declined: say`you turned down the advice on`,
  unapplied: say`you did not apply the change advised for`,
  untested: say`the advice is still untested on`,
};

type Result = keyof typeof OPENINGS;

interface Outcome {
  result: Result;
  exercise: Exercise;
  /** The sets that answered the advice. */
  detail?: Fact;
}

/** These change something besides load and reps, so no set shows that they were followed. */
const MUST_BE_APPLIED: readonly LiftOffer['kind'][] = [
  'addSets',
  'extraVolume',
  'moreSets',
  'moreRest',
  'keepRest',
  'variation',
  'harder',
];

/** The first full day. Without targets there is no telling which day answered the advice, so the best does. */
function answerTo(plannedId: string, { showings }: LiftStudy, advisedAt: number) {
  const since = showings.filter(
    ({ performance: { session } }) => (session.endedAt ?? session.startedAt) >= advisedAt,
  );
  return (
    since.find(
      (each) => placeOf(each) === plannedId && each.outing && each.outing.kind !== 'reduced',
    ) ?? bestShowing(since.filter(({ outing }) => !outing))
  );
}

const loadIn = ({ outing, heaviest }: Showing) => outing?.loadKg ?? heaviest.weightKg;

const reaches = ({ sets }: Showing, target: Prescription) =>
  sets.length >= setCountOf(target) && sets.every(({ reps }) => reps >= topRepsOf(target));

/** An offer that was never answered left the old target standing, and lifting that is not following it. */
const passesOver = (showing: Showing, { before, next }: LiftOffer) =>
  isSameWeight(loadIn(showing), before.baseKg) &&
  !(isSameWeight(before.baseKg, next.baseKg) && reaches(showing, next));

function resultOf(showing: Showing, advised: Prescription, { setup }: LiftStudy): Result {
  const { outing, sets } = showing;
  const liftedKg = loadIn(showing);
  if (!isSameWeight(liftedKg, advised.baseKg)) {
    if (outing && isSameWeight(liftedKg, outing.target.baseKg)) return 'overtaken';
    return isHarderLoad(liftedKg, advised.baseKg, setup.loading) ? 'heavier' : 'lighter';
  }
  if (!outing) return reaches(showing, advised) ? 'made' : 'tried';
  if (isMiss(outing)) return 'missed';
  if (outing.verdict === 'unfinished') return 'tried';
  return sets.some(fellShort) ? 'nearly' : 'made';
}

function outcomeOf(study: Study, { aim, offer }: ReportAction, advisedAt: number) {
  if (!aim || offer?.kind === 'deload') return undefined;
  const { logbook } = study;
  const told = (result: Result, exerciseId = aim.exerciseId): Outcome => ({
    result,
    exercise: exerciseOf(logbook, exerciseId),
  });
  const decision = offer && decisionOn(logbook, offer);
  const unanswered = decision ? undefined : offer;
  if (decision?.answer === 'declined') return told('declined', offer?.exerciseId);
  if (unanswered && MUST_BE_APPLIED.includes(unanswered.kind))
    return told('unapplied', unanswered.exerciseId);

  // The coach's alternative is advice too.
  const taken = decision?.offer.kind === 'deload' ? undefined : decision?.offer;
  const exerciseId = taken?.otherExerciseId ?? aim.exerciseId;
  const lift = studyOfLift(study, exerciseId);
  const showing = lift && answerTo(aim.plannedId, lift, advisedAt);
  if (!showing) return told('untested', exerciseId);
  if (unanswered && passesOver(showing, unanswered)) return told('unapplied');

  const result = resultOf(showing, taken?.next ?? aim.target, lift);
  if (result === 'overtaken') return told(result, exerciseId);
  const sets = say` ${withSets(showing.sets, lift.context)}`;
  const detail = (result === 'made' && atLoad(loadIn(showing), lift.context)) || sets;
  return { ...told(result, exerciseId), detail };
}

function deloadFact(study: Study, { offer }: ReportAction) {
  if (offer?.kind !== 'deload') return undefined;
  return decisionOn(study.logbook, offer)?.answer === 'accepted'
    ? say`you followed the advice to deload, over ${countIn(deloadSessions(study).length, 'session')}`
    : say`you did not deload, and trained ${countIn(study.sessions.length, 'session')} as usual`;
}

/** Whether the last report's advice was followed and what came of it, and the lifts whose sets this gives. */
export function followUpOf(study: Study) {
  const { actions, createdAt } = adviceOn(study.logbook, periodBefore(study.period));
  const outcomes = compact(actions.map((action) => outcomeOf(study, action, createdAt)));
  const byResult = groupBy(outcomes, ({ result }): string => result);
  const facts = Object.entries(OPENINGS).map(([result, opening]) => {
    const lifts = byResult
      .get(result)
      ?.map(({ exercise, detail }) => say`${liftName(exercise)}${detail}`);
    return lifts && say`${opening} ${sayAll(lifts)}`;
  });
  return {
    facts: compact([...actions.map((action) => deloadFact(study, action)), ...facts]),
    exerciseIds: outcomes.filter(({ detail }) => detail).map(({ exercise }) => exercise.id),
  };
}
