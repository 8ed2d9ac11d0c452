import { z } from 'zod';
import { addDays } from '../calendar';
import { measureOfExercise } from '../catalog/traits';
import type { WordingContext } from '../coach/wording/phrases';
import { typedWeight } from '../loads/typed';
import { fromKg } from '../loads/units';
import type { Exercise, LiftGoal } from '../schema/exercise';
import { weightKg } from '../schema/fields';

const USUAL_WEEKS = 12;

/** A hold or a carry has no one-rep max to measure a distance from. */
export const canHaveGoal = (exercise: Exercise) => measureOfExercise(exercise) === 'reps';

export const goalFields = ({ unit, today }: WordingContext, held?: LiftGoal) => ({
  weight: held ? String(fromKg(held.weightKg, unit)) : '',
  hasDate: held?.by !== undefined,
  by: held?.by ?? addDays(today, 7 * USUAL_WEEKS),
});

/** Gives the record. A new weight is a new goal, and a new date alone is not. */
export function goalForm({ exercise, loading, unit, today }: WordingContext, held?: LiftGoal) {
  return z
    .object({
      weight: typedWeight(unit, loading === 'external' ? weightKg.min(1) : weightKg),
      hasDate: z.boolean(),
      by: z.iso.date('Choose a date'),
    })
    .refine(({ hasDate, by }) => !hasDate || by >= today, {
      path: ['by'],
      message: 'Choose today or a later day',
    })
    .transform(({ weight, hasDate, by }): LiftGoal => {
      const kept = held && fromKg(held.weightKg, unit) === fromKg(weight, unit) ? held : undefined;
      return {
        type: 'liftGoal',
        id: exercise.id,
        weightKg: kept?.weightKg ?? weight,
        setOn: kept?.setOn ?? today,
        ...(hasDate && { by }),
      };
    });
}
