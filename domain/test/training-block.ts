import { addDays } from '../src/calendar';
import type { Change } from '../src/schema/records';
import { edited, planned, profile, schedule, session, tier, weighIn, workout } from './builders';

/** The Monday of the block's sixth and last week. */
export const LAST_WEEK = '2026-12-28';

const monday = (week: number) => addDays(LAST_WEEK, 7 * (week - 5));

export const bench = planned('bench-press', { weightKg: 102.5 });
const press = planned('overhead-press', { weightKg: 57.5 });
export const squat = planned('back-squat', { workoutId: 'b', weightKg: 140 });
const legCurl = planned('lying-leg-curl', {
  workoutId: 'b',
  weightKg: 40,
  reps: 12,
  minReps: 8,
});

const PRESS_REPS = [
  [5, 5, 5],
  [5, 5, 5],
  [5, 5, 5],
  [5, 5, 3],
  [5, 4, 4],
  [5, 4, 3],
];

export const meal = (date: string, kcal: number, proteinG: number): Change => ({
  type: 'foodEntry',
  id: `${date}/meal`,
  meal: 'dinner',
  foodId: 'stew',
  name: 'Stew',
  kcal100: kcal / 10,
  protein100: proteinG / 10,
  carbs100: 0,
  fat100: 0,
  grams: 1000,
  loggedAt: Date.parse(date),
});

/** Six weeks of an Elite athlete, in which bench and squat climb and the overhead press stalls. */
export const trainingBlock = (): Change[] =>
  [
    profile(),
    tier('elite'),
    workout('Upper', [bench, press]),
    workout('Lower', [squat, legCurl]),
    schedule(monday(0), { 0: 'a', 3: 'b' }),
    ...PRESS_REPS.flatMap((pressReps, week) => [
      session(monday(week), [
        { of: edited(bench, { weightKg: 90 + 2.5 * week }), reps: [5, 5, 5] },
        { of: edited(press, { weightKg: Math.min(57.5, 50 + 2.5 * week) }), reps: pressReps },
      ]),
      session(addDays(monday(week), 3), [
        { of: edited(squat, { weightKg: 127.5 + 2.5 * week }), reps: [5, 5, 5] },
        { of: legCurl, reps: [10, 10, 9] },
      ]),
      weighIn(monday(week), 80 + week / 5),
    ]),
    ...[0, 1, 3, 4].map((day) => meal(addDays(LAST_WEEK, day), 2600, 140)),
  ].flat();
