import { asLifted, isMiss } from '../../analysis/judged-day';
import { work } from '../../coach/wording/phrases';
import { compact } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { isHabit, skipsIn } from '../findings/skips';
import { stallOf } from '../findings/stalls';
import { liftName, shareText } from '../prose/figures';
import { fullOutings } from '../study/showing';
import type { LiftStudy, Study } from '../study/study';

const MOST_STOPPED = 3;
const FEWEST_OVERREACHES = 2;

function stopOverreaching({ exercise, showings }: LiftStudy) {
  const over = fullOutings(showings).filter(({ loadKg, target }) =>
    isHarderLoad(loadKg, target.baseKg, exercise.loading),
  );
  const missed = over.filter(isMiss).length;
  return (
    missed >= FEWEST_OVERREACHES && {
      title: `Going over the plan on ${liftName(exercise).text}`,
      lines: [
        `You fell short in ${shareText(missed, over.length, 'session')} above the planned load`,
      ],
    }
  );
}

function stopRepeating(lift: LiftStudy) {
  const stall = stallOf(lift);
  return (
    stall && {
      title: `Repeating ${work(asLifted(stall.last), lift.context)} on ${liftName(lift.exercise).text}`,
      lines: [`${stall.misses.length} tries in a row fell short`],
    }
  );
}

const stopSkipping = ({ logbook, sessions }: Study) =>
  skipsIn(logbook, sessions)
    .filter(isHabit)
    .map(({ exercise, skips, due }) => ({
      title: `Planning ${liftName(exercise).text} and skipping it`,
      lines: [
        `Skipped in ${shareText(skips, due, 'session')}`,
        'Move it earlier, swap it or remove it',
      ],
    }));

export const toStop = (study: Study) =>
  compact([
    ...stopSkipping(study),
    ...study.lifts.map(stopOverreaching),
    ...study.lifts.map(stopRepeating),
  ]).slice(0, MOST_STOPPED);
