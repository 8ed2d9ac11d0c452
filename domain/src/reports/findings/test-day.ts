import { testIn } from '../../analysis/test-day';
import { exerciseOf } from '../../catalog/lookup';
import { wordingContextOf } from '../../coach/wording/phrases';
import { lastOf } from '../../collections';
import { unitOf } from '../../logbook/settings';
import { formatWeight } from '../../wording/loads';
import type { Study } from '../study';
import { liftRow, wordDay } from '../wording';
import type { Finding } from './finding';

export function tested({ logbook, sessions, period }: Study): Finding | undefined {
  const test = lastOf(sessions.flatMap((logged) => testIn(logbook, logged) ?? []));
  if (!test) return undefined;
  return {
    kind: 'tested',
    headline: test.totalKg
      ? `You totalled ${formatWeight(test.totalKg, unitOf(logbook), 1)} on test day`
      : 'You tested your max',
    evidence: test.days.map((day) => {
      const { exerciseId } = day.performance.entry;
      const context = wordingContextOf(logbook, exerciseId, period.last);
      return liftRow(exerciseOf(logbook, exerciseId), wordDay(day, context));
    }),
  };
}
