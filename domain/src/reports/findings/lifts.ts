import { isMiss } from '../../analysis/judged-day';
import { hasTargets, isTypical, plannedIdOf, type LiftDay } from '../../analysis/lift-day';
import { isWithin } from '../../calendar';
import { lastOf, maxBy } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { isRoughEstimate } from '../../loads/one-rep-max';
import type { ReportLift } from '../../schema/report';
import type { SetLog } from '../../schema/session';
import { inSentence } from '../../wording/text';
import { longViewOf } from '../periods';
import { hasStalled, liftsOnAMax, type LiftStudy, type Study } from '../study';
import { liftRow, wordDay, wordLifts, wordSetOn } from '../wording';
import { contrastOf } from './contrast';
import { effortChange } from './effort';
import { isGoodNews, type Finding, type FindingKind } from './finding';
import { isEstablished, quoteSet, record, recordOf, repRecord } from './records';

const MOST_LIFTS_NAMED = 2;
const MOST_DAYS_QUOTED = 3;

type Lines = (string | false | undefined)[];

/** A kind of news about a lift: what it did and what several did, and the evidence where it applies. */
interface News {
  kind: FindingKind;
  verbs: [one: string, several: string];
  /** The main lifts, unless it names others. */
  among?(study: Study): readonly LiftStudy[];
  isAside?(study: Study): boolean;
  evidence(lift: LiftStudy, study: Study): Lines | false | undefined;
}

const quote = (days: readonly LiftDay[], { context }: LiftStudy) =>
  days.slice(-MOST_DAYS_QUOTED).map((day) => wordDay(day, context));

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

/** The coach's diagnosis, or else how the lift's training has changed since it last rose. */
function causeOf(lift: LiftStudy) {
  const line = lift.standing.diagnosis()?.line;
  return line ? `Possible cause: ${inSentence(line)}` : contrastOf(lift)?.line;
}

function plateau(lift: LiftStudy) {
  const { standing, context } = lift;
  if (standing.state !== 'plateau') return undefined;
  const best = standing.status.stretch.days.find(
    ({ date }) => date === standing.status.plateau?.since,
  );
  return [
    best ? `No clear gain since ${wordSetOn(best.best, best.date, context)}` : standing.line,
    causeOf(lift),
  ];
}

function rising(lift: LiftStudy, { period }: Study) {
  const { state, status } = lift.standing;
  const { gain, stretch } = status;
  // A month's verdict counts its rising lifts already, and passing a set of last season is no step.
  if (
    period.kind !== 'week' ||
    state !== 'rising' ||
    gain?.to.kind !== 'full' ||
    !isWithin(gain.to.date, period) ||
    !isWithin(gain.from.date, longViewOf(period))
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

function falling(lift: LiftStudy, { period }: Study) {
  const { standing, context } = lift;
  const full = standing.status.stretch.days.filter(
    ({ kind, date }) => kind === 'full' && isWithin(date, longViewOf(period)),
  );
  const [peak, last] = [maxBy(full, ({ strength }) => strength), lastOf(full)];
  if (standing.state !== 'falling' || !peak || !last || !isWithin(last.date, period))
    return undefined;
  const bestOf = ({ best, date }: LiftDay) => wordSetOn(best, date, context);
  return [standing.line, `From ${bestOf(peak)} to ${bestOf(last)}`, causeOf(lift)];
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
        ...quote(lift.days.filter(isMiss).slice(-1), lift),
        causeOf(lift),
      ],
  },
  { kind: 'missed', verbs: ['fell short', 'fell short'], evidence: missed },
  { kind: 'record', verbs: ['set a record', 'set records'], evidence: record },
  { kind: 'falling', verbs: ['is falling', 'are falling'], evidence: falling },
  { kind: 'plateau', verbs: ['is on a plateau', 'are on a plateau'], evidence: plateau },
  { kind: 'rising', verbs: ['moved up', 'moved up'], evidence: rising },
  {
    kind: 'untried',
    verbs: ['is ready for more', 'are ready for more'],
    evidence(lift, { period }) {
      const { standing } = lift;
      const line = standing.state === 'level' && standing.diagnosis()?.line;
      return !!line && [standing.line, ...(effortChange(lift, period, 'easier') || [line])];
    },
  },
  { kind: 'repRecord', verbs: ['set a rep record', 'set rep records'], evidence: repRecord },
  {
    kind: 'smallRecord',
    verbs: ['set a record', 'set records'],
    among: (study) =>
      study.mainLifts.some((lift) => record(lift, study)) ? [] : study.lifts.filter(isEstablished),
    // Whoever trains for the main lifts judges a week by them.
    isAside: ({ goal, logbook }) => goal === 'strength' || liftsOnAMax(logbook) !== undefined,
    evidence: (lift, study) =>
      !lift.bests || isRoughEstimate(lift.bests.top) ? undefined : record(lift, study),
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

/** A lift that `reached` its goal has no better news than that. */
export function liftFindings(study: Study, reached?: Finding): Finding[] {
  const told = new Set<LiftStudy>();
  const isOutdone = (kind: FindingKind, { exercise }: LiftStudy) =>
    isGoodNews({ kind }) && reached?.evidence.some((row) => row.exerciseId === exercise.id);
  return NEWS.flatMap(({ kind, verbs, among, isAside, evidence }) => {
    const found = (among?.(study) ?? study.mainLifts).flatMap((lift) => {
      const lines = !told.has(lift) && !isOutdone(kind, lift) && evidence(lift, study);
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
      isAside: isAside?.(study),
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
