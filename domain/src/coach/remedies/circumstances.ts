import type { JudgedDay } from '../../analysis/lift-day';
import { isMainLift } from '../../analysis/main-lifts';
import type { Stall } from '../../analysis/stall';
import { median } from '../../arithmetic';
import { planOf } from '../../logbook/plan';
import { liftOn, type PlannedLift } from '../planned-lift';
import { plannedStatusOf, type LiftStatus } from '../status';
import { percentOffFor, readinessScore } from '../targets/readiness';

/** What else was going on during a stall. Each is absent where the log does not say. */
export interface Circumstances {
  rest?: 'normal' | 'short';
  readiness?: 'normal' | 'low';
  /** Among the other main lifts. */
  othersRising: number;
  othersStuck: number;
}

const SHORT_REST_SHARE = 0.8;
/** No set is lifted this quickly, so the sets were ticked off together afterwards. */
const LEAST_SEC_BETWEEN_SETS = 10;

/** The rest taken between the sets of `days`, against what was planned. */
function restIn(days: readonly JudgedDay[]) {
  const shares = days
    .flatMap(({ sets }) => sets.slice(0, -1))
    .flatMap(({ restTakenSec = 0, restSec }) =>
      restTakenSec < LEAST_SEC_BETWEEN_SETS || restSec === 0 ? [] : restTakenSec / restSec,
    );
  const usual = median(shares);
  if (usual === undefined) return undefined;
  return usual < SHORT_REST_SHARE ? 'short' : 'normal';
}

/** One answer says too little about several sessions. */
function readinessIn({ misses }: Stall) {
  const scores = misses.flatMap(({ performance: { session } }) =>
    session.readiness ? readinessScore(session.readiness) : [],
  );
  const usual = scores.length > 1 ? median(scores) : undefined;
  if (usual === undefined) return undefined;
  return percentOffFor(usual) > 0 ? 'low' : 'normal';
}

export function circumstancesOf(lift: PlannedLift, stall: Stall): Circumstances {
  const { logbook, date, planned } = lift;
  const others = planOf(logbook)
    .filter((other) => other.exerciseId !== planned.exerciseId && isMainLift(logbook, other))
    .map((other) => ({
      id: other.exerciseId,
      kind: plannedStatusOf(liftOn(logbook, other, date)).kind,
    }));
  const count = (...kinds: LiftStatus['kind'][]) =>
    new Set(others.filter(({ kind }) => kinds.includes(kind)).map(({ id }) => id)).size;
  return {
    rest: restIn(stall.misses),
    readiness: readinessIn(stall),
    othersRising: count('progressing'),
    othersStuck: count('stalled', 'plateau'),
  };
}
