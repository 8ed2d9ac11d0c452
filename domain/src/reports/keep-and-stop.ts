import { isHarderLoad } from '../history/bests';
import type { ReportAction } from '../schema/report';
import { countOf, listOf } from '../wording/numbers';
import { liftName, loadText, shareText } from './figures';
import { plannedSessions } from './findings/attendance';
import { intakeIn } from './findings/body';
import { heading, type LiftTrends } from './findings/lift-month';
import { stallOf } from './findings/obstacles';
import { habitualSkips } from './findings/volume';
import type { Study } from './study';

const RELIABLE_SHARE = 0.9;
const MOST_KEPT = 2;
const MOST_STOPPED = 3;
const FEWEST_OVERREACHES = 2;

const present = (actions: readonly (ReportAction | false | undefined)[]) =>
  actions.flatMap((action) => action || []);

function keepLifts({ goal }: Study, trends: readonly LiftTrends[]) {
  const rising = heading(trends, 'rising').filter(({ lift }) => !stallOf(lift));
  const kept = goal === 'fatLoss' ? [...rising, ...heading(trends, 'unclear')] : rising;
  const names = listOf(kept.map(({ lift }) => liftName(lift.exercise).text));
  const why =
    goal === 'fatLoss'
      ? 'Holding strength is the aim while you lose fat'
      : `${kept.length > 1 ? 'They are' : 'It is'} rising by more than your day-to-day variation`;
  return kept.length > 0 && { title: `How you train ${names}`, lines: [why] };
}

function keepAttendance(study: Study) {
  const planned = plannedSessions(study);
  const isReliable = planned > 1 && study.sessions.length >= RELIABLE_SHARE * planned;
  return isReliable && { title: 'Your training days', lines: ['You keep to this schedule'] };
}

function keepProtein(study: Study) {
  const { goal, averageOf, share } = intakeIn(study, study.period);
  const isMet =
    goal && share >= 0.5 && (averageOf('proteinG') ?? 0) >= RELIABLE_SHARE * goal.proteinG;
  return (
    isMet && { title: 'Your protein', lines: ['On the days logged it meets or nears your goal'] }
  );
}

export const toKeep = (study: Study, trends: readonly LiftTrends[]) =>
  present([keepLifts(study, trends), keepAttendance(study), keepProtein(study)]).slice(
    0,
    MOST_KEPT,
  );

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
