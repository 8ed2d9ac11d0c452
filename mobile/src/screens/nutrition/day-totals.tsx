import type { Macros } from '@tracker/domain/nutrition/totals';
import { MACROS } from '@tracker/domain/nutrition/wording';
import { formatNumber } from '@tracker/domain/wording/numbers';
import { ProgressBar } from '@/components/charts/progress-bar';
import { Column, Inline } from '@/components/layout/stack';
import { Span, Text } from '@/components/text';

export function DayTotals({
  totals,
  goal,
}: {
  totals: Macros | undefined;
  goal: Macros | undefined;
}) {
  return (
    <Column gap="md">
      {MACROS.map(({ key, name, unit }) => (
        <Column key={key} gap="xs" role="group" aria-label={name}>
          <Inline spread wrap>
            <Text variant="item">{name}</Text>
            <Text variant="item">
              {formatNumber(totals?.[key] ?? 0)}
              <Span tone="caption">
                {goal ? ` of ${formatNumber(goal[key])} ${unit}` : ` ${unit}`}
              </Span>
            </Text>
          </Inline>
          <ProgressBar
            label={`${name} against the goal`}
            share={goal?.[key] ? (totals?.[key] ?? 0) / goal[key] : 0}
          />
        </Column>
      ))}
    </Column>
  );
}
