import { datesIn, type DateRange } from '../../calendar';
import type { LoggedSession } from '../../logbook/logbook';
import type { Exercise, Pattern } from '../../schema/exercise';
import { countOf, formatNumber, listOf } from '../../wording/numbers';
import { sessionsOfMonthBefore } from '../findings/attendance';
import { isFarFrom, NAMED_MUSCLES, tallyOf, works } from '../findings/volume';
import type { Tally, VolumeGap } from '../findings/volume';
import { periodBefore } from '../periods';
import { figure, ranked, say } from '../prose/fact';
import { muscleName } from '../prose/figures';
import type { Study } from '../study/study';

const LOPSIDED = 2;
/** Fewer weekly sets than this on the larger side are too few to call a ratio. */
const FEWEST_SETS_COMPARED = 6;
/** With sessions further apart than this share, attendance already accounts for the sets. */
const LIKE_ATTENDANCE = 0.25;

/** Whole sets a week. */
function weeklyTally(
  { logbook }: Study,
  sessions: readonly LoggedSession[],
  range: DateRange,
): Tally {
  const [tally, weeks] = [tallyOf(logbook, sessions), datesIn(range).length / 7];
  return (counts) => Math.round(tally(counts) / weeks);
}

const ownTally = (study: Study) => weeklyTally(study, study.sessions, study.period);

export function weeklySets(study: Study) {
  const tally = ownTally(study);
  const muscles = ranked(NAMED_MUSCLES.map((muscle) => ({ muscle, weight: tally(works(muscle)) })))
    .filter(({ weight }) => weight > 0)
    .map(({ muscle, weight }) => `${formatNumber(weight)} for ${muscleName(muscle).text}`);
  return (
    muscles.length > 0 &&
    say`weekly sets by main muscle averaged ${figure('amount', listOf(muscles))}`
  );
}

/** The muscle whose work changed most since the month before. */
export function largestShift(study: Study) {
  const { sessions, period } = study;
  const earlier = sessionsOfMonthBefore(study);
  if (!earlier || Math.abs(earlier.length / sessions.length - 1) > LIKE_ATTENDANCE)
    return undefined;
  const [now, before] = [ownTally(study), weeklyTally(study, earlier, periodBefore(period))];
  const [shift] = ranked(
    NAMED_MUSCLES.map((muscle) => {
      const [from, to] = [before(works(muscle)), now(works(muscle))];
      return isFarFrom(from, to) && { muscle, from, to, weight: Math.abs(to - from) };
    }),
  );
  if (!shift) return undefined;
  const { muscle, from, to } = shift;
  const change = figure('change', `from ${from} to ${countOf(to, 'set')} a week`);
  return say`${muscleName(muscle)} went ${to > from ? say`up` : say`down`} ${change} since the month before`;
}

const follows =
  (...patterns: Pattern[]) =>
  (exercise: Exercise) =>
    patterns.includes(exercise.pattern);

const PRESSING = { name: 'pressing', counts: follows('horizontalPush', 'verticalPush') };
const PULLING = { name: 'pulling', counts: follows('horizontalPull', 'verticalPull') };

const PAIRS = [
  { muscle: 'back', less: PULLING, more: PRESSING, ratio: LOPSIDED },
  { muscle: 'chest', less: PRESSING, more: PULLING, ratio: LOPSIDED },
  {
    muscle: 'hamstrings',
    less: { name: 'hamstrings and glutes', counts: works('hamstrings', 'glutes') },
    more: { name: 'quads', counts: works('quads') },
    ratio: LOPSIDED,
  },
  {
    muscle: 'quads',
    less: { name: 'legs', counts: works('quads', 'hamstrings', 'glutes') },
    more: { name: 'chest, back and shoulders', counts: works('chest', 'back', 'shoulders') },
    ratio: 2 * LOPSIDED,
  },
] as const;

export interface Imbalance extends VolumeGap {
  /** What lags: `pulling`, `legs`. */
  name: string;
}

/** The first pair of opposite sides of which one gets a fraction of the other's work. */
export function imbalanceIn(study: Study): Imbalance | undefined {
  const tally = ownTally(study);
  const [first] = PAIRS.flatMap(({ muscle, less: { name, counts }, more, ratio }) => {
    const [sets, other] = [tally(counts), tally(more.counts)];
    if (other < FEWEST_SETS_COMPARED || other <= ratio * sets) return [];
    const [own, against] = [`${countOf(sets, 'set')} a week`, `${other} for ${more.name}`];
    return {
      muscle,
      name,
      sets,
      wanted: Math.max(Math.ceil(other / ratio), FEWEST_SETS_COMPARED / LOPSIDED),
      reason: `${own} for ${name}, ${against}`,
      fact: say`${{ kind: 'muscle', text: name }} lagged, with ${figure('count', own)} against ${figure('usual', against)}`,
      weight: 45,
    };
  });
  return first;
}
