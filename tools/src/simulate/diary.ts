import type { Advice } from '@tracker/domain/coach/offers/advice';
import { wordNext, wordOutlook } from '@tracker/domain/coach/wording/advice';
import { offerLabel } from '@tracker/domain/coach/wording/offers';
import { wordingContextOf } from '@tracker/domain/coach/wording/phrases';
import { wordReason } from '@tracker/domain/coach/wording/reasons';
import { groupBy } from '@tracker/domain/collections';
import type { Logbook, Performance } from '@tracker/domain/logbook/logbook';
import { liftedSets } from '@tracker/domain/logbook/sets';
import { formatSets } from '@tracker/domain/wording/loads';
import { simulateAthlete } from './athlete';
import { YEAR } from './compare';
import type { Lifter } from './lifters';

function lineOf(advice: Advice, performance: Performance, logbook: Logbook) {
  const { exercise, suggestion, alternative, alternativeReason, reason, status } = advice;
  const context = wordingContextOf(logbook, exercise.id, performance.session.date);
  return [
    context.today,
    formatSets(liftedSets(performance), context.unit, exercise.loading).padEnd(28),
    status.kind.padEnd(11),
    wordReason(reason, context).padEnd(36),
    `${wordNext(advice, context)}, ${wordOutlook(advice, context).toLowerCase()}`,
    ...[suggestion, alternative].flatMap((offer) =>
      offer ? `[${offerLabel(offer, context)}]` : [],
    ),
    alternativeReason ? wordReason(alternativeReason, context) : '',
  ].join('  ');
}

/** A year of Summaries as the lifter would read them, lift by lift. */
export function diaryOf(lifter: Lifter, seed: number) {
  const entries: { advice: Advice; line: string }[] = [];
  simulateAthlete({
    ...YEAR,
    lifter,
    seed,
    onSummary(advices, logbook, sessionId) {
      for (const performance of logbook.history.byId.get(sessionId)?.performances ?? []) {
        const advice = advices.find(({ planned }) => planned.id === performance.entry.plannedId);
        if (advice) entries.push({ advice, line: lineOf(advice, performance, logbook) });
      }
    },
  });
  return [...groupBy(entries, ({ advice }) => advice.planned.id).values()]
    .map((own) => [`# ${own[0]?.advice.exercise.name}`, ...own.map(({ line }) => line)].join('\n'))
    .join('\n\n');
}
