import type { SyncStatus } from '@tracker/client/state/status';
import type { RecordType } from '@tracker/domain/schema/records';
import { countOf } from '@tracker/domain/wording/numbers';

/** The state of syncing in a word or two, the worst news first. */
export function describeSync({ activity, unsent, refused }: SyncStatus) {
  if (refused.length) return `${countOf(refused.length, 'change')} refused`;
  if (activity === 'offline') return 'Offline';
  if (activity === 'failing') return 'Server error';
  return unsent ? 'Sending' : 'Up to date';
}

export const RECORD_LABELS: Record<RecordType, string> = {
  profile: 'Profile',
  display: 'Display settings',
  reminder: 'Reminder',
  entitlement: 'Subscription',
  rack: 'Bar and plates',
  exercise: 'Custom exercise',
  favorite: 'Favourite',
  exerciseSetting: 'Exercise settings',
  liftGoal: 'Goal on a lift',
  program: 'Program',
  programMove: 'Move in the program',
  workout: 'Workout',
  plannedExercise: 'Planned exercise',
  order: 'Order of a list',
  schedule: 'Training week',
  scheduleDay: 'Day of the week',
  session: 'Session',
  set: 'Set',
  decision: 'Answer to a suggestion',
  weighIn: 'Weigh-in',
  food: 'Food',
  foodEntry: 'Food entry',
  nutritionGoal: 'Nutrition goals',
  goalBasis: 'Past nutrition goals',
  report: 'Report',
  import: 'Import',
};
