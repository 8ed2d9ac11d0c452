import { addDays } from '../../calendar';
import { decisionOn } from '../../coach/answers';
import { deloadOn } from '../../coach/deload';
import { addSetsOffer } from '../../coach/offers';
import { inSentence } from '../../coach/wording/voice';
import { sessionsIn, within } from '../../history/sessions';
import { weeklySetsByMuscle } from '../../program/volume';
import type { ReportAction } from '../../schema/report';
import { ranked } from '../fact';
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
      ? { weight: 55, action: guidance(present, left.targets, title, gap.reason) }
      : undefined;
  }
  const open = own.filter(canTakeSets);
  const host = open.find(({ targets }) => !targets.exercise.isCompound) ?? open[0];
  if (!host || study.goal === 'fatLoss' || deloadOn(present.logbook, present.today))
    return undefined;
  const { planned: entry, exercise } = host.targets;
  const offer = addSetsOffer(entry, EXTRA_SETS, reportIdOf(study.period));
  return {
    weight: 55,
    action: offerAction(offer, exercise, voiceFor(present, exercise), [gap.reason]),
  };
}

function freshActions(present: Present, study: Study, gaps: readonly VolumeGap[]) {
  // A deload changes every load, so it is the only advice.
  const deload = deloadCandidate(present);
  if (deload) return [deload.action];
  const upcoming = upcomingOf(present);
  const lifts = upcoming.map((each) => {
    const found = liftCandidate(present, each);
    const isDiscussed = study.mainLifts.some(
      ({ exercise }) => exercise.id === each.targets.exercise.id,
    );
    return found && { ...found, weight: found.weight + (isDiscussed ? DISCUSSED_BONUS : 0) };
  });
  const [volume] = gaps.flatMap(
    (gap) => (gap.sets < gap.wanted && volumeCandidate(present, study, upcoming, gap)) || [],
  );
  const ordered = ranked([...lifts, volume]).map(({ action }) => action);
  // Three increases say less than two and the muscle that is falling behind.
  return volume ? [...ordered.slice(0, MOST_ACTIONS - 1), volume.action, ...ordered] : ordered;
}

function wasActedOn({ logbook, today }: Present, { period }: Study, { offer, aim }: ReportAction) {
  if (offer && decisionOn(logbook, offer)) return true;
  const performances = (aim && logbook.history.byExercise.get(aim.exerciseId)) ?? [];
  return within(performances, { first: addDays(period.last, 1), last: today }).length > 0;
}

/** A newer report has the say about what comes next. */
export function isOvertaken({ logbook, today }: Present, { period }: Study) {
  const since = {
    first: addDays(period.last, 1),
    last: lastFinishedPeriod(period.kind, today).last,
  };
  return sessionsIn(logbook.history, since).length > 0;
}

/** At most three, one for a lift. When a report is rewritten, advice that was acted on stays as it was. */
export function chooseActions(present: Present, study: Study, gaps: readonly VolumeGap[]) {
  const held = actionsAdvisedFor(present.logbook, study.period).filter(
    ({ aim, offer }) => aim ?? offer,
  );
  if (isOvertaken(present, study)) return held;
  const actions = [
    ...held.filter((action) => wasActedOn(present, study, action)),
    ...freshActions(present, study, gaps),
  ];
  const liftOf = ({ aim }: ReportAction) => aim?.exerciseId;
  return actions
    .filter(
      (action, place) => actions.findIndex((other) => liftOf(other) === liftOf(action)) === place,
    )
    .slice(0, MOST_ACTIONS);
}
