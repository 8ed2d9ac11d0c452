import type { Present } from './actions/candidates';
import { chooseActions } from './actions/choose';
import { ranked, say, sayAll, type Fact } from './fact';
import { liftName, setsOf } from './figures';
import { abandoned, layoffBefore, reducedDays, weeklyAttendance } from './findings/attendance';
import { intakeFact, intakeIn, readinessFact, weekWeightFact } from './findings/body';
import { followUpOf } from './findings/follow-up';
import { newsOf, type LiftNews } from './findings/lift-week';
import { stallFinding } from './findings/obstacles';
import { recordsIn } from './findings/records';
import { unusualVolumes } from './findings/volume';
import { paragraphsOf, type Draft } from './outline';
import { periodBefore } from './periods';
import { weekRow } from './rows';
import type { Study } from './study';
import { weeklyVerdict } from './weekly-verdict';

const MOST = { lifts: 4, otherRecords: 3, otherStalls: 1, muscles: 2 };

/** What the follow-up on a lift would only be saying again. */
const TOLD_BY_FOLLOW_UP: readonly LiftNews['kind'][] = ['miss', 'gain', 'eased', 'steady'];

function otherLifts(study: Study): Fact[] {
  const others = study.lifts.filter((lift) => !study.mainLifts.includes(lift));
  const stalls = ranked(others.map((lift) => stallFinding(study, lift))).slice(0, MOST.otherStalls);
  const records = recordsIn(study)
    .filter(({ lift }) => others.includes(lift))
    .slice(0, MOST.otherRecords);
  const named = records.map(
    ({ lift: { exercise }, set }) =>
      say`${liftName(exercise)} with ${setsOf([set], study, exercise)}`,
  );
  const opening = records.length > 1 ? say`there were records on` : say`there was a record on`;
  return [
    ...stalls.map(({ fact }) => fact),
    ...(named.length > 0 ? [say`${opening} ${sayAll(named)}`] : []),
  ];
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
  const gaps = attendance || layoff ? [] : unusualVolumes(study).slice(0, MOST.muscles);
  const followUp = followUpOf(study);
  const isTold = ({ kind, lift }: LiftNews) =>
    (TOLD_BY_FOLLOW_UP.includes(kind) && followUp.exerciseIds.includes(lift.exercise.id)) ||
    (kind === 'eased' && reduced !== undefined) ||
    (kind === 'comeback' && layoff !== undefined) ||
    kind === 'baseline';
  const liftFacts = news
    .filter((each) => !isTold(each))
    .slice(0, MOST.lifts)
    .map(({ fact }) => fact);

  return {
    period: study.period,
    verdict: weeklyVerdict(study, news, training),
    sections: [
      { heading: 'Next week', actions: chooseActions(present, study, gaps), passages: [] },
      { heading: 'Last week’s advice', passages: paragraphsOf(followUp.facts) },
      {
        heading: 'Main lifts',
        lifts: study.mainLifts.map((lift) => weekRow(study, lift)),
        passages: paragraphsOf([...liftFacts, ...otherLifts(study)]),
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
