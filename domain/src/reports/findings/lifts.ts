import { hasTargets, isTypical, plannedIdOf, type LiftDay } from '../../analysis/lift-day';
import { daysIn } from '../../analysis/lift-log';
import { bestSetsByReps, newRecordsOf } from '../../analysis/records';
import { isWithin } from '../../calendar';
import { compact, lastOf } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { amountOf } from '../../prescription/amount';
import type { ReportLift } from '../../schema/report';
import type { SetLog } from '../../schema/session';
import { wordNewRecord } from '../../wording/records';
import { longViewOf } from '../periods';
import type { LiftStudy, Study } from '../study';
import { liftRow, wordDay, wordLifts, wordSetOn, wordSets } from '../wording';
import { contrastOf } from './contrast';
import { effortChange } from './effort';
import type { Finding, FindingKind } from './finding';

const MOST_LIFTS_NAMED = 2;
const MOST_DAYS_QUOTED = 3;
/** A lift's first few sessions beat each other as a matter of course. */
const LEAST_DAYS_BEFORE_RECORD = 4;

type Lines = (string | false | undefined)[];

/** A kind of news about a lift: what it did and what several did, and the evidence where it applies. */
interface News {
  kind: FindingKind;
  verbs: [one: string, several: string];
  /** It is told of smaller lifts too, where no main lift has it. */
  isOfAnyLift?: boolean;
  evidence(lift: LiftStudy, study: Study): Lines | false | undefined;
}

const quote = (days: readonly LiftDay[], { context }: LiftStudy) =>
  days.slice(-MOST_DAYS_QUOTED).map((day) => wordDay(day, context));

function quoteSet(set: SetLog, { days, context }: LiftStudy) {
  const day = days.find(({ work }) => work.includes(set));
  return day ? wordSetOn(set, day.date, context) : wordSets([set], context);
}

function recordOf({ days, exercise }: LiftStudy, { logbook }: Study) {
  const records = newRecordsOf(logbook, exercise);
  return lastOf(days.flatMap(({ performance }) => records.get(performance.session.id) ?? []));
}

const isEstablished = ({ log, days }: LiftStudy) =>
  log.count - days.length >= LEAST_DAYS_BEFORE_RECORD;

const isMiss = (day: LiftDay | undefined) => !!day && hasTargets(day) && day.verdict === 'miss';

/** A miss that no later day of its plan entry made good. In a month it takes two to be news. */
function missed(lift: LiftStudy, { period }: Study) {
  const typical = lift.days.filter(isTypical);
  const miss = lastOf(typical.filter(isMiss));
  const own = typical.filter((day) => miss && plannedIdOf(day) === plannedIdOf(miss));
  const least = period.kind === 'week' ? 1 : 2;
  const stands = own.length >= least && own.slice(-least).every(isMiss);
  return (
    stands &&
    quote(period.kind === 'week' && typical.length <= MOST_DAYS_QUOTED ? typical : own, lift)
  );
}

/** More reps than ever at a weight, where heavier had been lifted before. */
function repRecord(lift: LiftStudy, { period }: Study) {
  const { log, days, exercise, context } = lift;
  if (!isEstablished(lift) || exercise.loading !== 'external') return undefined;
  const before = bestSetsByReps({ ...log, count: log.count - days.length });
  const beaten = bestSetsByReps(log).flatMap(({ set, date }) => {
    const old = lastOf(
      before.filter((each) => !isHarderLoad(set.weightKg, each.set.weightKg, exercise.loading)),
    );
    const isNew =
      isWithin(date, period) && days.some((day) => day.kind === 'full' && day.best === set);
    return old && isNew && amountOf(set) > amountOf(old.set) ? { set, date, old } : [];
  });
  const [first] = beaten;
  return (
    first && [
      `${wordSetOn(first.set, first.date, context)}, your most reps at that weight or more`,
      `Before: ${wordSetOn(first.old.set, first.old.date, context)}`,
    ]
  );
}

function rising(lift: LiftStudy, { period }: Study) {
  const { course, status } = lift.standing;
  const { gain, stretch } = status;
  // A month's verdict counts its rising lifts already.
  if (period.kind !== 'week' || course !== 'rising' || !gain || !isWithin(gain.to.date, period))
    return undefined;
  const { formerBest } = stretch;
  return [
    wordDay(gain.to, lift.context),
    `Before: ${wordDay(gain.from, lift.context)}`,
    formerBest && `Coming back to ${wordSetOn(formerBest.best, formerBest.date, lift.context)}`,
  ];
}

function falling(lift: LiftStudy, { period }: Study) {
  const { standing, log, bests, context } = lift;
  const full = daysIn(log, longViewOf(period)).filter(
    (day) => day.kind === 'full' && standing.status.stretch.days.includes(day),
  );
  const peak = full.reduce<LiftDay | undefined>(
    (best, day) => (best && best.strength > day.strength ? best : day),
    undefined,
  );
  const last = lastOf(full);
  return (
    standing.course === 'falling' &&
    bests &&
    peak &&
    last &&
    isWithin(last.date, period) && [
      standing.line,
      `From ${wordSetOn(peak.best, peak.date, context)} to ${wordSetOn(last.best, last.date, context)}`,
    ]
  );
}

/** Each lift has one piece of news, the first here that applies. */
const NEWS: News[] = [
  {
    kind: 'stalled',
    verbs: ['has stalled', 'have stalled'],
    isOfAnyLift: true,
    evidence: (lift) =>
      lift.standing.course === 'stalled' &&
      lift.days.some(isMiss) && [
        lift.standing.line,
        ...quote(lift.days.filter(isMiss).slice(-1), lift),
        lift.standing.diagnosis(),
      ],
  },
  { kind: 'missed', verbs: ['fell short', 'fell short'], evidence: missed },
  {
    kind: 'record',
    verbs: ['set a record', 'set records'],
    isOfAnyLift: true,
    evidence(lift, study) {
      const record = recordOf(lift, study);
      const counts = record && (study.mainLifts.includes(lift) || isEstablished(lift));
      return counts && [quoteSet(record.set, lift), wordNewRecord(record, lift.context.unit)];
    },
  },
  { kind: 'falling', verbs: ['is falling', 'are falling'], evidence: falling },
  {
    kind: 'plateau',
    verbs: ['is on a plateau', 'are on a plateau'],
    evidence: (lift) =>
      lift.standing.course === 'plateau' && [
        lift.standing.line,
        lift.standing.diagnosis(),
        contrastOf(lift)?.line,
      ],
  },
  { kind: 'rising', verbs: ['moved up', 'moved up'], evidence: rising },
  { kind: 'repRecord', verbs: ['set a rep record', 'set rep records'], evidence: repRecord },
  {
    kind: 'easier',
    verbs: ['got easier', 'got easier'],
    evidence: (lift, { period }) => effortChange(lift, period, 'easier'),
  },
  {
    kind: 'harder',
    verbs: ['took more effort', 'took more effort'],
    evidence: (lift, { period }) => effortChange(lift, period, 'harder'),
  },
  {
    kind: 'slip',
    verbs: ['has a set to check', 'have sets to check'],
    evidence({ days, context }) {
      const day = days.find(({ slips }) => slips.length > 0);
      const [slip] = day?.slips ?? [];
      return (
        day &&
        slip && [
          `${wordSetOn(slip, day.date, context)} looks mistyped, and counts for nothing until you confirm it`,
        ]
      );
    },
  },
];

export function liftFindings(study: Study): Finding[] {
  const told = new Set<LiftStudy>();
  return NEWS.flatMap(({ kind, verbs, isOfAnyLift, evidence }) => {
    const among = (lifts: readonly LiftStudy[]) =>
      compact(
        lifts.map((lift) => {
          const lines = !told.has(lift) && evidence(lift, study);
          return !!lines && { lift, row: liftRow(lift.exercise, ...lines) };
        }),
      );
    const main = among(study.mainLifts);
    const found = main.length > 0 || !isOfAnyLift ? main : among(study.lifts);
    for (const { lift } of found) told.add(lift);
    const named = found.slice(0, MOST_LIFTS_NAMED);
    if (named.length === 0) return [];
    const subject = wordLifts(named.map(({ lift }) => lift.exercise));
    return {
      kind,
      headline: `${subject} ${verbs[named.length > 1 ? 1 : 0]}`,
      evidence: named.map(({ row }) => row),
    };
  });
}

export function mainLiftRow(study: Study, lift: LiftStudy): ReportLift {
  const { exercise, standing, bests } = lift;
  const best = bests && (bests.strongest ?? bests.top);
  const record = recordOf(lift, study)?.set;
  const named = (name: string, set: SetLog) =>
    `${name} ${quoteSet(set, lift)}${set === record ? ', a record' : ''}`;
  const isHeavier = best && isHarderLoad(bests.top.weightKg, best.weightKg, exercise.loading);
  return {
    ...liftRow(
      exercise,
      standing.line,
      best && named('Best', best),
      isHeavier && named('Heaviest', bests.top),
    ),
    exerciseId: exercise.id,
  };
}
