import { compact } from '../../collections';
import type { ReportAction } from '../../schema/report';
import { chooseActions } from '../actions/choose';
import type { Present } from '../actions/upcoming';
import {
  abandoned,
  layoffBefore,
  monthlyAttendance,
  reducedDays,
  reducedSessions,
} from '../findings/attendance';
import { monthWeightFact, weightTrendOf } from '../findings/body-weight';
import { followUpOf } from '../findings/follow-up';
import { intakeFact, intakeIn } from '../findings/intake';
import { doneRows } from '../findings/lift-rows';
import { readinessFact } from '../findings/readiness';
import { paragraphsOf, type Draft, type DraftSection } from '../prose/outline';
import type { Study } from '../study/study';
import { toChange } from './change';
import { interventionFacts, isStep } from './interventions';
import { toKeep } from './keep';
import { recordsSection, trendsSection } from './lifts';
import { monthOf, standingAs, type LiftMonth } from './standing';
import { toStop } from './stop';
import { canJudge, monthlyVerdict } from './verdict';
import { imbalanceIn, largestShift, weeklySets, type Imbalance } from './volume';

/** The odd reduced day is ordinary. */
const NOTABLE_SHARE_REDUCED = 0.2;

const listSection = (heading: string, actions: ReportAction[], note?: string): DraftSection => ({
  heading,
  actions,
  passages: [],
  note,
});

function whyNoChange(study: Study, months: readonly LiftMonth[]) {
  if (!canJudge(study, months)) return undefined;
  if (standingAs(months, 'stuck', 'falling').length > 0)
    return 'Nothing new. Give the changes that were made their time.';
  return study.goal === 'fatLoss' || standingAs(months, 'rising').length > 0
    ? 'Nothing in the sets, reps or loads needs changing.'
    : 'Nothing yet. The coach steps in after repeated misses or a plateau.';
}

/** A change to the program goes under Change, and ordinary progression under the next sessions. */
function adviceSections(
  study: Study,
  present: Present,
  months: readonly LiftMonth[],
  imbalance?: Imbalance,
) {
  const risen = standingAs(months, 'rising').map(({ lift }) => lift);
  const actions = chooseActions(present, study, { gaps: compact([imbalance]), risen });
  const offers = actions.filter(({ offer }) => offer && !isStep(offer));
  const changes = toChange(study, months, offers, imbalance);
  return [
    listSection('Keep', toKeep(study, months)),
    listSection('Change', changes, changes.length === 0 ? whyNoChange(study, months) : undefined),
    listSection('Stop', toStop(study)),
    listSection(
      'Next sessions',
      actions.filter((action) => !offers.includes(action)),
    ),
  ];
}

function trainingSection(study: Study, imbalance?: Imbalance): DraftSection {
  const isOftenReduced =
    reducedSessions(study).length >= NOTABLE_SHARE_REDUCED * study.sessions.length;
  const disruptions = [abandoned(study), layoffBefore(study), isOftenReduced && reducedDays(study)];
  return {
    heading: 'Training',
    passages: [
      ...paragraphsOf([monthlyAttendance(study), ...compact(disruptions).map(({ fact }) => fact)]),
      ...paragraphsOf([weeklySets(study), largestShift(study), imbalance?.fact]),
    ],
  };
}

function bodySection(study: Study): DraftSection {
  const { isWellLogged, hasEntries } = intakeIn(study, study.period);
  const facts = [
    (hasEntries || weightTrendOf(study)) && monthWeightFact(study),
    hasEntries && intakeFact(study, isWellLogged ? ['kcal', 'proteinG'] : ['proteinG']),
    readinessFact(study),
  ];
  const lack = hasEntries ? 'Too few days of food were' : 'No food was';
  return {
    heading: 'Weight and food',
    passages: paragraphsOf(facts),
    note: isWellLogged ? undefined : `${lack} logged, so weight cannot be set against intake.`,
  };
}

/** One session shows no trend, no habit and no balance. */
const shortSections = (study: Study, present: Present): DraftSection[] => [
  listSection('Next sessions', chooseActions(present, study, { gaps: [], risen: [] })),
  { heading: 'Main lifts', lifts: study.mainLifts.flatMap(doneRows), passages: [] },
  recordsSection(study),
];

function fullSections(study: Study, present: Present, months: readonly LiftMonth[]) {
  const imbalance = imbalanceIn(study);
  return [
    ...adviceSections(study, present, months, imbalance),
    trendsSection(months),
    recordsSection(study),
    {
      heading: 'Advice and what came of it',
      passages: [followUpOf(study).facts, interventionFacts(study)].flatMap(paragraphsOf),
    },
    trainingSection(study, imbalance),
    bodySection(study),
  ];
}

/** Whether the program works, and what to keep, change and stop. */
export function monthlyDraft(study: Study, present: Present): Draft {
  const months = study.mainLifts.map(monthOf);
  return {
    period: study.period,
    verdict: monthlyVerdict(study, months),
    sections:
      study.sessions.length === 1
        ? shortSections(study, present)
        : fullSections(study, present, months),
  };
}
