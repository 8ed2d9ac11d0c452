import { median, sum } from '../../arithmetic';
import { datesIn } from '../../calendar';
import { MUSCLE_LABELS } from '../../catalog/labels';
import { exerciseOf } from '../../catalog/lookup';
import { groupBy } from '../../collections';
import type { Logbook, LoggedSession } from '../../logbook/logbook';
import { liftedSets } from '../../logbook/sets';
import { MUSCLES, type Exercise, type Muscle, type Pattern } from '../../schema/exercise';
import { countOf, formatNumber, listOf } from '../../wording/numbers';
import { figure, ranked, say, type Fact, type Finding } from '../fact';
import { liftName, muscleName, shareText } from '../figures';
import { isLifted, type Study } from '../study';
import { reducedSessions, usualWeeks } from './attendance';

type Tally = (counts: (exercise: Exercise) => boolean) => number;

/** A muscle whose sets stand out, and what they stand out from. */
export interface VolumeGap extends Finding {
  muscle: Muscle;
  sets: number;
  wanted: number;
  /** The gap in one line, for an action. */
  reason: string;
}

const UNUSUAL = { sets: 4, share: 0.4 };
const MOST_UNUSUAL = 2;
const LOPSIDED = 2;
/** Fewer weekly sets than this on the larger side are too few to call a ratio. */
const FEWEST_SETS_COMPARED = 6;
const NAMED_MUSCLES = MUSCLES.filter((muscle) => muscle !== 'other');

function tallyOf(logbook: Logbook, sessions: readonly LoggedSession[]): Tally {
  const work = sessions.flatMap(({ performances }) =>
    performances.map((each) => ({
      exercise: exerciseOf(logbook, each.entry.exerciseId),
      sets: liftedSets(each).length,
    })),
  );
  return (counts) => sum(work.filter(({ exercise }) => counts(exercise)).map(({ sets }) => sets));
}

const works = (muscle: Muscle) => (exercise: Exercise) => exercise.muscle === muscle;
const follows =
  (...patterns: Pattern[]) =>
  (exercise: Exercise) =>
    patterns.includes(exercise.pattern);

/** Muscles far from their usual week. A deload is meant to be. */
export function unusualVolumes(study: Study): VolumeGap[] {
  const { logbook, sessions } = study;
  if (2 * reducedSessions(study).length >= sessions.length) return [];
  const now = tallyOf(logbook, sessions);
  const weeks = usualWeeks(study).map((week) => tallyOf(logbook, week));
  const gaps = NAMED_MUSCLES.flatMap((muscle) => {
    const sets = now(works(muscle));
    const earlier = weeks.map((tally) => tally(works(muscle)));
    const usual = Math.round(median(earlier) ?? 0);
    const gap = Math.abs(sets - usual);
    const alike = earlier.filter((other) => (sets < usual ? other <= sets : other >= sets)).length;
    if (usual < UNUSUAL.sets || gap < Math.max(UNUSUAL.sets, UNUSUAL.share * usual) || alike > 1)
      return [];
    const count = sets === 0 ? 'no sets' : countOf(sets, 'set');
    const side = sets < usual ? say`below` : say`above`;
    const fact = say`${muscleName(muscle)} had ${figure('count', count)}, ${side} ${figure('usual', `your usual ${usual}`)}`;
    const reason = `${MUSCLE_LABELS[muscle]} had ${count}, usually ${usual}`;
    return [
      {
        muscle,
        sets,
        wanted: usual,
        reason,
        fact,
        weight: (sets < usual ? 25 : 10) + Math.min(gap, 15),
      },
    ];
  });
  const [surplus] = ranked(gaps.filter(({ sets, wanted }) => sets > wanted));
  return ranked([...gaps.filter(({ sets, wanted }) => sets < wanted), surplus]).slice(
    0,
    MOST_UNUSUAL,
  );
}

function weeklyTally({ logbook, sessions, period }: Study): Tally {
  const tally = tallyOf(logbook, sessions);
  return (counts) => (7 * tally(counts)) / datesIn(period).length;
}

export function weeklySets(study: Study): Fact | undefined {
  const tally = weeklyTally(study);
  const muscles = ranked(NAMED_MUSCLES.map((muscle) => ({ muscle, weight: tally(works(muscle)) })))
    .filter(({ weight }) => weight >= 0.5)
    .map(({ muscle, weight }) => `${formatNumber(weight)} for ${muscleName(muscle).text}`);
  return muscles.length > 0
    ? say`weekly sets by main muscle averaged ${figure('amount', listOf(muscles))}`
    : undefined;
}

const PUSH = follows('horizontalPush', 'verticalPush');
const PULL = follows('horizontalPull', 'verticalPull');
const LEGS: readonly Muscle[] = ['quads', 'hamstrings', 'glutes'];
const TORSO: readonly Muscle[] = ['chest', 'back', 'shoulders'];
const among = (muscles: readonly Muscle[]) => (exercise: Exercise) =>
  muscles.includes(exercise.muscle);

const PAIRS = [
  { muscle: 'back', less: ['pulling', PULL], more: ['pressing', PUSH], ratio: LOPSIDED },
  { muscle: 'chest', less: ['pressing', PUSH], more: ['pulling', PULL], ratio: LOPSIDED },
  {
    muscle: 'hamstrings',
    less: ['hamstrings and glutes', among(['hamstrings', 'glutes'])],
    more: ['quads', works('quads')],
    ratio: LOPSIDED,
  },
  {
    muscle: 'quads',
    less: ['legs', among(LEGS)],
    more: ['chest, back and shoulders', among(TORSO)],
    ratio: 2 * LOPSIDED,
  },
] as const;

/** Opposite sides of the body, of which one gets a fraction of the other's work. */
export function imbalances(study: Study): VolumeGap[] {
  const tally = weeklyTally(study);
  return PAIRS.flatMap(({ muscle, less: [lessName, isLess], more: [moreName, isMore], ratio }) => {
    const [sets, other] = [Math.round(tally(isLess)), Math.round(tally(isMore))];
    if (other < FEWEST_SETS_COMPARED || other <= ratio * sets) return [];
    const count = countOf(sets, 'set');
    const against = `${other} for ${moreName}`;
    const name = { kind: 'muscle', text: lessName } as const;
    const fact = say`${name} lagged, with ${figure('count', `${count} a week`)} against ${figure('usual', against)}`;
    return [
      {
        muscle,
        sets,
        wanted: Math.ceil(other / ratio),
        fact,
        weight: 45,
        reason: `${count} a week for ${lessName}, ${against}`,
      },
    ];
  });
}

const FEWEST_SKIPS = 2;

/** Planned exercises that were passed over in at least half of their sessions. */
export function habitualSkips({ logbook, sessions }: Study) {
  const due = sessions
    .filter(({ session }) => session.status === 'completed')
    .flatMap(({ performances }) =>
      performances.filter(
        ({ entry }) => entry.plannedId !== undefined && !entry.adjustments?.includes('short'),
      ),
    );
  return ranked(
    [...groupBy(due, ({ entry }) => entry.exerciseId)].map(([exerciseId, own]) => {
      const skips = own.filter((each) => !isLifted(each)).length;
      if (skips < FEWEST_SKIPS || 2 * skips < own.length) return undefined;
      const exercise = exerciseOf(logbook, exerciseId);
      const share = shareText(skips, own.length, 'session');
      return {
        exercise,
        share,
        weight: 40 + skips,
        fact: say`you skipped ${liftName(exercise)} in ${figure('coverage', share)}`,
      };
    }),
  );
}
