import { addDays, type LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import { answerTo, deloadStep, moreSetsStep, nextSteps, type Step } from '../coach/briefing';
import { compact, groupBy } from '../collections';
import { sessionsIn, within } from '../logbook/sessions';
import type { ReportAction } from '../schema/report';
import { calorieAction } from './findings/body';
import type { Finding } from './findings/finding';
import type { Imbalance } from './findings/volume';
import { notesIn, type Note, type Readings } from './notes/notes';
import { lastFinishedPeriod, reportIdOf } from './periods';
import { adviceOn } from './stored';
import { liftedIn, type Study } from './study';
import { dayOf, nameOf } from './wording';

const MOST_CANDIDATES = 5;
/** Today shows the next session anyway, so it fills only the room that offers leave. */
const MOST_ROUTINE = 2;
/** Pain that was not noted again for this long gets no action of its own. */
const PAIN_IS_RECENT_DAYS = 14;

const liftOf = ({ aim }: ReportAction) => aim?.exerciseId;

/** A note on a whole session does not say which lift hurt, so it bears on them all. */
const exercisesOf = ({ performance, logged }: Note) =>
  (performance ? [performance] : liftedIn(logged)).map(({ entry }) => entry.exerciseId);

/** It says what to do about pain, and nothing of what the pain is. */
function holdAction(study: Study, { performance, logged }: Note): ReportAction {
  const subject = performance
    ? nameOf(exerciseOf(study.logbook, performance.entry.exerciseId))
    : `the lifts of ${dayOf(logged.session.date, study)}`;
  return {
    title: `Add nothing to ${subject} for now`,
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

/** A lift that the report shows comes before an equally pressing one that it does not. */
function ranked(steps: readonly Step[], { mainLifts }: Study) {
  const shown = mainLifts.map(({ exercise }) => exercise.id);
  const placeOf = ({ exerciseId }: Step) =>
    shown.includes(exerciseId) ? shown.indexOf(exerciseId) : shown.length;
  const urgencyOf = (step: Step) => step.urgency + (shown.includes(step.exerciseId) ? 1.5 : 0);
  return [...steps].sort((a, b) => urgencyOf(b) - urgencyOf(a) || placeOf(a) - placeOf(b));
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
  const { logbook, period, mainLifts } = study;
  const pains = notesIn(logbook, { first: period.first, last: today }, readings).filter(
    ({ topic }) => topic === 'pain',
  );
  const hurt = new Set(pains.flatMap(exercisesOf));
  const earlier = adviceOn(logbook, period).actions;
  if (isOvertaken(study, today)) return { fixedActions: earlier, actions: [] };

  const kept = earlier.filter((action) => wasActedOn(study, action, today));
  const pain = pains.find(
    ({ logged: { session } }) =>
      session.date <= period.last && session.date > addDays(today, -PAIN_IS_RECENT_DAYS),
  );
  const hold = pain && holdAction(study, pain);
  const deload = deloadStep(logbook, today);
  // A deload changes every load, so no other is advised beside it.
  if (deload) {
    const evidence = [{ name: 'Signs of fatigue', lines: [deload.signs] }];
    const fatigue: Finding = { kind: 'fatigue', headline: 'A deload is due', evidence };
    return { fatigue, fixedActions: compact([deload.action, hold, ...kept]), actions: [] };
  }

  const steps = ranked(
    nextSteps(
      logbook,
      today,
      mainLifts.map(({ exercise }) => exercise.id),
    ),
    study,
  );
  const moreSets =
    gap && study.goal !== 'fatLoss'
      ? moreSetsStep(logbook, gap.muscle, today, reportIdOf(period))
      : undefined;
  const [pressing, routine] = [
    steps.filter(({ isChange }) => isChange),
    steps.filter(({ isChange }) => !isChange),
  ];
  const allowed = (some: readonly (Step | undefined)[]) =>
    compact(some)
      .filter(({ exerciseId, isLighter }) => isLighter || !hurt.has(exerciseId))
      .map(({ action }) => action);
  const all = compact([
    ...kept,
    ...allowed([...pressing, moreSets]),
    calorieAction(study, today),
    ...allowed(routine).slice(0, Math.max(0, MOST_ROUTINE - allowed(pressing).length)),
  ]);
  const oneEach = [...groupBy(all, liftOf).values()].flatMap(([first]) => first ?? []);
  return {
    fixedActions: compact([hold, ...kept]),
    actions: oneEach.filter((action) => !kept.includes(action)).slice(0, MOST_CANDIDATES),
  };
}
