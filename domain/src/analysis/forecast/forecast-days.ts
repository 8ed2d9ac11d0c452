import { dayNumber, type LocalDate } from '../../calendar';
import { firstIndexWhere, memoize } from '../../collections';
import type { Performance } from '../../logbook/logbook';
import { hadCautiousLoad } from '../../logbook/reduced';
import { liftedSets } from '../../logbook/sets';
import type { Session, SetLog } from '../../schema/session';
import type { Lift } from '../../loads/lift-load';
import { soundSetsAt } from '../slips';

/** Everything lifted of one exercise on one date. */
export interface LoggedDay {
  date: LocalDate;
  day: number;
  sets: readonly SetLog[];
}

/** Whether the set ended below what the athlete was going for, and so at their limit. */
export const fellShort = ({ reps, goalReps, targetReps }: SetLog) =>
  reps < (goalReps ?? targetReps ?? 0);

const dayOf = memoize(({ date }: Session) => dayNumber(date));

/** The last `limit` days at full load before `date`, oldest first. Given `lift`, without its slips. */
export function daysBefore(
  history: readonly Performance[],
  date: LocalDate,
  limit: number,
  lift?: Lift,
) {
  const days: LoggedDay[] = [];
  const end = firstIndexWhere(history, ({ session }) => session.date >= date);
  for (let place = end - 1; place >= 0; place--) {
    const performance = history[place] as Performance;
    if (hadCautiousLoad(performance)) continue;
    const sets = lift ? soundSetsAt(history, place, lift, end) : liftedSets(performance);
    if (!sets.length) continue;
    const { session } = performance;
    const later = days[days.length - 1];
    if (later?.date === session.date) later.sets = [...sets, ...later.sets];
    else if (days.length < limit) days.push({ date: session.date, day: dayOf(session), sets });
    else break;
  }
  return days.reverse();
}
