import { sum } from '../arithmetic';
import type { Logbook, LoggedSession } from '../logbook/logbook';
import { askedOf } from '../prescription/judge';
import { isAttempts } from '../prescription/scheme';
import { dayOf } from './lift-log';

/** The lifts of which a session made an attempt, and what their best attempts add up to. */
export function testIn(logbook: Logbook, { performances }: LoggedSession) {
  const days = performances.flatMap((performance) => {
    const asked = askedOf(performance.entry);
    const day = asked && isAttempts(asked) ? dayOf(logbook, performance) : undefined;
    return day?.top.reps ? day : [];
  });
  if (!days.length) return undefined;
  return { days, totalKg: days.length > 1 ? sum(days.map(({ top }) => top.weightKg)) : undefined };
}
