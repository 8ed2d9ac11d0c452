import type { Attempt } from '../analysis/bests';
import type { LiftFinding } from '../analysis/diagnosis';
import { REDUCED_DAYS } from '../analysis/lift-day';
import type { LocalDate } from '../calendar';
import type { Lifted } from '../loads/lift-load';
import type { Muscle } from '../schema/exercise';
import type { Prescription, SetTarget } from '../schema/prescription';

export type ReducedDay = (typeof REDUCED_DAYS)[number];

/** What happened in a session. */
type Result =
  | { kind: 'allReps'; total: number; repsLeft?: number }
  | { kind: 'someReps'; total: number; of: number; gain?: number }
  | { kind: 'allHeld'; target: Prescription }
  | { kind: 'shortHold'; place: number; set: Attempt; target: SetTarget }
  | { kind: 'goalsMet'; target: Prescription }
  | { kind: 'inRange'; toGo: number; target: Prescription }
  | { kind: 'shortSet'; set: number; reps: number; of: number }
  | { kind: 'underRange'; set: number; reps: number; target: SetTarget }
  | { kind: 'wentLighter'; missedKg: number }
  | { kind: 'mixedWeights'; lightestKg: number }
  | { kind: 'unfinished'; sets: number; of: number }
  | { kind: 'slip'; set: Lifted }
  | { kind: 'hurt' }
  | { kind: 'afterPain' }
  | { kind: 'reducedDay'; day: ReducedDay };

/** What a program's own rule went by. */
type Ruling =
  | { kind: 'openSet'; set: Lifted }
  | { kind: 'openSetShort'; reps: number; of: number; week?: number }
  | { kind: 'cycleMade' }
  | { kind: 'lastStageMissed' }
  | { kind: 'topSet'; set: Lifted; rpe?: number }
  | { kind: 'muscleHeld'; muscle: Muscle }
  | { kind: 'blockEnds' }
  | { kind: 'deloadWeek' }
  | { kind: 'attempts'; chances: number[] }
  | { kind: 'outrun'; set: Lifted; week?: number };

/** Why the coach has an alternative. */
type Argument =
  | { kind: 'lowChance'; chance: number; step: Prescription }
  | { kind: 'bigStep'; weightKg: number; percent: number }
  | { kind: 'repsToSpare'; reps: number }
  | { kind: 'outgrown'; sets: number; reps: number }
  | { kind: 'notLoadable'; weightKg: number }
  | { kind: 'calibrated'; set: Lifted }
  | { kind: 'laterSetsFailed'; restSec: number }
  | { kind: 'restHelped'; restSec: number }
  | { kind: 'stalled'; loadKg: number; misses: number; totals?: number[]; of: number }
  | { kind: 'plateau'; weeks: number }
  /** `workedOn` is when the athlete last took the same remedy, and a best followed. */
  | { kind: 'finding'; finding: LiftFinding; workedOn?: LocalDate }
  | { kind: 'newBest'; sets: number };

/** What is under way. */
type UnderWay =
  | { kind: 'rebuilding'; to: Prescription; isRetry: boolean }
  | { kind: 'catchingUp'; from: Prescription; to: Prescription }
  | { kind: 'moreSets'; to: Prescription; successesLeft: number }
  | { kind: 'extraVolume'; sets: number; until: LocalDate }
  | { kind: 'variation'; until: LocalDate }
  | { kind: 'watching'; until: LocalDate }
  | { kind: 'buildingReps'; aimReps: number }
  | { kind: 'moreRest'; restSec: number };

/** Why today's targets are what they are. */
type Guidance =
  | { kind: 'firstTime' }
  | { kind: 'estimate'; of: Prescription }
  | { kind: 'recalibrating' }
  | { kind: 'caughtUp' }
  | { kind: 'heldAfterStall' }
  | { kind: 'layoff'; days: number }
  | { kind: 'longLeft'; days: number }
  | { kind: 'eased'; percent: number; from: Prescription }
  | { kind: 'trimmed'; sets: number; of: number }
  | { kind: 'earned'; total: number }
  | { kind: 'oneMoreRep'; set?: number }
  | { kind: 'twoMoreReps' }
  | { kind: 'otherEffort'; from: number; to: number }
  | { kind: 'hadRepsLeft'; reps: number }
  | { kind: 'lastTime'; sets: readonly Lifted[] };

export type Reason = Result | Ruling | Argument | UnderWay | Guidance;
