import { isMainLift } from '../../analysis/main-lifts';
import { waitingAdvice, type Advice } from '../../coach/offers/advice';
import { recordIn } from '../findings/records';
import { stallOf } from '../findings/stalls';
import { placeOf } from '../study/showing';
import { studyOfLift, type LiftStudy, type Study } from '../study/study';
import { guidanceCandidate } from './guidance';
import { offerCandidate } from './offers';
import type { Candidate, Present, Upcoming } from './upcoming';

const BONUS = {
  mainLift: 25,
  /** A lift that the report speaks of comes before an equal one that it does not. */
  discussed: 8,
  /** Of a lift that is planned on two days, the day that the report speaks of. */
  shown: 1,
};

/** A cure for a plateau makes no sense under a report that says the lift has just risen. */
const contradicts = (
  { status, suggestion }: Advice,
  lift: LiftStudy,
  risen: readonly LiftStudy[],
) => status.kind === 'plateau' && !suggestion && (risen.includes(lift) || !!recordIn(lift));

/** A lift that is planned on two days is told apart by its workout. */
function named(candidate: Candidate, { planned, workout }: Upcoming, all: readonly Upcoming[]) {
  const places = all.filter((each) => each.planned.exerciseId === planned.exerciseId);
  if (places.length < 2) return candidate;
  const { action } = candidate;
  return { ...candidate, action: { ...action, title: `${action.title}, ${workout.name}` } };
}

/** What could be advised for each lift. A small one needs a stall, unless there are too few main lifts for the `places`. */
export function liftCandidates(
  present: Present,
  study: Study,
  upcoming: readonly Upcoming[],
  { risen, places }: { risen: readonly LiftStudy[]; places: number },
) {
  const all = upcoming.map((next) => ({
    next,
    lift: studyOfLift(study, next.planned.exerciseId),
    isMain: isMainLift(present.logbook, next.planned),
  }));
  const notable = all.filter(({ lift, isMain }) => isMain || (lift && stallOf(lift)));
  return (notable.length < places ? all : notable).flatMap(({ next, lift, isMain }) => {
    const advice = waitingAdvice(present.logbook, next.planned, present.today);
    if (advice && lift && contradicts(advice, lift, risen)) return [];
    const own = (advice && offerCandidate(present, advice)) ?? guidanceCandidate(present, next);
    const bonus =
      (isMain ? BONUS.mainLift : 0) +
      (lift && study.mainLifts.includes(lift) ? BONUS.discussed : 0) +
      (lift && placeOf(lift.best) === next.planned.id ? BONUS.shown : 0);
    return { ...named(own, next, upcoming), weight: own.weight + bonus };
  });
}
