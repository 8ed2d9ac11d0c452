import { addDays } from '../../calendar';
import { decisionOn } from '../../coach/offers/answers';
import { sessionsIn, within } from '../../logbook/sessions';
import type { ReportAction } from '../../schema/report';
import type { VolumeGap } from '../findings/volume';
import { lastFinishedPeriod } from '../periods';
import { ranked } from '../prose/fact';
import { adviceOn } from '../stored';
import type { LiftStudy, Study } from '../study/study';
import { liftCandidates } from './candidates';
import { deloadAction } from './offers';
import { upcomingOf, type Candidate, type Present } from './upcoming';
import { volumeAction } from './volume';

/** What the rest of the report says, which its actions must fit. */
interface Said {
  gaps: readonly VolumeGap[];
  risen: readonly LiftStudy[];
}

const MOST_ACTIONS = 3;
const VOLUME_WEIGHT = 62;
const REPEAT_PENALTY = 12;

/** Each repeat of a kind of advice counts for less, since three alike say little more than one. */
const varied = (candidates: readonly Candidate[]) =>
  ranked(
    candidates.map((candidate, place) => {
      const repeats = candidates.slice(0, place).filter(({ kind }) => kind === candidate.kind);
      return { ...candidate, weight: candidate.weight - REPEAT_PENALTY * repeats.length };
    }),
  );

function freshActions(present: Present, study: Study, { gaps, risen }: Said) {
  // A deload changes every load, so it is the only advice.
  const deload = deloadAction(present);
  if (deload) return [deload];
  const upcoming = upcomingOf(present);
  const lifts = liftCandidates(present, study, upcoming, { risen, places: MOST_ACTIONS });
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
export function chooseActions(present: Present, study: Study, said: Said) {
  const held = adviceOn(present.logbook, study.period).actions.filter(
    ({ aim, offer }) => aim ?? offer,
  );
  if (isOvertaken(present, study)) return held;
  const actions = [
    ...held.filter((action) => wasActedOn(present, study, action)),
    ...freshActions(present, study, said),
  ];
  const liftOf = ({ aim }: ReportAction) => aim?.exerciseId;
  return actions
    .filter(
      (action, place) => actions.findIndex((other) => liftOf(other) === liftOf(action)) === place,
    )
    .slice(0, MOST_ACTIONS);
}
