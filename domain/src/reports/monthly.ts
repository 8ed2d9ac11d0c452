import type { ReportAction } from '../schema/report';
import { countOf } from '../wording/numbers';
import type { Present } from './actions/upcoming';
import { chooseActions } from './actions/choose';
import { figure, say } from './fact';
import { trendText } from './figures';
import {
  abandoned,
  layoffBefore,
  monthlyAttendance,
  reducedDays,
  reducedSessions,
} from './findings/attendance';
import {
  intakeFact,
  intakeIn,
  monthWeightFact,
  readinessFact,
  weightTrendOf,
} from './findings/body';
import { changesOf } from './findings/changes';
import { followUpOf } from './findings/follow-up';
import {
  monthNewsOf,
  trending,
  trendsOf,
  turningDown,
  type LiftTrends,
} from './findings/lift-month';
import { tellByKind } from './findings/news';
import { hasStruggled } from './findings/obstacles';
import { recordsIn } from './findings/records';
import { imbalances, weeklySets } from './findings/volume';
import { toChange, toKeep, toStop } from './keep-change-stop';
import { monthlyVerdict } from './monthly-verdict';
import { paragraphsOf, type Draft, type DraftSection } from './outline';
import { liftRow, recordRow, weekRows } from './rows';
import type { Study } from './study';

const BODY_HEADING = 'Weight and food';
const MOST_RECORDS = 5;
const MOST_IMBALANCES = 1;
/** The odd reduced day is ordinary. */
const NOTABLE_SHARE_REDUCED = 0.2;

function trendRow({ lift, short, long }: LiftTrends) {
  if (!long) return liftRow(lift, ['Too few sessions for a trend']);
  const isNew = lift.earlier.length === 0;
  return liftRow(lift, [
    `4 weeks: ${trendText(short)}`,
    `12 weeks: ${isNew ? 'nothing from before this month' : trendText(long)}`,
  ]);
}

function recordsSection(study: Study): DraftSection {
  const records = recordsIn(study);
  const more = records.length - MOST_RECORDS;
  return {
    heading: 'Records',
    lifts: records.slice(0, MOST_RECORDS).map((record) => recordRow(study, record)),
    passages: paragraphsOf([
      more > 0 && say`you also set a record on ${figure('count', countOf(more, 'other exercise'))}`,
    ]),
  };
}

function bodySection(study: Study): DraftSection {
  const { isWellLogged, hasEntries } = intakeIn(study, study.period);
  if (!hasEntries && !weightTrendOf(study))
    return {
      heading: BODY_HEADING,
      passages: paragraphsOf([readinessFact(study)]),
      note: 'No food and too few weigh-ins were logged to set weight against intake.',
    };
  const intake = (isWellLogged || !hasEntries) && intakeFact(study, 'kcal');
  return {
    heading: BODY_HEADING,
    passages: paragraphsOf([
      monthWeightFact(study),
      intake,
      hasEntries && intakeFact(study, 'proteinG'),
      readinessFact(study),
    ]),
    ...(!intake && { note: 'Too few days were logged to set weight against intake.' }),
  };
}

/** One session shows no trend, no habit and no balance. */
const shortSections = (study: Study, present: Present): DraftSection[] => [
  { heading: 'Next month', actions: chooseActions(present, study, []), passages: [] },
  {
    heading: 'Main lifts',
    lifts: study.mainLifts.flatMap((lift) => weekRows(study, lift)),
    passages: [],
  },
  recordsSection(study),
];

const WAITING =
  'The coach has no change to offer yet. It steps in after repeated misses or a plateau.';

/** What the three lists lack is said in one line, under the last. */
function keepChangeStop(
  keep: ReportAction[],
  change: ReportAction[],
  stop: ReportAction[],
  isGoingWell: boolean,
): DraftSection[] {
  const needless = [change.length === 0 && 'changing', stop.length === 0 && 'stopping']
    .filter(Boolean)
    .join(' or ');
  const note = isGoingWell
    ? needless && `Nothing in the log needs ${needless}.`
    : change.length === 0 && WAITING;
  const lists = Object.entries({ Keep: keep, Change: change, Stop: stop }).filter(
    ([, actions]) => actions.length > 0,
  );
  return lists.map(([heading, actions], place) => ({
    heading,
    actions,
    passages: [],
    ...(note && place === lists.length - 1 && { note }),
  }));
}

function fullSections(
  study: Study,
  present: Present,
  trends: readonly LiftTrends[],
): DraftSection[] {
  const gaps = imbalances(study).slice(0, MOST_IMBALANCES);
  const news = monthNewsOf(study, trends);
  const actions = chooseActions(present, study, gaps, news);
  const troubled = study.lifts
    .filter((lift) => hasStruggled(study, lift))
    .map(({ exercise }) => exercise.id);
  const isChange = ({ offer, aim }: ReportAction) =>
    offer !== undefined || troubled.includes(aim?.exerciseId ?? '');
  const isOftenReduced =
    reducedSessions(study).length >= NOTABLE_SHARE_REDUCED * study.sessions.length;
  const training = [
    monthlyAttendance(study),
    abandoned(study),
    layoffBefore(study),
    isOftenReduced ? reducedDays(study) : undefined,
  ];
  return [
    ...keepChangeStop(
      toKeep(
        study,
        trends,
        actions.filter((action) => !isChange(action)),
      ),
      toChange(study, actions.filter(isChange), gaps),
      toStop(study),
      study.goal === 'fatLoss' || trending(trends, 'rising').length > 0,
    ),
    {
      heading: 'Main lifts',
      lifts: trends.map(trendRow),
      passages: paragraphsOf([...tellByKind(news), turningDown(trends)]),
      ...(trends.some(({ long }) => long) && {
        note: 'Trends are of estimated strength on full days. A change within its ± is no clear change.',
      }),
    },
    recordsSection(study),
    {
      heading: 'Advice and what came of it',
      passages: [...paragraphsOf(followUpOf(study).facts), ...paragraphsOf(changesOf(study))],
    },
    {
      heading: 'Training',
      passages: [
        ...paragraphsOf(training.map((finding) => finding?.fact)),
        ...paragraphsOf([weeklySets(study), ...gaps.map(({ fact }) => fact)]),
      ],
    },
    bodySection(study),
  ];
}

/** Whether the program works, and what to keep, change and stop. */
export function monthlyDraft(study: Study, present: Present): Draft {
  const trends = study.mainLifts.map((lift) => trendsOf(study, lift));
  return {
    period: study.period,
    verdict: monthlyVerdict(study, trends),
    sections:
      study.sessions.length === 1
        ? shortSections(study, present)
        : fullSections(study, present, trends),
  };
}
