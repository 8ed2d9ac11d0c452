import { compact } from '../../collections';
import { chooseActions } from '../actions/choose';
import type { Present } from '../actions/upcoming';
import { abandoned, layoffBefore, reducedDays, weeklyAttendance } from '../findings/attendance';
import { weekWeightFact, weightStandstill } from '../findings/body-weight';
import { followUpOf } from '../findings/follow-up';
import { againstGoal, intakeFact, intakeIn } from '../findings/intake';
import { doneRows } from '../findings/lift-rows';
import { newsOn, type LiftNews, type NewsKind } from '../findings/news';
import { readinessFact } from '../findings/readiness';
import { periodBefore } from '../periods';
import { ranked } from '../prose/fact';
import { paragraphsOf, type Draft } from '../prose/outline';
import type { Study } from '../study/study';
import { leftOut, mistyped, shortRest, skipped } from './habits';
import { mainLiftNews } from './lift-news';
import { liftFacts } from './lifts';
import { weeklyVerdict } from './verdict';
import { unusualVolumes } from './volume';

/** On advice and lifts together. It keeps a full week near 250 words, and is never filled for its own sake. */
const SENTENCES_ON_LIFTS = 5;

const TOLD_BY_ROW: readonly NewsKind[] = ['baseline', 'return', 'met'];
const TOLD_BY_FOLLOW_UP: readonly NewsKind[] = ['miss', 'rebuild', 'inRange'];

/**
 * Calories lead where the goal turns on them, or they were off it. Otherwise an athlete who never
 * logs food is not told so every week.
 */
function foodFact(study: Study) {
  const isOffGoal = (againstGoal(study, 'kcal')?.side ?? 'near') !== 'near';
  if (study.goal === 'fatLoss' || isOffGoal) return intakeFact(study, ['kcal', 'proteinG']);
  const isLogging = [study.period, periodBefore(study.period)].some(
    (range) => intakeIn(study, range).hasEntries,
  );
  return isLogging && intakeFact(study, ['proteinG']);
}

/** What to do next week, and what shows why. */
export function weeklyDraft(study: Study, present: Present): Draft {
  const news = newsOn(study.mainLifts, mainLiftNews);
  const layoff = layoffBefore(study);
  const disruptions = ranked([
    layoff,
    weeklyAttendance(study),
    reducedDays(study),
    abandoned(study),
  ]);
  // A disrupted week already accounts for the sets.
  const gaps = disruptions.length > 0 ? [] : unusualVolumes(study);
  const habits = [shortRest(study), skipped(study), !layoff && leftOut(study), mistyped(study)];
  const training = compact([...disruptions, ...habits, ...gaps]);
  const standstill = weightStandstill(study);

  const risen = news.filter(({ kind }) => kind === 'gain').map(({ lift }) => lift);
  const actions = chooseActions(present, study, { gaps, risen });
  const followUp = followUpOf(study);
  const isToldElsewhere = ({ kind, lift }: LiftNews) =>
    TOLD_BY_ROW.includes(kind) ||
    (TOLD_BY_FOLLOW_UP.includes(kind) && followUp.exerciseIds.includes(lift.exercise.id)) ||
    (kind === 'comeback' && layoff !== undefined);
  const told = news.filter((each) => !isToldElsewhere(each));
  const room = study.sessions.length > 1 ? SENTENCES_ON_LIFTS - followUp.facts.length : 0;

  return {
    period: study.period,
    verdict: weeklyVerdict(study, news, compact([...training, standstill]), actions),
    sections: [
      { heading: 'Next week', actions, passages: [] },
      { heading: 'Last week’s advice', passages: paragraphsOf(followUp.facts) },
      {
        heading: 'Main lifts',
        lifts: study.mainLifts.flatMap(doneRows),
        passages: paragraphsOf(liftFacts(study, { news, told }, room)),
      },
      { heading: 'Training', passages: paragraphsOf(training.map(({ fact }) => fact)) },
      {
        heading: 'Recovery and food',
        passages: paragraphsOf([
          readinessFact(study),
          weekWeightFact(study),
          standstill?.fact,
          foodFact(study),
        ]),
      },
    ],
  };
}
