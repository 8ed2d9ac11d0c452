import { isMiss } from '../../analysis/judged-day';
import { LEADING_PLACES } from '../../analysis/main-lifts';
import { sum } from '../../arithmetic';
import { exerciseOf } from '../../catalog/lookup';
import { groupBy } from '../../collections';
import type { Logbook, LoggedSession, Performance } from '../../logbook/logbook';
import { sessionsIn } from '../../logbook/sessions';
import { wasLifted } from '../../logbook/sets';
import { longViewOf, type Period } from '../periods';
import { ranked } from '../prose/fact';
import { fullOutings } from './showing';
import type { LiftStudy } from './study';

const MOST_MAIN_LIFTS = 5;
/** As much as opening two sessions, which settles near ties for the classic lifts. */
const BARBELL_POINTS = 4;

export const isLifted = ({ sets }: Performance) => sets.some(wasLifted);

/** The compound exercises that opened a session, which needs no plan to tell. The first counts most. */
export const leadersOf = (logbook: Logbook, { performances }: LoggedSession) =>
  performances.slice(0, LEADING_PLACES).flatMap((performance, place) => {
    const exercise = exerciseOf(logbook, performance.entry.exerciseId);
    return isLifted(performance) && exercise.isCompound
      ? [{ exercise, points: LEADING_PLACES - place }]
      : [];
  });

/** Those that led most often in the long view. In a week, none that missed is left out. */
export function mainLiftsAmong(lifts: readonly LiftStudy[], logbook: Logbook, period: Period) {
  const leads = groupBy(
    sessionsIn(logbook.history, longViewOf(period)).flatMap((each) => leadersOf(logbook, each)),
    ({ exercise }) => exercise.id,
  );
  const weighed = lifts.map((lift) => {
    const { exercise, earlier, showings } = lift;
    const own = leads.get(exercise.id);
    if (!own) return undefined;
    const leadsAsARule = 2 * own.length >= earlier.length + showings.length;
    const points = sum(own.map((lead) => lead.points)) * (leadsAsARule ? 2 : 1);
    return { lift, weight: points + (exercise.equipment === 'barbell' ? BARBELL_POINTS : 0) };
  });
  const leading = ranked(weighed).map(({ lift }) => lift);
  if (leading.length === 0) return lifts.slice(0, LEADING_PLACES);
  const missed = leading.filter(
    ({ showings }) => period.kind === 'week' && fullOutings(showings).some(isMiss),
  );
  return [...new Set([...missed, ...leading])].slice(0, MOST_MAIN_LIFTS);
}
