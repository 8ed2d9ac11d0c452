import { clamp } from '@tracker/domain/arithmetic';
import { mondayOf } from '@tracker/domain/calendar';
import { fromKg, toKg } from '@tracker/domain/loads/units';
import { buildLogbook } from '@tracker/domain/logbook/apply';
import { displayOf } from '@tracker/domain/logbook/settings';
import { startProgram } from '@tracker/domain/program/edit/programs';
import { routineIn } from '@tracker/domain/program/from-log/routine';
import type { Unit } from '@tracker/domain/schema/athlete';
import type { Change } from '@tracker/domain/schema/records';
import { NO_ENTITLEMENT } from '@tracker/domain/tiers';
import { historyRecords } from './history';
import type { TidySet } from './read';

/** A log's kilograms are rounded to hundredths, which hides at most this much of a pound. */
const ROUNDING_LB = 0.02;

function roundAmount(kg: number, unit: Unit) {
  const amount = fromKg(kg, unit);
  const half = Math.round(amount * 2) / 2;
  return Math.abs(amount - half) <= ROUNDING_LB ? half : undefined;
}

/** Pounds, if more of the weights are round in pounds than in kilograms. */
function unitOfLog(log: readonly TidySet[]): Unit {
  const roundIn = (unit: Unit) =>
    log.filter(({ weightKg }) => roundAmount(weightKg, unit) !== undefined).length;
  return roundIn('lb') > roundIn('kg') ? 'lb' : 'kg';
}

/**
 * An Elite account around a log: its history, in the unit that it seems to have been kept in, and a
 * plan inferred from its last weeks. The log says nothing of the athlete, so the profile is ordinary.
 */
export function athleteFromLog(log: readonly TidySet[], timeZone = 'UTC'): Change[] {
  const weightUnit = unitOfLog(log);
  const history = historyRecords(
    log.map((set) => {
      const amount = weightUnit === 'lb' ? roundAmount(set.weightKg, 'lb') : undefined;
      return amount === undefined ? set : { ...set, weightKg: toKg(amount, 'lb') };
    }),
  );
  const logbook = buildLogbook(history);
  const routine = routineIn(logbook, logbook.history.sessions);
  if (!routine) throw new Error('The log has no sets.');
  const trainingDays = routine.workouts.flatMap(({ weekdays }) => weekdays).length;
  return [
    {
      type: 'profile',
      id: 'profile',
      sex: 'male',
      birthYear: 1995,
      heightCm: 180,
      goal: 'strength',
      level: 'intermediate',
      equipment: ['gym'],
      daysPerWeek: clamp(trainingDays, 2, 6),
      timeZone,
      createdAt: logbook.history.sessions[0]?.session.startedAt ?? 0,
    },
    { ...displayOf(logbook), weightUnit },
    { ...NO_ENTITLEMENT, tier: 'elite' },
    ...history,
    ...startProgram(logbook, routine, mondayOf(routine.read.first)),
  ];
}
