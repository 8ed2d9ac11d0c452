import { median } from '../arithmetic';
import { sessionsIn } from '../history/sessions';
import { isMainLift } from '../program/volume';
import { liftOn, type PlannedLift } from './planned-lift';
import { percentOffFor, readinessScore } from './readiness';
import type { Stall } from './stall';
import { statusOf } from './status';

/** What else was going on during a stall. Each is absent where the log does not say. */
export interface Circumstances {
  rest?: 'normal' | 'short';
  readiness?: 'normal' | 'low';
  /** Among the other main lifts. */
  othersRising: number;
  othersStuck: number;
}

const SHORT_REST_SHARE = 0.8;

function restIn({ misses }: Stall) {
  const shares = misses
    .flatMap(({ sets }) => sets.slice(0, -1))
    .flatMap(({ restTakenSec, restSec }) =>
      restTakenSec === undefined || restSec === 0 ? [] : restTakenSec / restSec,
    );
  const usual = median(shares);
  if (usual === undefined) return undefined;
  return usual < SHORT_REST_SHARE ? 'short' : 'normal';
}

function readinessIn({ logbook, date }: PlannedLift, { misses }: Stall) {
  const scores = sessionsIn(logbook.history, {
    first: misses[0]?.date ?? date,
    last: date,
  }).flatMap(({ session }) => (session.readiness ? readinessScore(session.readiness) : []));
  const usual = median(scores);
  if (usual === undefined) return undefined;
  return percentOffFor(usual) > 0 ? 'low' : 'normal';
}

export function circumstancesOf(lift: PlannedLift, stall: Stall): Circumstances {
  const { logbook, date, planned } = lift;
  const others = [...logbook.tables.plannedExercise.values()]
    .filter((other) => other.exerciseId !== planned.exerciseId && isMainLift(logbook, other))
    .map((other) => statusOf(liftOn(logbook, other, date)).kind);
  return {
    rest: restIn(stall),
    readiness: readinessIn(lift, stall),
    othersRising: others.filter((kind) => kind === 'progressing').length,
    othersStuck: others.filter((kind) => kind === 'stalled' || kind === 'plateau').length,
  };
}
