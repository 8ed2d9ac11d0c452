import { isTypical, setsAtTop, showsLimit, type LiftDay } from '../../analysis/lift-day';
import { lastDayOf, lastDays } from '../../analysis/lift-log';
import { clamp } from '../../arithmetic';
import { lastOf } from '../../collections';
import { isSameWeight } from '../../loads/units';
import { repsAt } from '../../prescription/difficulty';
import {
  floorOf,
  isAtTop,
  leastRepsOf,
  setTargetsOf,
  topIndexOf,
  topRepsOf,
} from '../../prescription/scheme';
import { topWeightOf } from '../../prescription/weights';
import { MAX_REPS } from '../../schema/fields';
import type { Prescription } from '../../schema/prescription';
import type { PlannedLift } from '../planned-lift';
import { outlookOf } from '../rules/outlook';
import { hasOwnRule } from '../rules/progression';
import { plainGoals, type Goals } from './goals';
import type { PlannedDay } from './planned-day';

// A plan entry that has had no session goes by what the athlete logged before it, here or elsewhere.

const DAYS_READ = 6;
/** This far under a recent best, a set has a rep in hand, if it is long enough for one to be a small step. */
const ROOM = { share: 0.95, leastReps: 8 };

/** The latest day on which the plan's top set was lifted. A program's own weight would match one by chance. */
export function loggedAtPlan(lift: PlannedLift) {
  const { planned, plan, setup } = lift;
  if (planned.rule) return undefined;
  const isAtPlan = (day: LiftDay) =>
    isSameWeight(day.top.weightKg, topWeightOf(plan, setup)) &&
    setsAtTop(day).some(({ reps }) => reps >= leastRepsOf(plan));
  return lastOf(lastDays(lift, DAYS_READ).filter((day) => isTypical(day) && isAtPlan(day)));
}

/** Each set aims for what was done in its place, counted from the top set. */
function asLogged(day: LiftDay, prescription: Prescription): Goals {
  const atTop = setsAtTop(day);
  const first = day.work.indexOf(day.top) - topIndexOf(prescription);
  const reps = setTargetsOf(prescription).map((target, index) => {
    const like = day.work[first + index];
    const isLike = like && atTop.includes(like) === isAtTop(target, prescription);
    return isLike ? clamp(like.reps, 1, target.open ? MAX_REPS : target.reps) : floorOf(target);
  });
  return { reps };
}

const hasRoom = (day: LiftDay, lift: PlannedLift) =>
  day.kind === 'full' &&
  day.top.reps >= ROOM.leastReps &&
  !showsLimit(day.top) &&
  lastDays(lift, DAYS_READ).some(({ strength }) => day.strength < ROOM.share * strength);

function withOneMore({ reps }: Goals, prescription: Prescription): Goals {
  const top = topIndexOf(prescription);
  return {
    reps: reps.map((own, index) => Math.min(MAX_REPS, own + Number(index === top))),
    gain: { kind: 'oneMoreRep', set: top + 1 },
  };
}

/** At a weight that is new, a range starts at its bottom, unless the log makes more than that likely. */
export function firstGoals(lift: PlannedLift, day: PlannedDay): Goals {
  const { prescription, setup } = day;
  if (setup !== lift.setup) return plainGoals(prescription);
  const logged = loggedAtPlan(lift);
  if (logged) {
    const goals = asLogged(logged, prescription);
    const isFree = !day.adjustments.length && !hasOwnRule(lift.planned);
    return isFree && hasRoom(logged, lift) ? withOneMore(goals, prescription) : goals;
  }
  if (leastRepsOf(prescription) === topRepsOf(prescription)) return plainGoals(prescription);
  const lastSet = lastOf(lastDayOf(lift)?.work ?? []);
  const carried = lastSet && Math.floor(repsAt(lastSet, topWeightOf(prescription, setup), setup));
  return plainGoals(prescription, outlookOf(lift, prescription)?.low ?? carried);
}
