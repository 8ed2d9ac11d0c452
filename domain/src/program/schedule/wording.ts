import type { Logbook } from '../../logbook/logbook';
import { programOf } from '../../logbook/plan';
import type { Round } from '../../schema/program';
import { isDeloadWeek } from '../cycle';

/** `Week 3 of 4`, and nothing in a program of one week. */
export function wordRound(logbook: Logbook, round: Round | undefined) {
  const program = round && programOf(logbook, round.programId);
  if (!program || program.weeks.length < 2) return undefined;
  const week = `Week ${round.week + 1} of ${program.weeks.length}`;
  return isDeloadWeek(program, round.week) ? `${week}, deload` : week;
}
