import { type LiftLog } from '@tracker/domain/analysis/lift-log';
import { FIRST_CASE, logBefore, MOST_REPS, type TidyDay, type TidyLift } from './lifts';

/** One day of one exercise, to be forecast from the days before it. */
export interface Case extends TidyDay {
  log: string;
  exercise: string;
  previous: TidyDay;
  /** All that the coach is shown, besides the top weight. */
  before(): LiftLog;
  /** Known from the seventh day, with two more days to come. */
  plateau?: { peerCalls: boolean; bestFollows: boolean };
}

const FIRST_PLATEAU_CASE = 6;
const GAIN = 1.005;

export const isHeavierCase = ({ top, previous }: Case) =>
  top.weightKg > previous.top.weightKg * 1.001;

export const keptReps = ({ top, previous }: Case) => top.reps >= previous.top.reps;

function plateauFacts(days: readonly TidyDay[], place: number): Case['plateau'] {
  if (place < FIRST_PLATEAU_CASE || place + 2 >= days.length) return undefined;
  const bestOf = (from: number, to: number) =>
    Math.max(...days.slice(from, to).map(({ best }) => best));
  const gainsFrom = (first: number) => bestOf(first, first + 3) > bestOf(0, first) * GAIN;
  return { peerCalls: !gainsFrom(place - 3), bestFollows: gainsFrom(place) };
}

export function casesOf(lift: TidyLift): Case[] {
  const { log, exercise, days } = lift;
  return days.flatMap((day, place) => {
    const previous = days[place - 1];
    if (!previous || place < FIRST_CASE || day.top.reps > MOST_REPS) return [];
    const ratio = day.top.weightKg / previous.top.weightKg;
    if (!(ratio > 0.5 && ratio < 1.5)) return [];
    const before = () => logBefore(lift, place);
    return { ...day, log, exercise, previous, before, plateau: plateauFacts(days, place) };
  });
}
