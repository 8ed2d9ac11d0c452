import { isMainLift } from '../../analysis/main-lifts';
import type { Logbook } from '../../logbook/logbook';
import { firstKeptOf, restedTargetsOf, setCountOf, withSetCount } from '../../prescription/scheme';
import { minutesFor } from './duration';
import type { LiftTargets } from './lift-targets';

const LEAST_SETS = 2;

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

/**
 * Trims from the end until the workout fits: first the other exercises' sets, then those exercises,
 * and only then the main lifts' sets. Main lifts are never dropped, nor is the first exercise.
 */
export function fitInto(logbook: Logbook, all: readonly LiftTargets[], minutes: number) {
  const slots = all.map((targets, place) => ({
    targets,
    sets: setCountOf(targets.prescription),
    isKept: place === 0 || isMainLift(logbook, targets.planned),
  }));
  type Slot = (typeof slots)[number];
  const isTooLong = () => {
    const work = slots
      .filter(({ sets }) => sets > 0)
      .map(({ targets, sets }) => restedTargetsOf(withSetCount(targets.prescription, sets)));
    return minutesFor(logbook.history, work) > minutes;
  };
  const trim = (slot: Slot) => {
    while (slot.sets > LEAST_SETS && isTooLong()) slot.sets--;
  };

  const fromTheEnd = [...slots].reverse();
  const others = fromTheEnd.filter(({ isKept }) => !isKept);
  others.forEach(trim);
  for (const slot of others) if (isTooLong()) slot.sets = 0;
  fromTheEnd.filter(({ isKept }) => isKept).forEach(trim);

  return {
    exercises: slots.flatMap(({ targets, sets }, place) => {
      const linkedToNext = targets.linkedToNext && (slots[place + 1]?.sets ?? 0) > 0;
      return sets > 0 ? { ...withSets(targets, sets), linkedToNext } : [];
    }),
    dropped: slots.filter(({ sets }) => sets === 0).map(({ targets }) => targets),
  };
}
