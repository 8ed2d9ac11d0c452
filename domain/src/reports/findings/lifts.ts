import { hasTargets, isTypical, plannedIdOf, type LiftDay } from '../../analysis/lift-day';
import { lastDays } from '../../analysis/lift-log';
import { bestSetsByReps, newRecordsOf } from '../../analysis/records';
import { isWithin } from '../../calendar';
import { lastOf, maxBy } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { amountOf } from '../../prescription/amount';
import { strengthOf } from '../../prescription/difficulty';
import type { ReportLift } from '../../schema/report';
import type { SetLog } from '../../schema/session';
import { wordNewRecord } from '../../wording/records';
import { longViewOf } from '../periods';
import { fellShortOn, hasStalled, type LiftStudy, type Study } from '../study';
import { liftRow, wordDay, wordLifts, wordSetOn, wordSets } from '../wording';
import { contrastOf } from './contrast';
import { effortChange } from './effort';
import type { Finding, FindingKind } from './finding';

const MOST_LIFTS_NAMED = 2;
const MOST_DAYS_QUOTED = 3;
/** A lift's first few sessions beat each other as a matter of course. */
const LEAST_DAYS_BEFORE_RECORD = 4;

const LEAST_RECORD = 1.01;
const DAYS_TO_BEAT = 16;

type Lines = (string | false | undefined)[];

/** A kind of news about a lift: what it did and what several did, and the evidence where it applies. */
interface News {
  kind: FindingKind;
  verbs: [one: string, several: string];
  /** The main lifts, unless it names others. */
  among?(study: Study): readonly LiftStudy[];
  evidence(lift: LiftStudy, study: Study): Lines | false | undefined;
}

const quote = (days: readonly LiftDay[], { context }: LiftStudy) =>
  days.slice(-MOST_DAYS_QUOTED).map((day) => wordDay(day, context));

function quoteSet(set: SetLog, { days, context }: LiftStudy) {
  const day = days.find(({ work }) => work.includes(set));
  return day ? wordSetOn(set, day.date, context) : wordSets([set], context);
}

/** A record of any kind is first a best of the last few sessions, which spares reading years of most lifts. */
function beatsLately({ log, days, exercise }: LiftStudy) {
  const lately = lastDays({ ...log, count: log.count - days.length }, DAYS_TO_BEAT).flatMap(
    ({ work }) => work,
  );
  const isMatched = (set: SetLog) =>
    lately.some(
      (old) =>
        !isHarderLoad(set.weightKg, old.weightKg, exercise.loading) &&
        amountOf(old) >= amountOf(set),
    );
  return days.some(({ work }) => !work.every(isMatched));
}

function recordOf(lift: LiftStudy, { logbook }: Study) {
  const records = beatsLately(lift) ? newRecordsOf(logbook, lift.exercise) : undefined;
  return lastOf(lift.days.flatMap(({ performance }) => records?.get(performance.session.id) ?? []));
}

const isEstablished = ({ log, days }: LiftStudy) =>
  log.count - days.length >= LEAST_DAYS_BEFORE_RECORD;

/** A miss that no later day of its plan entry made good. In a month it takes two to be news. */
function missed(lift: LiftStudy, { period }: Study) {
  const typical = lift.days.filter(isTypical);
  const miss = lastOf(typical.filter(fellShortOn));
  const own = typical.filter((day) => miss && plannedIdOf(day) === plannedIdOf(miss));
  const least = period.kind === 'week' ? 1 : 2;
  const stands = own.length >= least && own.slice(-least).every(fellShortOn);
  return (
    stands &&
    quote(period.kind === 'week' && typical.length <= MOST_DAYS_QUOTED ? typical : own, lift)
  );
}

/** A heavier weight for fewer reps is no way out of a plateau, and a hair's gain is no news. */
function record(lift: LiftStudy, study: Study) {
  const newest = recordOf(lift, study);
  if (!newest || lift.standing.course === 'plateau') return undefined;
  const [now, before] = [newest.set, newest.previous].map((set) => strengthOf(set, newest.lift));
  const isSlight = newest.kind === 'oneRepMax' && !!now && !!before && now < LEAST_RECORD * before;
  return !isSlight && [quoteSet(newest.set, lift), wordNewRecord(newest, lift.context.unit)];
}

function plateau(lift: LiftStudy) {
  const { standing, context } = lift;
  if (standing.course !== 'plateau') return undefined;
  const best = standing.status.stretch.days.find(
    ({ date }) => date === standing.status.plateau?.since,
  );
  return [
    best ? `Plateau, no best since ${wordSetOn(best.best, best.date, context)}` : standing.line,
    standing.diagnosis()?.line ?? contrastOf(lift)?.line,
  ];
}

/** More reps than ever at a weight, where heavier had been lifted before. */
function repRecord(lift: LiftStudy, study: Study) {
  const { log, days, exercise, context } = lift;
  if (
    !beatsLately(lift) ||
    recordOf(lift, study) ||
    !isEstablished(lift) ||
    exercise.loading !== 'external'
  )
    return undefined;
  const before = bestSetsByReps({ ...log, count: log.count - days.length });
  const beaten = bestSetsByReps(log).flatMap(({ set, date }) => {
    const old = lastOf(
      before.filter((each) => !isHarderLoad(set.weightKg, each.set.weightKg, exercise.loading)),
    );
    const isNew =
      isWithin(date, study.period) && days.some((day) => day.kind === 'full' && day.best === set);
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
  if (
    period.kind !== 'week' ||
    course !== 'rising' ||
    gain?.to.kind !== 'full' ||
    !isWithin(gain.to.date, period)
  )
    return undefined;
  const { formerBest } = stretch;
  // Without targets it is the best set that gained.
  const told = (day: LiftDay) =>
    hasTargets(day) ? wordDay(day, lift.context) : wordSetOn(day.best, day.date, lift.context);
  return [
    told(gain.to),
    `Before: ${told(gain.from)}`,
    status.backTo &&
      formerBest &&
      `Coming back to ${wordSetOn(formerBest.best, formerBest.date, lift.context)}`,
  ];
}

function falling({ standing, context }: LiftStudy, { period }: Study) {
  const full = standing.status.stretch.days.filter(
    ({ kind, date }) => kind === 'full' && isWithin(date, longViewOf(period)),
  );
  const [peak, last] = [maxBy(full, ({ strength }) => strength), lastOf(full)];
  if (standing.course !== 'falling' || !peak || !last || !isWithin(last.date, period))
    return undefined;
  const bestOf = ({ best, date }: LiftDay) => wordSetOn(best, date, context);
  return [standing.line, `From ${bestOf(peak)} to ${bestOf(last)}`, standing.diagnosis()?.line];
}

/** Each lift has one piece of news, the first here that applies. */
const NEWS: News[] = [
  {
    kind: 'stalled',
    verbs: ['has stalled', 'have stalled'],
    among: ({ lifts }) => lifts,
    evidence: (lift) =>
      hasStalled(lift) && [
        lift.standing.line,
        ...quote(lift.days.filter(fellShortOn).slice(-1), lift),
        lift.standing.diagnosis()?.line,
      ],
  },
  { kind: 'missed', verbs: ['fell short', 'fell short'], evidence: missed },
  { kind: 'record', verbs: ['set a record', 'set records'], evidence: record },
  { kind: 'falling', verbs: ['is falling', 'are falling'], evidence: falling },
  { kind: 'plateau', verbs: ['is on a plateau', 'are on a plateau'], evidence: plateau },
  { kind: 'rising', verbs: ['moved up', 'moved up'], evidence: rising },
  { kind: 'repRecord', verbs: ['set a rep record', 'set rep records'], evidence: repRecord },
  {
    kind: 'smallRecord',
    verbs: ['set a record', 'set records'],
    among: (study) =>
      study.mainLifts.some((lift) => record(lift, study)) ? [] : study.lifts.filter(isEstablished),
    evidence: record,
  },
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
  return NEWS.flatMap(({ kind, verbs, among, evidence }) => {
    const found = (among?.(study) ?? study.mainLifts).flatMap((lift) => {
      const lines = !told.has(lift) && evidence(lift, study);
      return lines ? { lift, row: liftRow(lift.exercise, ...lines) } : [];
    });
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
  const newest = recordOf(lift, study);
  const feat =
    newest?.kind === 'load' && exercise.loading !== 'assisted'
      ? ', your heaviest yet'
      : ', a record';
  const named = (name: string, set: SetLog) =>
    `${name} ${quoteSet(set, lift)}${set === newest?.set ? feat : ''}`;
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
