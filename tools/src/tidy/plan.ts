import { clamp, median } from '@tracker/domain/arithmetic';
import { addDays, mondayOf, weekdayOf } from '@tracker/domain/calendar';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { lastOf } from '@tracker/domain/collections';
import { bestsOf } from '@tracker/domain/history/bests';
import { sessionsIn } from '@tracker/domain/history/sessions';
import type { Logbook, LoggedSession, Performance } from '@tracker/domain/logbook/logbook';
import type { Muscle } from '@tracker/domain/schema/exercise';
import { WORKOUT_ORDER_ID, type PlannedExercise } from '@tracker/domain/schema/plan';
import type { Change } from '@tracker/domain/schema/records';

const WEEKS_READ = 4;
const LOWER_BODY: readonly Muscle[] = [
  'quads',
  'hamstrings',
  'glutes',
  'adductors',
  'calves',
  'lowerBack',
];
/** Later sets at no less than this share of the top set are planned at its weight. */
const STRAIGHT_SHARE = 0.95;

function plannedFrom(
  logbook: Logbook,
  workoutId: string,
  { entry, sets }: Performance,
): PlannedExercise[] {
  const exercise = exerciseOf(logbook, entry.exerciseId);
  const top = bestsOf(sets, exercise.loading)?.top;
  if (!top) return [];
  // What comes before the heaviest weight is taken for a warm-up.
  const [, ...later] = sets.slice(sets.findIndex(({ weightKg }) => weightKg === top.weightKg));
  const share = median(later.map(({ weightKg }) => weightKg / top.weightKg)) ?? 1;
  return [
    {
      type: 'plannedExercise',
      id: `${workoutId}-${entry.key}`,
      workoutId,
      exerciseId: exercise.id,
      sets: clamp(later.length + 1, 1, 6),
      ...(share < STRAIGHT_SHARE && { backoffPercent: Math.max(50, Math.round(100 * share)) }),
      reps: Math.min(top.reps, 20),
      weightKg: top.weightKg,
      restSec: exercise.isCompound ? 150 : 90,
    },
  ];
}

function focusOf(logbook: Logbook, { performances }: LoggedSession) {
  const lower = performances.filter(({ entry }) =>
    LOWER_BODY.includes(exerciseOf(logbook, entry.exerciseId).muscle),
  );
  const share = lower.length / performances.length;
  return share >= 0.5 ? 'Lower' : share <= 0.2 ? 'Upper' : 'Full body';
}

/** The week that a log's last weeks suggest: its latest sessions, as many as it has in a usual week. */
export function inferPlan(logbook: Logbook) {
  const last = lastOf(logbook.history.sessions)?.session.date;
  if (!last) throw new Error('The log has no sets.');
  const first = addDays(last, 1 - 7 * WEEKS_READ);
  const recent = sessionsIn(logbook.history, { first, last });
  const daysPerWeek = clamp(Math.round(recent.length / WEEKS_READ), 2, 6);

  const days: (string | null)[] = Array.from({ length: 7 }, () => null);
  const models = recent
    .slice(-daysPerWeek)
    .sort((a, b) => weekdayOf(a.session.date) - weekdayOf(b.session.date));
  const focuses = models.map((model) => focusOf(logbook, model));
  const workouts = models.flatMap((model, place): Change[] => {
    const id = `log-workout-${place}`;
    const letter = 'ABCDEF'[
      focuses.slice(0, place).filter((focus) => focus === focuses[place]).length
    ];
    const free = days.indexOf(null, weekdayOf(model.session.date));
    days[free < 0 ? days.indexOf(null) : free] = id;
    const planned = model.performances.flatMap((performance) =>
      plannedFrom(logbook, id, performance),
    );
    return [
      { type: 'workout', id, name: `${focuses[place]} ${letter}` },
      { type: 'order', id, ids: planned.map((entry) => entry.id) },
      ...planned,
    ];
  });

  const records: Change[] = [
    ...workouts,
    { type: 'order', id: WORKOUT_ORDER_ID, ids: days.filter((id) => id !== null) },
    { type: 'schedule', id: mondayOf(first), days },
  ];
  return { records, daysPerWeek };
}
