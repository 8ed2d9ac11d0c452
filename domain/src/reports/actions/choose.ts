import { addDays } from '../../calendar';
import { waitingAdvice } from '../../coach/advice';
import { decisionOn } from '../../coach/answers';
import { sessionsIn, within } from '../../history/sessions';
import { isSameWeight } from '../../loads/units';
import { isMainLift } from '../../program/volume';
import type { LiftOffer } from '../../schema/decision';
import type { ReportAction } from '../../schema/report';
import { ranked } from '../fact';
import type { LiftNews } from '../findings/news';
import { stallOf } from '../findings/obstacles';
import { recordIn } from '../findings/records';
import type { VolumeGap } from '../findings/volume';
import { lastFinishedPeriod } from '../periods';
import { actionsAdvisedFor } from '../record';
import type { LiftStudy, Study } from '../study';
import { guidanceCandidate } from './guidance';
import { deloadAction, offerCandidate } from './offers';
import { upcomingOf, type Candidate, type Present, type Upcoming } from './upcoming';
import { volumeAction } from './volume';

const MOST_ACTIONS = 3;
const VOLUME_WEIGHT = 62;
const MAIN_LIFT_BONUS = 25;
/** A lift that the report speaks of comes before an equal one that it does not. */
const DISCUSSED_BONUS = 8;
const REPEAT_PENALTY = 12;

const studiedAs = ({ lifts }: Study, { planned }: Upcoming) =>
  lifts.find(({ exercise }) => exercise.id === planned.exerciseId);

/** A small lift needs a stall to get a place, unless the plan has too few main lifts to fill them. */
function shortlist({ logbook }: Present, study: Study, upcoming: readonly Upcoming[]) {
  const listed = upcoming.filter((each) => {
    const lift = studiedAs(study, each);
    return isMainLift(logbook, each.planned) || (lift && stallOf(lift));
  });
  return listed.length < MOST_ACTIONS ? upcoming : listed;
}

const hasRisen = (study: Study, news: readonly LiftNews[], lift: LiftStudy) =>
  recordIn(study, lift) ?? news.some((each) => each.lift === lift && each.kind === 'gain');

const isFarEasier = ({ before, next }: LiftOffer) => 2 * next.weightKg < before.weightKg;

function liftCandidate(
  present: Present,
  study: Study,
  news: readonly LiftNews[],
  upcoming: Upcoming,
) {
  const { logbook, today } = present;
  const lift = studiedAs(study, upcoming);
  const advice = waitingAdvice(logbook, upcoming.planned, today);
  // A cure for a plateau makes no sense under a report that says the lift has just risen.
  if (
    advice?.status.kind === 'plateau' &&
    !advice.suggestion &&
    lift &&
    hasRisen(study, news, lift)
  )
    return undefined;
  // Nor does a step from a mistyped weight.
  if (
    advice?.suggestion &&
    advice.exercise.loading === 'external' &&
    isFarEasier(advice.suggestion)
  )
    return undefined;
  const candidate =
    (advice && offerCandidate(present, advice)) ?? guidanceCandidate(present, upcoming);
  const bonus =
    (isMainLift(logbook, upcoming.planned) ? MAIN_LIFT_BONUS : 0) +
    (lift && study.mainLifts.includes(lift) ? DISCUSSED_BONUS : 0);
  // Of a lift that is planned on two days, the day that the report shows.
  const isShown = lift && isSameWeight(upcoming.planned.weightKg, lift.best.top.weightKg);
  return { ...candidate, weight: candidate.weight + bonus + (isShown ? 1 : 0) };
}

/** Each repeat of a kind of advice counts for less, since three alike say little more than one. */
const varied = (candidates: readonly Candidate[]) =>
  ranked(
    candidates.map((candidate, place) => {
      const repeats = candidates.slice(0, place).filter(({ kind }) => kind === candidate.kind);
      return { ...candidate, weight: candidate.weight - REPEAT_PENALTY * repeats.length };
    }),
  );

function freshActions(
  present: Present,
  study: Study,
  gaps: readonly VolumeGap[],
  news: readonly LiftNews[],
) {
  // A deload changes every load, so it is the only advice.
  const deload = deloadAction(present);
  if (deload) return [deload];
  const upcoming = upcomingOf(present);
  const lifts = shortlist(present, study, upcoming).map((each) =>
    liftCandidate(present, study, news, each),
  );
  const [action] = gaps.flatMap((gap) => volumeAction(present, study, upcoming, gap) ?? []);
  const volume = action && { action, kind: 'volume', weight: VOLUME_WEIGHT };
  return varied(ranked([...lifts, volume])).map((candidate) => candidate.action);
}

function wasActedOn({ logbook, today }: Present, { period }: Study, { offer, aim }: ReportAction) {
  if (offer && decisionOn(logbook, offer)) return true;
  const performances = (aim && logbook.history.byExercise.get(aim.exerciseId)) ?? [];
  return within(performances, { first: addDays(period.last, 1), last: today }).length > 0;
}

/** A newer report has the say about what comes next. */
function isOvertaken({ logbook, today }: Present, { period }: Study) {
  const since = {
    first: addDays(period.last, 1),
    last: lastFinishedPeriod(period.kind, today).last,
  };
  return sessionsIn(logbook.history, since).length > 0;
}

/** At most three, one for a lift. When a report is rewritten, advice that was acted on stays as it was. */
export function chooseActions(
  present: Present,
  study: Study,
  gaps: readonly VolumeGap[],
  news: readonly LiftNews[] = [],
) {
  const held = actionsAdvisedFor(present.logbook, study.period).filter(
    ({ aim, offer }) => aim ?? offer,
  );
  if (isOvertaken(present, study)) return held;
  const actions = [
    ...held.filter((action) => wasActedOn(present, study, action)),
    ...freshActions(present, study, gaps, news),
  ];
  const liftOf = ({ aim }: ReportAction) => aim?.exerciseId;
  return actions
    .filter(
      (action, place) => actions.findIndex((other) => liftOf(other) === liftOf(action)) === place,
    )
    .slice(0, MOST_ACTIONS);
}
