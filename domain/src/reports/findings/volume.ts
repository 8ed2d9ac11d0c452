import { isAdjusted } from '../../analysis/lift-day';
import { setsByMuscle } from '../../analysis/volume';
import { median, sum } from '../../arithmetic';
import { weekOf } from '../../calendar';
import { MUSCLE_LABELS } from '../../catalog/labels';
import { exerciseOf } from '../../catalog/lookup';
import { groupBy, maxBy } from '../../collections';
import { wasPerformed } from '../../logbook/sets';
import { MUSCLES, type Muscle } from '../../schema/exercise';
import type { MuscleSets } from '../../schema/report';
import { countOf } from '../../wording/numbers';
import type { Study } from '../study';
import { liftRow, nameOf } from '../wording';
import { isShortOfSessions } from './attendance';
import type { Finding } from './finding';

/** Less than this is within what moving one exercise to another day does to a week. */
const FAR_UNDER = { sets: 5, share: 0.5 };
/** With fewer weekly sets on the larger side, a ratio says nothing. */
const FEWEST_SETS_COMPARED = 8;
const FEWEST_SKIPS = 2;

export const LARGE_MUSCLES: readonly Muscle[] = [
  'back',
  'chest',
  'quads',
  'hamstrings',
  'shoulders',
];

/** Sets a week for each muscle that has any or usually has, the most first. */
export function muscleSetsOf({ logbook, span, weeks, usualWeeks }: Study): MuscleSets[] {
  const own = setsByMuscle(logbook, span);
  const earlier = usualWeeks.flatMap(([first]) =>
    first ? setsByMuscle(logbook, weekOf(first.session.date)) : [],
  );
  return MUSCLES.map((muscle) => {
    const usual = median(earlier.map((week) => week.get(muscle) ?? 0));
    return {
      muscle,
      sets: Math.round((own.get(muscle) ?? 0) / weeks),
      usual: usual && Math.round(usual),
    };
  })
    .filter(({ sets, usual = 0 }) => sets + usual > 0)
    .sort((a, b) => b.sets - a.sets);
}

const HELPERS: readonly Muscle[] = ['forearms', 'traps', 'adductors', 'lowerBack'];

/** A set or two only lengthens the list, and so does a small muscle that just helped in other lifts. */
export const isWorthListing = ({ lifts }: Study, { muscle, sets, usual = 0 }: MuscleSets) =>
  Math.max(sets, usual) > 2 &&
  (!HELPERS.includes(muscle) || lifts.some(({ exercise }) => exercise.muscle === muscle));

/** The large muscle that fell furthest under its usual sets, where fewer sessions do not account for it. */
export function lowVolume(study: Study, muscles: readonly MuscleSets[]): Finding | undefined {
  if (isShortOfSessions(study)) return undefined;
  const lack = ({ sets, usual = 0 }: MuscleSets) => usual - sets;
  const low = muscles.filter(
    (each) =>
      LARGE_MUSCLES.includes(each.muscle) &&
      lack(each) >= Math.max(FAR_UNDER.sets, FAR_UNDER.share * (each.usual ?? 0)),
  );
  const lowest = maxBy(low, lack);
  if (!lowest) return undefined;
  const name = MUSCLE_LABELS[lowest.muscle];
  return {
    kind: 'lowVolume',
    headline: `${name} got less work than usual`,
    evidence: [{ name, lines: [`${countOf(lowest.sets, 'set')} a week, usually ${lowest.usual}`] }],
  };
}

/** A muscle, and its opposite, which should not get over twice its sets. */
const OPPOSITES: readonly [Muscle, Muscle][] = [
  ['back', 'chest'],
  ['hamstrings', 'quads'],
];

export interface Imbalance extends Finding {
  muscle: Muscle;
}

/** Only a month is long enough to tell. Work that is filed under no muscle could be the missing work. */
export function imbalance(
  { period, weeks }: Study,
  muscles: readonly MuscleSets[],
): Imbalance | undefined {
  const setsOf = (wanted: Muscle) =>
    sum(muscles.filter(({ muscle }) => muscle === wanted).map(({ sets }) => sets));
  const pair = OPPOSITES.find(
    ([less, more]) =>
      setsOf(more) >= FEWEST_SETS_COMPARED && setsOf(more) > 2 * (setsOf(less) + setsOf('other')),
  );
  if (period.kind !== 'month' || weeks < 3 || !pair) return undefined;
  const [muscle, opposite] = pair;
  const [name, other] = [MUSCLE_LABELS[muscle], MUSCLE_LABELS[opposite].toLowerCase()];
  return {
    kind: 'imbalance',
    muscle,
    headline: `${name} got under half the work of ${other}`,
    evidence: [
      {
        name,
        lines: [
          `${countOf(setsOf(muscle), 'set')} a week, against ${setsOf(opposite)} for ${other}`,
        ],
      },
    ],
  };
}

/** The planned exercise that was most often passed over in sessions that were otherwise completed. */
export function skipped({ logbook, sessions }: Study): Finding | undefined {
  const due = sessions
    .filter(({ session }) => session.status === 'completed')
    .flatMap(({ performances }) => performances)
    .filter(({ entry }) => entry.plannedId !== undefined && !isAdjusted(entry, 'short'));
  const habits = [...groupBy(due, ({ entry }) => entry.exerciseId)]
    .map(([id, own]) => ({
      id,
      due: own.length,
      skips: own.filter((each) => !wasPerformed(each)).length,
    }))
    .filter((each) => each.skips >= FEWEST_SKIPS && 2 * each.skips >= each.due);
  const most = maxBy(habits, ({ skips }) => skips);
  if (!most) return undefined;
  const exercise = exerciseOf(logbook, most.id);
  return {
    kind: 'skipped',
    headline: `You keep skipping ${nameOf(exercise)}`,
    evidence: [liftRow(exercise, `Skipped in ${most.skips} of ${countOf(most.due, 'session')}`)],
  };
}
