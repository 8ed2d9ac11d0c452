import { mean } from '../../arithmetic';
import { LOW_READINESS, readinessScore } from '../../coach/targets/readiness';
import { formatNumber } from '../../wording/numbers';
import { figure, say } from '../prose/fact';
import { countIn, shareOf } from '../prose/figures';
import type { Study } from '../study/study';

export function readinessFact({ sessions }: Study) {
  const scores = sessions.flatMap(({ session }) =>
    session.readiness ? readinessScore(session.readiness) : [],
  );
  const average = mean(scores);
  if (average === undefined) return undefined;
  const amount = figure('amount', `${formatNumber(average, 1)} of 15`);
  const answered = say`answered before ${shareOf(scores.length, sessions.length, 'session')}`;
  if (scores.length === 1) return say`readiness was ${amount}, ${answered}`;
  const lows = scores.filter((score) => score <= LOW_READINESS).length;
  return say`readiness averaged ${amount}, ${answered}${lows > 0 && say`, and was low on ${countIn(lows, 'day')}`}`;
}
