import { addDays } from '../../calendar';
import { decisionOn } from '../../coach/answers';
import { deloadOn } from '../../coach/deload';
import { addSetsOffer } from '../../coach/offers';
import { inSentence } from '../../coach/wording/voice';
import { sessionsIn, within } from '../../history/sessions';
import { weeklySetsByMuscle } from '../../program/volume';
import type { ReportAction } from '../../schema/report';
import { ranked } from '../fact';
import type { LiftNews } from '../findings/news';
import { recordIn } from '../findings/records';
import type { VolumeGap } from '../findings/volume';
import { lastFinishedPeriod, reportIdOf } from '../periods';
import { actionsAdvisedFor } from '../record';
import type { Study } from '../study';
import {
  deloadCandidate,
  guidance,
  liftCandidate,
  offerAction,
  upcomingOf,
  voiceFor,
  type Candidate,
  type Present,
  type Upcoming,
} from './candidates';

const MOST_ACTIONS = 3;
const EXTRA_SETS = 2;
const MOST_SETS_OF_AN_EXERCISE = 5;
/** A lift that the report speaks of comes before an equal one that it does not. */
const DISCUSSED_BONUS = 8;
const REPEAT_PENALTY = 12;

/** More sets would void a waiting offer, and muddy an intervention or a return. */
const canTakeSets = ({ advice: { state, status, planned } }: Upcoming) =>
  state !== 'waiting' &&
  (status.kind === 'progressing' || status.kind === 'holding') &&
  planned.sets + EXTRA_SETS <= MOST_SETS_OF_AN_EXERCISE;

/** Work that the plan holds only needs doing. Where the plan lacks it, sets are offered. */
function volumeCandidate(
  present: Present,
  study: Study,
  upcoming: readonly Upcoming[],
  gap: VolumeGap,
): Candidate | undefined {
  const own = upcoming.filter(({ targets }) => targets.exercise.muscle === gap.muscle);
  const planned = weeklySetsByMuscle(present.logbook, present.today).get(gap.muscle) ?? 0;
  if (planned >= gap.wanted) {
    const left = own.find(
      ({ targets }) => !study.lifts.some(({ exercise }) => exercise.id === targets.exercise.id),
    );
    const title = left && `Get ${inSentence(left.targets.exercise.name)} back in`;
    return left && title && left.advice.state !== 'waiting'
      ? { weight: 62, action: guidance(present, left.targets, title, gap.reason) }
      : undefined;
  }
  const open = own.filter(canTakeSets);
  const host = open.find(({ targets }) => !targets.exercise.isCompound) ?? open[0];
  if (!host || study.goal === 'fatLoss' || deloadOn(present.logbook, present.today))
    return undefined;
  const { planned: entry, exercise } = host.targets;
  const offer = addSetsOffer(entry, EXTRA_SETS, reportIdOf(study.period));
  return {
    weight: 62,
    action: offerAction(offer, exercise, voiceFor(present, exercise), [gap.reason]),
  };
}

/** Advice fits the report around it: no cure for a plateau on a lift that it says has just risen. */
function fitOf(study: Study, news: readonly LiftNews[], { targets, advice }: Upcoming) {
  const lift = study.lifts.find(({ exercise }) => exercise.id === targets.exercise.id);
  if (!lift) return 0;
  const isCure =
    advice.status.kind === 'plateau' && advice.state === 'waiting' && !advice.suggestion;
  if (
    isCure &&
    (recordIn(study, lift) || news.some((each) => each.lift === lift && each.kind === 'gain'))
  )
    return -Infinity;
  return study.mainLifts.includes(lift) ? DISCUSSED_BONUS : 0;
}

/** Each repeat of a kind of advice counts for less, since three alike say little more than one. */
function varied(candidates: readonly Candidate[]) {
  const kindOf = ({ action }: Candidate) => action.offer?.kind ?? action.title.split(' ')[0];
  return ranked(
    candidates.map((candidate, place) => {
      const repeats = candidates
        .slice(0, place)
        .filter((other) => kindOf(other) === kindOf(candidate)).length;
      return { ...candidate, weight: candidate.weight - REPEAT_PENALTY * repeats };
    }),
  );
}

function freshActions(
  present: Present,
  study: Study,
  gaps: readonly VolumeGap[],
  news: readonly LiftNews[],
) {
  // A deload changes every load, so it is the only advice.
  const deload = deloadCandidate(present);
  if (deload) return [deload.action];
  const upcoming = upcomingOf(present);
  const lifts = upcoming.map((each) => {
    const found = liftCandidate(present, each);
    return found && { ...found, weight: found.weight + fitOf(study, news, each) };
  });
  const [volume] = gaps.flatMap(
    (gap) => (gap.sets < gap.wanted && volumeCandidate(present, study, upcoming, gap)) || [],
  );
  const usable = ranked([...lifts, volume]).filter(({ weight }) => weight >= 0);
  return varied(usable).map(({ action }) => action);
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
