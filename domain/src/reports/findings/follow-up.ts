import { decisionOn } from '../../coach/answers';
import { isMiss } from '../../coach/outing';
import { exerciseOf } from '../../catalog/lookup';
import { isHarderLoad } from '../../history/bests';
import { isSameWeight } from '../../loads/units';
import type { Exercise } from '../../schema/exercise';
import type { ReportAction } from '../../schema/report';
import { countOf, listOf } from '../../wording/numbers';
import { figure, say, sayAll, type Fact } from '../fact';
import { liftName, loadOf, loadText, setsOf } from '../figures';
import { periodBefore } from '../periods';
import { actionsAdvisedFor } from '../record';
import { repsIn, type Showing } from '../showing';
import type { LiftStudy, Study } from '../study';
import { missedReps } from './obstacles';

type Aim = NonNullable<ReportAction['aim']>;

/** What came of one piece of advice. */
interface Outcome {
  exercise: Exercise;
  /** Nothing if the lift was not trained. */
  fact?: Fact;
  /** The load, where the advice was followed and every rep was made. */
  madeKg?: number;
}

function firstTry({ plannedId }: Aim, { showings }: LiftStudy) {
  const own = showings.filter(({ outing }) => outing?.performance.entry.plannedId === plannedId);
  return own.length > 0 ? own[0] : showings.find(({ outing }) => !outing);
}

function notFollowed(
  study: Study,
  action: ReportAction,
  aim: Aim,
  lift: LiftStudy,
  showing: Showing,
) {
  const { exercise } = lift;
  const name = liftName(exercise);
  const lifted = setsOf(showing.sets, study, exercise);
  const advised = figure(
    'advice',
    `the advised ${loadText(aim.target.weightKg, study.unit, exercise)}`,
  );
  const decision = action.offer && decisionOn(study.logbook, action.offer);
  if (decision?.answer === 'declined')
    return say`you turned down the advice on ${name} and lifted ${lifted}`;
  if (showing.isEased)
    return say`${name} had a reduced day at ${lifted}, which left ${advised} untested`;
  if (isSameWeight(showing.top.weightKg, aim.target.weightKg))
    return say`on ${name} you lifted ${lifted}, and not ${figure('advice', `the advised ${countOf(aim.target.sets, 'set')} of ${aim.target.reps}`)}`;
  return isHarderLoad(showing.top.weightKg, aim.target.weightKg, exercise.loading)
    ? say`on ${name} you went above ${advised}, with ${lifted}`
    : say`on ${name} you lifted ${lifted}, below ${advised}`;
}

function outcomeOf(study: Study, action: ReportAction, aim: Aim): Outcome {
  const exercise = exerciseOf(study.logbook, aim.exerciseId);
  const lift = study.lifts.find((each) => each.exercise.id === aim.exerciseId);
  const own = lift && firstTry(aim, lift);
  // Without targets there is no telling which day answered the advice, so the best one does.
  const showing = own?.outing ? own : own && lift.best;
  if (!lift || !showing) return { exercise };

  const { target } = aim;
  const { outing, top } = showing;
  const isOtherScheme =
    outing && (outing.target.sets !== target.sets || outing.target.reps !== target.reps);
  if (!isSameWeight(top.weightKg, target.weightKg) || isOtherScheme)
    return { exercise, fact: notFollowed(study, action, aim, lift, showing) };

  const [name, load] = [liftName(exercise), loadOf(target.weightKg, study, exercise)];
  if (outing && isMiss(outing))
    return {
      exercise,
      fact: say`you followed the advice on ${name} but fell short at ${load}, with ${missedReps(lift, outing)}`,
    };
  if (outing?.verdict !== 'success')
    return {
      exercise,
      fact: say`you followed the advice on ${name} and lifted ${setsOf(showing.sets, study, exercise)}`,
    };
  const reps = figure('reps', `all ${countOf(repsIn(showing), 'rep')}`);
  return {
    exercise,
    madeKg: target.weightKg,
    fact: say`you followed the advice on ${name} and completed ${reps} at ${load}`,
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

function allMade(study: Study, made: readonly Outcome[]) {
  if (made.length < 2) return made.flatMap(({ fact }) => fact ?? []);
  const loads = listOf(
    made.map(({ exercise, madeKg = 0 }) => loadText(madeKg, study.unit, exercise)),
  );
  return [
    say`you followed the advice on ${sayAll(made.map(({ exercise }) => liftName(exercise)))} and completed every rep, at ${figure('load', loads)}`,
  ];
}

/** Whether the last report's advice was followed and what came of it, and the lifts that this covers. */
export function followUpOf(study: Study) {
  const actions = actionsAdvisedFor(study.logbook, periodBefore(study.period));
  const outcomes = actions.flatMap((action) =>
    action.aim ? [outcomeOf(study, action, action.aim)] : [],
  );
  const untried = outcomes.filter(({ fact }) => !fact).map(({ exercise }) => liftName(exercise));
  const facts = [
    ...actions.flatMap((action) => deloadOutcome(study, action)),
    ...allMade(
      study,
      outcomes.filter(({ madeKg }) => madeKg !== undefined),
    ),
    ...outcomes.flatMap(({ fact, madeKg }) => (fact && madeKg === undefined ? [fact] : [])),
    ...(untried.length > 0 ? [say`the advice on ${sayAll(untried)} is still untested`] : []),
  ];
  return {
    facts,
    exerciseIds: outcomes.filter(({ fact }) => fact).map(({ exercise }) => exercise.id),
  };
}
