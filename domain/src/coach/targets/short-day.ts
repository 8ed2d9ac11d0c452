import { isMainLift } from '../../analysis/main-lifts';
import type { History, Logbook } from '../../logbook/logbook';
import { firstKeptOf, restedTargetsOf, setCountOf, withSetCount } from '../../prescription/scheme';
import { minutesFor, type Work } from './duration';
import type { LiftTargets } from './lift-targets';

const LEAST_SETS = 2;

/** What is left to do of one exercise. */
export interface WorkLeft {
  isMain: boolean;
  /** How many of its sets are lifted already. */
  done: number;
  /** How many were asked for and are to come. */
  asked: number;
  /** How many more the athlete has added. */
  added: number;
  /** The sets that stay when there is time for `count`. */
  keeping(count: number): Work;
}

/**
 * How many sets of each exercise fit. Trimming starts from the end: first added sets, then the other
 * exercises' sets, then those exercises, and only then the main lifts' sets. Main lifts are never
 * dropped, nor is the first exercise.
 */
export function setsThatFit(history: History, all: readonly WorkLeft[], minutes: number) {
  const slots = all.map((left, place) => ({
    ...left,
    isKept: left.isMain || place === 0,
    count: left.asked + left.added,
  }));
  const isTooLong = () => {
    const work = slots.filter(({ count }) => count > 0).map((own) => own.keeping(own.count));
    return minutesFor(history, work) > minutes;
  };
  const trim = (slot: (typeof slots)[number], least = Math.max(1, LEAST_SETS - slot.done)) => {
    while (slot.count > least && isTooLong()) slot.count--;
  };

  const fromTheEnd = [...slots].reverse();
  const others = fromTheEnd.filter(({ isKept }) => !isKept);
  for (const slot of fromTheEnd) trim(slot, slot.asked);
  for (const slot of others) trim(slot);
  for (const slot of others) if (isTooLong()) slot.count = 0;
  for (const slot of fromTheEnd) if (slot.isKept) trim(slot);
  return slots.map(({ count }) => count);
}

function withSets(targets: LiftTargets, sets: number): LiftTargets {
  const of = setCountOf(targets.prescription);
  if (sets === of) return targets;
  const first = firstKeptOf(targets.prescription, sets);
  return {
    ...targets,
    prescription: withSetCount(targets.prescription, sets),
    sets: targets.sets.slice(first, first + sets),
    adjustments: [...targets.adjustments, 'short'],
    reason: { kind: 'trimmed', sets, of },
  };
}

/** A workout that has not begun, as far as it fits. */
export function fitInto(logbook: Logbook, all: readonly LiftTargets[], minutes: number) {
  const left = all.map(({ planned, prescription }): WorkLeft => ({
    isMain: isMainLift(logbook, planned),
    done: 0,
    asked: setCountOf(prescription),
    added: 0,
    keeping: (count) => restedTargetsOf(withSetCount(prescription, count)),
  }));
  const counts = setsThatFit(logbook.history, left, minutes);
  return {
    exercises: all.flatMap((targets, place) => {
      const [sets = 0, nextSets = 0] = counts.slice(place);
      const linkedToNext = targets.linkedToNext && nextSets > 0;
      return sets > 0 ? { ...withSets(targets, sets), linkedToNext } : [];
    }),
    dropped: all.filter((_, place) => counts[place] === 0),
  };
}
