import { exerciseOf } from '../../catalog/lookup';
import { adviceNow } from '../../coach/offers/advice';
import { addSetsOffer } from '../../coach/offers/offers';
import { deloadOn } from '../../coach/remedies/deload';
import { inSentence } from '../../coach/wording/phrases';
import { setCountOf } from '../../prescription/scheme';
import { weeklySetsByMuscle } from '../../program/volume';
import type { ReportAction } from '../../schema/report';
import type { VolumeGap } from '../findings/volume';
import { reportIdOf } from '../periods';
import { studyOfLift, type Study } from '../study/study';
import { guidance } from './guidance';
import { offerAction } from './offers';
import { nextSessionOf, type Present, type Upcoming } from './upcoming';

const EXTRA_SETS = 2;
const MOST_SETS_OF_AN_EXERCISE = 5;

function bringBack(present: Present, study: Study, own: readonly Upcoming[], reason: string) {
  const left = own.find(({ planned }) => !studyOfLift(study, planned.exerciseId));
  if (!left || adviceNow(present.logbook, left.planned, present.today).state === 'waiting')
    return undefined;
  const { targets } = nextSessionOf(present, left);
  return guidance(present, targets, `Get ${inSentence(targets.exercise.name)} back in`, [reason]);
}

function addSets(
  present: Present,
  { goal, period }: Study,
  own: readonly Upcoming[],
  reason: string,
) {
  const { logbook, today } = present;
  if (goal === 'fatLoss' || deloadOn(logbook, today)) return undefined;
  // More sets would void a waiting offer, and muddy an intervention or a return.
  const open = own
    .filter(({ planned }) => setCountOf(planned) + EXTRA_SETS <= MOST_SETS_OF_AN_EXERCISE)
    .map(({ planned }) => adviceNow(logbook, planned, today))
    .filter(
      ({ state, status }) =>
        state !== 'waiting' &&
        (status.kind === 'progressing' || (status.kind === 'holding' && status.misses === 0)),
    );
  const host = open.find(({ exercise }) => !exercise.isCompound) ?? open[0];
  return (
    host &&
    offerAction(
      present,
      addSetsOffer(host.planned, EXTRA_SETS, reportIdOf(period)),
      host.exercise,
      [reason],
    )
  );
}

/** Work that the plan holds only needs doing. Where the plan lacks it, sets are offered. */
export function volumeAction(
  present: Present,
  study: Study,
  upcoming: readonly Upcoming[],
  { muscle, sets, wanted, reason }: VolumeGap,
): ReportAction | undefined {
  if (sets >= wanted) return undefined;
  const { logbook, today } = present;
  const own = upcoming.filter(
    ({ planned }) => exerciseOf(logbook, planned.exerciseId).muscle === muscle,
  );
  const isPlanned = (weeklySetsByMuscle(logbook, today).get(muscle) ?? 0) >= wanted;
  return (isPlanned ? bringBack : addSets)(present, study, own, reason);
}
