import type { Facility } from '../../schema/athlete';
import { EQUIPMENT, type Equipment, type Exercise } from '../../schema/exercise';

/** Dumbbells come with a bench, and bodyweight training with a bar to hang from. */
const EQUIPMENT_AT: Record<Facility, readonly Equipment[]> = {
  gym: EQUIPMENT,
  dumbbells: ['dumbbell'],
  bodyweight: ['bodyweight'],
};

export const isPossibleAt = (facilities: readonly Facility[], { equipment }: Exercise) =>
  facilities.some((facility) => EQUIPMENT_AT[facility].includes(equipment));
