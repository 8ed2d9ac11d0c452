import { HOUR_MS } from '../src/calendar';
import { buildLogbook } from '../src/logbook/apply';
import { setCountOf, targetAt, topTargetOf } from '../src/prescription/scheme';
import type { Profile, Tier } from '../src/schema/athlete';
import type { PlannedExercise } from '../src/schema/plan';
import type { Prescription } from '../src/schema/prescription';
import type { Change } from '../src/schema/records';
import type { Session, SessionEntry, SetLog } from '../src/schema/session';
import { fromReleased, type ReleasedPrescription } from '../src/schema/upgrade';

export const profile = (fields: Partial<Profile> = {}): Change => ({
  type: 'profile',
  id: 'profile',
  sex: 'male',
  birthYear: 1995,
  heightCm: 180,
  goal: 'strength',
  level: 'intermediate',
  equipment: ['gym'],
  daysPerWeek: 3,
  timeZone: 'UTC',
  createdAt: 0,
  ...fields,
});

export const tier = (name: Tier, expiresAt: number | null = null): Change => ({
  type: 'entitlement',
  id: 'entitlement',
  tier: name,
  trialUsed: false,
  expiresAt,
});

export const display = (fields = {}): Change => ({
  type: 'display',
  id: 'display',
  style: 'matte',
  palette: 'sand',
  weightUnit: 'kg',
  ...fields,
});

export const weighIn = (date: string, weightKg: number): Change => ({
  type: 'weighIn',
  id: date,
  weightKg,
});

/** Straight sets, or a top set and its back-offs, as one line. */
export type Straight = ReleasedPrescription;

export const prescribed = (fields: Partial<Straight> = {}) =>
  fromReleased({ sets: 3, reps: 5, weightKg: 100, restSec: 90, ...fields });

/** The other way, for expectations. */
export function straight(prescription: Prescription): Straight {
  const { reps, minReps } = topTargetOf(prescription);
  const { load } = targetAt(prescription, 1);
  return {
    sets: setCountOf(prescription),
    reps,
    weightKg: prescription.baseKg,
    restSec: prescription.restSec,
    ...(minReps !== undefined && { minReps }),
    ...(load?.of === 'topSet' && { backoffPercent: load.percent }),
  };
}

/** Matches a prescription that has these of a straight one's fields. */
export const lifting = (fields: Partial<Straight>) => ({
  asymmetricMatch: (actual: Prescription) =>
    Object.entries(fields).every(([field, value]) => straight(actual)[field] === value),
  toAsymmetricMatcher: () => JSON.stringify(fields),
  $$typeof: Symbol.for('jest.asymmetricMatcher'),
});

export type PlanFields = Partial<PlannedExercise & Straight>;

/** A plan entry of 3 × 5 at 100 kg in workout `a`, unless told otherwise. */
export const planned = (exerciseId: string, fields: PlanFields = {}): PlannedExercise => ({
  type: 'plannedExercise',
  id: `plan-${exerciseId}`,
  workoutId: 'a',
  exerciseId,
  ...prescribed(fields),
  ...(fields.scheme && { scheme: fields.scheme }),
  ...(fields.baseKg !== undefined && { baseKg: fields.baseKg }),
});

export const edited = (entry: PlannedExercise, fields: PlanFields): PlannedExercise => ({
  ...entry,
  ...prescribed({ ...straight(entry), ...fields }),
});

export function workout(name: string, exercises: PlannedExercise[]): Change[] {
  const id = exercises[0]?.workoutId ?? 'a';
  return [
    { type: 'workout', id, name },
    { type: 'order', id, ids: exercises.map((entry) => entry.id) },
    ...exercises,
  ];
}

/** From `date` on, workouts by weekday: `{ 0: 'a', 3: 'b' }`. */
export const schedule = (date: string, days: Record<number, string>): Change => ({
  type: 'schedule',
  id: date,
  days: Array.from({ length: 7 }, (_, weekday) => days[weekday] ?? null),
});

interface Lifting {
  /** A plan entry gives the sets their targets. An exercise's id gives none, as in an import. */
  of: PlannedExercise | string;
  reps: number[];
  /** One weight, or one for each set. The plan's by default. */
  kg?: number | number[];
  entry?: Partial<SessionEntry>;
  set?: Partial<SetLog>;
}

/** A completed session of an hour, begun at 10:00 UTC, with every given set validated. */
export function session(
  date: string,
  liftings: Lifting[],
  fields: Partial<Session> = {},
): Change[] {
  const id = fields.id ?? `session-${date}`;
  const startedAt = fields.startedAt ?? Date.parse(date) + 10 * HOUR_MS;
  const parts = liftings.map(({ of, reps, kg, ...extra }, place) => {
    const plan = typeof of === 'string' ? undefined : of;
    const {
      type: _type,
      id: plannedId,
      workoutId,
      exerciseId = of,
      estimated: _estimated,
      ...targets
    } = plan ?? {};
    const entry = {
      key: `e${place}`,
      exerciseId,
      ...(plan && { plannedId, plan: targets }),
      ...extra.entry,
    };
    const asked = entry.target ?? plan;
    const target = asked && straight(asked);
    const sets = reps.map((done, index) => ({
      type: 'set',
      id: `${id}/e${place}-${index}`,
      entryKey: entry.key,
      exerciseId,
      index,
      kind: target && index >= target.sets ? 'added' : 'work',
      ...(target && { plannedId, targetReps: target.reps, targetWeightKg: target.weightKg }),
      reps: done,
      weightKg: (Array.isArray(kg) ? kg[index] : kg) ?? target?.weightKg ?? 0,
      restSec: target?.restSec ?? 0,
      validated: true,
      ...extra.set,
    }));
    return { workoutId, entry, sets };
  });
  const workoutId = parts[0]?.workoutId;
  return [
    {
      type: 'session',
      id,
      ...(workoutId && { workoutId }),
      name: 'Workout',
      date,
      startedAt,
      endedAt: startedAt + HOUR_MS,
      status: 'completed',
      countsTowardLimit: true,
      entries: parts.map(({ entry }) => entry),
      ...fields,
    },
    ...parts.flatMap(({ sets }) => sets),
  ];
}

/** Takes records and lists of records alike. */
export const logbookOf = (...records: (Change | Change[])[]) => buildLogbook(records.flat());
