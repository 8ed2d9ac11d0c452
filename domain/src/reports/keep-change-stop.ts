import { isHarderLoad } from '../history/bests';
import type { ReportAction } from '../schema/report';
import { countOf, formatNumber, listOf } from '../wording/numbers';
import { liftName, loadText, muscleName, shareText } from './figures';
import { layoffBefore, plannedSessions } from './findings/attendance';
import { loggedAgainstGoal, NEAR_GOAL, weightTrendOf } from './findings/body';
import { trending, type LiftTrends } from './findings/lift-month';
import { hasStruggled, stallOf } from './findings/obstacles';
import { habitualSkips, type VolumeGap } from './findings/volume';
import type { Study } from './study';

const RELIABLE_SHARE = 0.9;
const MOST_KEPT = 3;
const MOST_CHANGED = 5;
const SHAKY_SHARE = 0.7;
const MOST_STOPPED = 3;
const FEWEST_OVERREACHES = 2;

const present = (actions: readonly (ReportAction | false | undefined)[]) =>
  actions.flatMap((action) => action || []);

function keepLifts(study: Study, trends: readonly LiftTrends[]) {
  const { goal } = study;
  const holding = goal === 'fatLoss' ? trending(trends, 'unclear') : [];
  const kept = [...trending(trends, 'rising'), ...holding].filter(
    ({ lift }) => !hasStruggled(study, lift),
  );
  const names = listOf(kept.map(({ lift }) => liftName(lift.exercise).text));
  const why =
    goal === 'fatLoss'
      ? 'Holding strength is the aim while you lose fat'
      : 'The gains are larger than your day-to-day variation';
  return kept.length > 0 && { title: `Your current work on ${names}`, lines: [why] };
}

function keepAttendance(study: Study) {
  const planned = plannedSessions(study);
  const isReliable = planned > 1 && study.sessions.length >= RELIABLE_SHARE * planned;
  return isReliable && { title: 'Your training days', lines: ['You keep to this schedule'] };
}

function keepProtein(study: Study) {
  const protein = loggedAgainstGoal(study, 'proteinG');
  const isMet = protein && protein.average >= RELIABLE_SHARE * protein.goal;
  return (
    isMet && { title: 'Your protein', lines: ['On the days logged it meets or nears your goal'] }
  );
}

/** What works, then the plan's next steps. */
export const toKeep = (
  study: Study,
  trends: readonly LiftTrends[],
  underWay: readonly ReportAction[],
) =>
  present([keepLifts(study, trends), ...underWay, keepAttendance(study), keepProtein(study)]).slice(
    0,
    MOST_KEPT,
  );

function changeDays(study: Study) {
  const [done, planned] = [study.sessions.length, plannedSessions(study)];
  const lines = [
    `${planned - done} planned sessions went undone`,
    'A week that you can keep is easier to progress on',
  ];
  return (
    done < SHAKY_SHARE * planned &&
    !layoffBefore(study) && { title: 'Plan fewer training days', lines }
  );
}

function changeProtein(study: Study) {
  const protein = loggedAgainstGoal(study, 'proteinG');
  if (!protein || protein.average >= RELIABLE_SHARE * protein.goal) return undefined;
  return {
    title: 'Eat more protein',
    lines: [`${formatNumber(protein.goal - protein.average)} g more a day reaches your goal`],
  };
}

/** Only where the scale and the food log point the same way. */
function changeIntake(study: Study) {
  const [kcal, weight] = [loggedAgainstGoal(study, 'kcal'), weightTrendOf(study)];
  if (!kcal || !weight || Math.abs(kcal.average / kcal.goal - 1) <= NEAR_GOAL) return undefined;
  const isOver = kcal.average > kcal.goal;
  const isOffCourse = isOver
    ? study.goal === 'fatLoss' && weight.direction !== 'down'
    : study.goal !== 'fatLoss' && weight.direction === 'down';
  const gap = `${formatNumber(Math.abs(kcal.average - kcal.goal))} kcal ${isOver ? 'less' : 'more'} a day reaches your goal`;
  return isOffCourse && { title: 'Eat closer to your goal', lines: [gap] };
}

/** Lifts that kept falling short and have no action of their own, in one row. */
function changeLoads(study: Study, actions: readonly ReportAction[]) {
  const names = study.lifts
    .filter(
      (lift) =>
        hasStruggled(study, lift) &&
        !actions.some(({ aim }) => aim?.exerciseId === lift.exercise.id),
    )
    .map(({ exercise }) => liftName(exercise).text);
  const lines = [
    'Sets fell short again and again this month',
    'Follow the coach’s reset, or lower the load until every set is made',
  ];
  return names.length > 0 && { title: `Review ${listOf(names.slice(0, MOST_KEPT))}`, lines };
}

/** The coach's offers, then what no tap can change. */
export function toChange(
  study: Study,
  offers: readonly ReportAction[],
  gaps: readonly VolumeGap[],
) {
  const unanswered = gaps.filter(
    ({ reason }) => !offers.some(({ lines }) => lines.includes(reason)),
  );
  const balance = unanswered.map(({ muscle, reason }) => ({
    title: `Add work for your ${muscleName(muscle).text}`,
    lines: [reason],
  }));
  return present([
    ...offers,
    changeLoads(study, offers),
    changeDays(study),
    changeIntake(study),
    changeProtein(study),
    ...balance,
  ]).slice(0, MOST_CHANGED);
}

function stopOverreaching(study: Study) {
  return study.lifts.map(({ exercise, showings }) => {
    const over = showings.filter(
      ({ outing }) =>
        outing && isHarderLoad(outing.loadKg, outing.target.weightKg, exercise.loading),
    );
    const missed = over.filter(({ outing }) => outing?.verdict === 'miss').length;
    const line = `You fell short in ${shareText(missed, over.length, 'session')} above the planned load`;
    return (
      missed >= FEWEST_OVERREACHES && {
        title: `Going over the plan on ${liftName(exercise).text}`,
        lines: [line],
      }
    );
  });
}

function stopRepeating(study: Study) {
  return study.lifts.map((lift) => {
    const stall = stallOf(lift);
    const { exercise } = lift;
    return (
      stall && {
        title: `Repeating ${loadText(stall.last.loadKg, study.unit, exercise)} on ${liftName(exercise).text}`,
        lines: [`${countOf(stall.misses.length, 'try', 'tries')} in a row fell short`],
      }
    );
  });
}

const stopSkipping = (study: Study) =>
  habitualSkips(study).map(({ exercise, share }) => ({
    title: `Planning ${liftName(exercise).text} and skipping it`,
    lines: [`Skipped in ${share}`, 'Move it earlier, swap it or remove it'],
  }));

export const toStop = (study: Study) =>
  present([...stopSkipping(study), ...stopOverreaching(study), ...stopRepeating(study)]).slice(
    0,
    MOST_STOPPED,
  );
