import { daysIn, readLift } from '../../analysis/lift-log';
import { wordingContextOf } from '../../coach/wording/phrases';
import { compareText, lastOf } from '../../collections';
import { goalProgressOf } from '../../goals/progress';
import { wordDistance, wordGoal, wordRates } from '../../goals/wording';
import type { Study } from '../study';
import { liftRow, wordLifts, wordSetOn } from '../wording';
import type { Finding } from './finding';

function goalOn({ logbook, period }: Study, exerciseId: string) {
  const log = readLift(logbook, exerciseId, period.last);
  const progress = goalProgressOf(log);
  // A goal that was reached, or whose date passed, is told once.
  const endedOn = progress?.reachedOn ?? progress?.goal.by ?? period.last;
  if (!progress || endedOn < period.first) return [];

  const { exercise } = log.setup;
  const context = wordingContextOf(logbook, exerciseId, period.last);
  const day = lastOf(daysIn(log, period).filter(({ date }) => date === progress.reachedOn));
  const row = liftRow(
    exercise,
    `Goal of ${wordGoal(progress.goal, context)}`,
    day ? `Reached with ${wordSetOn(day.top, day.date, context)}` : wordDistance(progress, context),
    ...wordRates(progress, context).map(({ name, rate }) => `${name}: ${rate}`),
  );
  return { exercise, row, isReached: !!day };
}

/** The athlete's goals on lifts: those reached in the period are news, and the rest are listed. */
export function goalsOf(study: Study) {
  const goals = [...study.logbook.tables.liftGoal.keys()]
    .sort(compareText)
    .flatMap((id) => goalOn(study, id));
  const done = goals.filter(({ isReached }) => isReached);
  const subject = wordLifts(done.map(({ exercise }) => exercise));
  const reached: Finding | undefined = done[0] && {
    kind: 'goal',
    headline: `${subject} reached your ${done.length > 1 ? 'goals' : 'goal'}`,
    evidence: done.map(({ row }) => row),
  };
  return { reached, open: goals.filter(({ isReached }) => !isReached).map(({ row }) => row) };
}
