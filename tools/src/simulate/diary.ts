import type { Advice } from '@tracker/domain/coach/offers/advice';
import { wordNext, wordOutlook } from '@tracker/domain/coach/wording/advice';
import { offerLabel } from '@tracker/domain/coach/wording/offers';
import { wordReason } from '@tracker/domain/coach/wording/reasons';
import { groupBy } from '@tracker/domain/collections';
import type { Performance } from '@tracker/domain/logbook/logbook';
import { liftedSets } from '@tracker/domain/logbook/sets';
import type { Unit } from '@tracker/domain/schema/athlete';
import { formatSets } from '@tracker/domain/wording/loads';
import { simulateAthlete } from './athlete';
import { YEAR } from './compare';
import type { Lifter } from './lifters';

function lineOf(advice: Advice, performance: Performance, unit: Unit) {
  const { exercise, suggestion, alternative, alternativeReason, reason, status } = advice;
  const context = { unit, loading: exercise.loading, today: performance.session.date };
  return [
    context.today,
    formatSets(liftedSets(performance), unit, exercise.loading).padEnd(28),
    status.kind.padEnd(11),
    wordReason(reason, context).padEnd(36),
    `${wordNext(advice, context)}, ${wordOutlook(advice).toLowerCase()}`,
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
    onSummary(advices, { history }, sessionId) {
      for (const performance of history.byId.get(sessionId)?.performances ?? []) {
        const advice = advices.find(({ planned }) => planned.id === performance.entry.plannedId);
        if (advice)
          entries.push({ advice, line: lineOf(advice, performance, lifter.answers.unit) });
      }
    },
  });
  return [...groupBy(entries, ({ advice }) => advice.planned.id).values()]
    .map((own) => [`# ${own[0]?.advice.exercise.name}`, ...own.map(({ line }) => line)].join('\n'))
    .join('\n\n');
}
