import { diagnose, type Cause } from '../../analysis/diagnosis';
import { isTypical } from '../../analysis/lift-day';
import { readLift } from '../../analysis/lift-log';
import { statusOf } from '../../analysis/status';
import { addDays, daysBetween, type LocalDate } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import { compareText, lastOf, memoize } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import { easedByAtLeastAStep } from '../../prescription/adjust';
import { closeVariationOf } from '../../program/edit/swaps';
import type { LiftDecision, LiftOffer } from '../../schema/decision';
import type { Prescription } from '../../schema/prescription';
import type { Proposal, Terms } from '../offers/offers';
import { isLiftDecision, type PlannedLift } from '../planned-lift';
import { runningWatch } from './current';
import { proposeExtraVolume } from './extra-volume';
import { proposeFewerSets, proposeFirstPlace, proposeSecondDay, WATCHED_DAYS } from './rearrange';
import { proposeVariation } from './variation';

// The remedy follows the evidence: the first finding whose remedy fits the plan and has not just
// failed on this lift, with those that have worked for this athlete ahead of the others.

type Remedy = 'fewerSets' | 'secondDay' | 'firstPlace' | 'extraVolume' | 'otherRange' | 'variation';

const REMEDY_FOR: Partial<Record<Cause, Remedy>> = {
  overworked: 'fewerSets',
  fading: 'fewerSets',
  rare: 'secondDay',
  late: 'firstPlace',
  fewSets: 'extraVolume',
  sameReps: 'otherRange',
  none: 'variation',
};

/** A remedy is judged once it has run and the plan has had a few tries, and a failure is forgotten in time. */
const DAYS = { toJudge: 56, remembered: 182 };
const REMEDIES_RECALLED = 6;
const DECISIONS_SEARCHED = 60;
const EXTRA_VOLUME_PERCENT = 7;

export function remedyIn({ kind, otherExerciseId }: Pick<LiftOffer, 'kind' | 'otherExerciseId'>) {
  if (kind === 'variation' && otherExerciseId === undefined) return 'otherRange';
  return Object.values(REMEDY_FOR).find((remedy) => remedy === kind);
}

/** The remedies that the athlete has accepted for any lift, newest first. */
const acceptedRemedies = memoize((decisions: Logbook['decisions']) =>
  [...decisions.values()]
    .flatMap((own) => own.slice(-DECISIONS_SEARCHED).filter(isLiftDecision))
    .filter(({ answer, offer }) => answer === 'accepted' && remedyIn(offer))
    .sort((a, b) => b.decidedAt - a.decidedAt || compareText(a.id, b.id)),
);

/** The lift went past its best within weeks of the decision. */
function hasWorked(logbook: Logbook, { date, offer }: LiftDecision, today: LocalDate) {
  const judgedOn = addDays(date, DAYS.toJudge);
  const { gain, stretch } = statusOf(
    readLift(logbook, offer.exerciseId, judgedOn < today ? judgedOn : today),
  );
  return gain !== undefined && gain.to.date > date && !stretch.formerBest;
}

/** Two changes at once to one muscle would not show which of them worked. */
const isMuscleBusy = ({ logbook, planned, setup, date }: PlannedLift) =>
  acceptedRemedies(logbook.decisions).some(
    ({ offer, date: since }) =>
      offer.plannedId !== planned.id &&
      Math.abs(daysBetween(since, date)) < WATCHED_DAYS &&
      exerciseOf(logbook, offer.exerciseId).muscle === setup.exercise.muscle,
  );

function termsOf(remedy: Remedy, lift: PlannedLift, plan: Prescription, made: Prescription) {
  const { logbook, setup, days } = lift;
  switch (remedy) {
    case 'fewerSets':
      return proposeFewerSets(made);
    case 'secondDay':
      return proposeSecondDay(lift, made);
    case 'firstPlace':
      return proposeFirstPlace(lift, made);
    case 'extraVolume': {
      // More sets of a load that is not being completed would only be more misses.
      const isCompleted = (lastOf(days.filter(isTypical))?.verdict ?? 'success') === 'success';
      const start = isCompleted ? plan : easedByAtLeastAStep(plan, EXTRA_VOLUME_PERCENT, setup);
      return proposeExtraVolume(lift, plan, start);
    }
    case 'otherRange':
      return proposeVariation(lift, plan, made);
    case 'variation':
      return proposeVariation(lift, plan, made, closeVariationOf(logbook, setup.exercise));
  }
}

/** Nothing while body weight is falling, when holding is the success. `made` is work that can be completed. */
export function remedyFor(
  lift: PlannedLift,
  plan: Prescription,
  made: Prescription,
): Proposal | undefined {
  const { logbook, date } = lift;
  if (runningWatch(lift) || isMuscleBusy(lift)) return undefined;
  const findings = diagnose(lift);
  if (findings.some(({ cause }) => cause === 'losingWeight')) return undefined;

  const past = acceptedRemedies(logbook.decisions).filter((each) => each.date < date);
  const failed = past
    .filter((each) => each.offer.exerciseId === lift.planned.exerciseId)
    .filter(
      (each) => daysBetween(each.date, date) <= DAYS.remembered && !hasWorked(logbook, each, date),
    )
    .map(({ offer }) => remedyIn(offer));
  const options = findings.flatMap((finding) => {
    const remedy = REMEDY_FOR[finding.cause];
    const terms = remedy && termsOf(remedy, lift, plan, made);
    return terms && !failed.includes(remedyIn(terms)) ? { terms, finding } : [];
  });
  const successOf = ({ terms }: { terms: Terms }) =>
    past
      .slice(0, REMEDIES_RECALLED)
      .find((each) => remedyIn(each.offer) === remedyIn(terms) && hasWorked(logbook, each, date));
  const chosen =
    options.find((each) => each.finding.cause !== 'none' && successOf(each)) ?? options[0];
  return (
    chosen && {
      terms: chosen.terms,
      reason: { kind: 'finding', finding: chosen.finding, workedOn: successOf(chosen)?.date },
    }
  );
}
