import { compareText } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import { DEADLIFT, SQUAT } from './template';

/** Two ways to do one lift. The library is written in the first. */
const STYLES = [
  [SQUAT, 'low-bar-squat'],
  [DEADLIFT, 'sumo-deadlift'],
] as const;

/** About a month of a lift that is trained once a week. */
const DAYS_READ = 5;

function prefers({ history }: Logbook, exerciseId: string, toId: string) {
  const days = [toId, exerciseId]
    .flatMap((id) => history.byExercise.get(id)?.slice(-DAYS_READ) ?? [])
    .sort((a, b) => compareText(a.session.date, b.session.date))
    .slice(-DAYS_READ);
  return 2 * days.filter(({ entry }) => entry.exerciseId === exerciseId).length > days.length;
}

/** A library's lift as this athlete does it. For one who pulls sumo, the two deadlifts change places. */
export function inOwnStyle(logbook: Logbook, exerciseId: string) {
  const [usual, other] = STYLES.find((pair) => pair.some((id) => id === exerciseId)) ?? [];
  if (!usual || !other || !prefers(logbook, other, usual)) return exerciseId;
  return exerciseId === usual ? other : usual;
}
