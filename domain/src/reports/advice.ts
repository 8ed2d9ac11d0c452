import { addDays, type LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import { answerTo } from '../coach/briefing/changes';
import { deloadStep, moreSetsStep, nextStep } from '../coach/briefing/steps';
import { compact } from '../collections';
import { sessionsIn, within } from '../logbook/sessions';
import { liftedIn } from '../logbook/sets';
import type { ReportAction } from '../schema/report';
import { listOf } from '../wording/text';
import { calorieAction } from './findings/body';
import type { Finding } from './findings/finding';
import type { Imbalance } from './findings/volume';
import { notesIn, type Note, type Readings } from './notes';
import { lastFinishedPeriod, reportIdOf } from './periods';
import { storedAdviceOf } from './stored';
import { hasStalled, isInTrouble, type LiftStudy, type Study } from './study';
import { nameOf, wordDate } from './wording';

const FEWEST_LIFTS = 3;
/** Of equally pressing steps, the one for a lift that fell short or has stopped comes first. */
const IN_TROUBLE = 0.5;
/** Today shows the next session anyway, so it fills only the room that offers leave, unless its lift is in trouble. */
const MOST_ROUTINE = 2;
/** Pain that was not noted again for this long gets no action of its own. */
const PAIN_IS_RECENT_DAYS = 14;
const MOST_HELD_NAMED = 3;

/** A note on a whole session does not say which lift hurt, so it bears on them all. */
const exercisesOf = ({ performance, logged }: Note) =>
  (performance ? [performance] : liftedIn(logged)).map(({ entry }) => entry.exerciseId);

/** It says what to do about pain, and nothing of what the pain is. A model may be wrong that there was any. */
function holdAction(study: Study, pains: readonly Note[]): ReportAction | undefined {
  if (!pains[0]) return undefined;
  const { performance, logged, isGuess } = pains[0];
  const ids = pains.flatMap((pain) =>
    pain.performance && pain.isGuess === isGuess ? exercisesOf(pain) : [],
  );
  const subject = performance
    ? listOf(
        [...new Set(ids)]
          .slice(0, MOST_HELD_NAMED)
          .map((id) => nameOf(exerciseOf(study.logbook, id))),
      )
    : `the lifts of ${wordDate(logged.session.date, study)}`;
  return {
    title: `Add nothing to ${subject} ${isGuess ? 'if anything hurt' : 'for now'}`,
    lines: ['If a set hurts, stop, and swap it or go lighter', 'Have pain that lasts looked at'],
  };
}

function wasActedOn(
  { logbook, period }: Study,
  { offer, aim, calories }: ReportAction,
  today: LocalDate,
) {
  if (calories) return [...logbook.tables.nutritionGoal.keys()].some((id) => id > period.last);
  if (offer && answerTo(logbook, offer)) return true;
  const performances = (aim && logbook.history.byExercise.get(aim.exerciseId)) ?? [];
  return within(performances, { first: addDays(period.last, 1), last: today }).length > 0;
}

/** A newer report has the say about what comes next. */
function isOvertaken({ logbook, period }: Study, today: LocalDate) {
  const since = {
    first: addDays(period.last, 1),
    last: lastFinishedPeriod(period.kind, today).last,
  };
  return sessionsIn(logbook.history, since).length > 0;
}

/** Of the main lifts and those that stalled, the most pressing first. Today has the steps of the rest. */
function stepsFor({ logbook, lifts, mainLifts }: Study, today: LocalDate) {
  const isMain = (lift: LiftStudy) => mainLifts.includes(lift);
  return lifts
    .filter((lift, place) => place < FEWEST_LIFTS || isMain(lift) || hasStalled(lift))
    .flatMap((lift) => {
      const step = nextStep(logbook, lift.exercise.id, today);
      if (!step || !(step.isChange || isMain(lift))) return [];
      return { ...step, urgency: step.urgency + (isInTrouble(lift) ? IN_TROUBLE : 0) };
    })
    .sort((a, b) => b.urgency - a.urgency);
}

interface ReportAdvice {
  fatigue?: Finding;
  fixedActions: ReportAction[];
  actions: ReportAction[];
}

/** The coach's advice as of `today`. When a report is rewritten, what was acted on stays as it was. */
export function adviceFor(
  study: Study,
  today: LocalDate,
  readings?: Readings,
  gap?: Imbalance,
): ReportAdvice {
  const { logbook, period } = study;
  const pains = notesIn(logbook, { first: period.first, last: today }, readings).filter(
    ({ topic }) => topic === 'pain',
  );
  const hurt = new Set(pains.flatMap(exercisesOf));
  const earlier = storedAdviceOf(logbook, period).actions;
  if (isOvertaken(study, today)) return { fixedActions: earlier, actions: [] };

  const kept = earlier.filter((action) => wasActedOn(study, action, today));
  const recentPains = pains.filter(
    ({ logged: { session } }) =>
      session.date <= period.last && session.date > addDays(today, -PAIN_IS_RECENT_DAYS),
  );
  const hold = holdAction(study, recentPains);
  const deload = deloadStep(logbook, today);
  // A deload changes every load, so no other is advised beside it.
  if (deload) {
    const evidence = [{ name: 'Signs of fatigue', lines: [deload.signs] }];
    const fatigue: Finding = { kind: 'fatigue', headline: 'A deload is due', evidence };
    return { fatigue, fixedActions: compact([deload.action, hold, ...kept]), actions: [] };
  }

  const moreSets =
    gap && study.goal !== 'fatLoss' && moreSetsStep(logbook, gap.muscle, today, reportIdOf(period));
  const steps = compact([...stepsFor(study, today), moreSets]).filter(
    ({ exerciseId, isLighter }) =>
      (isLighter || !hurt.has(exerciseId)) &&
      !kept.some(({ aim }) => aim?.exerciseId === exerciseId),
  );
  const calories = !kept.some((action) => action.calories) && calorieAction(study, today);
  const changes = compact([...steps.map(({ isChange, action }) => isChange && action), calories]);
  const troubled = study.mainLifts.filter(isInTrouble).map(({ exercise }) => exercise.id);
  const routine = steps
    .filter(({ isChange }) => !isChange)
    .filter(
      ({ exerciseId }, place) =>
        changes.length + place < MOST_ROUTINE || troubled.includes(exerciseId),
    )
    .map(({ action }) => action);
  return { fixedActions: compact([hold, ...kept]), actions: [...changes, ...routine] };
}
