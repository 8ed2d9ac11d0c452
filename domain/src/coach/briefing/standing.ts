import { isTypical } from '../../analysis/lift-day';
import type { LiftLog } from '../../analysis/lift-log';
import type { Stall } from '../../analysis/stall';
import { statusOf, type Status } from '../../analysis/status';
import type { LocalDate } from '../../calendar';
import { lastOf, maxBy } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import { planOf } from '../../logbook/plan';
import type { PlannedExercise } from '../../schema/plan';
import { isLiftDecision, liftOn, type PlannedLift } from '../planned-lift';
import { circumstancesOf } from '../remedies/circumstances';
import { asTheLogSays, findingFor, plannedStatusOf, type LiftStatus } from '../status';
import { wordStatus } from '../wording/advice';
import { explainFinding, wordFinding } from '../wording/findings';
import { wordCircumstances } from '../wording/lift-page';
import { wordingContextOf } from '../wording/phrases';

/** The most pressing first. */
const STATES = ['stalled', 'underWay', 'falling', 'plateau', 'rising', 'level', 'unknown'] as const;

export type LiftState = (typeof STATES)[number];

/** Where a lift stood on a date. */
export interface Standing {
  state: LiftState;
  /** As the lift's page puts it. */
  line: string;
  status: Status;
  /** What the log shows beside a lift that has stopped: in a line, and in full. */
  diagnosis(): { line?: string; text: string } | undefined;
}

const STATE_OF: Record<LiftStatus['kind'], LiftState> = {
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
  const pressing = maxBy(onPlan, ({ its }) => -STATES.indexOf(STATE_OF[its.kind]));
  const own = pressing?.its ?? offPlan(status);
  return {
    state: own ? STATE_OF[own.kind] : 'unknown',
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
