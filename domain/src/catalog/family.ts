import type { Equipment, Exercise, Loading, Measure, Muscle, Pattern } from '../schema/exercise';
import { incrementKgOf, isCompoundPattern } from './traits';

/** `relativeMax` is explained on `Exercise`. It is 0 where the body is the load. */
type Member = readonly [
  name: string,
  equipment: Equipment | 'assisted',
  relativeMax: number,
  ...aliases: string[],
];

const loadingOf = (equipment: Member[1], relativeMax: number): Loading =>
  equipment === 'assisted' ? 'assisted' : relativeMax > 0 ? 'external' : 'bodyweight';

/**
 * Exercises that share a pattern and muscles, by id, the most common first. An id is stored in
 * athletes' logs and never changes. A name or alias without an equipment word claims that bare name
 * on import, so "Squat" is an alias and "Shoulder press" is not.
 */
export const family = (
  pattern: Pattern,
  [muscle, ...secondaryMuscles]: readonly [Muscle, ...Muscle[]],
  members: Readonly<Record<string, Member>>,
): Exercise[] =>
  Object.entries(members).map(([id, [name, setup, relativeMax, ...aliases]]) => {
    const equipment = setup === 'assisted' ? 'machine' : setup;
    return {
      id,
      name,
      muscle,
      secondaryMuscles,
      equipment,
      pattern,
      isCompound: isCompoundPattern(pattern),
      loading: loadingOf(setup, relativeMax),
      incrementKg: incrementKgOf(equipment),
      aliases,
      isCustom: false,
      ...(relativeMax > 0 && { relativeMax }),
    };
  });

export const measuredIn = (measure: Measure, exercises: readonly Exercise[]): Exercise[] =>
  exercises.map((exercise) => ({ ...exercise, measure }));
