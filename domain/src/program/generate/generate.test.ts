import { describe, expect, test } from 'vitest';
import { logbookOf, session, straight } from '../../../test/builders';
import { sum } from '../../arithmetic';
import { CATALOG_BY_ID } from '../../catalog/exercises';
import { applyChanges } from '../../logbook/apply';
import { plannedExercisesOf, planOf, scheduleOn, workoutsOf } from '../../logbook/plan';
import { gridOf, profileOf, unitOf } from '../../logbook/settings';
import { GOALS, LEVELS } from '../../schema/athlete';
import { recordSchemas } from '../../schema/records';
import { weeklySetsByMuscle } from '../volume';
import { generateProgram } from './generate';
import { completeOnboarding } from './onboarding';

const TODAY = '2027-01-06';
const moment = { at: Date.parse(TODAY), date: TODAY };
const usual = {
  sex: 'male',
  birthYear: 1995,
  heightCm: 180,
  weightKg: 80,
  unit: 'kg',
  goal: 'strength',
  level: 'intermediate',
  equipment: ['gym'],
  daysPerWeek: 4,
  timeZone: 'UTC',
};

const onboard = (answers = {}) => completeOnboarding(logbookOf(), { ...usual, ...answers }, moment);

const exercisesOf = (logbook, workoutId) =>
  plannedExercisesOf(logbook, workoutId).map((planned) => ({
    ...CATALOG_BY_ID.get(planned.exerciseId),
    planned,
  }));

const MIXES = [
  ['gym'],
  ['dumbbells'],
  ['bodyweight'],
  ['gym', 'dumbbells'],
  ['gym', 'bodyweight'],
  ['dumbbells', 'bodyweight'],
  ['gym', 'dumbbells', 'bodyweight'],
];
const BODIES = [
  { sex: 'male', weightKg: 80, unit: 'kg' },
  { sex: 'male', weightKg: 125, unit: 'lb' },
  { sex: 'female', weightKg: 48, unit: 'lb', birthYear: 1960 },
];

const programs = GOALS.flatMap((goal) =>
  LEVELS.flatMap((level) =>
    MIXES.flatMap((equipment) =>
      [2, 3, 4, 5, 6].flatMap((daysPerWeek) =>
        BODIES.map((body) => {
          const answers = { goal, level, equipment, daysPerWeek, ...body };
          const changes = onboard(answers);
          const logbook = logbookOf(changes);
          const week = scheduleOn(logbook, TODAY).map((id) => (id ? exercisesOf(logbook, id) : []));
          return { answers, changes, logbook, week, all: week.flat() };
        }),
      ),
    ),
  ),
);

const setsOf = (exercises) => sum(exercises.map(({ planned }) => straight(planned).sets));
const among = (exercises, ...patterns) =>
  exercises.filter(({ pattern }) => patterns.includes(pattern));
const LARGE_MUSCLES = ['chest', 'back', 'quads', 'hamstrings'];
const trains = (day, muscle) => day.some((exercise) => exercise.muscle === muscle);

describe('every combination of goal, level, equipment, days and body', () => {
  const rules = {
    'is made of valid records': ({ changes }) =>
      changes.every((change) => recordSchemas[change.type].safeParse(change).success),
    'has one workout for each training day': ({ answers, logbook, week }) =>
      workoutsOf(logbook).length === answers.daysPerWeek &&
      week.filter((day) => day.length).length === answers.daysPerWeek,
    'uses only equipment that the athlete has': ({ answers: { equipment: has }, all }) =>
      has.includes('gym') ||
      all.every(({ equipment }) =>
        has.includes(equipment === 'dumbbell' ? 'dumbbells' : equipment),
      ),
    'has workouts of 4 to 7 different exercises and at most 24 sets': ({ week }) =>
      week
        .filter((day) => day.length)
        .every(
          (day) =>
            day.length >= 4 &&
            day.length <= 7 &&
            new Set(day.map(({ id }) => id)).size === day.length &&
            setsOf(day) <= 24,
        ),
    'opens each workout with a compound lift': ({ week }) =>
      week.every(([first]) => !first || first.isCompound),
    'squats, hinges, presses both ways and rows': ({ all }) =>
      ['squat lunge', 'hinge', 'horizontalPush', 'verticalPush', 'horizontalPull'].every(
        (patterns) => among(all, ...patterns.split(' ')).length,
      ),
    'pulls about as much as it pushes': ({ all }) => {
      const push = setsOf(among(all, 'horizontalPush', 'verticalPush'));
      const pull = setsOf(among(all, 'horizontalPull', 'verticalPull', 'pullover', 'rearDelt'));
      return pull >= 0.6 * push && push >= 0.6 * pull;
    },
    'gives large muscles at least 4 sets, 8 from four days, and no muscle over 20': (program) => {
      const sets = weeklySetsByMuscle(program.logbook, TODAY);
      const least = program.answers.daysPerWeek >= 4 ? 8 : 4;
      return (
        LARGE_MUSCLES.every((muscle) => sets.get(muscle) >= least) &&
        Math.max(...sets.values()) <= 20
      );
    },
    'trains large muscles twice or more, never on two days running': ({ week }) =>
      LARGE_MUSCLES.every(
        (muscle) =>
          week.filter((day) => trains(day, muscle)).length >= 2 &&
          week.every(
            (day, index) => !trains(day, muscle) || !trains(week[(index + 1) % 7], muscle),
          ),
      ),
    'starts on loadable weights, marked as estimates': ({ logbook, all }) =>
      all.every(
        (exercise) =>
          gridOf(logbook, exercise).holds(exercise.planned.baseKg) &&
          exercise.planned.estimated === (exercise.loading !== 'bodyweight'),
      ),
  };

  test.each(Object.entries(rules))('%s', (_name, holds) => {
    const breaking = programs.filter((program) => !holds(program));
    expect(breaking.slice(0, 3).map(({ answers }) => answers)).toEqual([]);
  });
});

test('onboarding stores the unit and the first weigh-in', () => {
  const logbook = logbookOf(onboard({ unit: 'lb' }));
  expect(unitOf(logbook)).toBe('lb');
  expect(logbook.tables.weighIn.get(TODAY).weightKg).toBe(80);
});

test('two devices that both finish onboarding make one program', () => {
  expect(workoutsOf(logbookOf(onboard(), onboard()))).toHaveLength(4);
});

test('an athlete for whom the empty bar is heavy presses dumbbells, and pulls with assistance', () => {
  const logbook = logbookOf(onboard({ sex: 'female', weightKg: 55, goal: 'hypertrophy' }));
  const [press, pull] = exercisesOf(logbook, workoutsOf(logbook)[2].id);
  expect([press.id, pull.id]).toEqual(['dumbbell-shoulder-press', 'assisted-pull-up']);
});

describe('rebuilding', () => {
  const before = logbookOf(
    onboard(),
    { type: 'favorite', id: 'spider-curl' },
    session('2027-01-07', [{ of: 'back-squat', kg: 120, reps: [5, 5, 5] }]),
  );
  const profile = { ...profileOf(before), daysPerWeek: 3 };
  const after = applyChanges(before, generateProgram(before, profile, '2027-02-01', 'second'));
  const all = workoutsOf(after).flatMap(({ id }) => exercisesOf(after, id));

  test('replaces the program and leaves earlier weeks as they were planned', () => {
    expect(workoutsOf(after).map(({ id }) => id)).toEqual(['second-1', 'second-2', 'second-3']);
    expect(planOf(after)).toHaveLength(all.length);
    expect(scheduleOn(after, '2027-01-31').filter(Boolean)).toHaveLength(4);
  });

  test('starts from what was lifted, and works favourites in', () => {
    expect(all[0].planned).toMatchObject({ baseKg: 120, estimated: false });
    expect(all.map(({ id }) => id)).toContain('spider-curl');
  });
});
