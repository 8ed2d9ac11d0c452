import type { Present } from './actions/upcoming';
import { chooseActions } from './actions/choose';
import { figure, ranked, say, sayAll } from './fact';
import { liftName, sizeText } from './figures';
import { abandoned, layoffBefore, reducedDays, weeklyAttendance } from './findings/attendance';
import { intakeFact, intakeIn, readinessFact, weekWeightFact } from './findings/body';
import { followUpOf } from './findings/follow-up';
import { trendsOf } from './findings/lift-month';
import { newsOf } from './findings/lift-week';
import { tellByKind, tellTogether, type LiftNews, type Reader } from './findings/news';
import { stallNews, stallOf } from './findings/obstacles';
import { recordNews } from './findings/records';
import { unusualVolumes } from './findings/volume';
import { paragraphsOf, type Draft } from './outline';
import { periodBefore } from './periods';
import { weekRows } from './rows';
import { LONG_VIEW_WEEKS, type Study } from './study';
import { weeklyVerdict } from './weekly-verdict';

/** A trend that only just clears its margin is not worth a line in a week. */
const CLEAR_OF_MARGIN = 1.5;
const MOST = { liftFacts: 2, otherRecords: 3, trends: 2 };

/** What the follow-up on a lift would only be saying again. */
const TOLD_BY_FOLLOW_UP: readonly LiftNews['kind'][] = ['miss', 'gain', 'rebuild', 'steady'];

/** Of the smaller lifts, only a stall or a record is worth a line. */
function otherLifts(study: Study) {
  const others = study.lifts.filter((lift) => !study.mainLifts.includes(lift));
  const read = (reader: Reader) =>
    others.flatMap((lift) => {
      const reading = reader(study, lift);
      return reading ? [{ ...reading, lift }] : [];
    });
  const records = read(recordNews)
    .slice(0, MOST.otherRecords)
    .map(({ lift, detail }) => say`${liftName(lift.exercise)} ${detail}`);
  const opening = records.length > 1 ? say`there were records on` : say`there was a record on`;
  return [tellTogether(read(stallNews)), records.length > 0 && say`${opening} ${sayAll(records)}`];
}

/** Where the main lifts are heading, which no single week shows. */
function longView(study: Study) {
  const trends = study.mainLifts.map((lift) => trendsOf(study, lift));
  const lifts = (direction: string) =>
    trends
      .flatMap(({ lift, long }) =>
        long?.direction === direction &&
        Math.abs(long.change) >= CLEAR_OF_MARGIN * long.margin &&
        !stallOf(lift)
          ? [say`${liftName(lift.exercise)} by ${figure('change', sizeText(long))}`]
          : [],
      )
      .slice(0, MOST.trends);
  const span = figure('span', `${LONG_VIEW_WEEKS} weeks`);
  const [rising, falling] = [lifts('rising'), lifts('falling')];
  if (falling.length > 0)
    return say`over ${span}, estimated strength is down on ${sayAll(falling)}`;
  return rising.length > 0 && say`over ${span}, estimated strength is up on ${sayAll(rising)}`;
}

/** An athlete who never logs food is not told so every week, unless the goal turns on it. */
function proteinFact(study: Study) {
  const isLogging = [study.period, periodBefore(study.period)].some(
    (range) => intakeIn(study, range).hasEntries,
  );
  return (isLogging || study.goal === 'fatLoss') && intakeFact(study, 'proteinG');
}

/** What to do next week, and the least that shows why. */
export function weeklyDraft(study: Study, present: Present): Draft {
  const news = ranked(study.mainLifts.map((lift) => newsOf(study, lift)));
  const [attendance, reduced] = [weeklyAttendance(study), reducedDays(study)];
  const layoff = layoffBefore(study);
  const training = ranked([layoff, attendance, reduced, abandoned(study)]);
  // A missed session or a break already accounts for the sets.
  const gaps = attendance || layoff ? [] : unusualVolumes(study);
  const actions = chooseActions(present, study, gaps, news);
  const followUp = followUpOf(study);
  const isTold = ({ kind, lift }: LiftNews) =>
    (TOLD_BY_FOLLOW_UP.includes(kind) && followUp.exerciseIds.includes(lift.exercise.id)) ||
    (kind === 'eased' && reduced !== undefined) ||
    (kind === 'comeback' && layoff !== undefined) ||
    kind === 'baseline' ||
    kind === 'return';
  const liftFacts = tellByKind(news.filter((each) => !isTold(each)));
  // A week with little news of its own is read against the longer trend.
  const context = liftFacts.length < MOST.liftFacts && study.sessions.length > 1 && longView(study);

  return {
    period: study.period,
    verdict: weeklyVerdict(study, news, training, actions),
    sections: [
      { heading: 'Next week', actions, passages: [] },
      { heading: 'Last week’s advice', passages: paragraphsOf(followUp.facts) },
      {
        heading: 'Main lifts',
        lifts: study.mainLifts.flatMap((lift) => weekRows(study, lift)),
        passages: paragraphsOf([...liftFacts, context, ...otherLifts(study)]),
      },
      {
        heading: 'Training',
        passages: paragraphsOf([...training, ...gaps].map(({ fact }) => fact)),
      },
      {
        heading: 'Recovery and food',
        passages: paragraphsOf([readinessFact(study), weekWeightFact(study), proteinFact(study)]),
      },
    ],
  };
}
