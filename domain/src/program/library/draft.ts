import type { LiftDay } from '../../analysis/lift-day';
import { readLift } from '../../analysis/lift-log';
import { LEADING_PLACES } from '../../analysis/main-lifts';
import { strengthNow } from '../../analysis/strength';
import { clamp } from '../../arithmetic';
import { daysBetween, type LocalDate } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import type { Logbook } from '../../logbook/logbook';
import { scheduleOn } from '../../logbook/plan';
import { gridOf, profileOf } from '../../logbook/settings';
import { trainingWeekdays } from '../../logbook/weeks';
import type { Profile } from '../../schema/athlete';
import type { Exercise } from '../../schema/exercise';
import type { DraftExercise, DraftProgram } from '../edit/drafts';
import { startingTargets } from '../edit/edit-exercises';
import { chooseExercises } from '../generate/choose-exercises';
import { asBlock, schemeFor } from '../generate/schemes';
import { splitFor } from '../generate/splits';
import { bestKnownMax } from '../generate/start-weight';
import { KEPT_WEEKS } from '../schedule/countdown';
import { inOwnStyle } from './own-style';
import type { LiftTemplate, ProgramTemplate, WorkoutOutline } from './template';

export interface ProgramChoices {
  id: string;
  daysPerWeek: number;
  /** By exercise. A first lift that is left out gets the proposed base. */
  basesKg?: Readonly<Record<string, number>>;
  testOn?: LocalDate;
}

export interface ProposedBase {
  exercise: Exercise;
  baseKg: number;
  /** The day whose best set it rests on. Without one it is a guess. */
  from?: LiftDay;
}

/** A base for each first lift, from the athlete's history where there is any. */
export const proposedBases = (logbook: Logbook, { bases }: ProgramTemplate, today: LocalDate) =>
  Object.entries(bases).map(([id, share]): ProposedBase => {
    const exercise = exerciseOf(logbook, inOwnStyle(logbook, id));
    const { source, max } = bestKnownMax(logbook, exercise);
    const strength =
      source === 'own' ? strengthNow(readLift(logbook, exercise.id, today)) : undefined;
    return {
      exercise,
      baseKg: gridOf(logbook, exercise).nearest((strength?.kg ?? max) * share),
      from: strength?.from,
    };
  });

function liftOf(
  logbook: Logbook,
  { startsFrom, ...written }: LiftTemplate,
  basesKg: Readonly<Record<string, number>>,
): DraftExercise {
  const lift = { ...written, exerciseId: inOwnStyle(logbook, written.exerciseId) };
  const exercise = exerciseOf(logbook, lift.exerciseId);
  const ownKg = startsFrom?.exerciseId === written.exerciseId ? undefined : basesKg[exercise.id];
  if (ownKg !== undefined) return { ...lift, baseKg: ownKg };
  if (!startsFrom) return { ...lift, ...startingTargets(logbook, exercise, lift) };
  const wantedKg = (basesKg[inOwnStyle(logbook, startsFrom.exerciseId)] ?? 0) * startsFrom.share;
  return { ...lift, baseKg: gridOf(logbook, exercise).nearest(wantedKg) };
}

function accessoriesOf(
  logbook: Logbook,
  profile: Profile,
  template: ProgramTemplate,
  outlines: readonly WorkoutOutline[],
) {
  const { weeklyRpe, leastWeeks, weeks } = template;
  const athlete: Profile = weeklyRpe ? { ...profile, goal: 'hypertrophy' } : profile;
  const slots = outlines.map(({ accessories }) => ({ slots: accessories }));
  // The week of a test holds nothing but the lifts.
  const untilTest = leastWeeks && {
    weeks: weeks.map((_, week) => (week + 1 < weeks.length ? null : [])),
  };
  return chooseExercises(logbook, athlete, slots).map((exercises, turn) =>
    exercises.map((exercise, place): DraftExercise => {
      const leads =
        place + (outlines[turn]?.lifts.length ?? 0) < LEADING_PLACES && Boolean(weeklyRpe);
      const usual = schemeFor(exercise, athlete, leads);
      const sets = weeklyRpe ? asBlock(usual, weeklyRpe) : usual;
      return {
        exerciseId: exercise.id,
        ...sets,
        ...startingTargets(logbook, exercise, sets),
        ...untilTest,
      };
    }),
  );
}

/** The weeks of a countdown that fit before `testOn`: its last two, and the others spread evenly. */
function weeksUntil(count: number, today: LocalDate, testOn: LocalDate) {
  const fitting = clamp(Math.floor(daysBetween(today, testOn) / 7) + 1, KEPT_WEEKS + 2, count);
  const stride = (count - KEPT_WEEKS - 1) / (fitting - KEPT_WEEKS - 1);
  return Array.from({ length: fitting }, (_, week) =>
    week < fitting - KEPT_WEEKS ? Math.round(week * stride) : count - fitting + week,
  );
}

/** The athlete's own days where they are as many, and otherwise those of a generated week. */
function trainingDays(logbook: Logbook, today: LocalDate, count: number) {
  const own = trainingWeekdays(scheduleOn(logbook, today));
  return own.length === count ? own : splitFor(count).map(({ weekday }) => weekday);
}

/** A library program as this athlete would run it. Nothing is stored until it is started. */
export function draftFromLibrary(
  logbook: Logbook,
  template: ProgramTemplate,
  { id, daysPerWeek, testOn, ...choices }: ProgramChoices,
  today: LocalDate,
): DraftProgram | undefined {
  const [profile, outlines] = [profileOf(logbook), template.workouts[daysPerWeek]];
  if (!profile || !outlines) return undefined;
  const proposed = proposedBases(logbook, template, today).map(({ exercise, baseKg }) => [
    exercise.id,
    baseKg,
  ]);
  const basesKg = { ...Object.fromEntries(proposed), ...choices.basesKg };
  const accessories = accessoriesOf(logbook, profile, template, outlines);
  const weekdays = trainingDays(logbook, today, daysPerWeek);
  const kept =
    testOn && template.leastWeeks ? weeksUntil(template.weeks.length, today, testOn) : undefined;
  const fitted = <Week>(weeks: readonly Week[]) =>
    kept?.map((week) => weeks[week] as Week) ?? [...weeks];
  return {
    id,
    name: template.name,
    libraryId: template.id,
    cadence: 'inOrder',
    weeks: fitted(template.weeks),
    ...(kept && { testOn }),
    workouts: outlines.map(({ name, lifts }, turn) => ({
      name,
      weekdays: weekdays.slice(turn, turn + 1),
      exercises: [
        ...lifts.map((lift) => liftOf(logbook, lift, basesKg)),
        ...(accessories[turn] ?? []),
      ].map((exercise) =>
        exercise.weeks ? { ...exercise, weeks: fitted(exercise.weeks) } : exercise,
      ),
    })),
  };
}
