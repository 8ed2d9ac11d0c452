import { median } from '../../arithmetic';
import { MUSCLE_LABELS } from '../../catalog/labels';
import { countOf } from '../../wording/numbers';
import { usualWeeks } from '../findings/attendance';
import { isFarFrom, NAMED_MUSCLES, tallyOf, works, type VolumeGap } from '../findings/volume';
import { figure, ranked, say } from '../prose/fact';
import { muscleName } from '../prose/figures';
import type { Study } from '../study/study';

const MOST_UNUSUAL = 2;

/** Muscles far from their usual week, and from nearly every recent one. Too few sets matter most. */
export function unusualVolumes(study: Study): VolumeGap[] {
  const now = tallyOf(study.logbook, study.sessions);
  const weeks = usualWeeks(study).map((week) => tallyOf(study.logbook, week));
  const gaps = ranked(
    NAMED_MUSCLES.map((muscle) => {
      const sets = now(works(muscle));
      const earlier = weeks.map((tally) => tally(works(muscle)));
      const usual = Math.round(median(earlier) ?? 0);
      const isLow = sets < usual;
      const asFar = earlier.filter((other) => (isLow ? other <= sets : other >= sets));
      if (!isFarFrom(usual, sets) || asFar.length > 1) return undefined;
      const count = sets === 0 ? 'no sets' : countOf(sets, 'set');
      return {
        muscle,
        sets,
        wanted: usual,
        reason: `${MUSCLE_LABELS[muscle]} had ${count}, usually ${usual}`,
        fact: say`${muscleName(muscle)} had ${figure('count', count)}, ${isLow ? say`below` : say`above`} ${figure('usual', `your usual ${usual}`)}`,
        weight: (isLow ? 25 : 10) + Math.min(Math.abs(sets - usual), 15),
      };
    }),
  );
  const surplus = gaps.find(({ sets, wanted }) => sets > wanted);
  return gaps.filter((gap) => gap.sets < gap.wanted || gap === surplus).slice(0, MOST_UNUSUAL);
}
