import { dayNumber } from '../../calendar';
import { memoize } from '../../collections';
import type { Lift } from '../../loads/lift-load';
import { bodyWeightOn } from '../../logbook/body-weight';
import type { Logbook, Performance, WithTables } from '../../logbook/logbook';
import { liftedSets } from '../../logbook/sets';
import { judge } from '../../prescription/judge';
import type { Exercise } from '../../schema/exercise';
import type { SetLog } from '../../schema/session';
import type { DaySets, LiftDay } from '../lift-day';
import { kindOf } from './kind';
import { slipsAmong } from './slips';
import { workAmong } from './work-sets';

/** A lift's whole history. A day is read when it is first asked for, from the few days around it. */
export interface Reader {
  performances: readonly Performance[];
  loading: Lift['loading'];
  /** What the weights meant on that day. */
  liftAt(place: number): Lift;
  slipsAt(place: number): readonly SetLog[];
  dayAt(place: number): LiftDay;
}

/** Remembers each place's answer. Counted from the end, where nearly all reading is done. */
function byPlace<Answer>(count: number, compute: (place: number) => Answer) {
  const answers: Answer[] = [];
  return (place: number) => (answers[count - 1 - place] ??= compute(place));
}

function newReader(
  performances: readonly Performance[],
  { tables }: WithTables,
  loading: Lift['loading'],
): Reader {
  const count = performances.length;

  const external = { loading };
  const liftAt = (place: number): Lift =>
    loading === 'external'
      ? external
      : {
          loading,
          bodyWeightKg: bodyWeightOn({ tables }, performances[place]?.session.date ?? ''),
        };

  const typedAt = byPlace(count, (place) => {
    const performance = performances[place] as Performance;
    const lift = liftAt(place);
    const lifted = liftedSets(performance);
    // The history holds only performances in which something was lifted.
    const all = workAmong(lifted, lift) as NonNullable<ReturnType<typeof workAmong>>;
    return { performance, lift, lifted, all };
  });
  const peakAt = (place: number) => (place < 0 || place >= count ? 0 : typedAt(place).all.strength);

  const setsAt = byPlace(count, (place): DaySets => {
    const { performance, lift, lifted, all } = typedAt(place);
    const { date } = performance.session;
    const slips = slipsAmong(lifted, (offset) => peakAt(place + offset), lift);
    const isSound = (set: SetLog) => !slips.includes(set);
    const { work, top, best, strength } = slips.length
      ? (workAmong(lifted.filter(isSound), lift) ?? { ...all, work: [], strength: 0 })
      : all;
    const day = { performance, date, day: dayNumber(date), work, slips, top, best, strength };
    return Object.assign(day, judge(performance, loading));
  });

  const dayAt = byPlace(count, (place) => {
    const day = setsAt(place) as LiftDay;
    const earlier = (steps: number) => (steps > place ? undefined : setsAt(place - steps));
    day.kind = kindOf(day, earlier, loading);
    return day;
  });
  return { performances, loading, liftAt, slipsAt: (place) => setsAt(place).slips, dayAt };
}

const NEVER_DONE: readonly Performance[] = [];
const keptFor = memoize((_: readonly Performance[]): { basis?: unknown; reader?: Reader } => ({}));

/** The same reader, with all that it has read, until the lift's history or its meaning changes. */
export function readerOf(logbook: Logbook, { id, loading }: Exercise) {
  const performances = logbook.history.byExercise.get(id) ?? NEVER_DONE;
  const kept = keptFor(performances);
  const basis = loading === 'external' ? undefined : logbook.tables.weighIn;
  if (!kept.reader || kept.basis !== basis || kept.reader.loading !== loading) {
    kept.basis = basis;
    kept.reader = newReader(performances, logbook, loading);
  }
  return kept.reader;
}
