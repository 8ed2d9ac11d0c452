import { isTypical } from '../analysis/lift-day';
import type { LiftLog } from '../analysis/lift-log';
import type { Stall } from '../analysis/stall';
import { statusOf, type Status } from '../analysis/status';
import { addDays, isWithin, type DateRange, type LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import { compact, compareText, lastOf, maxBy } from '../collections';
import type { Logbook } from '../logbook/logbook';
import { planOf } from '../logbook/plan';
import { isIntervention, REARRANGEMENTS, type Offer } from '../schema/decision';
import type { PlannedExercise } from '../schema/plan';
import { decisionOn } from './offers/answers';
import { outcomeOf } from './offers/past-decisions';
import { isLiftDecision, liftOn, type PlannedLift } from './planned-lift';
import { circumstancesOf } from './remedies/circumstances';
import { asTheLogSays, findingFor, plannedStatusOf, type LiftStatus } from './status';
import { wordStatus } from './wording/advice';
import { explainFinding, wordFinding } from './wording/findings';
import { wordCircumstances } from './wording/lift-page';
import { offerTitle, wordOutcome } from './wording/offers';
import { wordingContextOf } from './wording/phrases';

// What the coach has to say of the past, in its own words, for a report to tell.

/** The most pressing first. */
const COURSES = [
  'stalled',
  'underWay',
  'falling',
  'plateau',
  'rising',
  'level',
  'unknown',
] as const;

export type Course = (typeof COURSES)[number];

/** Where a lift stood on a date. */
export interface Standing {
  course: Course;
  /** As the lift's page puts it. */
  line: string;
  status: Status;
  /** What the log shows beside a lift that has stopped: in a line, and in full. */
  diagnosis(): { line?: string; text: string } | undefined;
}

const COURSE_OF: Record<LiftStatus['kind'], Course> = {
  calibrating: 'unknown',
  returning: 'underWay',
  rebuilding: 'underWay',
  stalled: 'stalled',
  plateau: 'plateau',
  falling: 'falling',
  progressing: 'rising',
  holding: 'level',
};

/** Before the offers that were accepted after `date`. */
function asItStood({ decisions }: Logbook, planned: PlannedExercise, date: LocalDate) {
  const later = decisions
    .get(planned.id)
    ?.filter(isLiftDecision)
    .find((each) => each.date > date && each.answer === 'accepted');
  return { ...planned, ...later?.offer.before };
}

/** A lift outside the plan has only what the log says of it. */
function offPlan(status: Status) {
  const last = lastOf(status.stretch.days.filter(isTypical));
  return last && status.kind !== 'unknown' ? asTheLogSays(status, last.top.weightKg) : undefined;
}

/** Its line holds only what was amiss. */
function stallDiagnosis(lift: PlannedLift, stall: Stall) {
  const all = circumstancesOf(lift, stall);
  const line = wordCircumstances({
    rest: all.rest === 'short' ? all.rest : undefined,
    readiness: all.readiness === 'low' ? all.readiness : undefined,
    othersRising: 0,
    othersStuck: 0,
  });
  return { line, text: wordCircumstances(all) };
}

/** Of a lift that is planned on several days, the day that is most pressing. */
export function standingOf(log: LiftLog): Standing {
  const { logbook, date, setup } = log;
  const context = wordingContextOf(logbook, setup.exercise.id, date);
  const status = statusOf(log);
  const onPlan = planOf(logbook)
    .filter(({ exerciseId }) => exerciseId === setup.exercise.id)
    .map((planned) => liftOn(logbook, asItStood(logbook, planned, date), date))
    .map((lift) => ({ lift, its: plannedStatusOf(lift) }));
  const pressing = maxBy(onPlan, ({ its }) => -COURSES.indexOf(COURSE_OF[its.kind]));
  const own = pressing?.its ?? offPlan(status);
  return {
    course: own ? COURSE_OF[own.kind] : 'unknown',
    line: own ? wordStatus(own, context) : 'Too few sessions to tell',
    status,
    diagnosis() {
      if (pressing && own?.kind === 'stalled') return stallDiagnosis(pressing.lift, own);
      const finding = own && findingFor(log, own);
      return (
        finding && {
          line: finding.cause === 'none' ? undefined : wordFinding(finding, context),
          text: explainFinding(finding, context).text,
        }
      );
    },
  };
}

export const answerTo = (logbook: Logbook, offer: Offer) => decisionOn(logbook, offer)?.answer;

const CHANGES: readonly Offer['kind'][] = [
  'stepBack',
  'addSets',
  'harder',
  'nextStage',
  'restart',
  'lowerBase',
  'fitMax',
  ...REARRANGEMENTS,
];

/** More than an ordinary step. */
const isChange = ({ kind }: Offer) => isIntervention(kind) || CHANGES.includes(kind);

/** Longer than any change runs. */
const LONGEST_CHANGE_DAYS = 70;

/** The accepted changes that began or ended within `range`, with what came of each. Newest first. */
export function changesIn(logbook: Logbook, range: DateRange) {
  const recent = { first: addDays(range.first, -LONGEST_CHANGE_DAYS), last: range.last };
  return planOf(logbook)
    .flatMap((planned) =>
      (logbook.decisions.get(planned.id) ?? [])
        .filter(isLiftDecision)
        .filter(
          ({ answer, date, offer }) =>
            answer === 'accepted' && isChange(offer) && isWithin(date, recent),
        )
        .map((decision) => outcomeOf(logbook, planned, decision, range.last)),
    )
    .filter(({ decision, on }) => [decision.date, on].some((date) => date && isWithin(date, range)))
    .map((past) => {
      const { offer, date } = past.decision;
      const { exerciseId, otherExerciseId = exerciseId } = offer;
      const context = wordingContextOf(logbook, otherExerciseId, range.last);
      const title = offerTitle(offer, exerciseOf(logbook, exerciseId).name);
      return { exerciseId, date, title, outcome: wordOutcome(past, context) };
    })
    .sort((a, b) => compareText(b.date, a.date));
}

const MARKS: Partial<Record<Offer['kind'], string>> = {
  rebuild: 'Reset',
  stepBack: 'Step back',
  deload: 'Deload',
};

/** Every change to a lift that the athlete accepted, for marking on its chart. */
export const changeMarks = ({ decisions }: Logbook, exerciseId: string) =>
  compact(
    [...decisions.values()].flat().map(({ answer, offer, date }) => {
      const isOwn = offer.kind === 'deload' || (offer.exerciseId === exerciseId && isChange(offer));
      return (
        answer === 'accepted' && isOwn && { date, label: MARKS[offer.kind] ?? 'Change of plan' }
      );
    }),
  );
